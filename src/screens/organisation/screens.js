import {ORGANISATION_EDITOR_ROLES} from '~domain/constants';
import OrganisationScreen from './OrganisationScreen';
import UnitScreen from './UnitScreen';

export default [
  {
    name: 'Organisation',
    path: 'organisation',
    title: 'Organisation',
    component: OrganisationScreen,
    roles: ORGANISATION_EDITOR_ROLES,
  },
  {
    name: 'Unit',
    path: 'organisation/units/:id',
    title: 'Organisation',
    component: UnitScreen,
    roles: ORGANISATION_EDITOR_ROLES,
  },
];

import {REQUESTER_ROLES} from '~domain/constants';
import NewRequestScreen from './NewRequestScreen';
import RequestDetailScreen from './RequestDetailScreen';
import RequestsScreen from './RequestsScreen';

export default [
  {
    name: 'Requests',
    path: 'requests',
    title: 'Requests',
    component: RequestsScreen,
    isTab: true,
  },
  {
    name: 'NewRequest',
    path: 'new-request',
    title: 'New request',
    component: NewRequestScreen,
    roles: REQUESTER_ROLES,
  },
  {
    name: 'RequestDetail',
    path: 'requests/:id',
    title: 'Request',
    component: RequestDetailScreen,
    roles: REQUESTER_ROLES,
  },
];

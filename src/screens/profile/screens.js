import BillingDetailsScreen from './BillingDetailsScreen';
import ChangePasswordScreen from './ChangePasswordScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import HomeAddressScreen from './HomeAddressScreen';
import PersonalDetailsScreen from './PersonalDetailsScreen';
import ProfileScreen from './ProfileScreen';
import QualificationsScreen from './QualificationsScreen';

export default [
  {
    name: 'Profile',
    path: 'profile',
    title: 'Profile',
    component: ProfileScreen,
    isTab: true,
  },
  {
    name: 'PersonalDetails',
    path: 'profile/details',
    title: 'Name and phone',
    component: PersonalDetailsScreen,
    isMembershipOptional: true,
  },
  {
    name: 'Qualifications',
    path: 'profile/qualifications',
    title: 'Qualifications and rate',
    component: QualificationsScreen,
    roles: ['provider'],
  },
  {
    name: 'BillingDetails',
    path: 'profile/billing',
    title: 'Billing details',
    component: BillingDetailsScreen,
    roles: ['provider'],
  },
  {
    name: 'HomeAddress',
    path: 'profile/address',
    title: 'Home address',
    component: HomeAddressScreen,
    roles: ['client'],
  },
  {
    name: 'ChangePassword',
    path: 'profile/password',
    title: 'Change password',
    component: ChangePasswordScreen,
    isMembershipOptional: true,
  },
  {
    name: 'DeleteAccount',
    path: 'profile/delete',
    title: 'Delete account',
    component: DeleteAccountScreen,
    isMembershipOptional: true,
  },
];

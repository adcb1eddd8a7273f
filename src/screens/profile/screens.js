import ProfileScreen from './ProfileScreen';

export default [
  {
    name: 'Profile',
    path: 'profile',
    title: 'Profile',
    component: ProfileScreen,
    isTab: true,
  },
];

import NotificationSettingsScreen from './NotificationSettingsScreen';
import NotificationsScreen from './NotificationsScreen';

export default [
  {
    name: 'Notifications',
    path: 'notifications',
    title: 'Notifications',
    component: NotificationsScreen,
  },
  {
    name: 'NotificationSettings',
    path: 'profile/notifications',
    title: 'Notification settings',
    component: NotificationSettingsScreen,
  },
];

import {apiClient} from './client';

export const listNotifications = params =>
  apiClient.get('/notifications', {params});

export const markNotificationsRead = ({id}) =>
  apiClient.post('/notifications/read', {id});

export const getMailSettings = () => apiClient.get('/me/mail-settings');

export const updateMailSettings = changes =>
  apiClient.patch('/me/mail-settings', changes);

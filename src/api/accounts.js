import {apiClient} from './client';

export const registerAccount = details =>
  apiClient.post('/auth/register', details);

export const signIn = credentials => apiClient.post('/auth/login', credentials);

export const signOut = () => apiClient.post('/auth/logout');

export const requestPasswordReset = body =>
  apiClient.post('/auth/forgot-password', body);

export const resetPassword = body =>
  apiClient.post('/auth/reset-password', body);

export const getAccount = () => apiClient.get('/me');

export const updateAccount = changes => apiClient.patch('/me', changes);

export const changePassword = body => apiClient.put('/me/password', body);

export const deleteAccount = data => apiClient.delete('/me', {data});

export const redeemCode = body => apiClient.post('/invitations/redeem', body);

import {apiClient} from './client';

export const signIn = credentials => apiClient.post('/auth/login', credentials);

export const signOut = () => apiClient.post('/auth/logout');

export const getAccount = () => apiClient.get('/me');

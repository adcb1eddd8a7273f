import {apiClient} from './client';

export const getAgency = () => apiClient.get('/agency');

export const getAgencySetup = () => apiClient.get('/agency/setup');

export const updateAgency = changes => apiClient.patch('/agency', changes);

export const renewRegistrationCode = () =>
  apiClient.post('/agency/registration-code');

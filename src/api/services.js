import {apiClient} from './client';

export const listServices = params => apiClient.get('/services', {params});

export const getService = id => apiClient.get(`/services/${id}`);

export const claimService = ({id, version}) =>
  apiClient.post(`/services/${id}/claim`, {version});

import {apiClient} from './client';

export const listRates = params => apiClient.get('/rates', {params});

export const setRate = entry => apiClient.put('/rates', entry);

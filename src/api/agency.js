import {apiClient} from './client';

export const getAgency = () => apiClient.get('/agency');

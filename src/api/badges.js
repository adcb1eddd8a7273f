import {apiClient} from './client';

export const getBadgeCounts = () => apiClient.get('/me/badges');

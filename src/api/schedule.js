import {apiClient} from './client';

export const listSchedule = params => apiClient.get('/schedule', {params});

import {apiClient} from './client';

export const createRequest = (body, config) =>
  apiClient.post('/services', body, config);

export const previewRequest = body => apiClient.post('/services/preview', body);

export const listRequests = params => apiClient.get('/requests', {params});

export const listRecentRequests = () => apiClient.get('/requests/recent');

export const getRequest = id => apiClient.get(`/requests/${id}`);

export const editRequestNotes = ({id, notes}) =>
  apiClient.patch(`/requests/${id}`, {notes});

export const takeOverRequest = ({id}) =>
  apiClient.post(`/requests/${id}/take-over`, {});

export const cancelRequest = ({id, date, reason}) =>
  apiClient.post(`/requests/${id}/cancel`, {date, reason});

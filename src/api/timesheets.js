import {apiClient} from './client';

export const listTimesheets = params => apiClient.get('/timesheets', {params});

export const getTimesheet = id => apiClient.get(`/timesheets/${id}`);

export const submitTimesheet = (values, config) =>
  apiClient.post('/timesheets', values, config);

export const approveTimesheet = ({id, version}) =>
  apiClient.post(`/timesheets/${id}/approve`, {version});

export const approveTimesheets = timesheets =>
  apiClient.post('/timesheets/approve', {
    timesheets: timesheets.map(({id, version}) => ({id, version})),
  });

export const rejectTimesheet = ({id, version, reason}) =>
  apiClient.post(`/timesheets/${id}/reject`, {version, reason});

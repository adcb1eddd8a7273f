import {apiClient} from './client';

export const listUnits = params => apiClient.get('/units', {params});

export const getUnit = id => apiClient.get(`/units/${id}`);

export const getInstitution = id => apiClient.get(`/institutions/${id}`);

export const createInstitution = (institution, config) =>
  apiClient.post('/institutions', institution, config);

export const createLocation = (location, config) =>
  apiClient.post('/locations', location, config);

export const createDepartments = (batch, config) =>
  apiClient.post('/departments/batch', batch, config);

export const updateUnit = ({id, level, ...changes}) =>
  apiClient.patch(`/${level}s/${id}`, changes);

export const getInstitutionSetup = id =>
  apiClient.get(`/institutions/${id}/setup`);

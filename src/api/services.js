import {apiClient} from './client';

export const listServices = params => apiClient.get('/services', {params});

export const getService = id => apiClient.get(`/services/${id}`);

export const listOtherPositions = id =>
  apiClient.get(`/services/${id}/other-positions`);

export const listServiceHistory = ({id, ...params}) =>
  apiClient.get(`/services/${id}/history`, {params});

/** `action` is the last path segment, such as `claim`. Each action takes `version` and at most one other field. */
export const sendServiceAction = (
  action,
  {id, version, providerId, unitId, reason},
) =>
  apiClient.post(`/services/${id}/${action}`, {
    version,
    providerId,
    unitId,
    reason,
  });

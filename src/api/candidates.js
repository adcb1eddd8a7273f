import {apiClient} from './client';

export const listServiceCandidates = ({id, ...params}) =>
  apiClient.get(`/services/${id}/candidates`, {params});

export const listDraftCandidates = params =>
  apiClient.get('/candidates', {params});

import {apiClient} from './client';

export const listMembers = params => apiClient.get('/members', {params});

export const removeMember = id => apiClient.delete(`/members/${id}`);

export const setPlannerScopes = ({id, scopes}) =>
  apiClient.put(`/planners/${id}/scopes`, {scopes});

export const listInvitations = params =>
  apiClient.get('/invitations', {params});

export const createInvitation = (invitation, config) =>
  apiClient.post('/invitations', invitation, config);

export const revokeInvitation = id => apiClient.delete(`/invitations/${id}`);

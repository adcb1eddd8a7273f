import {
  createInvitation,
  listInvitations,
  listMembers,
  removeMember,
  revokeInvitation,
  setPlannerScopes,
} from '~api/team';
import {useApiMutation} from './useApiMutation';
import {createListOptions, useListQuery} from './useApiQuery';

const TEAM_TOPICS = ['organisation', 'crm'];

/** Loads the staff of `institutionId`, or the agency's coordinators without it. */
export const useMembers = institutionId =>
  useListQuery(
    createListOptions(['organisation', 'members'], listMembers, {
      institutionId,
    }),
  );

export const useInvitations = institutionId =>
  useListQuery(
    createListOptions(['organisation', 'invitations'], listInvitations, {
      institutionId,
    }),
  );

export const useCreateInvitation = () =>
  useApiMutation(createInvitation, TEAM_TOPICS);

export const useRevokeInvitation = () =>
  useApiMutation(revokeInvitation, TEAM_TOPICS);

/** Also refetches the account, because users can remove themselves. */
export const useRemoveMember = () =>
  useApiMutation(removeMember, [...TEAM_TOPICS, 'account']);

export const useSetPlannerScopes = () =>
  useApiMutation(setPlannerScopes, TEAM_TOPICS);

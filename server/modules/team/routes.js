import {ORGANISATION_EDITOR_ROLES} from '../../../domain/constants.js';
import {plannerScopesSchema} from '../../../domain/schemas/organisation.js';
import {
  invitationSchema,
  teamFilterSchema,
} from '../../../domain/schemas/team.js';
import {createInvitation} from './createInvitation.js';
import {listMembers, removeMember, setPlannerScopes} from './members.js';
import {listInvitations, revokeInvitation} from './pendingInvitations.js';

const INVITERS = {roles: ORGANISATION_EDITOR_ROLES};

export default async function registerTeamRoutes(server) {
  server.addUseCase('POST /invitations', createInvitation, {
    summary: 'Create a single-use invitation code',
    access: INVITERS,
    body: invitationSchema,
    statusCode: 201,
  });
  server.addUseCase('GET /invitations', listInvitations, {
    summary: 'List the unused invitations of an institution or of the agency',
    access: INVITERS,
    query: teamFilterSchema,
  });
  server.addUseCase('DELETE /invitations/:id', revokeInvitation, {
    summary: 'Revoke an invitation',
    access: INVITERS,
    statusCode: 204,
  });
  server.addUseCase('GET /members', listMembers, {
    summary: 'List the staff of an institution, or the coordinators',
    access: INVITERS,
    query: teamFilterSchema,
  });
  server.addUseCase('DELETE /members/:id', removeMember, {
    summary: 'Remove a coordinator, admin or planner from their team',
    access: INVITERS,
    statusCode: 204,
  });
  server.addUseCase('PUT /planners/:id/scopes', setPlannerScopes, {
    summary: 'Replace the scope of a planner',
    access: INVITERS,
    body: plannerScopesSchema,
  });
}

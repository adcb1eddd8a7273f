import {ORGANISATION_EDITOR_ROLES} from '../../../domain/constants.js';
import {invitationSchema} from '../../../domain/schemas/team.js';
import {createInvitation} from './createInvitation.js';

export default async function registerTeamRoutes(server) {
  server.addUseCase('POST /invitations', createInvitation, {
    summary: 'Create a single-use invitation code',
    access: {roles: ORGANISATION_EDITOR_ROLES},
    body: invitationSchema,
    statusCode: 201,
  });
}

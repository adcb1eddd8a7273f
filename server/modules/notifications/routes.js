import {ACCOUNT_STATUSES, ROLES} from '../../../domain/constants.js';
import {countBadges} from './countBadges.js';

const MEMBERS = {roles: ROLES, statuses: ACCOUNT_STATUSES};

export default async function registerNotificationRoutes(server) {
  server.addUseCase('GET /me/badges', countBadges, {
    summary: 'Count what waits for the signed-in user',
    access: MEMBERS,
  });
}

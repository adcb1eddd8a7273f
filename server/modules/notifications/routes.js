import {ACCOUNT_STATUSES, ROLES} from '../../../domain/constants.js';
import {pageSchema} from '../../../domain/schemas/fields.js';
import {
  mailSettingsSchema,
  readMarkSchema,
} from '../../../domain/schemas/notifications.js';
import {countBadges} from './countBadges.js';
import {listNotifications, markNotificationsRead} from './inbox.js';
import {readMailSettings, updateMailSettings} from './mailSettings.js';

const MEMBERS = {roles: ROLES, statuses: ACCOUNT_STATUSES};

export default async function registerNotificationRoutes(server) {
  server.addUseCase('GET /me/badges', countBadges, {
    summary: 'Count what waits for the signed-in user',
    access: MEMBERS,
  });
  server.addUseCase('GET /notifications', listNotifications, {
    summary: 'List notifications, newest first',
    access: MEMBERS,
    query: pageSchema,
  });
  server.addUseCase('POST /notifications/read', markNotificationsRead, {
    summary: 'Mark one notification, or all, as read',
    access: MEMBERS,
    body: readMarkSchema,
    statusCode: 204,
  });
  server.addUseCase('GET /me/mail-settings', readMailSettings, {
    summary: 'Read which notification categories are mailed',
    access: MEMBERS,
  });
  server.addUseCase('PATCH /me/mail-settings', updateMailSettings, {
    summary: 'Switch mail on or off per category',
    access: MEMBERS,
    body: mailSettingsSchema,
  });
}

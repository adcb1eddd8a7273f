import {insertRow} from '../database/statements.js';

/**
 * Appends to the event log. The log cannot be edited, so `details` holds no names or addresses.
 *
 * @param type `<entity>.<action>`, such as `service.claim` or `account.block`.
 * @param subject Any of `requestId` (whole-request events only), `serviceId` and
 *   `invoiceId`; `providerId` and `recipientId` select the CRM histories that show the event.
 */
export function recordEvent(context, type, subject, details) {
  insertRow(context, 'events', {
    type,
    actorId: context.actor?.id,
    detailsJson: details && JSON.stringify(details),
    createdAt: context.now,
    ...subject,
  });
}

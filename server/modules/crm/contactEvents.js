import {queueSignal} from '../../core/context.js';
import {recordEvent} from '../../core/events.js';
import {listCoordinatorIds} from '../../core/scope.js';
import {selectValues} from '../../database/statements.js';
import {notifyUsers} from '../notifications/notifyUsers.js';

/** Lists the contact's own id, or the ids of an institution's staff. */
function listContactUserIds(context, {id, type}) {
  return type === 'institution'
    ? selectValues(
        context,
        'SELECT id FROM users WHERE institution_id = @id AND deleted_at IS NULL',
        {id},
      )
    : [id];
}

/** Records the event `account.<action>` and signals the contact and the agency's coordinators. */
export function recordContactChange(context, contact, action, details) {
  const subjectKey = contact.type === 'provider' ? 'providerId' : 'recipientId';
  recordEvent(
    context,
    `account.${action}`,
    {[subjectKey]: contact.id},
    details,
  );
  const sharedTopics = ['services', 'invoices', 'organisation'];
  queueSignal(context, {
    topics: ['account', ...sharedTopics],
    userIds: listContactUserIds(context, contact),
  });
  queueSignal(context, {
    topics: ['crm', ...sharedTopics],
    userIds: listCoordinatorIds(context, context.actor.agencyId),
  });
}

/** Notifies the contact, or an institution's staff; `notification` needs `title` and `body`. */
export function notifyContact(context, contact, notification) {
  notifyUsers(context, listContactUserIds(context, contact), {
    category: 'accounts',
    subject: {type: 'profile'},
    ...notification,
  });
}

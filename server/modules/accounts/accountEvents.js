import {ROLE_LABELS} from '../../../domain/labels.js';
import {queueSignal} from '../../core/context.js';
import {recordEvent} from '../../core/events.js';
import {listCoordinatorIds, pickScopeIds} from '../../core/scope.js';
import {notifyUsers} from '../notifications/notifyUsers.js';

/** Records an event; that of a provider or client also shows in their CRM history. */
export function recordAccountEvent(context, type, {id, role}, details) {
  const subject = {
    providerId: role === 'provider' ? id : null,
    recipientId: role === 'client' ? id : null,
  };
  recordEvent(context, type, subject, details);
}

/** Signals `user`, and the coordinators and admins whose contact or team lists show them. */
export function signalAccountChange(context, user) {
  queueSignal(context, {topics: ['account'], userIds: [user.id]});
  queueSignal(context, {
    topics: ['agency', 'organisation', 'crm'],
    scope: pickScopeIds(user),
  });
}

/** Sends the agency's coordinators a notification that opens `contact`. */
export function notifyCoordinators(context, contact, {title, body}) {
  notifyUsers(context, listCoordinatorIds(context, contact.agencyId), {
    category: 'accounts',
    title,
    body,
    subject: {type: 'contact', id: contact.id},
  });
}

/** Records and signals that `user` has registered with their agency, and asks for approval if they are pending. */
export function publishRegistration(context, user, details) {
  const userContext = {...context, actor: user};
  recordAccountEvent(userContext, 'account.register', user, details);
  signalAccountChange(userContext, user);
  if (user.status === 'pending') {
    notifyCoordinators(userContext, user, {
      title: `New ${ROLE_LABELS[user.role].toLowerCase()} to approve`,
      body: `${user.name || user.email} has registered and is awaiting approval.`,
    });
  }
}

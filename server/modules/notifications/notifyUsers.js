import {getSubjectPath} from '../../../domain/subjects.js';
import {queueSignal} from '../../core/context.js';
import {createId} from '../../core/identifiers.js';
import {insertRow, selectRows} from '../../database/statements.js';
import {buildAppUrl, queueMail} from './queueMail.js';

/**
 * Adds a notification to the inbox of each of `userIds` who has a login, and mails it
 * unless they switched its category off. The actor, duplicates and nulls are skipped.
 *
 * @param notification.category One of NOTIFICATION_CATEGORIES.
 * @param notification.body Never service notes, and never a client's details for a provider.
 * @param notification.subject `{type, id}` as getSubjectPath takes it.
 * @param notification.isMailAllowed False keeps the notification in the inbox only.
 */
export function notifyUsers(context, userIds, notification) {
  const {category, title, body, subject, isMailAllowed = true} = notification;
  const users = selectRows(
    context,
    `SELECT id, email,
       EXISTS (SELECT 1 FROM mail_opt_outs WHERE user_id = users.id AND category = @category) AS has_opted_out
     FROM users
     WHERE id IN (SELECT value FROM json_each(@userIds))
       AND id IS NOT @actorId AND password_hash IS NOT NULL`,
    {userIds: JSON.stringify(userIds), category},
  );
  const text = `${body}\n\nOpen in Curashift: ${buildAppUrl(context, getSubjectPath(subject))}`;
  for (const user of users) {
    const notificationId = createId();
    insertRow(context, 'notifications', {
      id: notificationId,
      actorId: context.actor?.id,
      userId: user.id,
      category,
      title,
      body,
      subjectType: subject.type,
      subjectId: subject.id,
      createdAt: context.now,
    });
    if (isMailAllowed && !user.hasOptedOut) {
      queueMail(context, {
        to: user.email,
        subject: title,
        text,
        notificationId,
      });
    }
  }
  queueSignal(context, {
    topics: ['notifications'],
    userIds: users.map(user => user.id),
  });
}

import {formatInstant} from '../../../domain/time.js';
import {requireFound} from '../../core/errors.js';
import {selectPage} from '../../database/pagination.js';
import {executeStatement} from '../../database/statements.js';

function presentNotification(
  {actor},
  {subjectType, subjectId, createdAt, ...notification},
) {
  return {
    ...notification,
    subject: {type: subjectType, id: subjectId},
    createdAt: formatInstant(createdAt, actor.timeZone),
  };
}

export function listNotifications(context, page) {
  const query = {
    select: `SELECT id, category, title, body, subject_type, subject_id, created_at,
      read_at IS NOT NULL AS is_read FROM notifications`,
    conditions: ['user_id = @actorId'],
    orderBy: {id: 'id'},
    isDescending: true,
    presentRow: presentNotification,
  };
  return selectPage(context, query, page);
}

/** Marks the actor's notification `id` as read, or all of them without `id`. */
export function markNotificationsRead(context, {id}) {
  const changeCount = executeStatement(
    context,
    `UPDATE notifications SET read_at = coalesce(read_at, @now)
     WHERE user_id = @actorId AND ${id ? 'id = @id' : 'read_at IS NULL'}`,
    {id},
  );
  if (id) {
    requireFound(changeCount, 'notification');
  }
}

import {formatInstant} from '../../../domain/time.js';
import {selectPage} from '../../database/pagination.js';
import {executeStatement, joinConditions} from '../../database/statements.js';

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
  executeStatement(
    context,
    `UPDATE notifications SET read_at = @now
     WHERE ${joinConditions(['user_id = @actorId AND read_at IS NULL', id && 'id = @id'])}`,
    {id},
  );
}

import {buildScopePredicate} from '../../core/scope.js';
import {selectValue} from '../../database/statements.js';

// A badge shows "99+" from 100, so counting stops there.
const MAX_COUNT = 100;

/** Counts what waits for the actor, for the bell and the tabs. */
export function countBadges(context) {
  const {actor} = context;
  const isProvider = actor.role === 'provider';
  const countRows = (isRelevant, sql) =>
    isRelevant
      ? selectValue(context, `SELECT count(*) FROM (${sql} LIMIT ${MAX_COUNT})`)
      : 0;
  return {
    unreadCount: countRows(
      true,
      'SELECT 1 FROM notifications WHERE user_id = @actorId AND read_at IS NULL',
    ),
    offerCount: countRows(
      isProvider,
      'SELECT 1 FROM services WHERE offered_to_id = @actorId',
    ),
    missingHoursCount: countRows(
      isProvider,
      `SELECT 1 FROM services s LEFT JOIN timesheets t ON t.service_id = s.id
       WHERE s.provider_id = @actorId AND s.status = 'assigned' AND s.ends_at <= @now
         AND t.status IS NOT 'submitted'`,
    ),
    approvalCount: countRows(
      !isProvider,
      `SELECT 1 FROM timesheets t WHERE t.status = 'submitted' AND ${buildScopePredicate(actor, 't')}`,
    ),
    pendingContactCount: countRows(
      actor.role === 'agency',
      `SELECT 1 FROM users INDEXED BY users_pending_index
       WHERE agency_id = @actorAgencyId AND status = 'pending' AND deleted_at IS NULL
       UNION ALL SELECT 1 FROM units WHERE agency_id = @actorAgencyId AND level = 'institution' AND status = 'pending'`,
    ),
  };
}

import {queueSignal} from '../../core/context.js';
import {selectValues} from '../../database/statements.js';

/** Signals every member of the actor's agency who has one of `roles`. */
export function signalAgency(context, roles, topics) {
  queueSignal(context, {
    topics,
    userIds: selectValues(
      context,
      `SELECT id FROM users
       WHERE agency_id = @actorAgencyId AND role IN (SELECT value FROM json_each(@roles))
         AND has_membership AND deleted_at IS NULL`,
      {roles: JSON.stringify(roles)},
    ),
  });
}

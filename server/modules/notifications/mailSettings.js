import {NOTIFICATION_CATEGORIES} from '../../../domain/constants.js';
import {executeStatement, selectValues} from '../../database/statements.js';

/** Returns, for each category, whether the actor gets it by mail. */
export function readMailSettings(context) {
  const optOuts = selectValues(
    context,
    'SELECT category FROM mail_opt_outs WHERE user_id = @actorId',
  );
  return Object.fromEntries(
    NOTIFICATION_CATEGORIES.map(category => [
      category,
      !optOuts.includes(category),
    ]),
  );
}

export function updateMailSettings(context, changes) {
  for (const [category, isEnabled] of Object.entries(changes)) {
    executeStatement(
      context,
      isEnabled
        ? 'DELETE FROM mail_opt_outs WHERE user_id = @actorId AND category = @category'
        : 'INSERT OR IGNORE INTO mail_opt_outs VALUES (@actorId, @category)',
      {category},
    );
  }
  return readMailSettings(context);
}

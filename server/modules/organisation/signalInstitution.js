import {queueSignal} from '../../core/context.js';
import {selectValues} from '../../database/statements.js';

/**
 * Signals the agency's coordinators and all staff of `institutionId`. The scope
 * rule alone would skip planners, whose units take names and rates from their parents.
 */
export function signalInstitution(context, institutionId, topics) {
  queueSignal(context, {
    topics,
    scope: {agencyId: context.actor.agencyId},
    userIds: selectValues(
      context,
      'SELECT id FROM users WHERE institution_id = @institutionId',
      {institutionId},
    ),
  });
}

import {assertPermission, assertVersion} from '../../core/errors.js';
import {listCoordinatorIds} from '../../core/scope.js';
import {executeStatement} from '../../database/statements.js';
import {presentService} from './presentService.js';
import {getVisibleService} from './queries.js';
import {
  listRequesterIds,
  notifyAboutService,
  transitionService,
} from './transitionService.js';

/** Cancels `service` and rejects its submitted timesheet. The caller checks permission and notifies. */
export function applyCancellation(context, service, reason) {
  executeStatement(
    context,
    `UPDATE timesheets SET status = 'rejected', reject_reason = @reason, version = version + 1
     WHERE service_id = @id AND status = 'submitted'`,
    {id: service.id, reason},
  );
  const changes = {cancelReason: reason, cancelledAt: context.now};
  return transitionService(context, service, 'cancel', changes, {reason});
}

/** Throws 403 unless the actor is a coordinator or the requester of the service or request. */
export function assertRequester({actor}, {requesterId}) {
  assertPermission(
    actor.role === 'agency' || actor.id === requesterId,
    'Someone else made this request. Take it over first.',
  );
}

export function cancelService(context, {id, version, reason}) {
  const service = getVisibleService(context, id);
  assertRequester(context, service);
  assertVersion(service, version, 'service');
  const cancelled = applyCancellation(context, service, reason);
  const hasStarted = service.startsAt <= context.now;
  const userIds = [
    service.providerId,
    service.offeredToId,
    ...listRequesterIds(context, service),
    ...(hasStarted ? listCoordinatorIds(context, service.agencyId) : []),
  ];
  notifyAboutService(context, userIds, cancelled, {
    title: hasStarted
      ? 'A service was cancelled after its start'
      : 'A service was cancelled',
  });
  return presentService(context, cancelled);
}

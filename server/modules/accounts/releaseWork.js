/** What happens to the offers and open requests of the actor, who is deleting their account. */
import {INSTITUTION_ROLES} from '../../../domain/constants.js';
import {formatCount} from '../../../domain/text.js';
import {queueSignal} from '../../core/context.js';
import {recordEvent} from '../../core/events.js';
import {
  buildScopePredicate,
  listUserIdsInScope,
  pickScopeIds,
} from '../../core/scope.js';
import {selectRow, selectRows, updateRows} from '../../database/statements.js';
import {releaseServices} from '../crm/releaseServices.js';
import {notifyProviders} from '../requests/notifications.js';
import {applyCancellation} from '../services/cancelService.js';
import {SERVICE_SELECT} from '../services/queries.js';
import {notifyAboutService} from '../services/transitionService.js';

const CANCEL_REASON = 'The requester’s account was deleted.';
const UNFINISHED = "s.status IN ('open', 'offered', 'assigned')";

const CONDITIONS_BY_ROLE = {
  provider:
    "s.offered_to_id = @actorId OR (s.provider_id = @actorId AND s.status = 'assigned')",
  client: `s.client_id = @actorId AND ${UNFINISHED}`,
};

function buildStaffCondition(actor) {
  return `s.request_id IN (
      SELECT own.id FROM service_requests own INDEXED BY service_requests_requester_id_index
      WHERE own.requester_id = @actorId AND ${buildScopePredicate(actor, 'own')}
        AND (own.offered_count OR own.assigned_count OR own.open_until > @now))
    AND ${UNFINISHED}`;
}

/** Lists the open, offered and assigned services that are the actor's, or on a request that they can still manage. */
export function listUnfinishedServices(context) {
  const {actor} = context;
  const condition =
    CONDITIONS_BY_ROLE[actor.role] ?? buildStaffCondition(actor);
  // The unary plus keeps SQLite on the status index; the starts_at index would read the whole history.
  return actor.hasMembership
    ? selectRows(
        context,
        `${SERVICE_SELECT} WHERE ${condition} ORDER BY +s.starts_at`,
      )
    : [];
}

function cancelServices(context, services) {
  services.forEach(service =>
    applyCancellation(context, service, CANCEL_REASON),
  );
  notifyProviders(
    context,
    services,
    count => `${formatCount(count, 'offer was', 'offers were')} cancelled`,
  );
}

/** Makes a colleague with the requested unit in scope the requester, an admin first. Without one, cancels `services`. */
function transferRequest(context, id, services) {
  const {actor} = context;
  const request = selectRow(
    context,
    'SELECT * FROM service_requests WHERE id = @id',
    {id},
  );
  const roles = actor.role === 'agency' ? ['agency'] : INSTITUTION_ROLES;
  const requesterId = listUserIdsInScope(context, request, roles).find(
    userId => userId !== actor.id,
  );
  if (!requesterId) {
    cancelServices(context, services);
    return;
  }
  updateRows(context, 'service_requests', {id}, {requesterId});
  recordEvent(context, 'request.hand_over', {
    requestId: id,
    recipientId: request.institutionId ?? request.clientId,
  });
  notifyAboutService(context, [requesterId], services[0], {
    title: 'A colleague has left; their request is now yours',
    subject: {type: 'request', id},
  });
  queueSignal(context, {topics: ['services'], scope: pickScopeIds(request)});
}

/** Reopens, transfers or cancels `services`, the result of listUnfinishedServices; none of them is assigned. */
export function releaseWork(context, services) {
  const {role} = context.actor;
  if (role === 'provider') {
    releaseServices(context, {type: role}, services);
  } else if (role === 'client') {
    cancelServices(context, services);
  } else {
    for (const id of new Set(services.map(({requestId}) => requestId))) {
      transferRequest(
        context,
        id,
        services.filter(({requestId}) => requestId === id),
      );
    }
  }
}

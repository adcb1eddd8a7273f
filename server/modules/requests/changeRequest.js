import {queueSignal} from '../../core/context.js';
import {pickScopeIds} from '../../core/scope.js';
import {updateRows} from '../../database/statements.js';
import {assertRequester} from '../services/cancelService.js';
import {notifyProviders, notifyRequester} from './notifications.js';
import {
  getVisibleRequest,
  listRequestServices,
  recordRequestEvent,
} from './queries.js';
import {readRequest} from './readRequest.js';

/** Writes `changes`, records the event `type` and signals everyone who sees a service. Returns the services. */
function updateRequest(context, request, type, changes) {
  updateRows(context, 'service_requests', {id: request.id}, changes);
  recordRequestEvent(context, type, request);
  const services = listRequestServices(context, request.id);
  queueSignal(context, {
    topics: ['services'],
    scope: pickScopeIds(request),
    userIds: services.map(service => service.providerId ?? service.offeredToId),
    qualification:
      request.status === 'open' ? request.qualification : undefined,
  });
  return services;
}

export function editRequestNotes(context, {id, notes}) {
  const request = getVisibleRequest(context, id);
  assertRequester(context, request);
  if (notes !== request.notes) {
    const services = updateRequest(context, request, 'request.edit_notes', {
      notes,
    });
    notifyProviders(
      context,
      services.filter(
        ({status, endsAt}) => status === 'assigned' && endsAt > context.now,
      ),
      () => 'The notes of your service have changed',
    );
  }
  return readRequest(context, {id});
}

/** Makes the actor the requester. Repeating it changes nothing. */
export function takeOverRequest(context, {id}) {
  const {actor} = context;
  const request = getVisibleRequest(context, id);
  if (request.requesterId !== actor.id) {
    const services = updateRequest(context, request, 'request.take_over', {
      requesterId: actor.id,
    });
    notifyRequester(
      context,
      request,
      services,
      `${actor.name || 'A colleague'} took over a request`,
    );
  }
  return readRequest(context, {id});
}

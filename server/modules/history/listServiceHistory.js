import {getVisibleService} from '../services/queries.js';
import {selectEventPage} from './queries.js';

/** Lists the events of a service and those of its request as a whole. */
export function listServiceHistory(context, input) {
  const {requestId} = getVisibleService(context, input.id);
  return selectEventPage(
    context,
    'e.service_id = @id OR e.request_id = @requestId',
    {...input, requestId},
  );
}

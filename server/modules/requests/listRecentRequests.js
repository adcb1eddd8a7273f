import {buildScopePredicate} from '../../core/scope.js';
import {selectValues} from '../../database/statements.js';
import {getAgency} from '../agency/queries.js';
import {presentRequest} from './presentRequest.js';
import {getVisibleRequest} from './queries.js';

const SCANNED_REQUEST_COUNT = 30;
const MAX_PRESET_COUNT = 6;

/** Lists the actor's latest distinct requests that can still be repeated, newest first. */
export function listRecentRequests(context) {
  const {qualifications} = getAgency(context);
  const ids = selectValues(
    context,
    `SELECT max(r.id) AS latest_id
     FROM (SELECT * FROM service_requests WHERE requester_id = @actorId
           ORDER BY id DESC LIMIT ${SCANNED_REQUEST_COUNT}) r
     WHERE ${buildScopePredicate(context.actor, 'r')}
     GROUP BY r.target_id, r.start_time, r.end_time, r.qualification, r.worker_count
     ORDER BY latest_id DESC`,
  );
  const items = ids
    .map(id => getVisibleRequest(context, id))
    .filter(
      request =>
        !request.isArchived && qualifications.includes(request.qualification),
    )
    .slice(0, MAX_PRESET_COUNT)
    .map(presentRequest);
  return {items, nextCursor: null};
}

import {isInScope} from '../../core/scope.js';
import {selectRow} from '../../database/statements.js';
import {POSITION_COUNT_COLUMN} from './positions.js';
import {presentService} from './presentService.js';
import {getVisibleService, OVERLAP_PREDICATE} from './queries.js';
import {isRestorable} from './restoreService.js';
import {DAY_MS} from '../../../domain/time.js';

function selectProviderDetails(context, {id}) {
  return selectRow(
    context,
    `SELECT ${POSITION_COUNT_COLUMN}, s.provider_id IS NULL AND ${OVERLAP_PREDICATE} AS has_overlap,
       (SELECT count(*) FROM services other
        WHERE other.provider_id = @providerId AND other.status <> 'cancelled'
          AND other.starts_at BETWEEN s.starts_at - ${2 * DAY_MS} AND s.starts_at + ${2 * DAY_MS}
          AND other.date = s.date AND other.id <> s.id) AS same_day_service_count
     FROM services s WHERE s.id = @id`,
    {id, providerId: context.actor.id},
  );
}

// A planner can see an allocated service without having its requested unit in scope.
function isRequestInScope(context, service) {
  return isInScope(context, {
    ...service,
    locationId: service.level === 'institution' ? null : service.locationId,
    departmentId: service.level === 'department' ? service.departmentId : null,
  });
}

/** Returns the service with the fields that only Service detail needs. */
export function readService(context, {id}) {
  const service = getVisibleService(context, id);
  const details =
    context.actor.role === 'provider'
      ? selectProviderDetails(context, service)
      : {
          isRequestInScope: isRequestInScope(context, service),
          isRestorable: isRestorable(service),
        };
  return {...presentService(context, service), ...details};
}

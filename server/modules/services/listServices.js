import {buildScopePredicate} from '../../core/scope.js';
import {selectPage} from '../../database/pagination.js';
import {presentService} from './presentService.js';
import {
  buildDateConditions,
  buildQualifiedPredicate,
  getVisibleService,
  SERVICE_SELECT,
} from './queries.js';

const CLAIMABLE_PREDICATE = `s.agency_id = @actorAgencyId AND s.status = 'open' AND s.ends_at > @now
  AND ${buildQualifiedPredicate('@actorId', 's.qualification')}`;

function selectServicePage(context, conditions, filter) {
  const query = {
    select: SERVICE_SELECT,
    conditions: [...conditions, ...buildDateConditions(filter)],
    orderBy: {startsAt: 's.starts_at', id: 's.id'},
    presentRow: presentService,
  };
  return selectPage(context, query, filter);
}

export function listServices(context, filter) {
  const {actor} = context;
  const conditions = [
    actor.role === 'provider'
      ? `s.offered_to_id = @actorId OR (${CLAIMABLE_PREDICATE})`
      : buildScopePredicate(actor, 's'),
    filter.status && 's.status = @status',
    filter.qualification && 's.qualification = @qualification COLLATE NOCASE',
    filter.requestId && 's.request_id = @requestId',
    filter.unitId &&
      '@unitId IN (s.institution_id, s.location_id, s.department_id, s.client_id)',
  ];
  return selectServicePage(context, conditions, filter);
}

export function listSchedule(context, filter) {
  const conditions = [
    "s.provider_id = @actorId AND s.status IN ('assigned', 'completed')",
  ];
  return selectServicePage(context, conditions, filter);
}

export function readService(context, {id}) {
  return presentService(context, getVisibleService(context, id));
}

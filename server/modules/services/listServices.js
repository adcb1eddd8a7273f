import {ROLES, SERVICE_STATUSES} from '../../../domain/constants.js';
import {assertAccess} from '../../core/access.js';
import {assertPermission, requireFound} from '../../core/errors.js';
import {
  buildScopePredicate,
  isInScope,
  pickScopeIds,
} from '../../core/scope.js';
import {selectPage} from '../../database/pagination.js';
import {selectRow} from '../../database/statements.js';
import {findAgencyUser} from '../accounts/users.js';
import {findUnit} from '../organisation/queries.js';
import {AREA_CONDITION, listAreaIds} from './areaFilter.js';
import {
  buildClaimableSource,
  buildOpenServiceSource,
  buildProviderSource,
  buildScopeSource,
} from './listSources.js';
import {
  FIRST_POSITION_CONDITION,
  OTHER_POSITION_CONDITION,
  POSITION_COUNT_COLUMN,
} from './positions.js';
import {presentService} from './presentService.js';
import {
  buildDateConditions,
  buildServiceSelect,
  getAgencyService,
  OVERLAP_PREDICATE,
} from './queries.js';

// Literals: SQLite recompiles a statement on every run if a bound value could select a partial index.
const STATUS_CONDITIONS = Object.fromEntries(
  SERVICE_STATUSES.map(status => [status, `s.status = '${status}'`]),
);

// A provider has no scope, and filters within the agency.
function isFilterable(context, row) {
  const {actor} = context;
  return actor.role === 'provider'
    ? row.agencyId === actor.agencyId
    : isInScope(context, row);
}

/** Returns the scope ids of a unit or, for requesters, of a client's home. */
function resolveUnitFilter(context, unitId) {
  const client =
    context.actor.role !== 'provider' &&
    findAgencyUser(context, unitId, 'client');
  const unit = client
    ? {agencyId: client.agencyId, clientId: client.id}
    : findUnit(context, unitId);
  requireFound(unit && isFilterable(context, unit), 'location or department');
  return pickScopeIds(unit);
}

/** Returns the bound parameters of `input`; throws 404 for an id that the actor may not filter by. */
function resolveFilter(context, input) {
  const {actor} = context;
  const {unitId, requestId, area} = input;
  const providerId = input.availableForProviderId ?? input.providerId;
  if (providerId) {
    assertPermission(
      actor.role === 'agency',
      'Only the agency can list the services of a provider.',
    );
    requireFound(findAgencyUser(context, providerId, 'provider'), 'provider');
  }
  if (requestId) {
    const request = selectRow(
      context,
      'SELECT * FROM service_requests WHERE id = @requestId',
      {requestId},
    );
    requireFound(request && isFilterable(context, request), 'request');
  }
  return {
    ...input,
    ...(unitId && resolveUnitFilter(context, unitId)),
    providerId: providerId ?? actor.id,
    areaIds: area && JSON.stringify(listAreaIds(context, area)),
  };
}

function buildFilterConditions(filter) {
  const {from, to, cursor} = filter;
  return [
    // With a cursor, `from` must not compete with it as the lower bound of the index range.
    ...buildDateConditions({from: !cursor && from, to}),
    cursor && from && 's.date >= @from',
    STATUS_CONDITIONS[filter.status],
    filter.qualification && 's.qualification = @qualification COLLATE NOCASE',
    filter.requestId && 's.request_id = @requestId',
    filter.institutionId && 's.institution_id = @institutionId',
    filter.locationId && 's.location_id = @locationId',
    filter.departmentId && 's.department_id = @departmentId',
    filter.clientId && 's.client_id = @clientId',
    filter.area && AREA_CONDITION,
    filter.groupIdentical && FIRST_POSITION_CONDITION,
  ];
}

function selectServicePage(context, {source, condition, column}, filter) {
  const query = {
    select: buildServiceSelect(source, [
      column,
      filter.groupIdentical && POSITION_COUNT_COLUMN,
    ]),
    conditions: [condition, ...buildFilterConditions(filter)],
    orderBy: {startsAt: 's.starts_at', id: 's.id'},
    presentRow: presentService,
  };
  return selectPage(context, query, filter);
}

function buildListQuery(actor, input, filter) {
  if (actor.role === 'provider') {
    return {
      source: buildOpenServiceSource(filter),
      column: `${OVERLAP_PREDICATE} AS has_overlap`,
    };
  }
  if (input.availableForProviderId) {
    return {
      source: buildClaimableSource(filter),
      condition: `NOT ${OVERLAP_PREDICATE}`,
    };
  }
  return {
    source: input.providerId
      ? buildProviderSource({status: filter.status, includeOffers: true})
      : buildScopeSource(actor, filter),
    condition: buildScopePredicate(actor, 's'),
  };
}

/**
 * Lists the services in the actor's scope; for a provider, the claimable ones and their
 * offers. With `groupIdentical`, items have `positionCount`.
 */
export function listServices(context, input) {
  const {actor} = context;
  if (actor.role === 'provider' || input.status === 'open') {
    assertAccess(actor, {roles: ROLES, statuses: ['active']});
  }
  const filter = resolveFilter(context, input);
  return selectServicePage(
    context,
    buildListQuery(actor, input, filter),
    filter,
  );
}

/** Lists the claimable services that are identical to the service `id`, which may itself be taken. */
export function listOtherPositions(context, input) {
  const {requestId} = getAgencyService(context, input.id);
  const filter = {...input, requestId, providerId: context.actor.id};
  const query = {
    source: buildClaimableSource(filter),
    condition: OTHER_POSITION_CONDITION,
  };
  return selectServicePage(context, query, filter);
}

/** With `needsHours`, lists only the services whose hours are rejected, or missing after their end. */
export function listSchedule(context, input) {
  const query = input.needsHours
    ? {
        source: buildProviderSource({status: 'assigned'}),
        condition:
          "s.starts_at <= @now AND (t.status = 'rejected' OR (t.id IS NULL AND s.ends_at <= @now))",
      }
    : {source: buildProviderSource({}), condition: "s.status <> 'cancelled'"};
  return selectServicePage(context, query, {
    ...input,
    providerId: context.actor.id,
  });
}

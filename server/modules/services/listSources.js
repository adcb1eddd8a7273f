/**
 * The FROM terms of service lists, each with the alias `s`. Every term names its index,
 * because without statistics SQLite can prefer one that ranges over the whole agency.
 * SQLite flattens these subqueries, and merges the ranges of a UNION ALL without sorting.
 */
import {LIMITS} from '../../../domain/constants.js';
import {HOUR_MS} from '../../../domain/time.js';

const ROLE_COLUMNS = {
  agency: 'agency_id',
  institution_admin: 'institution_id',
  planner: 'institution_id',
  client: 'client_id',
};

function buildRange(index, condition) {
  return `SELECT * FROM services INDEXED BY ${index} WHERE ${condition}`;
}

function mergeRanges(ranges) {
  return `(${ranges.filter(Boolean).join(' UNION ALL ')}) s`;
}

const OFFERED_RANGE = buildRange(
  'services_offered_to_id_index',
  'offered_to_id = @providerId',
);
const ASSIGNED_RANGE = buildRange(
  'services_assigned_index',
  "provider_id = @providerId AND status = 'assigned'",
);
const PROVIDER_RANGE = buildRange(
  'services_provider_id_starts_at_index',
  'provider_id = @providerId',
);
const REQUEST_RANGE = buildRange(
  'services_request_id_index',
  'request_id = @requestId',
);

// An index range has one lower bound. With a cursor, that must be the cursor.
function buildClaimableRange({requestId, cursor}) {
  const condition = `agency_id = @actorAgencyId AND status = 'open' AND ends_at > @now
    AND qualification IN (
      SELECT q.qualification FROM provider_qualifications q WHERE q.provider_id = @providerId AND q.is_confirmed)
    ${cursor ? '' : `AND starts_at > @now - ${LIMITS.serviceHours * HOUR_MS}`}`;
  return requestId
    ? `${REQUEST_RANGE} AND ${condition}`
    : buildRange('services_open_index', condition);
}

/** The open services that have not ended and that @providerId is qualified for. */
export function buildClaimableSource(filter) {
  return mergeRanges([buildClaimableRange(filter)]);
}

/** The claimable services and the offers of @providerId. */
export function buildOpenServiceSource(filter) {
  const {status} = filter;
  return mergeRanges([
    (!status || status === 'open') && buildClaimableRange(filter),
    status !== 'open' && OFFERED_RANGE,
  ]);
}

/** The services that have @providerId as their provider, and optionally their offers. */
export function buildProviderSource({status, includeOffers}) {
  return mergeRanges([
    status !== 'offered' &&
      (status === 'assigned' || status === 'open'
        ? ASSIGNED_RANGE
        : PROVIDER_RANGE),
    includeOffers && OFFERED_RANGE,
  ]);
}

/** The narrowest range that holds the actor's scope and `filter`, which has the scope ids of its unit. */
export function buildScopeSource({role}, filter) {
  if (filter.requestId) {
    return mergeRanges([REQUEST_RANGE]);
  }
  const column =
    (filter.clientId && 'client_id') ||
    (filter.institutionId && 'institution_id') ||
    ROLE_COLUMNS[role];
  // Most of the history is completed, so any other filter is more selective than that status.
  const isStatusSelective = filter.status && filter.status !== 'completed';
  let indexColumns = `${column}_${filter.status ? 'status' : 'starts_at'}`;
  if (!isStatusSelective && filter.locationId) {
    indexColumns = 'location_id_starts_at';
  } else if (
    !isStatusSelective &&
    filter.qualification &&
    column === 'agency_id'
  ) {
    indexColumns = 'agency_id_qualification';
  }
  return `services s INDEXED BY services_${indexColumns}_index`;
}

import {LIMITS} from '../../../domain/constants.js';
import {REQUEST_STATUSES} from '../../../domain/schemas/requests.js';
import {HOUR_MS} from '../../../domain/time.js';
import {buildScopePredicate} from '../../core/scope.js';
import {selectPage} from '../../database/pagination.js';
import {joinConditions, selectValue} from '../../database/statements.js';
import {presentRequest} from './presentRequest.js';
import {
  buildNextStartSelect,
  getVisibleRequest,
  UNFILLED_CONDITION,
} from './queries.js';

// A chip shows "99+" from 100, so counting stops there.
const MAX_COUNT = 100;
const HORIZON_HOURS = [0, 8, 32, 200];

/** Current work sorts by the start of its next service that meets the condition. History sorts by last date, descending. */
const NEXT_SERVICE_CONDITIONS = {
  open: UNFILLED_CONDITION,
  offered: UNFILLED_CONDITION,
  assigned: "s.status = 'assigned'",
};

/** Returns the leading column of the index to read, and the condition on it. */
function selectIndexKey(actor, {status, mine}) {
  if (mine && status !== 'open') {
    return ['requester_id', '= @actorId'];
  }
  if (actor.role === 'agency') {
    return ['agency_id', '= @actorAgencyId'];
  }
  // One range per unit in scope, so a planner's list never reads other units' history.
  return [
    'target_id',
    actor.role === 'client'
      ? '= @actorId'
      : `IN (SELECT unit.id FROM units unit WHERE ${buildScopePredicate(actor, 'unit')})`,
  ];
}

function buildStatusCondition(status) {
  if (!status) {
    return `r.base_status IN ('${REQUEST_STATUSES.join("', '")}')`;
  }
  return status === 'open'
    ? 'r.open_until > @now'
    : 'r.base_status = @status AND ifnull(r.open_until, 0) <= @now';
}

function buildSource(actor, filter) {
  const [column, comparison] = selectIndexKey(actor, filter);
  const indexKind = filter.status === 'open' ? 'open' : 'status';
  return {
    table: `service_requests r INDEXED BY service_requests_${column}_${indexKind}_index`,
    conditions: [
      `r.${column} ${comparison}`,
      buildStatusCondition(filter.status),
      filter.mine && 'r.requester_id = @actorId',
      buildScopePredicate(actor, 'r'),
    ],
  };
}

function countRequests(context, filter) {
  const {table, conditions} = buildSource(context.actor, filter);
  return selectValue(
    context,
    `SELECT count(*) FROM (SELECT 1 FROM ${table} WHERE ${joinConditions(conditions)} LIMIT ${MAX_COUNT})`,
    filter,
  );
}

function selectRequestPage(context, {table, conditions}, filter) {
  const nextCondition = NEXT_SERVICE_CONDITIONS[filter.status];
  const sortKey = nextCondition
    ? `ifnull(${buildNextStartSelect(nextCondition)}, ${Number.MAX_SAFE_INTEGER})`
    : 'r.last_date';
  // Without joins, SQLite leaves each index range as soon as its rows sort past the page.
  const query = {
    select: `SELECT r.id, ${sortKey} AS sort_key FROM ${table}`,
    conditions,
    orderBy: {sortKey: 'sort_key', id: 'r.id'},
    isDescending: !nextCondition,
    presentRow: (_, {id}) => id,
  };
  return selectPage(context, query, filter);
}

/**
 * An agency can have thousands of current requests. Returns the page if those whose next
 * service starts before one of HORIZON_HOURS fill it, so that the later ones need no sort.
 */
function findNearPage(context, {conditions}, filter) {
  const source = {
    table: `(SELECT DISTINCT s.request_id FROM services s INDEXED BY services_agency_id_status_index
      WHERE s.agency_id = @actorAgencyId AND ${NEXT_SERVICE_CONDITIONS[filter.status]} AND s.ends_at > @now
        AND s.starts_at BETWEEN @now - ${LIMITS.serviceHours * HOUR_MS} AND @horizon) near
      CROSS JOIN service_requests r ON r.id = near.request_id`,
    conditions: [...conditions, 'sort_key <= @horizon'],
  };
  for (const hourCount of HORIZON_HOURS) {
    const horizon = context.now + hourCount * HOUR_MS;
    const page = selectRequestPage(context, source, {...filter, horizon});
    if (page.nextCursor) {
      return page;
    }
  }
  return undefined;
}

/** Returns a page of the requests in scope, with `counts` per status. */
export function listRequests(context, filter) {
  const source = buildSource(context.actor, filter);
  const isAgencyWide = context.actor.role === 'agency' && !filter.mine;
  const page =
    (isAgencyWide &&
      filter.status in NEXT_SERVICE_CONDITIONS &&
      findNearPage(context, source, filter)) ||
    selectRequestPage(context, source, filter);
  return {
    items: page.items.map(id => presentRequest(getVisibleRequest(context, id))),
    nextCursor: page.nextCursor,
    counts: Object.fromEntries(
      REQUEST_STATUSES.map(status => [
        status,
        countRequests(context, {status, mine: filter.mine}),
      ]),
    ),
  };
}

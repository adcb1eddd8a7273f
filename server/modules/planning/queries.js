import {LIMITS, SERVICE_STATUSES} from '../../../domain/constants.js';
import {DAY_MS, HOUR_MS} from '../../../domain/time.js';
import {pickScopeIds} from '../../core/scope.js';
import {joinConditions, selectRows} from '../../database/statements.js';
import {
  buildDateConditions,
  PERIOD_END,
  PERIOD_START,
} from '../services/queries.js';
import {buildRootPredicate, HOME_CARE_ROOT} from './roots.js';

/** Returns the SQL expression for the one unit or client in whose row the service or timesheet `alias` counts. */
export function buildOwnUnitId(alias) {
  return `coalesce(${alias}.department_id, ${alias}.location_id, ${alias}.institution_id, ${alias}.client_id)`;
}

const MAX_DEVIATION_MS = LIMITS.startDeviationHours * HOUR_MS;
const IMMINENT_CONDITION = `s.ends_at > @now
  AND s.starts_at > @now - ${LIMITS.serviceHours * HOUR_MS} AND s.starts_at <= @now + ${DAY_MS}`;

/** Services that are running or start within 24 hours, and lack a provider or a location. */
export const ALERT_CONDITIONS = {
  unfilled: `s.status IN ('open', 'offered') AND ${IMMINENT_CONDITION}`,
  unallocated: `s.level = 'institution' AND s.location_id IS NULL
    AND s.status NOT IN ('completed', 'cancelled') AND ${IMMINENT_CONDITION}`,
};

/** Returns the conditions for the services `s` under `root` in `period`, `{from, to}`. */
export function buildServiceConditions(context, root, period) {
  return [
    buildRootPredicate(context, root, 's'),
    // Implied by the root predicate; it selects services_without_location_index.
    root.level === 'homeCare' && "s.level = 'home' AND s.location_id IS NULL",
    ...buildDateConditions(period),
  ];
}

/** Runs `query.select` on the services `s` under `root` in `period`, with the optional `query.condition` and `query.suffix`. */
export function selectUnderRoot(context, root, period, query) {
  const {select, condition, suffix = ''} = query;
  const conditions = [
    ...buildServiceConditions(context, root, period),
    condition,
  ];
  return selectRows(
    context,
    `${select} WHERE ${joinConditions(conditions)} ${suffix}`,
    {
      ...period,
      ...pickScopeIds(root),
    },
  );
}

// In primary key order where possible, so that grouping needs no sort.
const AGENCY_GROUPINGS = {
  unit: 'unit_id, status',
  date: 'date, status',
  block: 'unit_id, status, date',
};

function selectAgencyCounts(context, period, grouping) {
  const columns = AGENCY_GROUPINGS[grouping];
  // The two IN lists turn the primary key into one date range per unit and status.
  const conditions = [
    'agency_id = @actorAgencyId AND service_count > 0',
    grouping === 'date'
      ? "unit_id = 'all'"
      : `unit_id IN (SELECT id FROM units WHERE agency_id = @actorAgencyId AND level = 'institution'
       UNION ALL SELECT '${HOME_CARE_ROOT.id}')`,
    `status IN (${SERVICE_STATUSES.map(status => `'${status}'`)})`,
    period.from && 'date >= @from',
    period.to && 'date <= @to',
  ];
  return selectRows(
    context,
    `SELECT ${columns}, sum(service_count) AS service_count, sum(planned_cost_cents) AS cost_cents
     FROM daily_service_totals WHERE ${joinConditions(conditions)} GROUP BY ${columns}`,
    period,
  );
}

const SERVICE_GROUPINGS = {
  unit: {columns: `${buildOwnUnitId('s')} AS unit_id`, keys: 'unit_id'},
  date: {columns: 's.date', keys: 's.date'},
  block: {
    columns: `${buildOwnUnitId('s')} AS unit_id, s.date, s.start_time AS start, s.end_time AS "end", min(s.id) AS service_id`,
    keys: 'unit_id, s.date, s.start_time, s.end_time',
  },
};

/**
 * Returns `{status, serviceCount, costCents}` rows per status and `grouping`: `unit`, `date`,
 * or `block`, which is unit, date and times. At the agency root a block has no times.
 */
export function selectServiceCounts(context, root, period, grouping) {
  if (root.level === 'agency') {
    return selectAgencyCounts(context, period, grouping);
  }
  const {columns, keys} = SERVICE_GROUPINGS[grouping];
  return selectUnderRoot(context, root, period, {
    select: `SELECT ${columns}, s.status, count(*) AS service_count, sum(s.planned_cost_cents) AS cost_cents FROM services s`,
    suffix: `GROUP BY ${keys}, s.status ORDER BY ${keys}, s.status`,
  });
}

/** Returns `unallocatedCount` per block, as selectServiceCounts defines blocks. */
export function selectUnallocatedCounts(context, root, {from, to}) {
  const timeColumns =
    root.level === 'agency'
      ? ''
      : ', s.start_time AS start, s.end_time AS "end"';
  // The period is applied afterwards, so that the index range is the alert's 24 hours.
  const rows = selectUnderRoot(
    context,
    root,
    {},
    {
      select: `SELECT s.institution_id AS unit_id, s.date ${timeColumns}, count(*) AS unallocated_count FROM services s`,
      condition: ALERT_CONDITIONS.unallocated,
      suffix: 'GROUP BY s.date, s.start_time, s.end_time, unit_id',
    },
  );
  return rows.filter(
    ({date}) => date >= (from ?? date) && date <= (to ?? date),
  );
}

/** Returns `{unitId, timesheetCount, hoursHundredths}` rows of the submitted timesheets. */
export function selectSubmittedHours(context, root, period) {
  const unitId =
    root.level === 'agency'
      ? `coalesce(t.institution_id, '${HOME_CARE_ROOT.id}')`
      : buildOwnUnitId('t');
  const conditions = [
    `t.status = 'submitted' AND ${buildRootPredicate(context, root, 't')}`,
    // These bounds reject a timesheet before its service is read.
    period.from && `t.actual_start >= ${PERIOD_START} - ${MAX_DEVIATION_MS}`,
    period.to && `t.actual_start <= ${PERIOD_END} + ${MAX_DEVIATION_MS}`,
    ...buildDateConditions(period),
  ];
  return selectRows(
    context,
    `SELECT ${unitId} AS unit_id, count(*) AS timesheet_count, sum(t.hours_hundredths) AS hours_hundredths
     FROM timesheets t ${period.from || period.to ? 'CROSS JOIN services s ON s.id = t.service_id' : ''}
     WHERE ${joinConditions(conditions)} GROUP BY unit_id`,
    {...period, ...pickScopeIds(root)},
  );
}

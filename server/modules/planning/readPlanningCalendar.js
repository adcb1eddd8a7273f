import {addDays} from '../../../domain/dates.js';
import {groupBy} from '../../../domain/groupBy.js';
import {MINUTE_MS} from '../../../domain/time.js';
import {buildScopePredicate} from '../../core/scope.js';
import {selectValue} from '../../database/statements.js';
import {findService} from '../services/queries.js';
import {
  ALERT_CONDITIONS,
  selectServiceCounts,
  selectSubmittedHours,
  selectUnderRoot,
} from './queries.js';
import {getPlanningRoot} from './roots.js';
import {calculateTotals, countServices} from './totals.js';

const RECENT_REQUEST_MS = 15 * MINUTE_MS;

function readAlert(context, root, condition) {
  // With min(), SQLite takes the bare column s.id from the earliest row.
  const [{id, serviceCount}] = selectUnderRoot(
    context,
    root,
    {},
    {
      select:
        'SELECT s.id, min(s.starts_at), count(*) AS service_count FROM services s',
      condition,
    },
  );
  const first = id && findService(context, id);
  return {
    serviceCount,
    first: first && {
      start: first.start,
      unitName:
        first.departmentName ??
        first.locationName ??
        first.institutionName ??
        first.clientName,
    },
  };
}

function findNextDate(context, root, date) {
  const [service] = selectUnderRoot(
    context,
    root,
    {from: addDays(date, 1)},
    {
      select: 'SELECT s.date FROM services s',
      condition: "s.status <> 'cancelled'",
      suffix: 'ORDER BY s.starts_at LIMIT 1',
    },
  );
  return service?.date ?? null;
}

function findRecentRequestDate(context) {
  const date = selectValue(
    context,
    `SELECT r.first_date FROM service_requests r
     WHERE r.id = (SELECT max(id) FROM service_requests WHERE requester_id = @actorId)
       AND r.created_at > @now - ${RECENT_REQUEST_MS} AND ${buildScopePredicate(context.actor, 'r')}`,
  );
  return date ?? null;
}

/**
 * Returns the `statusesByDate` of a period, and what needs attention whatever the period.
 * `nextDate` is the first later date with a service, and `recentRequestDate` is the
 * first date of a request that the actor has just sent.
 */
export function readPlanningCalendar(context, {unitId, ...period}) {
  const root = getPlanningRoot(context, unitId);
  const countsByDate = groupBy(
    selectServiceCounts(context, root, period, 'date'),
    row => row.date,
  );
  const {hoursToApprove, timesheetCount} = calculateTotals(
    selectSubmittedHours(context, root, {}),
  );
  return {
    statusesByDate: Object.fromEntries(
      [...countsByDate].map(([date, counts]) => [
        date,
        countServices(counts).statuses,
      ]),
    ),
    unfilled: readAlert(context, root, ALERT_CONDITIONS.unfilled),
    unallocated: readAlert(context, root, ALERT_CONDITIONS.unallocated),
    hoursToApprove,
    timesheetCount,
    nextDate: findNextDate(context, root, period.to),
    recentRequestDate: findRecentRequestDate(context),
  };
}

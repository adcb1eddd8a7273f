/** Folds the count rows of queries.js into the figures of a response. */
import {SERVICE_STATUSES} from '../../../domain/constants.js';
import {formatHundredths} from '../../../domain/money.js';

const FILLED_STATUSES = ['assigned', 'completed'];

/** Returns a Map from `getKey(row)` to the rows with that key, in their original order. */
export function groupRows(rows, getKey) {
  const groups = new Map();
  for (const row of rows) {
    const key = getKey(row);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(row);
  }
  return groups;
}

export function sumColumn(rows, column) {
  return rows.reduce((total, row) => total + (row[column] ?? 0), 0);
}

/** Lists the statuses that occur in `counts`, from open to cancelled, so the first needs the most attention. */
export function listStatuses(counts) {
  return SERVICE_STATUSES.filter(status =>
    counts.some(row => row.status === status),
  );
}

/** Cancelled services count in no figure. `status` is null without services. */
export function calculateTotals(counts) {
  const requested = counts.filter(row => row.status !== 'cancelled');
  const filled = counts.filter(row => FILLED_STATUSES.includes(row.status));
  return {
    requestedCount: sumColumn(requested, 'serviceCount'),
    filledCount: sumColumn(filled, 'serviceCount'),
    plannedCost: formatHundredths(sumColumn(requested, 'costCents')),
    hoursToApprove: formatHundredths(sumColumn(counts, 'hoursHundredths')),
    timesheetCount: sumColumn(counts, 'timesheetCount'),
    unallocatedCount: sumColumn(counts, 'unallocatedCount'),
    status: listStatuses(counts)[0] ?? null,
  };
}

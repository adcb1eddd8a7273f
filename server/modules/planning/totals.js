/** Folds the count rows of queries.js into the figures of a response. */
import {SERVICE_STATUSES} from '../../../domain/constants.js';
import {formatHundredths} from '../../../domain/money.js';

function sumColumn(rows, column) {
  return rows.reduce((total, row) => total + (row[column] ?? 0), 0);
}

/**
 * Cancelled services are not requested ones. `statuses` are those that occur,
 * from open to cancelled, so the first needs the most attention.
 */
export function countServices(counts) {
  const countByStatus = {
    open: 0,
    offered: 0,
    assigned: 0,
    completed: 0,
    cancelled: 0,
  };
  for (const {status, serviceCount} of counts) {
    if (status) {
      countByStatus[status] += serviceCount;
    }
  }
  const filledCount = countByStatus.assigned + countByStatus.completed;
  return {
    countByStatus,
    filledCount,
    requestedCount: filledCount + countByStatus.open + countByStatus.offered,
    statuses: SERVICE_STATUSES.filter(status => countByStatus[status] > 0),
  };
}

/** Returns the figures of a summary row. `status` is null without services. */
export function calculateTotals(counts) {
  const {requestedCount, filledCount, statuses} = countServices(counts);
  const requested = counts.filter(row => row.status !== 'cancelled');
  return {
    requestedCount,
    filledCount,
    plannedCost: formatHundredths(sumColumn(requested, 'costCents')),
    hoursToApprove: formatHundredths(sumColumn(counts, 'hoursHundredths')),
    timesheetCount: sumColumn(counts, 'timesheetCount'),
    unallocatedCount: sumColumn(counts, 'unallocatedCount'),
    status: statuses[0] ?? null,
  };
}

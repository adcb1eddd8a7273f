/** Labels and navigation params for the rows of the planning summary and grid. */
import {UNIT_LEVELS} from '~domain/constants';
import {formatMoney} from '~domain/money';
import {joinParts} from '~utils/format';

export function formatRowName({name, level, isGeneral}) {
  const generalNames = {
    institution: 'Institution-wide',
    location: `${name}, general`,
  };
  return (isGeneral && generalNames[level]) || name;
}

export const formatFill = ({filledCount, requestedCount}) =>
  `${filledCount} of ${requestedCount}`;

export const formatHoursToApprove = ({timesheetCount, hoursToApprove}) =>
  timesheetCount > 0 ? `${hoursToApprove}\u00a0h to approve` : '';

/** Returns "7 of 8 filled · €2,944.00", or an empty string if nothing is requested. */
export const formatTotals = totals =>
  totals.requestedCount > 0
    ? joinParts(`${formatFill(totals)} filled`, formatMoney(totals.plannedCost))
    : '';

/** An archived or blocked unit is listed only in a period in which it has services. */
export const isRowListed = row => !row.isClosed || row.status !== null;

/** Returns the params of New request that preselect the unit or client of the optional `row`. */
export function getRequestTarget(row) {
  if (row?.level === 'home') {
    return {clientId: row.unitId};
  }
  return UNIT_LEVELS.includes(row?.level) ? {unitId: row.unitId} : {};
}

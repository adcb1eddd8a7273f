import {formatHundredths} from '../../../domain/money.js';
import {assertState, assertVersion} from '../../core/errors.js';
import {updateRows} from '../../database/statements.js';
import {
  recordServiceEvent,
  transitionService,
} from '../services/transitionService.js';
import {getVisibleTimesheet, readTimesheet} from './queries.js';

function applyReview(context, {id, version}, changes) {
  const timesheet = getVisibleTimesheet(context, id);
  assertVersion(timesheet, version, 'timesheet');
  assertState(
    timesheet.status === 'submitted',
    `These hours have already been ${timesheet.status}.`,
  );
  updateRows(
    context,
    'timesheets',
    {id},
    {...changes, version: timesheet.version + 1},
  );
  return timesheet;
}

export function approveTimesheet(context, input) {
  const {service, hoursHundredths} = applyReview(context, input, {
    status: 'approved',
    approvedById: context.actor.id,
    approvedAt: context.now,
  });
  transitionService(
    context,
    service,
    'complete',
    {},
    {hours: formatHundredths(hoursHundredths)},
  );
  return readTimesheet(context, input);
}

export function rejectTimesheet(context, input) {
  const {reason} = input;
  const {service} = applyReview(context, input, {
    status: 'rejected',
    rejectReason: reason,
  });
  recordServiceEvent(context, 'timesheet.reject', service, {reason});
  return readTimesheet(context, input);
}

import {describeService} from '../../../domain/labels.js';
import {formatHundredths} from '../../../domain/money.js';
import {formatCount} from '../../../domain/text.js';
import {assertState, assertVersion} from '../../core/errors.js';
import {updateRows} from '../../database/statements.js';
import {
  recordServiceEvent,
  transitionService,
} from '../services/transitionService.js';
import {notifyProvider, signalTimesheetChange} from './announceTimesheet.js';
import {getTimesheetService, readTimesheet} from './queries.js';

function getReviewableService(context, {id, version}) {
  const service = getTimesheetService(context, id);
  assertVersion({version: service.timesheetVersion}, version, 'timesheet');
  assertState(
    service.timesheetStatus === 'submitted',
    `These hours have already been ${service.timesheetStatus}.`,
  );
  return service;
}

function updateTimesheet(context, {timesheetId, timesheetVersion}, changes) {
  updateRows(
    context,
    'timesheets',
    {id: timesheetId},
    {...changes, version: timesheetVersion + 1},
  );
}

function applyApproval(context, service) {
  updateTimesheet(context, service, {
    status: 'approved',
    approvedById: context.actor.id,
    approvedAt: context.now,
  });
  const hours = formatHundredths(service.timesheetHoursHundredths);
  transitionService(context, service, 'complete', {}, {hours});
  signalTimesheetChange(context, service, ['invoices']);
}

/** Sends each provider one notification for all of their approved `services`. */
function notifyOfApprovals(context, services) {
  for (const providerId of new Set(
    services.map(service => service.providerId),
  )) {
    const [first, ...others] = services.filter(
      service => service.providerId === providerId,
    );
    const hoursHundredths = others.reduce(
      (total, service) => total + service.timesheetHoursHundredths,
      first.timesheetHoursHundredths,
    );
    notifyProvider(context, first, {
      title: `Your ${formatHundredths(hoursHundredths)} hours were approved`,
      ...(others.length > 0 && {
        body: `${describeService(first)}, and ${formatCount(others.length, 'other service')}`,
      }),
    });
  }
}

export function approveTimesheet(context, input) {
  const service = getReviewableService(context, input);
  applyApproval(context, service);
  notifyOfApprovals(context, [service]);
  return readTimesheet(context, input);
}

/**
 * Approves those of `timesheets` that are still submitted at the given `version`, and
 * returns the others in `skippedIds`. An id outside the actor's scope fails the whole call.
 */
export function approveTimesheets(context, {timesheets}) {
  const approvedServices = [];
  const skippedIds = [];
  for (const {id, version} of timesheets) {
    const service = getTimesheetService(context, id);
    if (
      service.timesheetStatus === 'submitted' &&
      service.timesheetVersion === version
    ) {
      applyApproval(context, service);
      approvedServices.push(service);
    } else {
      skippedIds.push(id);
    }
  }
  notifyOfApprovals(context, approvedServices);
  return {approvedCount: approvedServices.length, skippedIds};
}

export function rejectTimesheet(context, input) {
  const {reason} = input;
  const service = getReviewableService(context, input);
  updateTimesheet(context, service, {status: 'rejected', rejectReason: reason});
  recordServiceEvent(context, 'timesheet.reject', service, {reason});
  signalTimesheetChange(context, service);
  notifyProvider(context, service, {title: 'Your hours were rejected'});
  return readTimesheet(context, input);
}

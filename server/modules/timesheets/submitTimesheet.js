import {resolveWorkedTime} from '../../../domain/hours.js';
import {RuleError} from '../../../domain/RuleError.js';
import {assertState} from '../../core/errors.js';
import {createId} from '../../core/identifiers.js';
import {pickScopeIds} from '../../core/scope.js';
import {insertRow, updateRows} from '../../database/statements.js';
import {getVisibleService} from '../services/queries.js';
import {recordServiceEvent} from '../services/transitionService.js';
import {
  notifyApprovers,
  notifyProvider,
  signalTimesheetChange,
} from './announceTimesheet.js';
import {assertNoTimesheetOverlap} from './assertNoTimesheetOverlap.js';
import {getTimesheetService, readTimesheet} from './queries.js';

function assertSubmittable({now}, service) {
  assertState(
    !service.timesheetId || service.timesheetStatus === 'rejected',
    'The hours of this service have already been submitted.',
  );
  assertState(
    service.status === 'assigned',
    `You cannot submit hours, because this service is ${service.status}.`,
  );
  if (now < service.startsAt) {
    throw new RuleError('You can submit hours once the service has started.', {
      code: 'service_not_started',
    });
  }
}

/** Inserts or updates the one timesheet of `service`, and returns its id. */
function saveTimesheet(context, service, columns) {
  const id = service.timesheetId ?? createId();
  if (service.timesheetId) {
    const version = getTimesheetService(context, id).timesheetVersion + 1;
    updateRows(context, 'timesheets', {id}, {...columns, version});
  } else {
    insertRow(context, 'timesheets', {
      ...columns,
      ...pickScopeIds(service),
      id,
    });
  }
  return id;
}

/** Creates the timesheet of a service, or replaces the values of its rejected one. A coordinator submits for the provider. */
export function submitTimesheet(context, input) {
  const {actor} = context;
  const service = getVisibleService(context, input.serviceId);
  assertSubmittable(context, service);
  const columns = {
    ...resolveWorkedTime(input, {
      plannedStartsAt: service.startsAt,
      timeZone: actor.timeZone,
    }),
    serviceId: service.id,
    providerId: service.providerId,
    note: input.note ?? '',
    status: 'submitted',
    rejectReason: null,
    submittedAt: context.now,
  };
  assertNoTimesheetOverlap(context, columns);
  const id = saveTimesheet(context, service, columns);
  const timesheet = readTimesheet(context, {id});
  const {hours} = timesheet;
  recordServiceEvent(context, 'timesheet.submit', service, {hours});
  signalTimesheetChange(context, service);
  notifyApprovers(
    context,
    service,
    `${service.providerName || 'A provider'} submitted ${hours} hours`,
  );
  if (actor.role === 'agency') {
    notifyProvider(context, service, {
      title: `Your agency submitted ${hours} hours for you`,
    });
  }
  return timesheet;
}

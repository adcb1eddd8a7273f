import {resolveWorkedTime} from '../../../domain/hours.js';
import {RuleError} from '../../../domain/RuleError.js';
import {assertState} from '../../core/errors.js';
import {createId} from '../../core/identifiers.js';
import {pickScopeIds} from '../../core/scope.js';
import {insertRow, updateRows} from '../../database/statements.js';
import {getVisibleService} from '../services/queries.js';
import {recordServiceEvent} from '../services/transitionService.js';
import {getVisibleTimesheet, readTimesheet} from './queries.js';

/** Creates the timesheet of a service, or replaces the values of its rejected one. */
export function submitTimesheet(context, input) {
  const service = getVisibleService(context, input.serviceId);
  assertState(
    !service.timesheetId || service.timesheetStatus === 'rejected',
    'The hours of this service have already been submitted.',
  );
  assertState(
    service.status === 'assigned',
    `You cannot submit hours, because this service is ${service.status}.`,
  );
  if (context.now < service.startsAt) {
    throw new RuleError('You can submit hours once the service has started.', {
      code: 'service_not_started',
    });
  }
  const columns = {
    ...resolveWorkedTime(input, {
      plannedStartsAt: service.startsAt,
      timeZone: context.actor.timeZone,
    }),
    note: input.note ?? '',
    status: 'submitted',
    rejectReason: null,
    submittedAt: context.now,
  };
  const id = service.timesheetId ?? createId();
  if (service.timesheetId) {
    const version = getVisibleTimesheet(context, id).version + 1;
    updateRows(context, 'timesheets', {id}, {...columns, version});
  } else {
    insertRow(context, 'timesheets', {
      ...columns,
      ...pickScopeIds(service),
      id,
      providerId: service.providerId,
      serviceId: service.id,
    });
  }
  const timesheet = readTimesheet(context, {id});
  recordServiceEvent(context, 'timesheet.submit', service, {
    hours: timesheet.hours,
  });
  return timesheet;
}

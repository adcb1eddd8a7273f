import {calculateAmountCents, formatHundredths} from '../../../domain/money.js';
import {formatInstant} from '../../../domain/time.js';
import {requireFound} from '../../core/errors.js';
import {selectRow} from '../../database/statements.js';
import {presentService} from '../services/presentService.js';
import {getVisibleService} from '../services/queries.js';

/** Returns the timesheet row with its `service` row; throws 404 unless the actor sees that service. */
export function getVisibleTimesheet(context, id) {
  const row = selectRow(context, 'SELECT * FROM timesheets WHERE id = @id', {
    id,
  });
  const timesheet = requireFound(row, 'timesheet');
  return {
    ...timesheet,
    service: getVisibleService(context, timesheet.serviceId),
  };
}

export function readTimesheet(context, {id}) {
  const {timeZone} = context.actor;
  const {hoursHundredths, service, ...timesheet} = getVisibleTimesheet(
    context,
    id,
  );
  return {
    ...timesheet,
    actualStart: formatInstant(timesheet.actualStart, timeZone),
    actualEnd: formatInstant(timesheet.actualEnd, timeZone),
    submittedAt: formatInstant(timesheet.submittedAt, timeZone),
    approvedAt: formatInstant(timesheet.approvedAt, timeZone),
    hours: formatHundredths(hoursHundredths),
    amount: formatHundredths(
      calculateAmountCents(hoursHundredths, service.rateCents),
    ),
    service: presentService(context, service),
  };
}

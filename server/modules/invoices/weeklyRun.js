import {DateTime} from 'luxon';
import {selectRows, selectValue} from '../../database/statements.js';
import {runInvoicing} from './runInvoicing.js';

const RUN_TIME = {weekday: 2, hour: 4};

/** Returns `cutoffDate`, the Monday before the last Tuesday 04:00 up to `now`, and the instant `nextRunAt`. */
export function getWeeklySchedule(now, timeZone) {
  const thisWeek = DateTime.fromMillis(now, {zone: timeZone})
    .set(RUN_TIME)
    .startOf('hour');
  const lastDue =
    thisWeek.toMillis() <= now ? thisWeek : thisWeek.minus({weeks: 1});
  return {
    cutoffDate: lastDue.startOf('week').toISODate(),
    nextRunAt: lastDue.plus({weeks: 1}).toMillis(),
  };
}

/**
 * Runs each agency's last due weekly run unless it has finished. A run covers all earlier
 * weeks, so one run catches up after downtime or a crash. One agency's failure stops no other.
 */
export async function runDueWeeklyRuns(context) {
  const errors = [];
  const agencies = selectRows(context, 'SELECT id, time_zone FROM agencies');
  for (const {id: agencyId, timeZone} of agencies) {
    const {cutoffDate} = getWeeklySchedule(context.now, timeZone);
    const isFinished = selectValue(
      context,
      'SELECT is_finished FROM invoice_runs WHERE cutoff_date = @cutoffDate AND agency_id = @agencyId',
      {agencyId, cutoffDate},
    );
    if (!isFinished) {
      await runInvoicing(context, {agencyId, cutoffDate}).catch(error =>
        errors.push(error),
      );
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `Weekly invoice run failed: agencyCount=${errors.length}`,
    );
  }
}

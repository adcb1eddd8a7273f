import {addDays, getPeriod} from '../../../domain/dates.js';
import {formatHundredths} from '../../../domain/money.js';
import {formatInstant, getLocalDate} from '../../../domain/time.js';
import {selectRow, selectRows, selectValue} from '../../database/statements.js';
import {buildOwnerPredicate} from './queries.js';
import {buildUnbilledPredicate} from './readDrafts.js';
import {buildStatusCondition} from './states.js';
import {getWeeklySchedule} from './weeklyRun.js';

const WEEK_COUNT = 8;

function sumStatus(context, status, today) {
  const {actor} = context;
  const {amountCents, invoiceCount} = selectRow(
    context,
    `SELECT total(t.amount_cents) AS amount_cents, total(t.invoice_count) AS invoice_count FROM invoice_totals t
     WHERE ${buildOwnerPredicate(actor, 't.owner_id')} AND ${buildStatusCondition(status, 't')}`,
    {today},
  );
  // A planner's totals are per unit, so their counts would repeat an invoice that spans units.
  return {
    amount: formatHundredths(amountCents),
    count: actor.role === 'planner' ? null : invoiceCount,
  };
}

function sumWeek(context, periodStart) {
  return selectValue(
    context,
    `SELECT total(amount_cents) FROM invoice_week_totals
     WHERE period_start = @periodStart AND ${buildOwnerPredicate(context.actor, 'owner_id')}`,
    {periodStart},
  );
}

/** Returns the actor's totals, and the amounts of the last WEEK_COUNT weeks of work. Unbilled amounts and a planner's amounts are without VAT. */
export function summarizeInvoices(context) {
  const {actor, now} = context;
  const today = getLocalDate(now, actor.timeZone);
  const unbilledWeeks = selectRows(
    context,
    `SELECT b.period_start, sum(b.amount_cents) AS amount_cents, sum(b.hours_hundredths) AS hours_hundredths
     FROM unbilled_timesheets b WHERE ${buildUnbilledPredicate(actor)} GROUP BY b.period_start`,
  );
  const sumColumn = (rows, key) =>
    formatHundredths(rows.reduce((sum, row) => sum + row[key], 0));
  const currentMonday = getPeriod(today, 'week').from;
  const weeks = Array.from({length: WEEK_COUNT}, (_, index) => {
    const periodStart = addDays(currentMonday, 7 * (index + 1 - WEEK_COUNT));
    return {
      periodStart,
      invoiced: formatHundredths(sumWeek(context, periodStart)),
      unbilled: sumColumn(
        unbilledWeeks.filter(week => week.periodStart === periodStart),
        'amountCents',
      ),
    };
  });
  return {
    outstanding: sumStatus(context, 'outstanding', today),
    overdue: sumStatus(context, 'overdue', today),
    paid: sumStatus(context, 'paid', today),
    unbilled: {
      amount: sumColumn(unbilledWeeks, 'amountCents'),
      hours: sumColumn(unbilledWeeks, 'hoursHundredths'),
    },
    weeks,
    nextRunAt: formatInstant(
      getWeeklySchedule(now, actor.timeZone).nextRunAt,
      actor.timeZone,
    ),
  };
}

/** The correction form's side of a reissue. Lines are those of the API. */
import {
  buildWorkedTime,
  getWorkedTimeValues,
  resolveWorkedTime,
} from './hours.js';
import {
  calculateAmountCents,
  formatHundredths,
  parseHundredths,
} from './money.js';
import {evaluateRule} from './RuleError.js';
import {correctionFormSchema} from './schemas/invoices.js';
import {getClockTime} from './time.js';

/** Returns the values of correctionFormSchema that leave `line` unchanged. */
export function getCorrectionValues(line) {
  return {
    ...getWorkedTimeValues(line),
    timesheetId: line.timesheetId,
    rate: line.rate,
    excluded: false,
  };
}

/** Converts parsed `values` of correctionFormSchema for `line` to a line of reissueSchema. */
export function buildCorrection(values, line) {
  if (values.excluded) {
    return values;
  }
  const billedStart = {
    date: line.actualStart.slice(0, 10),
    start: getClockTime(line.actualStart),
  };
  return {...values, ...buildWorkedTime(values, billedStart, line)};
}

/** Returns `line` as the typed `values` would reissue it, or undefined while they are invalid. */
export function previewCorrection(values, line, timeZone) {
  const {data} = correctionFormSchema.safeParse(values);
  if (!data) {
    return undefined;
  }
  if (data.excluded) {
    return {...line, amount: '0.00'};
  }
  const correction = buildCorrection(data, line);
  return evaluateRule(() => {
    const {hoursHundredths} = resolveWorkedTime(correction, {
      plannedStartsAt: Date.parse(line.actualStart),
      timeZone,
    });
    return {
      ...line,
      ...correction,
      hours: formatHundredths(hoursHundredths),
      amount: formatHundredths(
        calculateAmountCents(hoursHundredths, parseHundredths(data.rate)),
      ),
    };
  }).value;
}

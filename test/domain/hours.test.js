import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  buildWorkedTime,
  calculateHours,
  getWorkedTimeValues,
  listTimesheetFlags,
  resolveWorkedTime,
} from '../../domain/hours.js';
import {
  calculateAmountCents,
  formatHundredths,
  parseHundredths,
} from '../../domain/money.js';
import {workedTimeFormSchema} from '../../domain/schemas/timesheets.js';
import {
  formatInstant,
  HOUR_MS,
  MINUTE_MS,
  resolveInstant,
} from '../../domain/time.js';

const timeZone = 'Europe/Amsterdam';
const PROPERTY_OPTIONS = {seed: 20261109, numRuns: 1000};

function resolveTypedTime(plan, typedValues, stored) {
  const workedTime = buildWorkedTime(
    workedTimeFormSchema.parse(typedValues),
    plan,
    stored,
  );
  const plannedStartsAt = resolveInstant(plan.date, plan.start, timeZone);
  return resolveWorkedTime(workedTime, {plannedStartsAt, timeZone});
}

for (const [
  date,
  start,
  actualStart,
  actualEnd,
  breakMinutes,
  expectedEnd,
  expectedHours,
] of [
  ['2026-11-10', '23:00', '22:45', '07:15', '30', '2026-11-11T07:15', '8.00'],
  ['2026-03-28', '23:00', '23:00', '07:00', '30', '2026-03-29T07:00', '6.50'],
  ['2026-10-24', '23:00', '23:00', '07:00', '30', '2026-10-25T07:00', '8.50'],
  ['2026-11-10', '23:00', '0:15', '7', '', '2026-11-11T07:00', '6.75'],
  ['2026-11-10', '00:00', '2345', '800', '0', '2026-11-10T08:00', '8.25'],
  ['2026-11-10', '15:00', '15', '24:00', '0', '2026-11-11T00:00', '9.00'],
]) {
  test(`typed ${actualStart} to ${actualEnd} for a service on ${date} at ${start} is ${expectedHours} hours`, () => {
    const result = resolveTypedTime(
      {date, start},
      {actualStart, actualEnd, breakMinutes},
    );

    assert.equal(
      formatInstant(result.actualEnd, timeZone).slice(0, 16),
      expectedEnd,
    );
    assert.equal(formatHundredths(result.hoursHundredths), expectedHours);
  });
}

test('calculateHours rounds the worked minutes to the nearest hundredth', () => {
  const property = fc.property(
    fc.integer({min: 1, max: 960}),
    fc.nat(240),
    (workedMinutes, breakMinutes) => {
      const hours = calculateHours(
        0,
        (workedMinutes + breakMinutes) * MINUTE_MS,
        breakMinutes,
      );
      assert.equal(formatHundredths(hours), (workedMinutes / 60).toFixed(2));
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('an amount equals the exact product rounded half up, and survives formatting', () => {
  const property = fc.property(
    fc.integer({min: 1, max: 1600}),
    fc.integer({min: 1, max: 99999}),
    (hours, rateCents) => {
      const amountCents = calculateAmountCents(hours, rateCents);
      assert.equal(
        BigInt(amountCents),
        (BigInt(hours) * BigInt(rateCents) + 50n) / 100n,
      );
      assert.equal(amountCents + calculateAmountCents(-hours, rateCents), 0);
      assert.equal(parseHundredths(formatHundredths(amountCents)), amountCents);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('an unchanged form keeps the stored instants, also around a clock change', () => {
  const property = fc.property(
    fc.constantFrom('2026-03-28', '2026-10-24', '2026-12-31'),
    fc.integer({min: -8, max: 20}),
    fc.integer({min: 5, max: 64}),
    (date, offsetQuarters, durationQuarters) => {
      const actualStart =
        resolveInstant(date, '23:00', timeZone) +
        offsetQuarters * 15 * MINUTE_MS;
      const actualEnd = actualStart + durationQuarters * 15 * MINUTE_MS;
      const stored = {
        actualStart: formatInstant(actualStart, timeZone),
        actualEnd: formatInstant(actualEnd, timeZone),
        breakMinutes: 0,
      };
      const result = resolveTypedTime(
        {date, start: '23:00'},
        getWorkedTimeValues(stored),
        stored,
      );
      assert.deepEqual(
        [result.actualStart, result.actualEnd],
        [actualStart, actualEnd],
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('listTimesheetFlags flags other times, a long break and an early submission', () => {
  const endsAt = 8 * HOUR_MS;
  const listFlags = changes =>
    listTimesheetFlags({
      startsAt: 0,
      endsAt,
      actualStart: 0,
      actualEnd: endsAt,
      breakMinutes: 0,
      submittedAt: endsAt,
      ...changes,
    });

  assert.deepEqual(listFlags({breakMinutes: 60}), []);
  assert.deepEqual(listFlags({breakMinutes: 61}), ['deviation']);
  assert.deepEqual(listFlags({actualStart: MINUTE_MS}), ['deviation']);
  assert.deepEqual(listFlags({submittedAt: endsAt - 1}), ['submitted_early']);
  assert.deepEqual(listFlags({actualEnd: 9 * HOUR_MS}), [
    'deviation',
    'submitted_early',
  ]);
});

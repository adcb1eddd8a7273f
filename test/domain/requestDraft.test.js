import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {listOccurrences} from '../../domain/occurrences.js';
import {
  buildCopyValues,
  buildPresetValues,
  buildRequestBody,
  EMPTY_DRAFT,
  resolveDraftDate,
  validateRequestBody,
  WEEK_COUNTS,
} from '../../domain/requestDraft.js';
import {DAY_MS} from '../../domain/time.js';

// A Monday.
const CLOCK = {
  now: Date.parse('2026-11-09T12:00:00+01:00'),
  timeZone: 'Europe/Amsterdam',
};
const DRAFT = {
  ...EMPTY_DRAFT,
  level: 'department',
  unitId: 'unit',
  start: '07:00',
  end: '15:00',
  qualification: 'Nurse',
};
const REQUEST = {...DRAFT, rate: '46.00', rateSource: 'location', repeat: null};

for (const [start, weekdays, expectedDate] of [
  ['7', [], '2026-11-10'],
  ['12:00', [], '2026-11-10'],
  ['15:00', [], '2026-11-09'],
  ['23:00', [6, 5], '2026-11-13'],
  ['07:00', [1], '2026-11-16'],
  ['not a time', [], '2026-11-10'],
]) {
  test(`the default date for start=${start}, weekdays=[${weekdays}] is ${expectedDate}`, () => {
    assert.equal(
      resolveDraftDate({date: null, start, repeat: {weekdays}}, CLOCK),
      expectedDate,
    );
  });
}

test('a chosen date does not follow the start time', () => {
  assert.equal(
    resolveDraftDate({...DRAFT, date: '2026-11-02'}, CLOCK),
    '2026-11-02',
  );
});

test('a number of weeks gives that many future dates per weekday, at any time of the year', () => {
  const property = fc.property(
    fc.integer({min: CLOCK.now, max: CLOCK.now + 365 * DAY_MS}),
    fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 1}),
    fc.constantFrom(...WEEK_COUNTS),
    (now, weekdays, weekCount) => {
      const clock = {...CLOCK, now};
      const body = buildRequestBody(
        {...DRAFT, repeat: {weekdays, weekCount}},
        clock,
      );
      const occurrences = listOccurrences(
        validateRequestBody(body, clock),
        clock,
      );
      assert.equal(occurrences.length, weekdays.length * weekCount);
      assert.ok(occurrences[0].startsAt > now);
    },
  );
  fc.assert(property, {seed: 20261109});
});

test('a preset keeps an overridden rate and drops an inherited one', () => {
  assert.equal(buildPresetValues(REQUEST).rate, null);
  assert.equal(
    buildPresetValues({...REQUEST, rateSource: 'request'}).rate,
    '46.00',
  );
});

for (const [title, [firstDate, lastDate], expectedDates] of [
  [
    'a future series keeps its dates',
    ['2026-11-20', '2026-12-04'],
    ['2026-11-20', '2026-11-27', '2026-12-04'],
  ],
  [
    'a running series keeps its remaining dates',
    ['2026-11-06', '2026-11-20'],
    ['2026-11-13', '2026-11-20'],
  ],
  [
    'a past series keeps its length',
    ['2026-10-02', '2026-10-16'],
    ['2026-11-13', '2026-11-20', '2026-11-27'],
  ],
]) {
  test(`the copy of ${title}`, () => {
    const copy = buildCopyValues(
      {
        ...REQUEST,
        firstDate,
        lastDate,
        repeat: {weekdays: [5], until: lastDate},
      },
      CLOCK,
    );
    const occurrences = listOccurrences(buildRequestBody(copy, CLOCK), CLOCK);
    assert.deepEqual(
      occurrences.map(({date}) => date),
      expectedDates,
    );
  });
}

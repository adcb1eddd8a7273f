import assert from 'node:assert/strict';
import {test} from 'node:test';
import {listOccurrences} from '../../domain/occurrences.js';
import {HOUR_MS} from '../../domain/time.js';

const CLOCK = {
  now: Date.parse('2026-03-16T06:00:00+01:00'),
  timeZone: 'Europe/Amsterdam',
};
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

function expandRequest(fields) {
  return listOccurrences(
    {
      date: '2026-03-17',
      start: '07:00',
      end: '15:00',
      workerCount: 1,
      ...fields,
    },
    CLOCK,
  );
}

test('a repeat includes both ends, only the chosen weekdays, and each date once', () => {
  const occurrences = expandRequest({
    repeat: {weekdays: [5, 2, 2], until: '2026-03-27'},
  });
  assert.deepEqual(
    occurrences.map(({date}) => date),
    ['2026-03-17', '2026-03-20', '2026-03-24', '2026-03-27'],
  );
});

for (const [date, until, expectedHours, expectedUtcStartHours] of [
  ['2026-03-21', '2026-04-04', [8, 7, 8], [22, 22, 21]],
  ['2026-10-17', '2026-10-31', [8, 9, 8], [21, 21, 22]],
]) {
  test(`Saturday nights from ${date} keep their wall-clock times across the clock change`, () => {
    const occurrences = expandRequest({
      date,
      start: '23:00',
      end: '07:00',
      repeat: {weekdays: [6], until},
    });
    assert.deepEqual(
      occurrences.map(({startsAt, endsAt}) => (endsAt - startsAt) / HOUR_MS),
      expectedHours,
    );
    assert.deepEqual(
      occurrences.map(({startsAt}) => new Date(startsAt).getUTCHours()),
      expectedUtcStartHours,
    );
  });
}

test('a start in the repeated hour is its first occurrence', () => {
  const [{startsAt}] = expandRequest({
    date: '2026-10-25',
    start: '02:30',
    end: '08:00',
  });
  assert.equal(startsAt, Date.parse('2026-10-25T02:30:00+02:00'));
});

test('each limit admits its boundary value', () => {
  assert.equal(expandRequest({date: '2026-03-02'}).length, 1);
  assert.equal(expandRequest({date: '2028-03-16'}).length, 1);
  assert.equal(expandRequest({end: '23:00'}).length, 1);
  assert.equal(
    expandRequest({
      workerCount: 20,
      repeat: {weekdays: EVERY_DAY, until: '2026-04-10'},
    }).length,
    25,
  );
});

for (const [title, fields, field, message] of [
  ['equal times', {end: '07:00'}, 'end', /same time/],
  ['over 16 hours', {end: '23:01'}, 'end', /at most 16 hours/],
  [
    '16 wall-clock hours that last 17',
    {date: '2026-10-24', start: '16:00', end: '08:00'},
    'end',
    /Sat 24 Oct/,
  ],
  [
    'a start that the clock change skips',
    {start: '02:30', repeat: {weekdays: [7], until: '2026-04-05'}},
    'start',
    /02:30 does not exist on Sun 29 Mar/,
  ],
  ['15 days back', {date: '2026-03-01'}, 'date', /14 days back/],
  ['over 2 years ahead', {date: '2028-03-17'}, 'date', /2 years ahead/],
  [
    'a distant last date',
    {repeat: {weekdays: [1], until: '9999-12-31'}},
    'repeat.until',
    /2 years ahead/,
  ],
  [
    'a last date before the first',
    {repeat: {weekdays: [1], until: '2026-03-16'}},
    'repeat.until',
    /before the first/,
  ],
  [
    'a period without a chosen weekday',
    {repeat: {weekdays: [1], until: '2026-03-22'}},
    'repeat.weekdays',
    /None/,
  ],
]) {
  test(`listOccurrences refuses ${title}`, () => {
    assert.throws(() => expandRequest(fields), {field, message});
  });
}

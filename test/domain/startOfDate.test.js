import assert from 'node:assert/strict';
import {test} from 'node:test';
import {getStartOfDate} from '../../domain/time.js';

for (const [date, timeZone, expectedInstant] of [
  ['2026-10-25', 'Europe/Amsterdam', '2026-10-25T00:00+02:00'],
  ['2026-01-01', 'Pacific/Kiritimati', '2026-01-01T00:00+14:00'],
  // Havana skips midnight on the first date, and repeats it on the second.
  ['2026-03-08', 'America/Havana', '2026-03-08T01:00-04:00'],
  ['2026-11-01', 'America/Havana', '2026-11-01T00:00-04:00'],
]) {
  test(`${date} starts at ${expectedInstant} in ${timeZone}`, () => {
    assert.equal(getStartOfDate(date, timeZone), Date.parse(expectedInstant));
  });
}

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {IANAZone} from 'luxon';
import {MINUTE_MS} from '../../domain/time.js';
import {getZone} from '../../domain/zones.js';

for (const [timeZone, changeDate] of [
  ['Europe/Amsterdam', '2026-03-29'],
  ['Europe/Amsterdam', '2026-10-25'],
  ['America/New_York', '2026-11-01'],
  ['Australia/Lord_Howe', '2026-10-04'],
]) {
  test(`getZone has the uncached offsets of ${timeZone} around ${changeDate}`, () => {
    const instants = Array.from(
      {length: 400},
      (_, index) => Date.parse(changeDate) + (index - 200) * 15 * MINUTE_MS,
    );
    const listOffsets = zone => instants.map(instant => zone.offset(instant));
    const expectedOffsets = listOffsets(IANAZone.create(timeZone));

    assert.equal(new Set(expectedOffsets).size, 2);
    assert.deepEqual(listOffsets(getZone(timeZone)), expectedOffsets);
  });
}

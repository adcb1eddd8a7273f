import assert from 'node:assert/strict';
import {test} from 'node:test';
import {calculateOfferExpiry} from '../../domain/serviceStatus.js';
import {HOUR_MS, MINUTE_MS} from '../../domain/time.js';

for (const [minutesUntilStart, expectedMinutes] of [
  [30 * 24 * 60, 24 * 60],
  [8 * 60, 2 * 60],
  [20, 10],
  [-60, 10],
  [-8 * 60 + 5, null],
  [-9 * 60, null],
]) {
  test(`calculateOfferExpiry gives ${expectedMinutes ?? 'unlimited'} minutes for 8 hours that start in ${minutesUntilStart} minutes`, () => {
    const startsAt = minutesUntilStart * MINUTE_MS;

    const expiresAt = calculateOfferExpiry(
      {startsAt, endsAt: startsAt + 8 * HOUR_MS},
      0,
    );

    assert.equal(expiresAt, expectedMinutes && expectedMinutes * MINUTE_MS);
  });
}

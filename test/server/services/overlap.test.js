import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {requestServices} from '../../../dev/builders.js';
import {startFixture} from '../../support/fixture.js';
import {applyAction, sendAction} from '../../support/serviceActions.js';

const SEED = 20261025;
const FIRST_DAY = Date.UTC(2026, 9, 24);

// Whole hours, give or take a minute, so that services often touch or overlap by one minute.
const createMinuteArbitrary = (minHour, maxHour) =>
  fc
    .tuple(
      fc.integer({min: minHour, max: maxHour}),
      fc.constantFrom(0, 0, 0, -1, 1),
    )
    .map(([hours, minutes]) => hours * 60 + minutes);

// Wall-clock minutes since FIRST_DAY, across the night in which the clocks go back.
const intervalArbitrary = fc
  .tuple(createMinuteArbitrary(1, 47), createMinuteArbitrary(1, 14))
  .map(([start, duration]) => ({start, end: start + duration}));

function convertToRequest({start, end}) {
  const formatMinutes = minutes =>
    new Date(FIRST_DAY + minutes * 60_000).toISOString();
  return {
    date: formatMinutes(start).slice(0, 10),
    start: formatMinutes(start).slice(11, 16),
    end: formatMinutes(end).slice(11, 16),
  };
}

test('a claim is refused, and flagged beforehand, exactly when it overlaps an assigned service', async t => {
  const {admin, departmentA, provider} = await startFixture(t, {
    now: '2026-10-20T06:00:00+02:00',
  });
  const outcomes = new Set();

  const checkClaims = async intervals => {
    const assignments = [];
    try {
      for (const interval of intervals) {
        const [service] = await requestServices(
          admin,
          departmentA,
          convertToRequest(interval),
        );
        const isOverlapExpected = assignments.some(
          ({start, end}) => start < interval.end && interval.start < end,
        );

        const {hasOverlap} = await provider.get(`/services/${service.id}`);
        const {status, body} = await sendAction(provider, 'claim', service);

        if (status === 200) {
          assignments.push({...interval, service: body});
        }
        outcomes.add(status);
        assert.deepEqual(
          [hasOverlap, body.code],
          isOverlapExpected ? [true, 'service_overlap'] : [false, undefined],
        );
      }
    } finally {
      await Promise.all(
        assignments.map(({service}) =>
          applyAction(admin, 'cancel', service, {reason: 'Next run'}),
        ),
      );
    }
  };

  await fc.assert(
    fc.asyncProperty(
      fc.array(intervalArbitrary, {minLength: 4, maxLength: 9}),
      checkClaims,
    ),
    {seed: SEED, numRuns: 50},
  );
  assert.deepEqual([...outcomes].sort(), [200, 422]);
});

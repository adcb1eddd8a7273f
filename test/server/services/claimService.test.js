import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  claimService,
  createProvider,
  requestServices,
} from '../../../dev/builders.js';
import {assertError} from '../../support/assertions.js';
import {startFixture} from '../../support/fixture.js';

function sendClaim(provider, {id, version}) {
  return provider.send('POST', `/services/${id}/claim`, {version});
}

test('claimService has one winner among simultaneous claims', async t => {
  const {admin, coordinator, departmentA, provider} = await startFixture(t);
  const otherProvider = await createProvider(coordinator);
  const [service] = await requestServices(admin, departmentA, {
    date: '2026-11-10',
  });

  const responses = await Promise.all([
    sendClaim(provider, service),
    sendClaim(otherProvider, service),
  ]);

  responses.sort((first, second) => first.status - second.status);
  assert.equal(responses[0].body.status, 'assigned');
  assertError(responses[1], 409, 'service_taken');
  assert.equal(responses[1].body.message, 'This service was just taken.');
});

const NIGHT = {date: '2026-11-10', start: '23:00', end: '07:00'};
const DAY = {date: '2026-11-10', start: '07:00', end: '15:00'};

for (const [assigned, claimed, expectedCode] of [
  [NIGHT, {date: '2026-11-10', start: '05:00', end: '09:00'}, undefined],
  [
    NIGHT,
    {date: '2026-11-11', start: '05:00', end: '09:00'},
    'service_overlap',
  ],
  [DAY, {date: '2026-11-10', start: '15:00', end: '23:00'}, undefined],
  [DAY, {date: '2026-11-10', start: '14:59', end: '23:00'}, 'service_overlap'],
]) {
  test(`claimService of ${claimed.date} ${claimed.start} beside ${assigned.start}–${assigned.end} returns ${expectedCode ?? 200}`, async t => {
    const {admin, departmentA, provider} = await startFixture(t);
    const [first] = await requestServices(admin, departmentA, assigned);
    const [second] = await requestServices(admin, departmentA, claimed);
    await claimService(provider, first);

    assertError(
      await sendClaim(provider, second),
      expectedCode ? 422 : 200,
      expectedCode,
    );
  });
}

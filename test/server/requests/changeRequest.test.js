import assert from 'node:assert/strict';
import {test} from 'node:test';
import {claimService, requestServices} from '../../../dev/builders.js';
import {assertError, assertFieldError} from '../../support/assertions.js';
import {startFixture} from '../../support/fixture.js';
import {listNotificationTitles} from '../../support/requests.js';

const REASON = {reason: 'Ward closed'};

/** The admin requests two workers from Monday to Thursday, and the provider claims one service per date. */
async function startSeriesFixture(testContext) {
  const fixture = await startFixture(testContext);
  const services = await requestServices(fixture.admin, fixture.departmentA, {
    date: '2026-11-09',
    workerCount: 2,
    repeat: {weekdays: [1, 2, 3, 4], until: '2026-11-12'},
  });
  for (const index of [0, 2, 4, 6]) {
    await claimService(fixture.provider, services[index]);
  }
  return {...fixture, services, path: `/requests/${services[0].requestId}`};
}

test('cancelling one date, then the rest, spares what has started and notifies a provider once each', async t => {
  const {admin, provider, path, setClock} = await startSeriesFixture(t);
  await setClock('2026-11-09T07:00');

  const afterDate = await admin.post(`${path}/cancel`, {
    ...REASON,
    date: '2026-11-11',
  });
  const afterRest = await admin.post(`${path}/cancel`, REASON);

  assert.deepEqual(
    [
      afterDate.cancelledCount,
      afterDate.cancellableCount,
      afterDate.requestedCount,
    ],
    [2, 4, 6],
  );
  assert.deepEqual(
    [
      afterRest.cancelledCount,
      afterRest.cancellableCount,
      afterRest.plannedCost,
    ],
    [4, 0, '640.00'],
  );
  assert.deepEqual(
    (await provider.get('/schedule')).items.map(({date}) => date),
    ['2026-11-09'],
  );
  assert.deepEqual(await listNotificationTitles(provider, 'serviceChanges'), [
    '2 services were cancelled',
    'A service was cancelled',
  ]);
  assertError(
    await admin.send('POST', `${path}/cancel`, REASON),
    409,
    'invalid_state',
  );
});

test('a cancellation without a reason or with an invalid date cancels nothing', async t => {
  const {admin, path} = await startSeriesFixture(t);
  assertFieldError(
    await admin.send('POST', `${path}/cancel`, {reason: ' '}),
    'reason',
    /reason/,
  );
  assertFieldError(
    await admin.send('POST', `${path}/cancel`, {...REASON, date: ''}),
    'date',
    /date/,
  );
  assert.equal((await admin.get(path)).requestedCount, 8);
});

test('a colleague changes a request only after taking it over; a coordinator always can', async t => {
  const {admin, planner, client, coordinator, path} =
    await startSeriesFixture(t);
  assertError(
    await planner.send('POST', `${path}/cancel`, REASON),
    403,
    'forbidden',
  );
  assertError(
    await planner.send('PATCH', path, {notes: 'Use the side door'}),
    403,
    'forbidden',
  );
  assertError(await client.send('POST', `${path}/take-over`), 404, 'not_found');

  assert.equal(
    (await planner.post(`${path}/take-over`)).requesterId,
    planner.id,
  );

  assert.equal(
    (await listNotificationTitles(admin, 'serviceChanges'))[0],
    `${planner.name} took over a request`,
  );
  assertError(
    await admin.send('POST', `${path}/cancel`, REASON),
    403,
    'forbidden',
  );
  await planner.post(`${path}/cancel`, {...REASON, date: '2026-11-10'});
  await coordinator.post(`${path}/cancel`, REASON);
  assert.deepEqual(await listNotificationTitles(planner, 'serviceChanges'), [
    '6 services were cancelled',
  ]);
});

test('a planner cannot take over a request of which only an allocated service is in scope', async t => {
  const {admin, planner, institution, locationA} = await startFixture(t);
  const [{id, version, requestId}] = await requestServices(admin, institution, {
    date: '2026-11-11',
  });
  await admin.post(`/services/${id}/allocate`, {version, unitId: locationA.id});

  assert.equal((await planner.get(`/services/${id}`)).id, id);
  assertError(
    await planner.send('POST', `/requests/${requestId}/take-over`),
    404,
    'not_found',
  );
});

test('edited notes reach every service, and the provider’s one notification omits them', async t => {
  const {admin, provider, services, path} = await startSeriesFixture(t);
  const notes = 'Use the side door';

  await admin.patch(path, {notes});
  await admin.patch(path, {notes});

  assert.equal(
    (await provider.get(`/services/${services[6].id}`)).notes,
    notes,
  );
  assert.deepEqual(await listNotificationTitles(provider, 'serviceChanges'), [
    'The notes of your service have changed',
  ]);
  assert.doesNotMatch(
    JSON.stringify(await provider.get('/notifications')),
    /side door/,
  );
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  claimService,
  createProvider,
  requestServices,
} from '../../../dev/builders.js';
import {assertError} from '../../support/assertions.js';
import {startFixture} from '../../support/fixture.js';
import {
  applyAction,
  listNotifiedIds,
  listSortedIds,
  sendAction,
} from '../../support/serviceActions.js';

test('claimService has one winner among simultaneous claims', async t => {
  const {admin, coordinator, departmentA, provider} = await startFixture(t);
  const otherProvider = await createProvider(coordinator);
  const [service] = await requestServices(admin, departmentA, {
    date: '2026-11-10',
  });

  const responses = await Promise.all([
    sendAction(provider, 'claim', service),
    sendAction(otherProvider, 'claim', service),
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
      await sendAction(provider, 'claim', second),
      expectedCode ? 422 : 200,
      expectedCode,
    );
  });
}

test('claimService returns 200 and changes nothing when it is retried', async t => {
  const fixture = await startFixture(t);
  const {admin, departmentA, provider} = fixture;
  const [service] = await requestServices(admin, departmentA, DAY);

  const claimed = await claimService(provider, service);

  assert.deepEqual(await claimService(provider, service), claimed);
  assert.deepEqual(listNotifiedIds(fixture, /is coming/), [admin.id]);
});

test('claimService checks version, then end, then qualification, then overlap', async t => {
  const {admin, departmentA, provider, setClock} = await startFixture(t);
  await claimService(
    provider,
    (await requestServices(admin, departmentA, DAY))[0],
  );
  const [service] = await requestServices(admin, departmentA, {
    ...DAY,
    qualification: 'Specialist nurse',
    rate: '55',
  });

  assertError(
    await sendAction(provider, 'claim', service),
    422,
    'qualification_missing',
  );
  await setClock(service.endsAt);
  assertError(
    await sendAction(provider, 'claim', service),
    422,
    'service_ended',
  );
  assertError(
    await sendAction(provider, 'claim', {...service, version: 7}),
    409,
    'service_taken',
  );
});

test('pending and blocked providers get 403 before any id is resolved', async t => {
  const {coordinator, provider} = await startFixture(t);
  const pendingProvider = await createProvider(coordinator, {
    isApproved: false,
  });
  await coordinator.post(`/crm/contacts/${provider.id}/block`);

  for (const [account, expectedCode] of [
    [pendingProvider, 'account_pending'],
    [provider, 'account_blocked'],
  ]) {
    assertError(
      await account.send('GET', '/services?unitId=unknown'),
      403,
      expectedCode,
    );
    for (const action of ['claim', 'accept', 'decline', 'withdraw']) {
      assertError(
        await sendAction(account, action, {id: 'unknown', version: 1}),
        403,
        expectedCode,
      );
    }
  }
  assert.deepEqual((await provider.get('/schedule')).items, []);
});

test('a claim notifies the admins when the requester has lost the scope', async t => {
  const fixture = await startFixture(t);
  const {admin, departmentA, planner, provider} = fixture;
  const [service] = await requestServices(planner, departmentA, DAY);
  await admin.put(`/planners/${planner.id}/scopes`, {scopes: []});

  await claimService(provider, service);

  assert.deepEqual(listNotifiedIds(fixture, /is coming/), [admin.id]);
});

test('a coordinator accepts an offer for the provider, who is notified', async t => {
  const fixture = await startFixture(t);
  const {client, coordinator, provider} = fixture;
  const [service] = await requestServices(client, null, {
    ...DAY,
    preferredProviderId: provider.id,
  });

  const accepted = await applyAction(coordinator, 'accept', service);

  const [event] = (await client.get(`/services/${service.id}/history`)).items;
  assert.equal(accepted.providerId, provider.id);
  assert.deepEqual(
    [event.type, event.actorId, event.providerId],
    ['service.accept', coordinator.id, provider.id],
  );
  assert.deepEqual(
    listNotifiedIds(fixture, /is coming|accepted a service for you/),
    listSortedIds(client, provider),
  );
});

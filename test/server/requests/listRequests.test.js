import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {claimService, requestServices} from '../../../dev/builders.js';
import {addDays} from '../../../domain/dates.js';
import {sumDecimals} from '../../../domain/money.js';
import {assertError} from '../../support/assertions.js';
import {createApprovedTimesheet, startFixture} from '../../support/fixture.js';

async function listIds(requester, path) {
  return (await requester.get(path)).items.map(({id}) => id);
}

async function createRequest(requester, unit, fields) {
  const [service] = await requestServices(requester, unit, {
    date: '2026-11-20',
    ...fields,
  });
  return service.requestId;
}

test('a request has one status, and an ended unfilled one leaves Open', async t => {
  const fixture = await startFixture(t);
  const {admin, coordinator, planner, provider, departmentA} = fixture;
  const [assigned] = await requestServices(admin, departmentA, {
    date: '2026-11-09',
    workerCount: 2,
  });
  await claimService(provider, assigned);
  const expectedIds = {
    open: await createRequest(admin, departmentA),
    offered: await createRequest(admin, departmentA, {
      preferredProviderId: provider.id,
    }),
    assigned: assigned.requestId,
    unfilled: await createRequest(admin, departmentA, {date: '2026-11-09'}),
    cancelled: await createRequest(admin, departmentA),
  };
  await admin.post(`/requests/${expectedIds.cancelled}/cancel`, {
    reason: 'Not needed',
  });
  const {serviceId} = await createApprovedTimesheet(fixture, {
    date: '2026-11-10',
  });
  expectedIds.completed = (await admin.get(`/services/${serviceId}`)).requestId;

  for (const reader of [admin, planner, coordinator]) {
    for (const [status, expectedId] of Object.entries(expectedIds)) {
      const {items, counts} = await reader.get(`/requests?status=${status}`);
      assert.deepEqual(
        items.map(item => [item.id, item.status]),
        [[expectedId, status]],
      );
      assert.equal(counts[status], 1);
    }
    assert.equal((await listIds(reader, '/requests')).length, 6);
  }
});

test('open requests are paged by the start of their next unfilled service', async t => {
  const {admin, provider, departmentA, departmentB} = await startFixture(t);
  const laterId = await createRequest(admin, departmentA, {date: '2026-11-12'});
  const [first] = await requestServices(admin, departmentB, {
    date: '2026-11-09',
    repeat: {weekdays: [1], until: '2026-11-16'},
  });
  const urgentId = await createRequest(admin, departmentA, {
    date: '2026-11-09',
    start: '09:00',
  });
  await claimService(provider, first);

  const page = await admin.get('/requests?status=open&limit=2');

  assert.deepEqual(
    page.items.map(({id}) => id),
    [urgentId, laterId],
  );
  assert.equal(page.items[0].nextUnfilledStartsAt, '2026-11-09T08:00:00.000Z');
  assert.deepEqual(
    await listIds(admin, `/requests?status=open&cursor=${page.nextCursor}`),
    [first.requestId],
  );
});

test('Mine and Team follow the current scope, also for one’s own earlier requests', async t => {
  const {admin, planner, client, departmentA, departmentB, locationB} =
    await startFixture(t);
  const ownId = await createRequest(planner, departmentA);
  const colleagueId = await createRequest(admin, departmentA);
  const otherId = await createRequest(admin, departmentB);
  await createRequest(admin, locationB);
  const homeId = await createRequest(client, null);

  assert.deepEqual(await listIds(planner, '/requests?status=open'), [
    ownId,
    colleagueId,
  ]);
  assert.deepEqual(await listIds(planner, '/requests?status=open&mine=true'), [
    ownId,
  ]);
  assert.deepEqual(await listIds(client, '/requests'), [homeId]);

  await admin.put(`/planners/${planner.id}/scopes`, {
    scopes: [{locationId: locationB.id, departmentId: departmentB.id}],
  });
  assert.deepEqual(await listIds(planner, '/requests'), [otherId]);
  assert.deepEqual(await listIds(planner, '/requests?mine=true'), []);
  assert.deepEqual(await listIds(planner, '/requests/recent'), []);
  assertError(
    await planner.send('GET', `/requests/${ownId}`),
    404,
    'not_found',
  );
});

test('recent requests are distinct, newest first, and omit archived units', async t => {
  const {admin, departmentA, departmentB, locationB} = await startFixture(t);
  await createRequest(admin, departmentA);
  const largerId = await createRequest(admin, departmentA, {workerCount: 3});
  const repeatedId = await createRequest(admin, departmentA, {
    date: '2026-11-21',
  });
  await createRequest(admin, departmentB);
  await admin.patch(`/locations/${locationB.id}`, {archived: true});

  assert.deepEqual(await listIds(admin, '/requests/recent'), [
    repeatedId,
    largerId,
  ]);
});

test('a request’s progress equals that of its services after any sequence of actions', async t => {
  const {coordinator, provider, departmentA} = await startFixture(t);
  const actorsByAction = {
    claim: provider,
    accept: provider,
    decline: provider,
    withdraw: provider,
    offer: coordinator,
    cancel: coordinator,
    restore: coordinator,
  };
  const steps = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(actorsByAction)), fc.nat(1)),
    {minLength: 4, maxLength: 12},
  );
  let date = '2026-11-20';
  const property = fc.asyncProperty(steps, async actions => {
    date = addDays(date, 2);
    const services = await requestServices(coordinator, departmentA, {
      date,
      repeat: {weekdays: [1, 2, 3, 4, 5, 6, 7], until: addDays(date, 1)},
    });
    for (const [action, index] of actions) {
      const {id, version} = services[index];
      const body = {version, providerId: provider.id, reason: 'Not needed'};
      const response = await actorsByAction[action].send(
        'POST',
        `/services/${id}/${action}`,
        body,
      );
      services[index] =
        response.status === 200 ? response.body : services[index];
    }

    const request = await coordinator.get(`/requests/${services[0].requestId}`);
    const remaining = services.filter(({status}) => status !== 'cancelled');
    const statuses = services.map(({status}) => status);
    assert.equal(
      request.status,
      ['open', 'offered', 'assigned', 'cancelled'].find(status =>
        statuses.includes(status),
      ),
    );
    assert.equal(request.requestedCount, remaining.length);
    assert.equal(
      request.filledCount,
      statuses.filter(status => status === 'assigned').length,
    );
    assert.equal(
      request.plannedCost,
      sumDecimals(remaining.map(({plannedCost}) => plannedCost)),
    );
  });
  await fc.assert(property, {seed: 20261109, numRuns: 40});
});

test('a coordinator gets the same pages of current requests as the only institution’s admin', async t => {
  const {admin, coordinator, provider, departmentA, setClock} =
    await startFixture(t);
  for (const dayOffset of [12, 3, 0, 25, 2, 1, 6, 4, 18]) {
    const date = addDays('2026-11-10', dayOffset);
    await createRequest(admin, departmentA, {
      date,
      repeat: {weekdays: [1, 2, 3, 4, 5, 6, 7], until: addDays(date, 2)},
    });
    await createRequest(admin, departmentA, {
      date,
      preferredProviderId: provider.id,
    });
    const [service] = await requestServices(admin, departmentA, {date});
    await claimService(provider, service);
  }
  await setClock('2026-11-12T09:00');

  for (const status of ['open', 'offered', 'assigned']) {
    let cursorQuery = '';
    let requestCount = 0;
    do {
      const path = `/requests?status=${status}&limit=2${cursorQuery}`;
      const expectedPage = await admin.get(path);
      assert.deepEqual(await coordinator.get(path), expectedPage);
      requestCount += expectedPage.items.length;
      cursorQuery =
        expectedPage.nextCursor && `&cursor=${expectedPage.nextCursor}`;
    } while (cursorQuery);
    assert.equal(requestCount, 9, `status=${status}`);
  }
});

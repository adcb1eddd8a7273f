import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createClient,
  createInstitution,
  requestServices,
  submitHours,
} from '../../../dev/builders.js';
import {assertError, assertFieldError} from '../../support/assertions.js';
import {createApprovedTimesheet, startFixture} from '../../support/fixture.js';
import {listNotificationTitles, sendRequest} from '../../support/requests.js';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

test('each level sets the ids of its unit and of that unit’s parents', async t => {
  const {admin, institution, locationA, departmentA} = await startFixture(t);
  for (const [unit, expectedIds] of [
    [institution, [institution.id, null, null]],
    [locationA, [institution.id, locationA.id, null]],
    [departmentA, [institution.id, locationA.id, departmentA.id]],
  ]) {
    const [service] = (await sendRequest(admin, unit)).body.services;
    assert.deepEqual(
      [service.institutionId, service.locationId, service.departmentId],
      expectedIds,
    );
  }
});

test('a refused request names the cause and creates nothing', async t => {
  const {admin, departmentA, locationA, provider} = await startFixture(t);
  for (const [fields, field, expectedPattern] of [
    [{workerCount: 0}, 'workerCount', /1 to 20 workers/],
    [{workerCount: 21}, 'workerCount', /1 to 20 workers/],
    [{date: '2027-02-30'}, 'date', /date that exists/],
    [{start: '25:00'}, 'start', /time such as/],
    [{start: '24:00'}, 'start', /00:00 on the next date/],
    [{rate: '1.250'}, 'rate', /thousands or decimals/],
    [{rate: '0'}, 'rate', /0.01 to 999.99/],
    [{qualification: 'Surgeon'}, 'qualification', /not a qualification/],
    [{qualification: 'Support worker'}, 'rate', /No rate is set/],
    [
      {qualification: 'Support worker', preferredProviderId: provider.id},
      'preferredProviderId',
      /no confirmed Support worker/,
    ],
    [{unitId: locationA.id}, 'unitId', /Choose the department/],
    [
      {workerCount: 3, repeat: {weekdays: EVERY_DAY, until: '2027-04-26'}},
      'repeat.until',
      /501 services.*at most 500/,
    ],
  ]) {
    assertFieldError(
      await sendRequest(admin, departmentA, fields),
      field,
      expectedPattern,
    );
  }
  assert.deepEqual((await admin.get('/services')).items, []);
  assert.deepEqual((await admin.get('/requests')).items, []);
});

test('a request can have 500 services', async t => {
  const {admin, departmentA} = await startFixture(t);
  const {body} = await sendRequest(admin, departmentA, {
    workerCount: 20,
    repeat: {weekdays: EVERY_DAY, until: '2026-12-05'},
  });
  assert.equal(new Set(body.services.map(({id}) => id)).size, 500);
  assert.equal(
    (await admin.get(`/requests/${body.requestId}`)).plannedCost,
    '160000.00',
  );
});

test('typed rates and times are normalized', async t => {
  const {admin, departmentA} = await startFixture(t);
  for (const [rate, start] of [
    ['42,50', '7'],
    ['42.5', '700'],
    ['€ 42,50', '7:00'],
    [42.5, '07.00'],
  ]) {
    const [service] = (await sendRequest(admin, departmentA, {rate, start}))
      .body.services;
    assert.deepEqual([service.rate, service.start], ['42.50', '07:00']);
  }
  const [service] = (
    await sendRequest(admin, departmentA, {start: '16', end: '24:00'})
  ).body.services;
  assert.deepEqual(
    [service.end, service.endsAt],
    ['00:00', '2026-11-11T23:00:00.000Z'],
  );
});

test('an archived location refuses requests for its department, whose earlier services are still billed', async t => {
  const fixture = await startFixture(t);
  const {admin, coordinator, locationA, departmentA} = fixture;
  await createApprovedTimesheet(fixture, {date: '2026-11-10'});
  await admin.patch(`/locations/${locationA.id}`, {archived: true});

  const response = await sendRequest(admin, departmentA);

  assertError(response, 422, 'unit_archived');
  assert.match(response.body.message, /Lindenhof is archived/);
  assert.equal((await admin.get('/services')).items.length, 1);
  assert.equal((await coordinator.post('/invoice-runs')).issuedCount, 1);
});

test('a retry with the same Idempotency-Key creates and announces nothing new', async t => {
  const {admin, departmentA, provider} = await startFixture(t);
  const sendAttempt = () =>
    sendRequest(
      admin,
      departmentA,
      {date: '2026-11-09', workerCount: 3},
      {'Idempotency-Key': 'retry'},
    );
  assert.deepEqual((await sendAttempt()).body, (await sendAttempt()).body);
  assert.equal((await admin.get('/services')).items.length, 3);
  assert.deepEqual(await listNotificationTitles(provider, 'urgentServices'), [
    '3 open services start within 24 hours',
  ]);
});

test('a target outside the requester’s scope is not found', async t => {
  const {
    admin,
    planner,
    client,
    coordinator,
    institution,
    departmentA,
    departmentB,
  } = await startFixture(t);
  const other = await createInstitution(coordinator);
  for (const [requester, target] of [
    [planner, institution],
    [planner, departmentB],
    [other.admin, departmentA],
    [client, departmentA],
    [admin, client],
    [await createClient(coordinator), client],
  ]) {
    assertError(await sendRequest(requester, target), 404, 'not_found');
  }
});

test('a preferred provider is offered one service per date, with one notification', async t => {
  const {admin, departmentA, provider} = await startFixture(t);
  const {body} = await sendRequest(admin, departmentA, {
    workerCount: 2,
    preferredProviderId: provider.id,
    repeat: {weekdays: [3], until: '2026-11-18'},
  });
  assert.deepEqual(
    body.services.map(({status}) => status),
    ['offered', 'open', 'offered', 'open'],
  );
  assert.deepEqual(await listNotificationTitles(provider, 'offers'), [
    '2 services are offered to you',
  ]);
});

test('an ended service needs one worker and a free provider, who accepts it and submits hours', async t => {
  const {admin, departmentA, provider} = await startFixture(t);
  const fields = {date: '2026-10-26', preferredProviderId: provider.id};
  assertFieldError(
    await sendRequest(admin, departmentA, {date: fields.date}),
    'preferredProviderId',
    /already ended/,
  );
  assertFieldError(
    await sendRequest(admin, departmentA, {...fields, workerCount: 2}),
    'workerCount',
    /one worker/,
  );

  const [service] = await requestServices(admin, departmentA, fields);
  await provider.post(`/services/${service.id}/accept`, {
    version: service.version,
  });

  assert.equal(service.offerExpiresAt, null);
  assert.equal((await submitHours(provider, service)).hours, '8.00');
  assertError(
    await sendRequest(admin, departmentA, fields),
    422,
    'service_overlap',
  );
});

test('a pending or blocked account gets no services, also through a coordinator', async t => {
  const {admin, client, coordinator, institution, departmentA} =
    await startFixture(t);
  const pendingClient = await createClient(coordinator, {isApproved: false});
  assert.equal(
    (await sendRequest(coordinator, client)).body.services[0].clientId,
    client.id,
  );
  assert.equal((await sendRequest(coordinator, departmentA)).status, 201);
  assertFieldError(
    await sendRequest(coordinator, {}),
    'unitId',
    /Choose the client/,
  );
  await coordinator.post(`/crm/contacts/${client.id}/block`);
  await coordinator.post(`/crm/contacts/${institution.id}/block`);

  for (const [requester, target, expectedCode, expectedPattern] of [
    [
      pendingClient,
      pendingClient,
      'account_pending',
      /client is awaiting approval/,
    ],
    [client, client, 'account_blocked', /client is blocked/],
    [admin, departmentA, 'account_blocked', /institution is blocked/],
  ]) {
    assertError(await sendRequest(requester, target), 403, expectedCode);
    assertFieldError(
      await sendRequest(coordinator, target),
      'unitId',
      expectedPattern,
    );
  }
});

test('an institution’s staff cannot request care at home', async t => {
  const {admin} = await startFixture(t);
  assertError(await sendRequest(admin, {level: 'home'}), 403, 'forbidden');
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  claimService,
  createProvider,
  requestServices,
  submitHours,
} from '../../../dev/builders.js';
import {assertError, assertFieldError} from '../../support/assertions.js';
import {createSubmittedTimesheet, startFixture} from '../../support/fixture.js';

async function assignService({admin, departmentA, provider}, fields) {
  const [service] = await requestServices(admin, departmentA, {
    date: '2026-11-10',
    ...fields,
  });
  return claimService(provider, service);
}

function sendHours(account, {id, startsAt, endsAt}, fields) {
  const planned = {actualStart: startsAt, actualEnd: endsAt, breakMinutes: 0};
  return account.send('POST', '/timesheets', {
    serviceId: id,
    ...planned,
    ...fields,
  });
}

for (const [actualStart, actualEnd, rate, expectedHours, expectedAmount] of [
  ['2026-11-10T22:45', '2026-11-11T07:15', '40.00', '8.00', '320.00'],
  ['2026-11-10T15:30', '2026-11-10T24:00', '40.00', '8.00', '320.00'],
  [
    '2026-11-10T09:00:00+0100',
    '2026-11-10T17:30+01',
    '40.00',
    '8.00',
    '320.00',
  ],
  ['2026-03-28T23:00', '2026-03-29T07:00', '40.00', '6.50', '260.00'],
  ['2026-10-24T23:00', '2026-10-25T07:00', '40.00', '8.50', '340.00'],
  ['2026-11-10T08:00', '2026-11-10T15:50', '42.50', '7.33', '311.53'],
]) {
  test(`${actualStart} to ${actualEnd} with a 30-minute break at ${rate} is ${expectedHours} hours and ${expectedAmount}`, async t => {
    const [date, start] = actualStart.slice(0, 16).split('T');
    const fixture = await startFixture(t, {now: `${date}T00:00:00Z`});

    const {status, hours, amount} = await createSubmittedTimesheet(fixture, {
      date,
      start,
      end: actualEnd.slice(11, 16),
      rate,
      hours: {actualStart, actualEnd, breakMinutes: 30},
    });

    assert.deepEqual(
      [status, hours, amount],
      ['submitted', expectedHours, expectedAmount],
    );
  });
}

test('16 wall-clock hours across the autumn clock change are refused as 17', async t => {
  const fixture = await startFixture(t, {now: '2026-10-24T06:00:00Z'});
  const service = await assignService(fixture, {
    date: '2026-10-24',
    start: '16:00',
    end: '23:00',
  });
  await fixture.setClock('2026-10-25T09:00');

  const response = await sendHours(fixture.provider, service, {
    actualEnd: '2026-10-25T08:00',
  });

  assertFieldError(response, 'actualEnd', /17\.00 hours/);
});

test('resubmitting unchanged in a repeated hour updates the same timesheet with the same hours', async t => {
  const fixture = await startFixture(t, {now: '2026-10-24T06:00:00Z'});
  const first = await createSubmittedTimesheet(fixture, {
    date: '2026-10-25',
    start: '02:30',
    end: '08:00',
    hours: {actualStart: '2026-10-25T02:30'},
  });
  await fixture.planner.post(`/timesheets/${first.id}/reject`, {
    reason: 'Check the start.',
  });

  const {actualStart, actualEnd} = first;
  const {status, body} = await sendHours(fixture.provider, first.service, {
    actualStart,
    actualEnd,
  });

  assert.deepEqual(
    [status, body.id, body.status, body.rejectReason],
    [201, first.id, 'submitted', null],
  );
  assert.deepEqual([first.hours, body.hours], ['6.50', '6.50']);
});

test('invalid times name their field and store nothing', async t => {
  const fixture = await startFixture(t);
  const service = await assignService(fixture);
  assertError(
    await sendHours(fixture.provider, service),
    422,
    'service_not_started',
  );
  await fixture.setClock('2026-11-11T09:00');

  for (const [fields, field, expectedPattern] of [
    [{actualEnd: '2026-11-10T07:00'}, 'actualEnd', /after the start/],
    [{actualStart: '2026-02-30T07:00'}, 'actualStart', /date and time/],
    [
      {actualStart: '2026-11-10T19:01', actualEnd: '2026-11-10T22:00'},
      'actualStart',
      /within 12 hours/,
    ],
    [
      {actualEnd: `2026-11-10T15:00:00.${'9'.repeat(40)}`},
      'actualEnd',
      /date and time/,
    ],
    [{breakMinutes: 480}, 'breakMinutes', /shorter/],
    [{breakMinutes: -1}, 'breakMinutes', /whole minutes/],
    [{note: 'x'.repeat(4001)}, 'note', /4,000/],
  ]) {
    assertFieldError(
      await sendHours(fixture.provider, service, fields),
      field,
      expectedPattern,
    );
  }
  assert.deepEqual((await fixture.provider.get('/timesheets')).items, []);
});

test('hours may touch, but not overlap, the provider’s submitted hours', async t => {
  const fixture = await startFixture(t);
  const {provider, admin} = fixture;
  const day = await assignService(fixture);
  const evening = await assignService(fixture, {start: '15:00', end: '23:00'});
  await fixture.setClock('2026-11-11T09:00');
  const {id} = await submitHours(provider, day, {
    actualEnd: '2026-11-10T15:01',
  });

  assertFieldError(
    await sendHours(provider, evening),
    'actualStart',
    /overlaps your hours of Tue 10 Nov, 07:00–15:01/,
  );
  await admin.post(`/timesheets/${id}/reject`, {reason: 'You left at 15:00.'});
  assert.equal((await sendHours(provider, evening)).status, 201);
  assertError(
    await sendHours(provider, day, {actualEnd: '2026-11-10T15:01'}),
    422,
    'timesheet_overlap',
  );
  assert.equal((await sendHours(provider, day)).status, 201);
  assertError(await sendHours(provider, day), 409, 'invalid_state');
});

test('only the assigned provider or a coordinator submits, and those concerned get mail', async t => {
  const fixture = await startFixture(t);
  const {coordinator, provider, admin, planner} = fixture;
  const service = await assignService(fixture);
  await fixture.setClock('2026-11-10T16:00');
  assertError(
    await sendHours(await createProvider(coordinator), service),
    404,
    'not_found',
  );
  assertError(await sendHours(admin, service), 403, 'forbidden');

  const timesheet = await submitHours(coordinator, service);

  assert.equal(timesheet.providerId, provider.id);
  const {items: events} = await admin.get(`/services/${service.id}/history`);
  assert.equal(
    events.find(event => event.type === 'timesheet.submit').actorName,
    coordinator.name,
  );
  await fixture.runJobs();
  const mail = (await fixture.listMail()).filter(({subject}) =>
    subject.includes('submitted 8.00 hours'),
  );
  assert.deepEqual(mail.map(({to}) => to).sort(), [
    admin.email,
    planner.email,
    provider.email,
  ]);
});

test('a cancelled service keeps its rejected timesheet, and takes hours again once restored', async t => {
  const fixture = await startFixture(t);
  const {admin, coordinator, provider} = fixture;
  const {id, service} = await createSubmittedTimesheet(fixture, {
    date: '2026-11-10',
  });
  const {version} = await admin.post(`/services/${service.id}/cancel`, {
    version: service.version,
    reason: 'Booked twice.',
  });

  const {status, rejectReason} = await provider.get(`/timesheets/${id}`);
  assert.deepEqual([status, rejectReason], ['rejected', 'Booked twice.']);
  assertError(await sendHours(provider, service), 409, 'invalid_state');
  assertError(
    await admin.send('POST', `/timesheets/${id}/approve`),
    409,
    'invalid_state',
  );

  await coordinator.post(`/services/${service.id}/restore`, {version});
  assert.equal((await submitHours(provider, service)).id, id);
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {approveHours, requestServices} from '../../../dev/builders.js';
import {assertError, assertFieldError} from '../../support/assertions.js';
import {createSubmittedTimesheet, startFixture} from '../../support/fixture.js';
import {
  applyAction,
  listNotifiedIds,
  listServiceIds,
  sendAction,
} from '../../support/serviceActions.js';

const date = '2026-11-10';

test('allocation keeps level and rate, and gives the unit’s planners the service and its hours', async t => {
  const fixture = await startFixture(t);
  const {
    admin,
    departmentA,
    institution,
    locationA,
    locationB,
    planner,
    provider,
  } = fixture;
  await admin.put('/rates', {
    level: 'location',
    unitId: locationA.id,
    qualification: 'Nurse',
    rate: '50',
  });
  const timesheet = await createSubmittedTimesheet(fixture, {
    date,
    unit: institution,
  });
  assert.deepEqual(await listServiceIds(planner), []);

  const allocated = await applyAction(admin, 'allocate', timesheet.service, {
    unitId: departmentA.id,
  });

  const {level, rate, locationId, departmentId, address, cities} = allocated;
  assert.deepEqual(
    [level, rate, locationId, departmentId, address, cities],
    [
      'institution',
      '40.00',
      locationA.id,
      departmentA.id,
      'Lindenlaan 12',
      null,
    ],
  );
  assert.deepEqual(listNotifiedIds(fixture, /takes place at Dementia care/), [
    provider.id,
  ]);
  assert.equal(
    (await planner.get(`/services/${allocated.id}`)).isRequestInScope,
    false,
  );
  const {service} = await approveHours(planner, timesheet);
  assertError(
    await sendAction(admin, 'allocate', service, {unitId: locationB.id}),
    409,
    'invalid_state',
  );
});

test('a second allocation replaces the first, and both are in the history', async t => {
  const {admin, departmentA, institution, locationB, planner} =
    await startFixture(t);
  const [service] = await requestServices(admin, institution, {date});
  const allocated = await applyAction(admin, 'allocate', service, {
    unitId: departmentA.id,
  });

  const moved = await applyAction(admin, 'allocate', allocated, {
    unitId: locationB.id,
  });

  const path = `/services/${service.id}/history`;
  const firstPage = await admin.get(`${path}?limit=2`);
  const lastPage = await admin.get(`${path}?cursor=${firstPage.nextCursor}`);
  assert.deepEqual(
    [moved.locationId, moved.departmentId],
    [locationB.id, null],
  );
  assert.deepEqual(
    firstPage.items.map(event => event.unitName),
    ['Parkzicht', 'Dementia care'],
  );
  assert.deepEqual(
    lastPage.items.map(event => [event.type, event.actorName]),
    [['request.create', admin.name]],
  );
  assertError(await planner.send('GET', path), 404, 'not_found');
});

test('allocateService refuses a unit that is not inside the requested one', async t => {
  const {admin, departmentB, institution, locationA, locationB} =
    await startFixture(t);
  const [service] = await requestServices(admin, locationA, {date});

  for (const unit of [institution, locationA, locationB, departmentB]) {
    assertFieldError(
      await sendAction(admin, 'allocate', service, {unitId: unit.id}),
      'unitId',
      /department of Lindenhof/,
    );
  }
});

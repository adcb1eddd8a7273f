import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  approveHours,
  createDepartment,
  requestServices,
} from '../../../dev/builders.js';
import {createSubmittedTimesheet, startFixture} from '../../support/fixture.js';
import {listUnitNames} from '../../support/units.js';

test('an archived location refuses requests for its department, and its hours are still billed', async t => {
  const fixture = await startFixture(t);
  const {admin, coordinator, locationA, departmentA, planner} = fixture;
  const timesheet = await createSubmittedTimesheet(fixture, {
    date: '2026-11-10',
  });

  await admin.patch(`/locations/${locationA.id}`, {archived: true});

  const expectedError = /status=422.*unit_archived.*Lindenhof is archived/;
  await assert.rejects(
    requestServices(admin, departmentA, {date: '2026-11-12'}),
    expectedError,
  );
  await assert.rejects(createDepartment(admin, locationA), expectedError);
  await approveHours(planner, timesheet);
  assert.equal((await coordinator.post('/invoice-runs')).issuedCount, 1);
  assert.equal((await admin.get('/invoices')).items[0].total, '320.00');
});

test('restoring a location leaves a department archived that was archived by itself', async t => {
  const {admin, locationA, departmentA, planner} = await startFixture(t);
  await createDepartment(admin, locationA, {name: 'Rehabilitation'});
  await admin.patch(`/departments/${departmentA.id}`, {archived: true});
  await admin.patch(`/locations/${locationA.id}`, {archived: true});

  const {items} = await planner.get('/units?includeArchived=true');
  assert.deepEqual(
    items.map(unit => unit.archived),
    [true, true, true],
  );
  assert.deepEqual(await listUnitNames(planner, '?includeArchived=false'), []);

  await admin.patch(`/locations/${locationA.id}`, {archived: false});
  assert.deepEqual(await listUnitNames(planner), [
    'Lindenhof',
    'Rehabilitation',
  ]);
});

test('futureServiceCount includes child units and omits started and cancelled services', async t => {
  const {admin, institution, locationA, departmentA, departmentB, setClock} =
    await startFixture(t);
  const date = '2026-11-12';
  await requestServices(admin, departmentA, {date: '2026-11-10'});
  await requestServices(admin, locationA, {date});
  await requestServices(admin, departmentB, {date});
  const [{id, version}] = await requestServices(admin, departmentA, {
    date,
    workerCount: 3,
  });
  await admin.post(`/services/${id}/cancel`, {version, reason: 'Covered'});
  await setClock('2026-11-10T08:00');

  const units = await Promise.all(
    [departmentA, locationA, institution].map(unit =>
      admin.get(`/units/${unit.id}`),
    ),
  );

  assert.deepEqual(
    units.map(unit => unit.futureServiceCount),
    [2, 3, 4],
  );
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  claimService,
  createInstitution,
  createMember,
  requestServices,
} from '../../../dev/builders.js';
import {assertError, assertFieldError} from '../../support/assertions.js';
import {createSubmittedTimesheet, startFixture} from '../../support/fixture.js';

const WEEK = 'from=2026-11-09&to=2026-11-15';

/** Plans a service at each level, one cancelled and one in a later week. The clock ends at Monday 9 November, 15:00. */
async function startPlannedFixture(testContext) {
  const fixture = await startFixture(testContext);
  const {
    admin,
    client,
    provider,
    institution,
    locationA,
    departmentA,
    departmentB,
  } = fixture;
  await createSubmittedTimesheet(fixture, {
    date: '2026-11-09',
    hours: {breakMinutes: 30},
  });
  const [unallocated] = await requestServices(admin, institution, {
    date: '2026-11-10',
  });
  await requestServices(admin, locationA, {date: '2026-11-11'});
  const [claimed] = await requestServices(admin, departmentA, {
    date: '2026-11-15',
    start: '23:00',
    end: '07:00',
    workerCount: 3,
  });
  await claimService(provider, claimed);
  const [{id, version}] = await requestServices(admin, departmentB, {
    date: '2026-11-12',
  });
  await admin.post(`/services/${id}/cancel`, {version, reason: 'Not needed.'});
  await requestServices(client, null, {date: '2026-11-11', end: '09:00'});
  await requestServices(admin, departmentB, {date: '2026-11-24'});
  return {...fixture, unallocated};
}

async function listRows(account, unit) {
  const {rows} = await account.get(
    `/planning/summary?${WEEK}${unit ? `&unitId=${unit.id}` : ''}`,
  );
  return rows.map(row => [
    row.unitId,
    row.filledCount,
    row.requestedCount,
    row.plannedCost,
    row.hoursToApprove,
  ]);
}

test('the summary has a general row and a row per child, without cancelled services', async t => {
  const {admin, institution, locationA, locationB, departmentA} =
    await startPlannedFixture(t);
  const departmentRow = [departmentA.id, 2, 4, '1280.00', '7.50'];

  assert.deepEqual(await listRows(admin, institution), [
    [institution.id, 0, 1, '320.00', '0.00'],
    [locationA.id, 2, 5, '1600.00', '7.50'],
    [locationB.id, 0, 0, '0.00', '0.00'],
  ]);
  assert.deepEqual(await listRows(admin, locationA), [
    [locationA.id, 0, 1, '320.00', '0.00'],
    departmentRow,
  ]);
  assert.deepEqual(await listRows(admin, departmentA), [departmentRow]);
  assert.equal((await admin.get('/planning/summary')).total.requestedCount, 7);
});

test('without unitId the summary starts at the top of the caller’s scope', async t => {
  const {
    coordinator,
    admin,
    planner,
    client,
    institution,
    locationA,
    departmentA,
  } = await startPlannedFixture(t);
  const departmentPlanner = await createMember(admin, {
    scopes: [{locationId: locationA.id, departmentId: departmentA.id}],
  });
  const clientRows = [[client.id, 0, 1, '80.00', '0.00']];

  assert.deepEqual(await listRows(coordinator), [
    ['home', 0, 1, '80.00', '0.00'],
    [institution.id, 2, 6, '1920.00', '7.50'],
  ]);
  assert.deepEqual(await listRows(coordinator, {id: 'home'}), clientRows);
  assert.deepEqual(await listRows(client), clientRows);
  assert.deepEqual(await listRows(planner), [
    [locationA.id, 2, 5, '1600.00', '7.50'],
  ]);
  assert.deepEqual(await listRows(departmentPlanner), [
    [departmentA.id, 2, 4, '1280.00', '7.50'],
  ]);
  assert.deepEqual(await listRows(await createMember(admin)), []);
});

test('every planning route refuses units outside the scope, providers and malformed dates', async t => {
  const {
    coordinator,
    admin,
    planner,
    client,
    provider,
    institution,
    locationB,
  } = await startFixture(t);
  const other = await createInstitution(coordinator);

  for (const resource of ['summary', 'grid', 'calendar', 'services']) {
    const url = `/planning/${resource}`;
    for (const [account, unitId] of [
      [planner, locationB.id],
      [planner, institution.id],
      [admin, other.institution.id],
      [admin, client.id],
      [admin, 'home'],
      [client, 'home'],
      [coordinator, provider.id],
    ]) {
      assertError(
        await account.send('GET', `${url}?${WEEK}&unitId=${unitId}`),
        404,
        'not_found',
      );
    }
    assertError(await provider.send('GET', `${url}?${WEEK}`), 403, 'forbidden');
    assertFieldError(
      await admin.send('GET', `${url}?from=2026-02-30&to=2026-03-01`),
      'from',
      /date that exists/,
    );
    for (const period of [
      'from=2028-01-01&to=2028-12-31',
      'from=9999-12-31&to=9999-12-31',
    ]) {
      assert.equal(
        (await coordinator.send('GET', `${url}?${period}`)).status,
        200,
      );
    }
  }
  assertFieldError(
    await admin.send('GET', '/planning/grid?from=2026-01-01&to=2027-01-02'),
    'to',
    /366 days/,
  );
});

test('the grid merges services of one unit, date and times into a block that leads to them', async t => {
  const {admin, locationA, unallocated} = await startPlannedFixture(t);

  const {
    rows: [institutionRow, locationRow],
  } = await admin.get(`/planning/grid?${WEEK}`);

  assert.deepEqual(
    institutionRow.blocks.map(block => [block.serviceId, block.needsLocation]),
    [[unallocated.id, true]],
  );
  assert.deepEqual(locationRow.rows[1].blocks[1], {
    date: '2026-11-15',
    start: '23:00',
    end: '07:00',
    status: 'open',
    statusCount: 2,
    requestedCount: 3,
    filledCount: 1,
  });
  const countServices = async query =>
    (
      await admin.get(
        `/planning/services?${WEEK}&unitId=${locationA.id}&${query}`,
      )
    ).items.length;
  assert.equal(await countServices('start=23:00&end=07:00'), 3);
  assert.equal(await countServices('isGeneral=true'), 1);
});

test('the calendar gives the statuses of each date and points to later services', async t => {
  const {admin, planner, coordinator} = await startPlannedFixture(t);

  const calendar = await admin.get(`/planning/calendar?${WEEK}`);

  assert.deepEqual(calendar.statusesByDate, {
    '2026-11-09': ['assigned'],
    '2026-11-10': ['open'],
    '2026-11-11': ['open'],
    '2026-11-12': ['cancelled'],
    '2026-11-15': ['open', 'assigned'],
  });
  assert.deepEqual(
    [calendar.nextDate, calendar.recentRequestDate, calendar.hoursToApprove],
    ['2026-11-24', '2026-11-24', '7.50'],
  );
  assert.deepEqual(
    (await coordinator.get(`/planning/calendar?${WEEK}`)).statusesByDate,
    calendar.statusesByDate,
  );
  assert.equal(
    (await planner.get(`/planning/calendar?${WEEK}`)).nextDate,
    null,
  );
});

test('an institution-level service is flagged from 24 hours before its start until it is allocated', async t => {
  const {admin, locationB, unallocated, setClock} =
    await startPlannedFixture(t);
  const countFlagged = async () => [
    (await admin.get(`/planning/calendar?${WEEK}`)).unallocated.serviceCount,
    (await admin.get(`/planning/summary?${WEEK}`)).total.unallocatedCount,
    (await admin.get('/planning/services?alert=unallocated')).items.length,
  ];

  await setClock('2026-11-09T06:59');
  assert.deepEqual(await countFlagged(), [0, 0, 0]);
  await setClock('2026-11-09T07:00');
  assert.deepEqual(await countFlagged(), [1, 1, 1]);
  await admin.post(`/services/${unallocated.id}/allocate`, {
    version: unallocated.version,
    unitId: locationB.id,
  });
  assert.deepEqual(await countFlagged(), [0, 0, 0]);
  assert.deepEqual((await listRows(admin)).at(-1), [
    locationB.id,
    0,
    1,
    '320.00',
    '0.00',
  ]);
});

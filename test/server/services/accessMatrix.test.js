import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  claimService,
  createClient,
  createDepartment,
  createInstitution,
  createMember,
  createProvider,
  requestServices,
  submitHours,
} from '../../../dev/builders.js';
import {addDays} from '../../../domain/dates.js';
import {startFixture} from '../../support/fixture.js';
import {listServiceIds, sendAction} from '../../support/serviceActions.js';

/** The accounts that have each level in scope. The target is the institution, locationA, departmentA or the client's home. */
const ACCOUNTS_IN_SCOPE = {
  institution: ['coordinator', 'admin'],
  location: ['coordinator', 'admin', 'locationPlanner'],
  department: ['coordinator', 'admin', 'locationPlanner', 'departmentPlanner'],
  home: ['coordinator', 'client'],
};

/** Per action: the status for an account with scope. One without gets 404, and a provider 403. */
const EXPECTED_STATUSES = {
  see: () => 200,
  request: ({level, isArchived}) =>
    isArchived && (level === 'location' || level === 'department') ? 422 : 201,
  offer: () => 200,
  allocate: ({level, isArchived}) =>
    !isArchived && (level === 'institution' || level === 'location')
      ? 200
      : 422,
  // The admin or the client is the requester.
  cancel: ({name}) => (name.endsWith('Planner') ? 403 : 200),
  approve: () => 200,
};

function getExpectedStatus(action, row) {
  if (row.name === 'provider') {
    return action === 'see' ? 200 : 403;
  }
  // The unit to allocate to is outside a client's scope.
  const isInScope =
    ACCOUNTS_IN_SCOPE[row.level].includes(row.name) &&
    !(action === 'allocate' && row.name === 'client');
  return isInScope ? EXPECTED_STATUSES[action](row) : 404;
}

async function createAccounts({
  admin,
  client,
  coordinator,
  departmentA,
  locationA,
  locationB,
  planner,
}) {
  const sibling = await createDepartment(admin, locationA, {
    name: 'Rehabilitation',
  });
  const createPlanner = (...scopes) => createMember(admin, {scopes});
  return {
    coordinator,
    admin,
    client,
    locationPlanner: planner,
    departmentPlanner: await createPlanner({
      locationId: locationA.id,
      departmentId: departmentA.id,
    }),
    otherDepartmentPlanner: await createPlanner({
      locationId: locationA.id,
      departmentId: sibling.id,
    }),
    otherLocationPlanner: await createPlanner({locationId: locationB.id}),
    unscopedPlanner: await createPlanner(),
    otherAdmin: (await createInstitution(coordinator, {name: 'Maple House'}))
      .admin,
    otherClient: await createClient(coordinator),
    provider: await createProvider(coordinator),
  };
}

/** Sends every action as `account`, each on a service of its own, and returns the statuses. */
async function collectStatuses(
  fixture,
  {account, level, unit, date, services},
) {
  const {departmentA, provider, setClock} = fixture;
  const [toOffer, toAllocate, toCancel, toApprove] = services;
  await setClock(`${date}T06:00`);
  const isListed = (
    await listServiceIds(account, `from=${date}&to=${date}`)
  ).includes(toOffer.id);
  const responses = {
    see: await account.send('GET', `/services/${toOffer.id}`),
    request: await account.send('POST', '/services', {
      level,
      unitId: unit.id,
      date,
      start: '15:00',
      end: '23:00',
      qualification: 'Nurse',
      workerCount: 1,
    }),
    offer: await sendAction(account, 'offer', toOffer, {
      providerId: provider.id,
    }),
    allocate: await sendAction(account, 'allocate', toAllocate, {
      unitId: departmentA.id,
    }),
    cancel: await sendAction(account, 'cancel', toCancel, {
      reason: 'Not needed',
    }),
  };
  await claimService(provider, toApprove);
  await setClock(toApprove.endsAt);
  const timesheet = await submitHours(provider, toApprove);
  responses.approve = await account.send(
    'POST',
    `/timesheets/${timesheet.id}/approve`,
  );
  assert.equal(
    isListed,
    responses.see.status === 200,
    'The list and the detail must agree',
  );
  return Object.fromEntries(
    Object.entries(responses).map(([action, {status}]) => [action, status]),
  );
}

for (const level of Object.keys(ACCOUNTS_IN_SCOPE)) {
  test(`scope decides every action on ${level}-level services`, async t => {
    const fixture = await startFixture(t);
    const {admin, client, departmentA, institution, locationA} = fixture;
    const accounts = Object.entries(await createAccounts(fixture));
    const unit = {
      institution,
      location: locationA,
      department: departmentA,
      home: {level, id: client.id},
    }[level];
    const rows = [];
    for (const isArchived of [false, true]) {
      for (const [name, account] of accounts) {
        const date = addDays('2026-11-10', rows.length);
        const services = await requestServices(
          level === 'home' ? client : admin,
          unit,
          {date, workerCount: 4},
        );
        rows.push({account, date, isArchived, level, name, services, unit});
      }
    }

    for (const row of rows) {
      await t.test(
        `${row.name}, location ${row.isArchived ? 'archived' : 'in use'}`,
        async () => {
          await admin.patch(`/locations/${locationA.id}`, {
            archived: row.isArchived,
          });
          const expectedStatuses = Object.keys(EXPECTED_STATUSES).map(
            action => [action, getExpectedStatus(action, row)],
          );

          assert.deepEqual(
            await collectStatuses(fixture, row),
            Object.fromEntries(expectedStatuses),
          );
        },
      );
    }
  });
}

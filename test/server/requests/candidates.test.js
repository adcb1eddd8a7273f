import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  claimService,
  createInstitution,
  createProvider,
  requestServices,
} from '../../../dev/builders.js';
import {addDays} from '../../../domain/dates.js';
import {assertError} from '../../support/assertions.js';
import {createApprovedTimesheet, startFixture} from '../../support/fixture.js';
import {buildServiceRequest} from '../../support/requests.js';

const buildPath = (unit, fields) =>
  `/candidates?${new URLSearchParams(buildServiceRequest(unit, fields))}`;

/** Follows the cursors of `path`, and asserts that every page but the last has `limit` items. */
async function listNames(requester, path, limit = 50) {
  const names = [];
  let cursor = null;
  do {
    const page = await requester.get(
      `${path}&limit=${limit}${cursor ? `&cursor=${cursor}` : ''}`,
    );
    cursor = page.nextCursor;
    assert.ok(
      cursor ? page.items.length === limit : page.items.length <= limit,
    );
    names.push(...page.items.map(({name}) => name));
  } while (cursor);
  return names;
}

test('candidates rank by department, location and institution, then by name, at every page size', async t => {
  const fixture = await startFixture(t);
  const {admin, coordinator, departmentA, departmentB, locationA} = fixture;
  let date = '2026-11-09';
  for (const [name, units] of [
    ['Anna', []],
    ['Wim', [departmentB, departmentB, departmentB]],
    ['Yara', [locationA, locationA]],
    ['Zoë', [departmentA]],
  ]) {
    const provider = await createProvider(coordinator, {name});
    for (const unit of units) {
      date = addDays(date, 1);
      await createApprovedTimesheet(fixture, {provider, unit, date});
    }
  }
  const [service] = await requestServices(admin, departmentA, {
    date: '2026-11-20',
  });
  const path = `/services/${service.id}/candidates?search=`;

  const expectedNames = ['Zoë', 'Yara', 'Wim', 'Anna', 'Noor Visser'];
  for (const limit of [1, 2, 3, 4, 5]) {
    assert.deepEqual(await listNames(admin, path, limit), expectedNames);
  }
  assert.deepEqual(
    await listNames(admin, buildPath(departmentA, {date: service.date})),
    expectedNames,
  );
  assert.deepEqual(await listNames(admin, `${path}ZOE`), ['Zoë']);
  assert.deepEqual(await listNames(admin, `${path}%25`), []);
  assertError(
    await admin.send('GET', `${path}&cursor=~x`),
    422,
    'validation_failed',
  );
});

test('the list and the count hold only active, qualified providers who are free', async t => {
  const {admin, coordinator, departmentA, provider} = await startFixture(t);
  const assertCandidates = async (fields, expectedNames) => {
    assert.deepEqual(
      await listNames(admin, buildPath(departmentA, fields)),
      expectedNames,
    );
    const preview = await admin.post(
      '/services/preview',
      buildServiceRequest(departmentA, fields),
    );
    assert.equal(preview.candidateCount, expectedNames.length);
  };
  await createProvider(coordinator, {isApproved: false});
  const unconfirmed = await createProvider(coordinator, {
    profile: {qualifications: ['Support worker']},
  });
  await unconfirmed.patch('/me', {
    providerProfile: {qualifications: ['Nurse']},
  });
  await assertCandidates({qualification: 'Support worker'}, []);

  await coordinator.post(`/crm/contacts/${provider.id}/block`);
  await assertCandidates({}, []);
  await coordinator.post(`/crm/contacts/${provider.id}/unblock`);
  await assertCandidates({}, [provider.name]);

  const [night] = await requestServices(admin, departmentA, {
    date: '2026-11-10',
    start: '15:00',
    end: '07:00',
  });
  const {version} = await claimService(provider, night);
  await assertCandidates({start: '07:00'}, [provider.name]);
  await assertCandidates({start: '06:59'}, []);
  await assertCandidates({date: '2026-11-10', end: '15:01'}, []);
  await admin.post(`/services/${night.id}/cancel`, {
    version,
    reason: 'Not needed',
  });
  await assertCandidates({start: '06:59'}, [provider.name]);
});

test('candidates have no contact details, and are closed to providers and outside the scope', async t => {
  const {admin, planner, provider, departmentB} = await startFixture(t);
  const [service] = await requestServices(admin, departmentB, {
    date: '2026-11-11',
  });
  for (const path of [
    `/services/${service.id}/candidates`,
    buildPath(departmentB),
  ]) {
    assert.deepEqual((await admin.get(path)).items, [
      {
        id: provider.id,
        name: provider.name,
        departmentCount: 0,
        locationCount: 0,
        completedCount: 0,
      },
    ]);
    assertError(await provider.send('GET', path), 403, 'forbidden');
    assertError(await planner.send('GET', path), 404, 'not_found');
  }
});

test('an unverified institution gets the count of candidates and no names', async t => {
  const {coordinator} = await startFixture(t);
  const {admin, institution} = await createInstitution(coordinator, {
    isApproved: false,
  });
  const body = buildServiceRequest(institution);
  const {services} = await admin.post('/services', body);

  assert.equal((await admin.post('/services/preview', body)).candidateCount, 1);
  assert.deepEqual((await admin.get(buildPath(institution))).items, []);
  assert.deepEqual(
    (await admin.get(`/services/${services[0].id}/candidates`)).items,
    [],
  );
});

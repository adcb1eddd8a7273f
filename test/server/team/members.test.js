import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  claimService,
  createMember,
  registerAccount,
  requestServices,
  submitHours,
} from '../../../dev/builders.js';
import {assertError} from '../../support/assertions.js';
import {startFixture} from '../../support/fixture.js';
import {listUnitNames} from '../../support/units.js';

test('GET /members pages through a team by name, with scopes', async t => {
  const {admin, coordinator, locationA} = await startFixture(t);

  const firstPage = await admin.get('/members?limit=1');
  const secondPage = await admin.get(
    `/members?limit=1&cursor=${firstPage.nextCursor}`,
  );
  const agencyPage = await coordinator.get('/members');

  assert.deepEqual(
    [firstPage, secondPage, agencyPage].map(page =>
      page.items.map(member => member.name),
    ),
    [['Eva Mulder'], ['Hanna de Boer'], ['Sanne Jansen']],
  );
  assert.deepEqual(firstPage.items[0].scopes, [
    {locationId: locationA.id, departmentId: null},
  ]);
  assert.equal(secondPage.nextCursor, null);
});

test('a scope change applies to the next call, also for the planner’s own requests', async t => {
  const {admin, planner, locationB, departmentA, departmentB} =
    await startFixture(t);
  const [service] = await requestServices(planner, departmentA, {
    date: '2026-11-12',
  });
  const scope = {locationId: locationB.id, departmentId: departmentB.id};

  const response = await admin.put(`/planners/${planner.id}/scopes`, {
    scopes: [scope, scope],
  });
  await admin.put(`/planners/${planner.id}/scopes`, response);

  assert.deepEqual(response, {scopes: [scope]});
  assert.deepEqual(await listUnitNames(planner), ['Hospice']);
  assert.equal((await planner.get('/notifications')).items.length, 1);
  assertError(
    await planner.send('GET', `/services/${service.id}`),
    404,
    'not_found',
  );
  assertError(
    await admin.send('PUT', `/planners/${admin.id}/scopes`, response),
    404,
    'not_found',
  );
});

test('a removed planner needs a new invitation, which does not bring back their scope', async t => {
  const {admin, planner} = await startFixture(t);

  assert.equal(
    (await admin.send('DELETE', `/members/${planner.id}`)).status,
    204,
  );

  assert.equal((await planner.get('/me')).institutionId, null);
  assertError(
    await planner.send('GET', '/services'),
    403,
    'membership_required',
  );
  assertError(
    await admin.send('DELETE', `/members/${planner.id}`),
    404,
    'not_found',
  );

  const {code} = await admin.post('/invitations', {role: 'planner'});
  await planner.post('/invitations/redeem', {invitationCode: code});
  assert.deepEqual(await listUnitNames(planner), []);
});

test('a removed admin keeps no invitation or notification of their former institution', async t => {
  const {admin, coordinator, institution, departmentA, provider, setClock} =
    await startFixture(t);
  const [service] = await requestServices(admin, departmentA, {
    date: '2026-11-10',
  });
  await claimService(provider, service);
  const {code} = await admin.post('/invitations', {role: 'institution_admin'});
  assert.notDeepEqual((await admin.get('/notifications')).items, []);

  await coordinator.delete(`/members/${admin.id}`);

  await assert.rejects(
    admin.post('/invitations/redeem', {invitationCode: code}),
    /status=422/,
  );
  await admin.post('/institutions', {...institution, name: 'Riverside Care'});
  await setClock(service.endsAt);
  await submitHours(provider, service);
  assert.deepEqual((await admin.get('/notifications')).items, []);
  assert.deepEqual((await admin.get('/requests')).items, []);
  assertError(
    await admin.send('GET', `/services/${service.id}`),
    404,
    'not_found',
  );
});

test('an agency keeps its last coordinator', async t => {
  const {anonymous, coordinator, provider} = await startFixture(t);
  const uninvited = await registerAccount(anonymous, {role: 'agency'});
  const sendRemoval = (account, member) =>
    account.send('DELETE', `/members/${member.id}`);

  assertError(
    await sendRemoval(coordinator, coordinator),
    409,
    'invalid_state',
  );
  assertError(await sendRemoval(coordinator, uninvited), 404, 'not_found');
  assertError(await sendRemoval(coordinator, provider), 404, 'not_found');

  const colleague = await createMember(coordinator, {role: 'agency'});
  const responses = await Promise.all([
    sendRemoval(coordinator, colleague),
    sendRemoval(colleague, coordinator),
  ]);
  assert.equal(responses.filter(({status}) => status === 204).length, 1);
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createInstitution} from '../../../dev/builders.js';
import {createSecondAgency} from '../../support/accounts.js';
import {connectSocket} from '../../support/connectSocket.js';
import {startFixture} from '../../support/fixture.js';
import {listUnitNames} from '../../support/units.js';
import {waitUntil} from '../../support/waitUntil.js';

/** Calls every route that manages the fixture's institution as `account`, and expects one error code. */
async function assertAllRefused(fixture, account, invitation, expectedCode) {
  const {institution, locationA, departmentA, planner} = fixture;
  const institutionId = institution.id;
  const calls = [
    ['GET', `/institutions/${institutionId}`],
    ['GET', `/institutions/${institutionId}/setup`],
    ['GET', `/units/${locationA.id}`],
    ['GET', `/rates?unitId=${departmentA.id}`],
    ['GET', `/members?institutionId=${institutionId}`],
    ['GET', `/invitations?institutionId=${institutionId}`],
    ['PATCH', `/institutions/${institutionId}`, {name: 'Changed'}],
    ['PATCH', `/locations/${locationA.id}`, {archived: true}],
    ['PATCH', `/departments/${departmentA.id}`, {name: 'Changed'}],
    ['POST', '/locations', locationA],
    ['POST', '/departments', departmentA],
    [
      'POST',
      '/departments/batch',
      {locationId: locationA.id, names: departmentA.name},
    ],
    ['POST', '/invitations', {role: 'institution_admin', institutionId}],
    ['POST', '/invitations', {role: 'planner', contactId: institutionId}],
    [
      'PUT',
      '/rates',
      {
        level: 'location',
        unitId: locationA.id,
        qualification: 'Nurse',
        rate: '1',
      },
    ],
    ['PUT', `/planners/${planner.id}/scopes`, {scopes: []}],
    ['DELETE', `/members/${planner.id}`],
    ['DELETE', `/invitations/${invitation.id}`],
  ];
  for (const [method, url, body] of calls) {
    const response = await account.send(method, url, body);
    assert.equal(response.body.code, expectedCode, `${method} ${url}`);
  }
}

test('an institution is not found by another institution or agency', async t => {
  const fixture = await startFixture(t);
  const invitation = await fixture.admin.post('/invitations', {
    role: 'planner',
  });
  const {admin} = await createInstitution(fixture.coordinator, {
    name: 'Riverside Care',
  });
  const coordinator = await createSecondAgency(fixture);

  for (const account of [admin, coordinator]) {
    await assertAllRefused(fixture, account, invitation, 'not_found');
    await assert.rejects(
      listUnitNames(account, `?institutionId=${fixture.institution.id}`),
      /status=404/,
    );
    await assert.rejects(
      account.delete(`/members/${fixture.coordinator.id}`),
      /status=404/,
    );
  }
  assert.deepEqual(await listUnitNames(admin), ['Riverside Care']);
  assert.deepEqual(await listUnitNames(coordinator), []);
});

test('planners, clients, providers and blocked admins cannot manage an institution', async t => {
  const fixture = await startFixture(t);
  const {admin, client, coordinator, institution, planner, provider} = fixture;
  const invitation = await admin.post('/invitations', {role: 'planner'});

  for (const account of [planner, client, provider]) {
    await assertAllRefused(fixture, account, invitation, 'forbidden');
  }
  await coordinator.post(`/crm/contacts/${institution.id}/block`);
  await assertAllRefused(fixture, admin, invitation, 'account_blocked');
});

test('a planner is signalled about parent units, rates, their scope and their removal', async t => {
  const {url, admin, coordinator, institution, planner} = await startFixture(t);
  const {events} = await connectSocket(t, url, planner);

  for (const write of [
    () => admin.patch(`/institutions/${institution.id}`, {name: 'Alder'}),
    () =>
      coordinator.put('/rates', {
        level: 'agency',
        qualification: 'Nurse',
        rate: '41',
      }),
    () => admin.put(`/planners/${planner.id}/scopes`, {scopes: []}),
    () => admin.delete(`/members/${planner.id}`),
  ]) {
    await write();
    const topics = await waitUntil(() => events.shift());
    assert.ok(
      topics.includes('organisation') && topics.includes('services'),
      `topics=${topics}`,
    );
  }
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createInstitution,
  createLocation,
  registerAccount,
} from '../../../dev/builders.js';
import {createSecondAgency, listMailTo} from '../../support/accounts.js';
import {assertError, assertFieldError} from '../../support/assertions.js';
import {startFixture} from '../../support/fixture.js';

const sendInvitation = (account, body) =>
  account.send('POST', '/invitations', body);

async function listInvitationIds(account, queryString = '') {
  const {items} = await account.get(`/invitations${queryString}`);
  return items.map(invitation => invitation.id);
}

test('a coordinator invites all staff, and an admin only that of their institution', async t => {
  const {admin, coordinator, institution} = await startFixture(t);

  for (const [role, expectedStatuses] of Object.entries({
    agency: [201, 403],
    institution_admin: [201, 201],
    planner: [201, 201],
    provider: [422, 403],
    client: [422, 403],
  })) {
    const responses = await Promise.all(
      [coordinator, admin].map(account =>
        sendInvitation(account, {role, institutionId: institution.id}),
      ),
    );
    assert.deepEqual(
      responses.map(({status}) => status),
      expectedStatuses,
      role,
    );
  }
  assertFieldError(
    await sendInvitation(coordinator, {role: 'planner'}),
    'institutionId',
    /institution/,
  );
});

test('a scope must be a location of the institution, or a department of that location', async t => {
  const {
    admin,
    coordinator,
    institution,
    locationA,
    departmentA,
    departmentB,
    planner,
  } = await startFixture(t);
  const other = await createInstitution(coordinator);
  const otherLocation = await createLocation(other.admin, other.institution);

  for (const scope of [
    {locationId: otherLocation.id},
    {locationId: institution.id},
    {locationId: departmentA.id},
    {locationId: locationA.id, departmentId: departmentB.id},
  ]) {
    const body = {
      role: 'planner',
      institutionId: institution.id,
      scopes: [scope],
    };
    assertError(await sendInvitation(coordinator, body), 404, 'not_found');
    assertError(
      await coordinator.send('PUT', `/planners/${planner.id}/scopes`, body),
      404,
      'not_found',
    );
  }
  assert.deepEqual(await listInvitationIds(admin), []);
});

test('an invitation with an e-mail address is mailed with its link and expiry', async t => {
  const fixture = await startFixture(t);

  const invitation = await fixture.admin.post('/invitations', {
    role: 'planner',
    email: ' Joris@Example.org',
  });

  const messages = await listMailTo(
    fixture,
    {email: 'joris@example.org'},
    /Alderbrook Care/,
  );
  assert.equal(invitation.expiresAt, '2026-11-23T06:00:00+01:00');
  assert.equal(messages.length, 1);
  assert.ok(
    messages[0].text.includes(
      `/app/register?code=${invitation.code}&role=planner\n`,
    ),
  );
  assert.match(messages[0].text, /Mon 23 Nov 2026/);
});

test('an unverified institution can mail only a limited number of invitations', async t => {
  const {coordinator} = await startFixture(t);
  const {admin, institution} = await createInstitution(coordinator, {
    isApproved: false,
  });
  const body = {role: 'planner', email: 'joris@example.org'};
  for (let index = 0; index < 25; index += 1) {
    const {id} = await admin.post('/invitations', body);
    await admin.delete(`/invitations/${id}`);
  }

  assertFieldError(
    await sendInvitation(admin, body),
    'email',
    /25 invitations/,
  );
  assert.equal((await sendInvitation(admin, {role: 'planner'})).status, 201);
  await coordinator.post(`/crm/contacts/${institution.id}/approve`);
  assert.equal((await sendInvitation(admin, body)).status, 201);
});

for (const role of ['provider', 'client']) {
  test(`only the latest invitation attaches a login to a ${role} contact`, async t => {
    const fixture = await startFixture(t);
    const {anonymous, coordinator} = fixture;
    const contact = await coordinator.post('/crm/contacts', {
      type: role,
      name: 'Ans de Wit',
    });
    const body = {role, contactId: contact.id};
    const registerWithCode = ({code}) =>
      registerAccount(anonymous, {role, invitationCode: code});

    const first = await coordinator.post('/invitations', body);
    const second = await coordinator.post('/invitations', body);

    assertError(
      await sendInvitation(await createSecondAgency(fixture), body),
      404,
      'not_found',
    );
    assertFieldError(
      await sendInvitation(coordinator, {...body, role: 'agency'}),
      'role',
      /another role/,
    );
    await assert.rejects(registerWithCode(first), /status=422/);
    assert.equal((await registerWithCode(second)).id, contact.id);
    assertError(await sendInvitation(coordinator, body), 409, 'invalid_state');
  });
}

test('an invitation for an institution contact makes its first admin', async t => {
  const {anonymous, coordinator, institution} = await startFixture(t);
  const role = 'institution_admin';
  const {id} = await coordinator.post('/institutions', {
    ...institution,
    name: 'Riverside Care',
  });

  const {code} = await coordinator.post('/invitations', {role, contactId: id});

  const admin = await registerAccount(anonymous, {role, invitationCode: code});
  assert.equal((await admin.get('/me')).institutionId, id);
});

test('a team lists its own usable invitations without their codes, and revokes them', async t => {
  const {admin, anonymous, coordinator, institution, setClock} =
    await startFixture(t);
  const agencyInvitation = await coordinator.post('/invitations', {
    role: 'agency',
  });
  const kept = await admin.post('/invitations', {role: 'institution_admin'});
  const revoked = await admin.post('/invitations', {role: 'planner'});

  assert.equal(
    (await admin.send('DELETE', `/invitations/${revoked.id}`)).status,
    204,
  );

  await assert.rejects(
    registerAccount(anonymous, {role: 'planner', invitationCode: revoked.code}),
    /status=422/,
  );
  assertError(
    await admin.send('DELETE', `/invitations/${agencyInvitation.id}`),
    404,
    'not_found',
  );
  assert.deepEqual(await listInvitationIds(admin), [kept.id]);
  assert.deepEqual(await listInvitationIds(coordinator), [agencyInvitation.id]);
  assert.deepEqual(
    await listInvitationIds(coordinator, `?institutionId=${institution.id}`),
    [kept.id],
  );
  assert.doesNotMatch(JSON.stringify(await admin.get('/invitations')), /code/i);

  await setClock(kept.expiresAt);
  assert.deepEqual(await listInvitationIds(admin), []);
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {registerAccount} from '../../../dev/builders.js';
import {PASSWORD} from '../../../dev/logins.js';
import {createContext} from '../../../server/core/context.js';
import {initializeDefaultAgency} from '../../../server/modules/agency/createAgency.js';
import {
  createSecondAgency,
  listMailTo,
  sendSignIn,
} from '../../support/accounts.js';
import {assertError, assertFieldError} from '../../support/assertions.js';
import {startEmptyServer, startFixture} from '../../support/fixture.js';

function sendRegistration(api, fields) {
  return api.send('POST', '/auth/register', {
    email: 'nurse@example.org',
    password: PASSWORD,
    role: 'provider',
    ...fields,
  });
}

test('an e-mail address is trimmed and case-insensitive', async t => {
  const {anonymous} = await startEmptyServer(t);

  const {status, body} = await sendRegistration(anonymous, {
    email: 'Nurse@Example.org ',
  });

  assert.deepEqual([status, body.user.status], [201, 'pending']);
  const signIn = await sendSignIn(anonymous, 'nurse@example.org');
  assert.equal(signIn.body.user.id, body.user.id);
  const duplicate = await sendRegistration(anonymous);
  assertError(duplicate, 409, 'email_taken');
  assert.match(duplicate.body.fields.email, /already an account/);
});

test('invalid registration input names its field and stores nothing', async t => {
  const {anonymous, database} = await startEmptyServer(t);
  for (const [field, value, expectedPattern] of [
    ['email', 'nurse', /e-mail address/],
    ['password', 'a'.repeat(9), /10 to 128/],
    ['password', 'a'.repeat(129), /10 to 128/],
    ['role', 'owner', /Choose/],
    ['invitationCode', '---', /unknown/],
  ]) {
    assertFieldError(
      await sendRegistration(anonymous, {[field]: value}),
      field,
      expectedPattern,
    );
  }
  assert.equal(database.prepare('SELECT count(*) FROM users').pluck().get(), 0);
});

test('a role or a registration code alone grants no access', async t => {
  const {anonymous, coordinator} = await startFixture(t);
  const {registrationCode} = await coordinator.get('/agency');
  for (const invitationCode of [undefined, registrationCode]) {
    for (const [role, expectedCode] of [
      ['agency', 'membership_required'],
      ['institution_admin', 'membership_required'],
      ['planner', 'membership_required'],
      ['provider', 'account_pending'],
      ['client', 'account_pending'],
    ]) {
      const account = await registerAccount(anonymous, {role, invitationCode});
      assertError(await account.send('GET', '/services'), 403, expectedCode);
    }
  }
});

test('an invitation survives a wrong role and admits one of two simultaneous users', async t => {
  const {anonymous, invitationCode} = await startEmptyServer(t);
  assertFieldError(
    await sendRegistration(anonymous, {invitationCode}),
    'invitationCode',
    /another role: Agency coordinator/,
  );

  const responses = await Promise.all(
    ['first@example.org', 'second@example.org'].map(email =>
      sendRegistration(anonymous, {
        email,
        role: 'agency',
        invitationCode: invitationCode.toLowerCase().replaceAll('-', ' '),
      }),
    ),
  );

  assert.deepEqual(responses.map(({status}) => status).sort(), [201, 422]);
});

test('an invitation expires after 14 days', async t => {
  const {anonymous, invitationCode, setClock} = await startEmptyServer(t);
  await setClock('2026-11-23T06:00');
  assertFieldError(
    await sendRegistration(anonymous, {role: 'agency', invitationCode}),
    'invitationCode',
    /expired/,
  );
});

test('a registration code is reusable, and only its agency is notified', async t => {
  const fixture = await startFixture(t);
  const otherCoordinator = await createSecondAgency(fixture);

  for (const role of ['provider', 'client']) {
    const account = await registerAccount(fixture.anonymous, {
      role,
      name: 'Zoë Smit',
      invitationCode: otherCoordinator.registrationCode,
    });
    assert.equal((await account.get('/me')).agencyName, 'Southgate');
    const {items} = await otherCoordinator.get(
      `/crm/contacts/${account.id}/history`,
    );
    assert.deepEqual(
      items.map(({type}) => type),
      ['account.register'],
    );
  }

  for (const [coordinator, expectedCount] of [
    [otherCoordinator, 2],
    [fixture.coordinator, 0],
  ]) {
    const messages = await listMailTo(fixture, coordinator, /to approve/);
    assert.equal(
      messages.filter(({text}) => text.includes('Zoë Smit')).length,
      expectedCount,
    );
  }
});

test('an invitation for a contact attaches the login to that contact', async t => {
  const {anonymous, coordinator} = await startFixture(t);
  const contact = await coordinator.post('/crm/contacts', {
    type: 'provider',
    name: 'Zoë Smit',
    providerProfile: {qualifications: ['Nurse']},
  });
  const {code} = await coordinator.post('/invitations', {
    role: 'provider',
    contactId: contact.id,
  });

  await sendRegistration(anonymous, {invitationCode: code});

  const {user} = (await sendSignIn(anonymous, 'nurse@example.org')).body;
  assert.deepEqual(
    [
      user.id,
      user.name,
      user.status,
      user.providerProfile.confirmedQualifications,
    ],
    [contact.id, 'Zoë Smit', 'active', ['Nurse']],
  );
});

test('the 101st registration from one IP address in an hour is refused', async t => {
  const {anonymous} = await startEmptyServer(t);
  for (let index = 0; index < 100; index += 1) {
    await registerAccount(anonymous, {role: 'planner'});
  }
  assertError(await sendRegistration(anonymous), 429, 'rate_limited');
});

test('the first coordinator’s registration revokes the codes that other starts have logged', async t => {
  const {anonymous, server, invitationCode} = await startEmptyServer(t);
  await registerAccount(anonymous, {
    role: 'agency',
    invitationCode: initializeDefaultAgency(createContext(server.dependencies)),
  });
  assertFieldError(
    await sendRegistration(anonymous, {role: 'agency', invitationCode}),
    'invitationCode',
    /unknown, used or expired/,
  );
});

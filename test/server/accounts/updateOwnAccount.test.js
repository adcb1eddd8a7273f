import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  claimService,
  registerAccount,
  requestServices,
} from '../../../dev/builders.js';
import {PASSWORD} from '../../../dev/logins.js';
import {listMailTo} from '../../support/accounts.js';
import {assertError, assertFieldError} from '../../support/assertions.js';
import {startEmptyServer, startFixture} from '../../support/fixture.js';

const OTHER_IBAN = 'NL02ABNA0123456789';

function sendProfile(provider, providerProfile, currentPassword) {
  return provider.send('PATCH', '/me', {providerProfile, currentPassword});
}

test('an IBAN is stored in electronic format, and refused with one digit changed', async t => {
  const {anonymous} = await startEmptyServer(t);
  const provider = await registerAccount(anonymous, {role: 'provider'});

  assertFieldError(
    await sendProfile(provider, {iban: 'nl91 abna 0417 1643 01'}),
    'providerProfile.iban',
    /not valid/,
  );
  const {body} = await sendProfile(provider, {iban: 'nl91 abna 0417 1643 00'});

  assert.equal(body.providerProfile.iban, 'NL91ABNA0417164300');
});

test('replacing or clearing an IBAN needs the current password, and repeating it does not', async t => {
  const {provider} = await startFixture(t);
  const {providerProfile} = await provider.get('/me');
  for (const [iban, password] of [
    [OTHER_IBAN],
    [OTHER_IBAN, 'wrong password'],
    [''],
  ]) {
    assertFieldError(
      await sendProfile(provider, {iban, city: 'Breda'}, password),
      'currentPassword',
      /current password/,
    );
  }

  const repeated = await sendProfile(provider, {
    iban: 'nl91 abna 0417 1643 00',
  });
  const replaced = await sendProfile(provider, {iban: OTHER_IBAN}, PASSWORD);

  assert.deepEqual(repeated.body.providerProfile, providerProfile);
  assert.deepEqual(replaced.body.providerProfile, {
    ...providerProfile,
    iban: OTHER_IBAN,
  });
});

test('a user cannot change their own role, status, e-mail address or confirmations', async t => {
  const {anonymous} = await startEmptyServer(t);
  const provider = await registerAccount(anonymous, {role: 'provider'});
  const expectedUser = await provider.get('/me');

  const user = await provider.patch('/me', {
    role: 'agency',
    status: 'active',
    email: 'other@example.org',
    providerProfile: {confirmedQualifications: ['Nurse']},
    clientProfile: {city: 'Breda'},
  });

  assert.deepEqual(user, expectedUser);
});

test('a qualification added after approval counts once a coordinator confirms it', async t => {
  const fixture = await startFixture(t);
  const {admin, coordinator, departmentA, provider} = fixture;
  const [service] = await requestServices(admin, departmentA, {
    date: '2026-11-12',
    qualification: 'Support worker',
    rate: '30',
  });
  assertFieldError(
    await sendProfile(provider, {qualifications: ['Surgeon']}),
    'providerProfile.qualifications',
    /Surgeon/,
  );

  const {body} = await sendProfile(provider, {
    qualifications: ['nurse', 'Support worker'],
  });

  assert.deepEqual(body.providerProfile.confirmedQualifications, ['Nurse']);
  assertError(
    await provider.send('POST', `/services/${service.id}/claim`, {
      version: service.version,
    }),
    422,
    'qualification_missing',
  );
  const [message] = await listMailTo(fixture, coordinator, /needs confirming/);
  assert.match(message.text, /Noor Visser added: Support worker/);
  await coordinator.post(`/crm/contacts/${provider.id}/approve`);
  assert.equal((await claimService(provider, service)).status, 'assigned');
});

test('removing a qualification reopens the offers that need it', async t => {
  const {admin, departmentA, provider} = await startFixture(t);
  const [service] = await requestServices(admin, departmentA, {
    date: '2026-11-12',
    preferredProviderId: provider.id,
  });

  await sendProfile(provider, {qualifications: []});

  assert.equal((await admin.get(`/services/${service.id}`)).status, 'open');
});

test('the billing name of a client follows their name where that is printable', async t => {
  const {client} = await startFixture(t);
  for (const [name, expectedBillingName] of [
    ['Işık Дом', 'Işık Дом'],
    ['王芳', ''],
  ]) {
    const user = await client.patch('/me', {name});
    assert.deepEqual(
      [user.name, user.clientProfile.billingName],
      [name, expectedBillingName],
    );
  }
  assertFieldError(
    await client.send('PATCH', '/me', {clientProfile: {billingName: '王芳'}}),
    'clientProfile.billingName',
    /王/,
  );
});

test('an assigned provider is told that a client has moved, without the address', async t => {
  const fixture = await startFixture(t);
  const {client, provider} = fixture;
  const [service] = await requestServices(client, null, {date: '2026-11-12'});
  await claimService(provider, service);

  await client.patch('/me', {clientProfile: {homeAddress: 'Dorpsweg 3'}});

  const messages = await listMailTo(fixture, provider, /address has changed/);
  assert.equal(messages.length, 1);
  assert.doesNotMatch(messages[0].text, /Dorpsweg|Bakker/);
});

test('a wrong currentPassword is refused also where none is required', async t => {
  const {provider} = await startFixture(t);

  const response = await provider.send('PATCH', '/me', {
    name: 'Other name',
    currentPassword: 'wrong-password',
  });

  assertFieldError(response, 'currentPassword', /not your current password/);
  assert.equal((await provider.get('/me')).name, provider.name);
});

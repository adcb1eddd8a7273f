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
import {startFixture} from '../../support/fixture.js';
import {listNotificationTitles} from '../../support/requests.js';
import {buildContactPath, listEventTypes} from './support.js';

const INSTITUTION = {
  type: 'institution',
  name: 'Zonnehof',
  billingAddress: 'Zonnelaan 1',
  postalCode: '3701 AB',
  city: 'Zeist',
};
const CLIENT = {type: 'client', name: 'Truus', email: 'truus@example.org'};

test('createContact adds an active provider without a login, whom an invitation attaches to', async t => {
  const {admin, anonymous, coordinator, departmentA} = await startFixture(t);
  const {status, body: contact} = await coordinator.send(
    'POST',
    '/crm/contacts',
    {
      type: 'provider',
      name: 'Fatima',
      email: ' Fatima@Example.org',
      providerProfile: {qualifications: ['nurse']},
    },
  );
  assert.deepEqual(
    [status, contact.status, contact.hasLogin, contact.email],
    [201, 'active', false, 'fatima@example.org'],
  );
  assertError(
    await anonymous.send('POST', '/auth/login', {
      email: contact.email,
      password: PASSWORD,
    }),
    401,
    'invalid_credentials',
  );
  const [offer] = await requestServices(admin, departmentA, {
    date: '2026-11-12',
    preferredProviderId: contact.id,
  });
  await coordinator.post(`/services/${offer.id}/accept`, offer);

  const {code} = await coordinator.post('/invitations', {
    role: 'provider',
    contactId: contact.id,
  });
  const account = await registerAccount(anonymous, {
    role: 'provider',
    invitationCode: code,
  });

  assert.equal(account.id, contact.id);
  assert.equal((await account.get('/schedule')).items[0].id, offer.id);
});

test('createContact and updateContact return 409 for an e-mail address in use', async t => {
  const {admin, coordinator, institution, provider} = await startFixture(t);
  const client = await coordinator.post('/crm/contacts', CLIENT);
  await coordinator.post('/crm/contacts', {...INSTITUTION, email: admin.email});

  for (const [method, path, body, expectedPattern] of [
    ['POST', '/crm/contacts', {...CLIENT, type: 'provider'}, /^Truus/],
    ['PATCH', buildContactPath(client), {email: provider.email}, /^Noor/],
    ['PATCH', buildContactPath(institution), {email: admin.email}, /^Zonnehof/],
  ]) {
    const response = await coordinator.send(method, path, body);
    assertError(response, 409, 'email_taken');
    assert.match(response.body.fields.email, expectedPattern);
  }
});

test('createContact names the invalid field and stores nothing', async t => {
  const {coordinator} = await startFixture(t);
  const expectedCounts = await coordinator.get('/crm/contact-counts');
  const buildProvider = providerProfile => ({
    type: 'provider',
    name: 'Fatima',
    providerProfile,
  });

  for (const [body, field, expectedPattern] of [
    [{name: 'Truus'}, 'type', /Choose/],
    [{...CLIENT, name: ' '}, 'name', /name/],
    [{...CLIENT, email: 'truus'}, 'email', /e-mail/],
    [{...INSTITUTION, city: ''}, 'city', /city/],
    [{...INSTITUTION, name: '养老院'}, 'name', /养/],
    [buildProvider({iban: 'NL00'}), 'providerProfile.iban', /IBAN/],
    [
      buildProvider({qualifications: ['Pilot']}),
      'providerProfile.qualifications',
      /Pilot/,
    ],
  ]) {
    const response = await coordinator.send('POST', '/crm/contacts', body);
    assertFieldError(response, field, expectedPattern);
  }

  assert.deepEqual(
    await coordinator.get('/crm/contact-counts'),
    expectedCounts,
  );
});

test('updateContact does not change the e-mail address of a login', async t => {
  const {coordinator, provider} = await startFixture(t);
  const sendEmail = email =>
    coordinator.send('PATCH', buildContactPath(provider), {email});

  assertFieldError(await sendEmail('other@example.org'), 'email', /sign in/);
  assertFieldError(await sendEmail(null), 'email', /sign in/);
  assert.equal((await sendEmail('PROVIDER@example.org')).status, 200);
  assert.equal((await provider.get('/me')).email, provider.email);
});

test('updateContact revokes an invitation that was mailed to the previous address', async t => {
  const {anonymous, coordinator} = await startFixture(t);
  const client = await coordinator.post('/crm/contacts', CLIENT);
  const {code} = await coordinator.post('/invitations', {
    role: 'client',
    contactId: client.id,
    email: client.email,
  });

  await coordinator.patch(buildContactPath(client), {email: 't@example.org'});

  await assert.rejects(
    registerAccount(anonymous, {role: 'client', invitationCode: code}),
    /status=422.*invitationCode/,
  );
});

test('updateContact notifies and mails a provider whose IBAN it changes', async t => {
  const fixture = await startFixture(t);
  const {coordinator, provider} = fixture;
  for (const iban of ['NL91ABNA0417164300', 'nl02 abna 0123 4567 89']) {
    await coordinator.patch(buildContactPath(provider), {
      providerProfile: {iban},
    });
  }

  const messages = await listMailTo(fixture, provider, /IBAN/);
  assert.deepEqual(
    messages.map(message => message.to),
    [provider.email],
  );
  assert.match(messages[0].text, /ending in 6789/);
  const {items} = await coordinator.get(buildContactPath(provider, 'history'));
  assert.deepEqual(items[0].details, {fields: ['iban']});
});

test('updateContact notifies the assigned provider of a client’s new address', async t => {
  const {client, coordinator, provider} = await startFixture(t);
  const [service] = await requestServices(client, null, {date: '2026-11-12'});
  await claimService(provider, service);

  await coordinator.patch(buildContactPath(client), {
    clientProfile: {homeAddress: 'Dorpsstraat 3'},
  });

  assert.match(
    (await listNotificationTitles(provider, 'serviceChanges'))[0],
    /address/,
  );
});

test('updateContact merges an institution’s fields and keeps it searchable', async t => {
  const {coordinator} = await startFixture(t);
  const institution = await coordinator.post('/crm/contacts', INSTITUTION);
  const path = buildContactPath(institution);

  await coordinator.patch(path, {name: 'Één Zorg', phone: '030 111 2222'});

  const {items} = await coordinator.get(
    '/crm/contacts?type=institution&search=een',
  );
  assert.deepEqual(
    items.map(({phone, city}) => ({phone, city})),
    [{phone: '030 111 2222', city: 'Zeist'}],
  );
  assert.deepEqual(await listEventTypes(coordinator, institution), [
    'account.update',
    'account.create',
  ]);
  assertFieldError(
    await coordinator.send('PATCH', path, {name: '养老院'}),
    'name',
    /养/,
  );
});

test('createContact needs only a name, and the address can follow', async t => {
  const {coordinator} = await startFixture(t);
  const createContact = type =>
    coordinator.post('/crm/contacts', {type, name: 'Maple'});
  const {agencyId, clientProfile} = await createContact('client');
  assert.equal(clientProfile.agencyId, agencyId);

  const {id, billingAddress} = await createContact('institution');
  assert.equal(billingAddress, '');
  await coordinator.patch(`/crm/contacts/${id}`, {billingAddress: 'Dam 1'});
  const {items} = await coordinator.get(
    '/crm/contacts?type=institution&search=maple',
  );
  assert.equal(items[0].billingAddress, 'Dam 1');
});

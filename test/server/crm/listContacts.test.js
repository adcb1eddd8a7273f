import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createClient,
  createInstitution,
  createProvider,
} from '../../../dev/builders.js';
import {assertError} from '../../support/assertions.js';
import {startFixture} from '../../support/fixture.js';

async function listNames(coordinator, filter) {
  const query = new URLSearchParams({type: 'provider', ...filter});
  const {items} = await coordinator.get(`/crm/contacts?${query}`);
  return items.map(contact => contact.name);
}

function addProvider(coordinator, name, fields) {
  return coordinator.post('/crm/contacts', {type: 'provider', name, ...fields});
}

test('listContacts searches names, e-mail addresses and phone numbers', async t => {
  const {coordinator} = await startFixture(t);
  await addProvider(coordinator, 'Zoë van Dijk', {phone: '+31 6 1234-5678'});
  await addProvider(coordinator, '100% Zorg', {email: 'renée@zorg.example'});
  await addProvider(coordinator, 'Łukasz O’Neil', {phone: '(030) 987 65 43'});

  for (const [search, expectedNames] of [
    ['zoe', ['Zoë van Dijk']],
    ['ZOË', ['Zoë van Dijk']],
    [' dijk  zoe ', ['Zoë van Dijk']],
    ['z o e v an dijk', ['Zoë van Dijk']],
    ['%', ['100% Zorg']],
    ['_', []],
    ['\\', []],
    ["lukasz o'neil", ['Łukasz O’Neil']],
    ['PROVIDER@example', ['Noor Visser']],
    ['Renée@', ['100% Zorg']],
    ['06 12345678', ['Zoë van Dijk']],
    ['+31 30 9876543', ['Łukasz O’Neil']],
    ['98765', ['Łukasz O’Neil']],
    ['zoe visser', []],
  ]) {
    await t.test(`search=${search}`, async () => {
      assert.deepEqual(await listNames(coordinator, {search}), expectedNames);
    });
  }
});

test('listContacts pages through pending contacts first, then by name', async t => {
  const {coordinator} = await startFixture(t);
  for (const name of ['Yara', 'Zeno']) {
    await createProvider(coordinator, {name, isApproved: false});
  }
  for (const name of ['Émile', 'anna', 'Frits', 'Frits']) {
    await addProvider(coordinator, name);
  }

  const names = [];
  let cursor = null;
  do {
    const page = await coordinator.get(
      `/crm/contacts?type=provider&limit=1${cursor ? `&cursor=${cursor}` : ''}`,
    );
    names.push(page.items[0].name);
    cursor = page.nextCursor;
  } while (cursor);

  assert.equal(names.join(), 'Yara,Zeno,anna,Émile,Frits,Frits,Noor Visser');
});

test('listContacts and countContacts agree on types, statuses and qualifications', async t => {
  const {coordinator, provider} = await startFixture(t);
  await createProvider(coordinator, {name: 'Pending', isApproved: false});
  const blocked = await addProvider(coordinator, 'Blocked');
  await coordinator.post(`/crm/contacts/${blocked.id}/block`);
  await createClient(coordinator, {name: 'Zus', isApproved: false});
  await createInstitution(coordinator, {name: 'Zonnehof', isApproved: false});
  await provider.patch('/me', {
    providerProfile: {qualifications: ['Nurse', 'Support worker']},
  });

  for (const [filter, expectedNames] of [
    [{type: 'client'}, ['Zus', 'Willem Bakker']],
    [{type: 'institution'}, ['Zonnehof', 'Alderbrook Care']],
    [{status: 'pending'}, ['Pending']],
    [{status: 'blocked'}, ['Blocked']],
    [{qualification: 'nurse'}, ['Pending', 'Noor Visser']],
    [{qualification: 'Pilot'}, []],
    [{needsConfirmation: true}, ['Noor Visser']],
  ]) {
    assert.deepEqual(await listNames(coordinator, filter), expectedNames);
  }
  const {items} = await coordinator.get(
    '/crm/contacts?type=provider&status=active',
  );
  assert.deepEqual(items[0].unconfirmedQualifications, ['Support worker']);
  assert.deepEqual((await coordinator.get('/crm/contact-counts')).provider, {
    totalCount: 3,
    pendingCount: 1,
    activeCount: 1,
    blockedCount: 1,
    needsConfirmationCount: 1,
  });
  const counts = await coordinator.get('/crm/contact-counts?search=zonne');
  assert.deepEqual(
    Object.values(counts).map(({totalCount}) => totalCount),
    [0, 0, 1],
  );
});

test('listContacts returns 422 for a malformed filter', async t => {
  const {coordinator} = await startFixture(t);
  for (const query of [
    '',
    'type=agency',
    'type=client&status=deleted',
    'type=client&limit=201',
    'type=client&cursor=abc',
  ]) {
    assertError(
      await coordinator.send('GET', `/crm/contacts?${query}`),
      422,
      'validation_failed',
    );
  }
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createProvider} from '../../../dev/builders.js';
import {createSecondAgency} from '../../support/accounts.js';
import {assertError} from '../../support/assertions.js';
import {startFixture} from '../../support/fixture.js';
import {buildContactPath, listEventTypes} from './support.js';

test('contact routes return 404 to another agency and 403 to other roles', async t => {
  const fixture = await startFixture(t);
  const {admin, client, coordinator, institution, planner, provider} = fixture;
  const otherCoordinator = await createSecondAgency(fixture);

  for (const [type, contact] of Object.entries({
    provider,
    client,
    institution,
  })) {
    const note = await coordinator.post(buildContactPath(contact, 'notes'), {
      text: 'Confidential',
    });
    for (const [method, suffix, body] of [
      ['GET'],
      ['PATCH', '', {name: 'Changed'}],
      ['POST', 'approve'],
      ['POST', 'block'],
      ['POST', 'unblock'],
      ['POST', 'qualifications', {qualification: 'Nurse'}],
      ['DELETE', 'qualifications?qualification=Nurse'],
      ['GET', 'notes'],
      ['POST', 'notes', {text: 'Note'}],
      ['DELETE', `notes/${note.id}`],
      ['GET', 'history'],
    ]) {
      const sendAs = account =>
        account.send(method, buildContactPath(contact, suffix), body);
      assertError(await sendAs(otherCoordinator), 404, 'not_found');
      for (const account of [admin, client, planner, provider]) {
        assertError(await sendAs(account), 403, 'forbidden');
      }
    }
    const {items} = await otherCoordinator.get(`/crm/contacts?type=${type}`);
    const counts = await otherCoordinator.get('/crm/contact-counts');
    assert.deepEqual([items, counts[type].totalCount], [[], 0]);
  }
});

test('createContact does not reveal an e-mail address of another agency', async t => {
  const fixture = await startFixture(t);
  const otherCoordinator = await createSecondAgency(fixture);

  const contact = await otherCoordinator.post('/crm/contacts', {
    type: 'provider',
    name: 'Noor',
    email: fixture.provider.email,
  });

  assert.equal(contact.hasLogin, false);
  assert.notEqual(contact.id, fixture.provider.id);
});

test('notes and history do not follow a provider to another agency', async t => {
  const fixture = await startFixture(t);
  const {coordinator} = fixture;
  const otherCoordinator = await createSecondAgency(fixture);
  const provider = await createProvider(coordinator, {isApproved: false});
  const notesPath = buildContactPath(provider, 'notes');
  await coordinator.post(notesPath, {text: 'Confidential'});
  await coordinator.post(buildContactPath(provider, 'block'));
  await coordinator.post(buildContactPath(provider, 'unblock'));

  await provider.post('/invitations/redeem', {
    invitationCode: (await otherCoordinator.get('/agency')).registrationCode,
  });

  assert.deepEqual((await otherCoordinator.get(notesPath)).items, []);
  assert.deepEqual(await listEventTypes(otherCoordinator, provider), [
    'account.register',
  ]);
  assertError(await coordinator.send('GET', notesPath), 404, 'not_found');
});

test('staff, coordinators and locations are not contacts', async t => {
  const {admin, coordinator, locationA} = await startFixture(t);
  for (const entity of [admin, coordinator, locationA]) {
    assertError(
      await coordinator.send('POST', buildContactPath(entity, 'block')),
      404,
      'not_found',
    );
  }
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {claimService, requestServices} from '../../../dev/builders.js';
import {assertFieldError} from '../../support/assertions.js';
import {startFixture} from '../../support/fixture.js';
import {buildContactPath} from './support.js';

test('a declared qualification counts once a coordinator confirms it', async t => {
  const {admin, coordinator, departmentA, provider} = await startFixture(t);
  const [service] = await requestServices(admin, departmentA, {
    date: '2026-11-12',
    qualification: 'Support worker',
    rate: '30',
  });
  const declaredNames = ['Nurse', 'Support worker', 'Specialist nurse'];
  await provider.patch('/me', {
    providerProfile: {qualifications: declaredNames},
  });
  await coordinator.patch(buildContactPath(provider), {
    providerProfile: {qualifications: [...declaredNames, 'Care assistant']},
  });
  await assert.rejects(
    claimService(provider, service),
    /qualification_missing/,
  );

  const {providerProfile} = await coordinator.post(
    buildContactPath(provider, 'qualifications'),
    {qualification: 'support worker'},
  );

  assert.deepEqual(providerProfile.confirmedQualifications, [
    'Care assistant',
    'Nurse',
    'Support worker',
  ]);
  assert.equal((await claimService(provider, service)).status, 'assigned');
});

test('removeQualification reopens its offers and keeps assigned services', async t => {
  const {admin, coordinator, departmentA, provider} = await startFixture(t);
  const [assigned, offered] = await requestServices(admin, departmentA, {
    date: '2026-11-12',
    repeat: {weekdays: [4, 5], until: '2026-11-13'},
    preferredProviderId: provider.id,
  });
  await provider.post(`/services/${assigned.id}/accept`, assigned);

  const {providerProfile} = await coordinator.delete(
    buildContactPath(provider, 'qualifications?qualification=nurse'),
  );

  assert.deepEqual(providerProfile.qualifications, []);
  assert.equal(
    (await admin.get(`/services/${assigned.id}`)).status,
    'assigned',
  );
  assert.equal((await admin.get(`/services/${offered.id}`)).status, 'open');
  const {items} = await provider.get('/notifications');
  assert.equal(items[0].body, 'Removed: Nurse.');
});

test('confirmQualification returns 422 for an unknown name and for a client', async t => {
  const {client, coordinator, provider} = await startFixture(t);
  for (const [contact, qualification, expectedPattern] of [
    [provider, 'Pilot', /Pilot/],
    [client, 'Nurse', /Only a provider/],
  ]) {
    const path = buildContactPath(contact, 'qualifications');
    const response = await coordinator.send('POST', path, {qualification});
    assertFieldError(response, 'qualification', expectedPattern);
  }
});

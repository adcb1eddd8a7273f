import assert from 'node:assert/strict';
import {test} from 'node:test';
import {claimService, requestServices} from '../../../dev/builders.js';
import {assertError, assertFieldError} from '../../support/assertions.js';
import {createApprovedTimesheet, startFixture} from '../../support/fixture.js';

const sendNurseRemoval = ({coordinator}) =>
  coordinator.send('PATCH', '/agency', {qualifications: ['Support worker']});

const addSecondQualification = ({coordinator, provider}) =>
  coordinator.post(`/crm/contacts/${provider.id}/approve`, {
    qualifications: ['Nurse', 'Support worker'],
  });

test('the list keeps its order and existing spellings, without repeats', async t => {
  const {coordinator, provider} = await startFixture(t);

  await coordinator.patch('/agency', {
    qualifications: [' Midwife ', 'NURSE', 'midwife'],
  });

  assert.deepEqual((await provider.get('/agency')).qualifications, [
    'Midwife',
    'Nurse',
  ]);
});

test('a list that is based on an outdated one is refused', async t => {
  const {coordinator} = await startFixture(t);
  const {qualifications} = await coordinator.get('/agency');
  const sendAddition = name =>
    coordinator.send('PATCH', '/agency', {
      previousQualifications: qualifications,
      qualifications: [...qualifications, name],
    });

  assert.equal((await sendAddition('Midwife')).status, 200);
  assertError(await sendAddition('Dietitian'), 409, 'invalid_state');
});

test('the only qualification of an active provider cannot be removed', async t => {
  const response = await sendNurseRemoval(await startFixture(t));

  assertFieldError(
    response,
    'qualifications',
    /only qualification of 1 provider/,
  );
});

for (const status of ['open', 'offered', 'assigned']) {
  test(`the qualification of a future ${status} service cannot be removed`, async t => {
    const fixture = await startFixture(t);
    await addSecondQualification(fixture);
    const [service] = await requestServices(
      fixture.admin,
      fixture.departmentA,
      {
        date: '2026-11-12',
        preferredProviderId: status === 'offered' ? fixture.provider.id : null,
      },
    );
    if (status === 'assigned') {
      await claimService(fixture.provider, service);
    }

    assertFieldError(
      await sendNurseRemoval(fixture),
      'qualifications',
      /Upcoming services/,
    );
  });
}

test('a removed qualification leaves profiles and rates, and its past work is still billed', async t => {
  const fixture = await startFixture(t);
  const {coordinator, locationA, provider} = fixture;
  await addSecondQualification(fixture);
  await coordinator.put('/rates', {
    level: 'location',
    unitId: locationA.id,
    qualification: 'Nurse',
    rate: '46',
  });
  await createApprovedTimesheet(fixture, {date: '2026-11-10'});

  assert.equal((await sendNurseRemoval(fixture)).status, 200);

  assert.deepEqual((await provider.get('/me')).providerProfile.qualifications, [
    'Support worker',
  ]);
  assert.equal((await coordinator.post('/invoice-runs')).issuedCount, 1);
  await coordinator.patch('/agency', {
    qualifications: ['Nurse', 'Support worker'],
  });
  const [entry] = (await coordinator.get(`/rates?unitId=${locationA.id}`))
    .items;
  assert.deepEqual([entry.rate, entry.inheritedRate], [null, null]);
});

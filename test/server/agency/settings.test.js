import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createInstitution,
  registerAccount,
  requestServices,
} from '../../../dev/builders.js';
import {createSecondAgency} from '../../support/accounts.js';
import {assertError, assertFieldError} from '../../support/assertions.js';
import {startFixture} from '../../support/fixture.js';

test('PATCH /agency normalizes the given settings and changes no other agency', async t => {
  const fixture = await startFixture(t);
  const otherCoordinator = await createSecondAgency(fixture);
  const otherAgency = await otherCoordinator.get('/agency');
  const previous = await fixture.coordinator.get('/agency');

  const agency = await fixture.coordinator.patch('/agency', {
    iban: 'nl91 abna 0417 1643 00',
    vatRate: '9%',
    feePerHour: '€ 2,5',
    paymentTermDays: '14',
    timeZone: 'europe/lisbon',
    registrationCode: 'AAAA-AAAA-AAAA',
  });

  assert.deepEqual(agency, {
    ...previous,
    iban: 'NL91ABNA0417164300',
    vatRate: '9.00',
    feePerHour: '2.50',
    paymentTermDays: 14,
    timeZone: 'Europe/Lisbon',
  });
  assert.deepEqual(await otherCoordinator.get('/agency'), otherAgency);
});

test('an invalid setting is named and stores nothing', async t => {
  const {coordinator} = await startFixture(t);

  for (const [field, value, expectedMessage] of [
    ['timeZone', 'Europe/Utrecht', /time zone such as/],
    ['timeZone', '+01:00', /time zone such as/],
    ['vatRate', '101', /0.00 to 100.00/],
    ['feePerHour', '-1', /amount/],
    ['paymentTermDays', 1.5, /0 to 365/],
    ['vatExemptionText', '免税', /“免” cannot be printed/],
    ['iban', 'NL91ABNA0417164301', /not valid/],
    ['qualifications', [], /at least one/],
  ]) {
    const body = {name: 'Changed', [field]: value};
    assertFieldError(
      await coordinator.send('PATCH', '/agency', body),
      field,
      expectedMessage,
    );
  }

  assert.equal((await coordinator.get('/agency')).name, 'Northgate Mediation');
});

test('other roles read only the public settings and change none', async t => {
  const {admin, client, planner, provider} = await startFixture(t);

  for (const account of [admin, client, planner, provider]) {
    assert.deepEqual(Object.keys(await account.get('/agency')), [
      'id',
      'name',
      'phone',
      'timeZone',
      'qualifications',
    ]);
    assertError(await account.send('PATCH', '/agency', {}), 403, 'forbidden');
    assertError(
      await account.send('POST', '/agency/registration-code'),
      403,
      'forbidden',
    );
  }
});

test('the time zone applies to new services and is then fixed', async t => {
  const {admin, coordinator, departmentA} = await startFixture(t);
  await coordinator.patch('/agency', {timeZone: 'Europe/Helsinki'});

  const [service] = await requestServices(admin, departmentA, {
    date: '2026-11-12',
  });

  assert.equal(Date.parse(service.startsAt), Date.parse('2026-11-12T05:00Z'));
  assertFieldError(
    await coordinator.send('PATCH', '/agency', {timeZone: 'Europe/Lisbon'}),
    'timeZone',
    /cannot change/,
  );
  assert.equal(
    (await coordinator.patch('/agency', {timeZone: 'Europe/Helsinki'}))
      .isTimeZoneFixed,
    true,
  );
});

test('a renewed registration code replaces the previous one', async t => {
  const fixture = await startFixture(t);
  const coordinator = await createSecondAgency(fixture);
  const registerWithCode = invitationCode =>
    registerAccount(fixture.anonymous, {role: 'provider', invitationCode});

  const agency = await coordinator.post('/agency/registration-code');

  await assert.rejects(
    registerWithCode(coordinator.registrationCode),
    /status=422/,
  );
  const provider = await registerWithCode(agency.registrationCode);
  assert.equal((await provider.get('/me')).agencyId, agency.id);
});

test('set-up steps count only the data of their own agency or institution', async t => {
  const fixture = await startFixture(t);
  const {admin, institution} = await createInstitution(fixture.coordinator);
  await requestServices(fixture.admin, fixture.locationA, {date: '2026-11-12'});

  for (const [account, path, expectedValue] of [
    [fixture.coordinator, '/agency', true],
    [await createSecondAgency(fixture), '/agency', false],
    [fixture.admin, `/institutions/${fixture.institution.id}`, true],
    [admin, `/institutions/${institution.id}`, false],
  ]) {
    const steps = await account.get(`${path}/setup`);
    assert.deepEqual(
      new Set(Object.values(steps)),
      new Set([expectedValue]),
      path,
    );
  }
});

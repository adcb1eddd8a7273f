import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createCoordinator} from '../../../dev/builders.js';
import {LOGINS, PASSWORD} from '../../../dev/logins.js';
import {assertError} from '../../support/assertions.js';
import {startEmptyServer, startFixture} from '../../support/fixture.js';

for (const now of [
  '2026-10-26T00:05',
  '2027-01-07T12:00',
  '2027-03-28T23:55',
]) {
  test(`the sample data at ${now} has work waiting for every role`, async t => {
    const {anonymous} = await startEmptyServer(t);
    await anonymous.post('/dev/reset', {seed: true, now});

    for (const {role, email} of Object.values(LOGINS)) {
      const {token} = await anonymous.post('/auth/login', {
        email,
        password: PASSWORD,
      });
      const account = anonymous.cloneWithToken(token);
      const counts = await account.get('/me/badges');
      assert.ok(
        counts.approvalCount > 0 ||
          (counts.offerCount > 0 && counts.missingHoursCount > 0),
        `no work for role=${role}`,
      );
      assert.notDeepEqual((await account.get('/invoices')).items, []);
    }
  });
}

test('a reset without sample data gives the state of a first start', async t => {
  const {anonymous, admin, listMail, runJobs} = await startFixture(t);
  await runJobs();
  await anonymous.put('/dev/delay', {delayMs: 60_000});

  const {invitationCode} = await anonymous.post('/dev/reset', {seed: false});

  assertError(await admin.send('GET', '/me'), 401, 'unauthenticated');
  assert.deepEqual(await listMail(), []);
  const coordinator = await createCoordinator(anonymous, {invitationCode});
  assert.deepEqual(
    (await coordinator.get('/crm/contacts?type=provider')).items,
    [],
  );
});

test('the delay switch delays API responses', async t => {
  const {anonymous} = await startEmptyServer(t);
  await anonymous.put('/dev/delay', {delayMs: 300});
  const startTime = performance.now();

  await anonymous.get('/health');

  assert.ok(performance.now() - startTime >= 290);
});

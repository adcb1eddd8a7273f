import assert from 'node:assert/strict';
import {test} from 'node:test';
import {PASSWORD} from '../../../dev/logins.js';
import {sendSignIn} from '../../support/accounts.js';
import {assertError} from '../../support/assertions.js';
import {startFixture} from '../../support/fixture.js';

function sendWrongPasswords(api, email, attemptCount) {
  return Promise.all(
    Array.from({length: attemptCount}, () =>
      sendSignIn(api, email, 'wrong password'),
    ),
  );
}

test('simultaneous wrong passwords get ten answers, the same for a known and an unknown address', async t => {
  const {anonymous, provider} = await startFixture(t);
  const listResults = async email =>
    (await sendWrongPasswords(anonymous, email, 14))
      .map(({status, body}) => `${status} ${body.code} ${body.message}`)
      .sort();

  const results = await listResults(provider.email);

  assert.equal(
    results.filter(result => result.startsWith('401 invalid_credentials'))
      .length,
    10,
  );
  assert.match(
    results.at(-1),
    /^429 rate_limited .* 10 failed attempts in 15 minutes/,
  );
  assert.deepEqual(await listResults('nobody@example.org'), results);
});

test('the sign-in limit applies to one e-mail and IP address for 15 minutes', async t => {
  const {anonymous, client, provider, setClock} = await startFixture(t, {
    config: {trustProxy: ['127.0.0.1']},
  });
  await sendWrongPasswords(anonymous, provider.email, 10);

  await setClock('2026-11-09T06:14');
  assertError(
    await sendSignIn(anonymous, provider.email.toUpperCase()),
    429,
    'rate_limited',
  );
  assert.equal((await sendSignIn(anonymous, client.email)).status, 200);
  const proxyHeaders = {'x-forwarded-for': '192.0.2.1'};
  assert.equal(
    (await sendSignIn(anonymous, provider.email, PASSWORD, proxyHeaders))
      .status,
    200,
  );

  await setClock('2026-11-09T06:15');
  assert.equal((await sendSignIn(anonymous, provider.email)).status, 200);
});

test('successful sign-ins do not count towards the limit', async t => {
  const {anonymous, provider} = await startFixture(t);
  const responses = await Promise.all(
    Array.from({length: 12}, () => sendSignIn(anonymous, provider.email)),
  );
  assert.deepEqual(
    responses.map(({status}) => status),
    Array(12).fill(200),
  );
});

test('signing out ends that session only', async t => {
  const {anonymous, provider} = await startFixture(t);
  const {token} = (await sendSignIn(anonymous, provider.email)).body;

  await provider.post('/auth/logout');

  assertError(await provider.send('GET', '/me'), 401, 'unauthenticated');
  assert.equal(
    (await anonymous.cloneWithToken(token).get('/me')).id,
    provider.id,
  );
});

test('a session expires after 30 days without use, and the job deletes only expired rows', async t => {
  const {admin, anonymous, client, database, provider, runJobs, setClock} =
    await startFixture(t);
  const countRows = () =>
    [
      'sessions',
      'invitations',
      'password_failures',
      'password_resets',
      'idempotency_keys',
    ].map(table =>
      database.prepare(`SELECT count(*) FROM ${table}`).pluck().get(),
    );
  await admin.post(
    '/invitations',
    {role: 'planner'},
    {'idempotency-key': 'key'},
  );
  await sendWrongPasswords(anonymous, client.email, 1);
  await anonymous.post('/auth/forgot-password', {email: client.email});
  await runJobs();
  assert.deepEqual(countRows(), [5, 1, 1, 1, 1]);

  await setClock('2026-12-08T06:00');
  await provider.get('/me');
  await setClock('2026-12-09T06:00');
  assertError(await client.send('GET', '/me'), 401, 'unauthenticated');
  await runJobs();

  assert.deepEqual(countRows(), [1, 0, 0, 0, 0]);
  assert.equal((await provider.get('/me')).id, provider.id);
});

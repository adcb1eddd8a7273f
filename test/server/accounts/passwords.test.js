import assert from 'node:assert/strict';
import {test} from 'node:test';
import {PASSWORD} from '../../../dev/logins.js';
import {CODE_PATTERN, listMailTo, sendSignIn} from '../../support/accounts.js';
import {assertError, assertFieldError} from '../../support/assertions.js';
import {connectSocket} from '../../support/connectSocket.js';
import {startEmptyServer, startFixture} from '../../support/fixture.js';
import {waitUntil} from '../../support/waitUntil.js';

const NEW_PASSWORD = 'a new password';

function sendPasswordChange(account, currentPassword) {
  return account.send('PUT', '/me/password', {
    currentPassword,
    newPassword: NEW_PASSWORD,
  });
}

function sendResetRequest({anonymous}, {email}) {
  return anonymous.send('POST', '/auth/forgot-password', {email});
}

function sendReset({anonymous}, code) {
  return anonymous.send('POST', '/auth/reset-password', {
    code,
    newPassword: NEW_PASSWORD,
  });
}

async function requestResetCode(fixture, account) {
  await sendResetRequest(fixture, account);
  const messages = await listMailTo(fixture, account, /Reset/);
  return messages.at(-1).text.match(CODE_PATTERN)[0];
}

test('changing the password needs the current one and ends the other sessions', async t => {
  const {anonymous, provider} = await startFixture(t);
  const otherSession = anonymous.cloneWithToken(
    (await sendSignIn(anonymous, provider.email)).body.token,
  );
  for (const password of [undefined, 'wrong password']) {
    assertFieldError(
      await sendPasswordChange(provider, password),
      'currentPassword',
      /current password/,
    );
  }

  assert.equal((await sendPasswordChange(provider, PASSWORD)).status, 204);

  assert.equal((await provider.get('/me')).id, provider.id);
  assertError(await otherSession.send('GET', '/me'), 401, 'unauthenticated');
  assertError(
    await sendSignIn(anonymous, provider.email),
    401,
    'invalid_credentials',
  );
  assert.equal(
    (await sendSignIn(anonymous, provider.email, NEW_PASSWORD)).status,
    200,
  );
});

test('wrong current passwords count towards the sign-in limit, which a reset lifts', async t => {
  const fixture = await startFixture(t);
  const {anonymous, provider} = fixture;
  for (let index = 0; index < 10; index += 1) {
    await sendPasswordChange(provider, 'wrong password');
  }
  assertError(
    await sendPasswordChange(provider, PASSWORD),
    429,
    'rate_limited',
  );

  await sendReset(fixture, await requestResetCode(fixture, provider));

  assert.equal(
    (await sendSignIn(anonymous, provider.email, NEW_PASSWORD)).status,
    200,
  );
});

test('a reset ends all sessions and sockets, and invalidates every mailed code', async t => {
  const fixture = await startFixture(t);
  const {anonymous, provider, url} = fixture;
  const {socket} = await connectSocket(t, url, provider);
  const codes = [
    await requestResetCode(fixture, provider),
    await requestResetCode(fixture, provider),
  ];

  const {body} = await sendReset(fixture, codes[0].toLowerCase());

  assert.equal(
    (await anonymous.cloneWithToken(body.token).get('/me')).id,
    provider.id,
  );
  assertError(await provider.send('GET', '/me'), 401, 'unauthenticated');
  await waitUntil(() => socket.disconnected);
  for (const code of codes) {
    assertFieldError(await sendReset(fixture, code), 'code', /used/);
  }
});

test('a reset code expires after one hour', async t => {
  const fixture = await startFixture(t);
  const code = await requestResetCode(fixture, fixture.client);
  await fixture.setClock('2026-11-09T07:00');
  assertFieldError(await sendReset(fixture, code), 'code', /expired/);
});

test('a reset request has the same responses and limit for an unknown address', async t => {
  const fixture = await startFixture(t);
  for (const [account, expectedMailCount] of [
    [fixture.provider, 5],
    [{email: 'nobody@example.org'}, 0],
  ]) {
    const statuses = [];
    for (let index = 0; index < 6; index += 1) {
      statuses.push((await sendResetRequest(fixture, account)).status);
    }
    assert.deepEqual(statuses, [204, 204, 204, 204, 204, 429]);
    assert.equal(
      (await listMailTo(fixture, account, /Reset/)).length,
      expectedMailCount,
    );
  }
});

test('a server without a mailer says who can reset a password', async t => {
  const fixture = await startEmptyServer(t, {mailer: null});
  const response = await sendResetRequest(fixture, {
    email: 'nurse@example.org',
  });
  assertError(response, 409, 'invalid_state');
  assert.match(response.body.message, /Ask your agency/);
});

import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readdirSync, statSync} from 'node:fs';
import {request as sendHttpRequest} from 'node:http';
import {join} from 'node:path';
import {test} from 'node:test';
import {requestServices} from '../../../dev/builders.js';
import {LOGINS, PASSWORD} from '../../../dev/logins.js';
import {createBaseData} from '../../../dev/seed/createBaseData.js';
import {assertError} from '../../support/assertions.js';
import {connectSocket} from '../../support/connectSocket.js';
import {
  createDatabaseFile,
  getRelativeDate,
} from '../../support/fileFixture.js';
import {waitUntil} from '../../support/waitUntil.js';

const CREDENTIALS = {email: LOGINS.coordinator.email, password: PASSWORD};

test('the first start has no accounts or dev routes, logs an invitation code and creates owner-only files', async t => {
  const {directory, queryFile, startProcess} = createDatabaseFile(t);

  const {anonymous, invitationCode} = await startProcess();

  assert.match(invitationCode, /^\w{4}-\w{4}-\w{4}$/);
  assert.deepEqual(
    queryFile('SELECT id FROM users UNION ALL SELECT owner_id FROM rates'),
    [],
  );
  assertError(
    await anonymous.send('POST', '/auth/login', CREDENTIALS),
    401,
    'invalid_credentials',
  );
  assertError(
    await anonymous.send('POST', '/dev/reset', {seed: true}),
    404,
    'not_found',
  );
  assert.deepEqual(
    readdirSync(directory).map(name =>
      statSync(join(directory, name)).mode.toString(8).slice(-3),
    ),
    ['600', '600', '600'],
  );
});

test('data and sessions persist across a restart', async t => {
  const {startProcess} = createDatabaseFile(t);
  const first = await startProcess();
  const {admin, departmentA} = await createBaseData(
    first.anonymous,
    first.invitationCode,
  );
  const expectedServices = await requestServices(admin, departmentA, {
    date: getRelativeDate(5),
    workerCount: 3,
  });
  await connectSocket(t, first.url, admin);
  assert.equal(await first.stop(), 0);

  const second = await startProcess();

  assert.equal(second.invitationCode, undefined);
  assert.deepEqual(
    (await second.connectAccount(admin).get('/services')).items,
    expectedServices,
  );
});

test('SIGTERM finishes a request in flight', async t => {
  const {queryFile, startProcess} = createDatabaseFile(t);
  const {url, anonymous, stop} = await startProcess();
  const request = sendHttpRequest(`${url}/auth/register`, {
    method: 'POST',
    headers: {'content-type': 'application/json', expect: '100-continue'},
  });
  await once(request, 'continue');

  const stopping = stop();
  await waitUntil(() =>
    anonymous.get('/health').then(
      () => false,
      () => true,
    ),
  );
  const [response] = await once(
    request.end(JSON.stringify({...CREDENTIALS, role: 'provider'})),
    'response',
  );
  response.resume();

  assert.equal(response.statusCode, 201);
  assert.equal(await stopping, 0);
  assert.deepEqual(queryFile('SELECT email FROM users'), [
    {email: CREDENTIALS.email},
  ]);
});

test('the debug log has no token, password, note or query string', async t => {
  const {startProcess} = createDatabaseFile(t);
  const {anonymous, invitationCode, getOutput, stop} = await startProcess({
    environment: {LOG_LEVEL: 'debug'},
  });
  const {client, coordinator} = await createBaseData(anonymous, invitationCode);
  await requestServices(client, null, {
    date: getRelativeDate(5),
    notes: 'NOTE-MARKER',
  });
  await coordinator.get('/crm/contacts?type=client&search=QUERY-MARKER');
  await coordinator.send('GET', '/unknown?search=QUERY-MARKER');
  await stop();

  assert.match(getOutput(), /"route":"\/crm\/contacts"/);
  assert.deepEqual(
    [client.token, coordinator.token, PASSWORD, 'MARKER', client.email].filter(
      secret => getOutput().includes(secret),
    ),
    [],
  );
});

for (const [trustedProxy, expectedStatus] of [
  ['127.0.0.1', 401],
  ['', 429],
]) {
  test(`with TRUST_PROXY="${trustedProxy}" a sign-in from another forwarded address returns ${expectedStatus}`, async t => {
    const {anonymous} = await createDatabaseFile(t).startProcess({
      environment: {TRUST_PROXY: trustedProxy},
    });
    const signIn = address =>
      anonymous.send('POST', '/auth/login', CREDENTIALS, {
        'x-forwarded-for': address,
      });
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await signIn('192.0.2.1');
    }

    assert.equal((await signIn('192.0.2.1')).status, 429);
    assert.equal((await signIn('192.0.2.2')).status, expectedStatus);
  });
}

test('an invalid setting stops the start and is named', async t => {
  await assert.rejects(
    createDatabaseFile(t).startProcess({environment: {PORT: 'http'}}),
    /exitCode=1.*PORT must be/s,
  );
});

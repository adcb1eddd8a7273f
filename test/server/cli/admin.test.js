import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {existsSync, mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, test} from 'node:test';
import {setTimeout} from 'node:timers/promises';
import {promisify} from 'node:util';
import Database from 'better-sqlite3';
import {registerAccount} from '../../../dev/builders.js';
import {CODE_PATTERN, sendSignIn} from '../../support/accounts.js';
import {assertError} from '../../support/assertions.js';
import {startServerProcess} from '../../support/serverProcess.js';

const CLI_MAIN = join(import.meta.dirname, '../../../server/cli/main.js');
// Keeps one session below its limit of calls per minute.
const WRITE_INTERVAL_MS = 55;
const directory = mkdtempSync(join(tmpdir(), 'curashift-admin-'));
const databasePath = join(directory, 'live.sqlite');
let server;

before(async () => {
  server = await startServerProcess(databasePath);
});

after(async () => {
  await server.stop();
  rmSync(directory, {recursive: true});
});

async function runAdmin(args, path = databasePath) {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    [CLI_MAIN, ...args],
    {cwd: directory, env: {DATABASE_PATH: path}},
  );
  return stdout;
}

test('--help lists every command, and a missing database is not created', async () => {
  const missingPath = join(directory, 'missing.sqlite');
  assert.match(
    await runAdmin(['--help'], missingPath),
    /create-agency --name.*reset-password --email.*backup --output/s,
  );
  await assert.rejects(
    runAdmin(['create-agency', '--name', 'Southgate'], missingPath),
    {code: 1, stderr: /does not exist: DATABASE_PATH=/},
  );
  assert.equal(existsSync(missingPath), false);
});

test('invalid arguments exit with status 1 and name the cause', async () => {
  for (const [args, stderr] of [
    [['restore'], /^Unknown command: restore/],
    [['create-agency'], /^--name is required/],
    [['create-agency', '--name', '王'], /^--name is invalid/],
    [['backup', '--force'], /^Unknown option '--force'/],
    [['reset-password', '--email', 'nobody@example.org'], /^No account/],
  ]) {
    await assert.rejects(runAdmin(args), {code: 1, stderr});
  }
});

test('create-agency prints codes that the running server accepts', async () => {
  const output = await runAdmin(['create-agency', '--name', 'Southgate']);
  const [invitationCode, registrationCode] = output.match(CODE_PATTERN);

  const coordinator = await registerAccount(server.anonymous, {
    role: 'agency',
    invitationCode,
  });
  const provider = await registerAccount(server.anonymous, {
    role: 'provider',
    invitationCode: registrationCode,
  });
  await registerAccount(server.anonymous, {role: 'provider'});

  assert.equal((await coordinator.get('/agency')).name, 'Southgate');
  const {items} = await coordinator.get('/crm/contacts?type=provider');
  assert.deepEqual(
    items.map(({id}) => id),
    [provider.id],
  );
});

test('reset-password prints a new password and revokes the sessions', async () => {
  const {anonymous} = server;
  const account = await registerAccount(anonymous, {role: 'client'});

  const output = await runAdmin([
    'reset-password',
    '--email',
    account.email.toUpperCase(),
  ]);

  assertError(await account.send('GET', '/me'), 401, 'unauthenticated');
  assertError(
    await sendSignIn(anonymous, account.email),
    401,
    'invalid_credentials',
  );
  const [password] = output.match(CODE_PATTERN);
  assert.equal(
    (await sendSignIn(anonymous, account.email, password)).status,
    200,
  );
});

test('a backup made during writes is owner-only, is never overwritten, and restores', async t => {
  const outputPath = join(directory, 'backup.sqlite');
  const account = await registerAccount(server.anonymous, {
    role: 'client',
    name: 'Write 0',
  });
  let isRunning = true;
  const backup = runAdmin(['backup', '--output', outputPath]).finally(
    () => (isRunning = false),
  );
  for (let writeCount = 1; isRunning; writeCount += 1) {
    await account.patch('/me', {name: `Write ${writeCount}`});
    await setTimeout(WRITE_INTERVAL_MS);
  }
  await backup;
  await account.patch('/me', {name: 'After the backup'});

  assert.equal(statSync(outputPath).mode % 0o1000, 0o600);
  const expectedContent = readFileSync(outputPath);
  await assert.rejects(runAdmin(['backup', '--output', outputPath]), {
    code: 1,
    stderr: /Refusing to overwrite/,
  });
  assert.deepEqual(readFileSync(outputPath), expectedContent);
  const database = new Database(outputPath);
  assert.equal(database.pragma('integrity_check', {simple: true}), 'ok');
  database.close();
  const restoredServer = await startServerProcess(outputPath);
  t.after(() => restoredServer.stop());
  assert.match(
    (await restoredServer.connectAccount(account).get('/me')).name,
    /^Write \d+$/,
  );
});

test('two server processes share the sign-in limit, which reset-password lifts', async t => {
  const secondServer = await startServerProcess(databasePath);
  t.after(() => secondServer.stop());
  const {email} = await registerAccount(server.anonymous, {role: 'client'});

  const responses = await Promise.all(
    Array.from({length: 16}, (_, index) =>
      sendSignIn(
        [server, secondServer][index % 2].anonymous,
        email,
        'wrong password',
      ),
    ),
  );

  assert.deepEqual(responses.map(({status}) => status).sort(), [
    ...Array(10).fill(401),
    ...Array(6).fill(429),
  ]);
  const [password] = (
    await runAdmin(['reset-password', '--email', email])
  ).match(CODE_PATTERN);
  assert.equal(
    (await sendSignIn(secondServer.anonymous, email, password)).status,
    200,
  );
});

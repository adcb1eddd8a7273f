import assert from 'node:assert/strict';
import {cpSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import Database from 'better-sqlite3';
import {
  migrateDatabase,
  MIGRATION_DIRECTORY,
  openDatabase,
} from '../../../server/database/openDatabase.js';
import {assertError} from '../../support/assertions.js';
import {
  createDatabaseFile,
  getRelativeDate,
  startFileFixture,
} from '../../support/fileFixture.js';

const WORKER_COUNT = 20;

async function startRequester(testContext, processOptions) {
  const fixture = await startFileFixture(testContext);
  await fixture.saveFile();
  const admin = (await fixture.startProcess(processOptions)).connectAccount(
    fixture.admin,
  );
  const body = {
    level: 'institution',
    unitId: fixture.institution.id,
    date: getRelativeDate(5),
    start: '07:00',
    end: '15:00',
    qualification: 'Nurse',
    workerCount: WORKER_COUNT,
  };
  return {
    ...fixture,
    admin,
    sendRequest: () => admin.send('POST', '/services', body),
  };
}

test('a locked database returns 503, writes nothing and recovers', async t => {
  const {databasePath, queryFile, sendRequest} = await startRequester(t);
  const lockHolder = new Database(databasePath).exec('BEGIN IMMEDIATE');

  assertError(await sendRequest(), 503, 'database_unavailable');

  lockHolder.close();
  assert.deepEqual(queryFile('SELECT id FROM services'), []);
  assert.equal((await sendRequest()).status, 201);
});

test('a full disk returns 503, leaves no partial request and still serves reads', async t => {
  // The file size limit makes writes to the write-ahead log fail, as a full disk does.
  const command = [
    'sh',
    '-c',
    'ulimit -f 2048 && exec "$0" "$@"',
    process.execPath,
  ];
  const {admin, queryFile, sendRequest} = await startRequester(t, {command});

  let requestCount = 0;
  let response = await sendRequest();
  for (; response.status === 201 && requestCount < 200; requestCount += 1) {
    response = await sendRequest();
  }

  assertError(response, 503, 'database_unavailable');
  assert.equal(
    queryFile('SELECT id FROM service_requests').length,
    requestCount,
  );
  assert.equal(
    queryFile('SELECT id FROM services').length,
    requestCount * WORKER_COUNT,
  );
  assert.equal((await admin.get('/services?limit=1')).items.length, 1);
});

test('a failed migration leaves the previous schema', async t => {
  const {directory, databasePath, queryFile} = createDatabaseFile(t);
  const database = await openDatabase(databasePath);
  const readSchema = () => [
    queryFile('SELECT sql FROM sqlite_schema'),
    queryFile('SELECT * FROM schemaversion'),
  ];
  const expectedSchema = readSchema();
  cpSync(MIGRATION_DIRECTORY, directory, {recursive: true});
  writeFileSync(
    join(directory, '900.do.valid.sql'),
    'CREATE TABLE first (id INTEGER);',
  );
  writeFileSync(
    join(directory, '901.do.invalid.sql'),
    'CREATE TABLE second (id INTEGER); DROP TABLE absent;',
  );

  await assert.rejects(
    migrateDatabase(database, directory),
    /no such table: absent/,
  );

  database.close();
  assert.deepEqual(readSchema(), expectedSchema);
});

test('the server refuses a database from a newer release', async t => {
  const {databasePath, startProcess} = createDatabaseFile(t);
  (await openDatabase(databasePath))
    .exec('INSERT INTO schemaversion (version) VALUES (900)')
    .close();

  await assert.rejects(
    startProcess(),
    /exitCode=1.*newer than this release: databaseVersion=900/s,
  );
});

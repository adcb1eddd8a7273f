import assert from 'node:assert/strict';
import {cpSync, readdirSync, readFileSync, symlinkSync} from 'node:fs';
import {basename, join} from 'node:path';
import {test} from 'node:test';
import Database from 'better-sqlite3';
import {createApiClient} from '../../../dev/apiClient.js';
import {LOGINS, PASSWORD} from '../../../dev/logins.js';
import {buildServer} from '../../../server/app.js';
import {openDatabase} from '../../../server/database/openDatabase.js';
import {
  createDatabaseFile,
  getRelativeDate,
  startFileFixture,
} from '../../support/fileFixture.js';
import {createApprovedTimesheet} from '../../support/fixture.js';
import {readInvoiceSnapshot} from '../../support/invoiceSnapshot.js';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../../..');
const RELEASE_DIRECTORY = join(PROJECT_DIRECTORY, 'test/releases');

const readReleaseFile = name =>
  readFileSync(join(RELEASE_DIRECTORY, name), 'utf8');

/** Returns `actual` without the keys that `expected` has nowhere, since a later release may add fields. */
function omitAddedFields(actual, expected) {
  const keys = [...JSON.stringify(expected).matchAll(/"(\w+)":/g)].map(
    match => match[1],
  );
  return JSON.parse(JSON.stringify(actual, keys));
}

async function openDump(testContext, version, now) {
  const {databasePath} = createDatabaseFile(testContext);
  // The dump defines its full-text table through writable_schema.
  new Database(databasePath)
    .unsafeMode()
    .exec(readReleaseFile(`${version}.sql`))
    .close();
  const database = await openDatabase(databasePath);
  const server = buildServer({
    database,
    clock: {getTime: () => now},
    mailer: null,
    config: {},
  });
  testContext.after(() => server.close().then(() => database.close()));
  const api = createApiClient(request => server.inject(request));
  const {token} = await api.post('/auth/login', {
    email: LOGINS.coordinator.email,
    password: PASSWORD,
  });
  return {database, coordinator: api.cloneWithToken(token)};
}

for (const fileName of readdirSync(RELEASE_DIRECTORY).filter(name =>
  name.endsWith('.sql'),
)) {
  const version = basename(fileName, '.sql');

  test(`the database of release ${version} opens with the same invoices and continues their series`, async t => {
    const {now, invoices: expectedInvoices} = JSON.parse(
      readReleaseFile(`${version}.json`),
    );

    const {database, coordinator} = await openDump(t, version, now);

    assert.equal(database.pragma('integrity_check', {simple: true}), 'ok');
    assert.deepEqual(database.pragma('foreign_key_check'), []);
    assert.deepEqual(
      omitAddedFields(await readInvoiceSnapshot(coordinator), expectedInvoices),
      expectedInvoices,
    );
    assert.equal((await coordinator.post('/invoice-runs')).issuedCount, 2);
    const {items} = await coordinator.get('/invoices?limit=2');
    assert.deepEqual(items.map(({number}) => number).sort(), [
      'CS0001-00005',
      'CS0002-00005',
    ]);
  });
}

test('the production server issues an invoice and its PDF from a tree without dev/', async t => {
  const fixture = await startFileFixture(t);
  await createApprovedTimesheet(fixture, {date: getRelativeDate(-2)});
  await fixture.saveFile();
  for (const name of ['domain', 'server']) {
    cpSync(join(PROJECT_DIRECTORY, name), join(fixture.directory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    join(PROJECT_DIRECTORY, 'node_modules'),
    join(fixture.directory, 'node_modules'),
  );
  const {connectAccount} = await fixture.startProcess({
    script: join(fixture.directory, 'server/main.js'),
  });
  const coordinator = connectAccount(fixture.coordinator);

  await coordinator.post('/invoice-runs');

  assert.deepEqual(
    (await readInvoiceSnapshot(coordinator)).map(({total}) => total),
    ['320.00'],
  );
});

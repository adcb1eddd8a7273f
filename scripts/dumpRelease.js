/**
 * Writes test/releases/<version>.sql, a small database of this release, and <version>.json, its invoices.
 * Run it once per release. It needs the sqlite3 command.
 */
import {execFileSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {requestServices} from '../dev/builders.js';
import {createDatabaseFile} from '../test/support/fileFixture.js';
import {
  createApprovedTimesheet,
  createSubmittedTimesheet,
  startFixture,
} from '../test/support/fixture.js';
import {readInvoiceSnapshot} from '../test/support/invoiceSnapshot.js';

const PROJECT_DIRECTORY = join(import.meta.dirname, '..');
const {version} = JSON.parse(
  readFileSync(join(PROJECT_DIRECTORY, 'package.json')),
);
const outputPath = join(PROJECT_DIRECTORY, 'test/releases', version);
const cleanups = [];
const lifecycle = {after: cleanup => cleanups.push(cleanup)};

const fixture = await startFixture(lifecycle);
const {admin, client, coordinator, institution, provider} = fixture;
await coordinator.patch('/agency', {feePerHour: '2.50'});
await coordinator.post(`/crm/contacts/${provider.id}/notes`, {
  text: 'Diploma seen.',
});
const {id: timesheetId} = await createApprovedTimesheet(fixture, {
  date: '2026-11-09',
});
await createApprovedTimesheet(fixture, {
  date: '2026-11-10',
  unit: fixture.locationB,
});
await createApprovedTimesheet(fixture, {
  date: '2026-11-11',
  requester: client,
  unit: null,
});
await coordinator.post('/invoice-runs');
for (const {id, recipientId} of (await provider.get('/invoices')).items) {
  if (recipientId === client.id) {
    await provider.put(`/invoices/${id}/payment`, {paidOn: '2026-11-11'});
  } else {
    await coordinator.post(`/invoices/${id}/credit`, {reason: 'Break missing'});
    await coordinator.post(`/invoices/${id}/reissue`, {
      lines: [{timesheetId, breakMinutes: 30}],
    });
  }
}
await createApprovedTimesheet(fixture, {date: '2026-11-12'});
await createSubmittedTimesheet(fixture, {date: '2026-11-13'});
await requestServices(admin, institution, {
  date: '2026-11-20',
  workerCount: 2,
  preferredProviderId: provider.id,
});

const snapshot = {
  now: fixture.server.dependencies.clock.getTime(),
  invoices: await readInvoiceSnapshot(coordinator),
};
const {databasePath} = createDatabaseFile(lifecycle);
await fixture.database.backup(databasePath);
writeFileSync(`${outputPath}.json`, `${JSON.stringify(snapshot, null, 2)}\n`);
writeFileSync(
  `${outputPath}.sql`,
  execFileSync('sqlite3', [databasePath, '.dump']),
);
await Promise.all(cleanups.map(cleanup => cleanup()));

import assert from 'node:assert/strict';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {formatInvoiceNumber} from '../../../domain/billing.js';
import {addDays} from '../../../domain/dates.js';
import {createApprovedTimesheet, startFixture} from '../../support/fixture.js';
import {listInvoices} from '../../support/invoices.js';
import {startServerProcess} from '../../support/serverProcess.js';

const DRAFT_COUNT = 80;

test('simultaneous runs in two processes issue each draft once, without a gap', async t => {
  // The processes use the system clock; future weeks keep their weekly run from taking part.
  const now = new Date().toISOString();
  const fixture = await startFixture(t, {now});
  for (let week = 1; week <= DRAFT_COUNT; week += 1) {
    await createApprovedTimesheet(fixture, {date: addDays(now, 7 * week)});
  }
  const directory = await mkdtemp(join(tmpdir(), 'curashift-invoices-'));
  const databasePath = join(directory, 'curashift.db');
  await fixture.database.backup(databasePath);
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map(server => server.stop()));
    await rm(directory, {recursive: true});
  });
  servers.push(await startServerProcess(databasePath));
  servers.push(await startServerProcess(databasePath));
  const coordinators = servers.map(server =>
    server.connectAccount(fixture.coordinator),
  );

  const [first, second] = await Promise.all(
    coordinators.map(coordinator => coordinator.post('/invoice-runs')),
  );

  assert.equal(first.issuedCount + second.issuedCount, DRAFT_COUNT);
  const invoices = await listInvoices(coordinators[0], 'limit=200');
  assert.equal(
    new Set(invoices.map(invoice => invoice.periodStart)).size,
    DRAFT_COUNT,
  );
  assert.deepEqual(
    invoices.map(invoice => invoice.number).sort(),
    Array.from({length: DRAFT_COUNT}, (_, index) =>
      formatInvoiceNumber(1, index + 1),
    ),
  );
});

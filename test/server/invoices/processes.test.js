import assert from 'node:assert/strict';
import {test} from 'node:test';
import {formatInvoiceNumber} from '../../../domain/billing.js';
import {getRelativeDate, startFileFixture} from '../../support/fileFixture.js';
import {createApprovedTimesheet} from '../../support/fixture.js';
import {waitUntil} from '../../support/waitUntil.js';

const DRAFT_COUNT = 100;

/** Saves one draft per week. The weeks are in the future, so the processes' weekly run skips them. */
async function startWithDrafts(testContext) {
  const fixture = await startFileFixture(testContext);
  for (let week = 1; week <= DRAFT_COUNT; week += 1) {
    await createApprovedTimesheet(fixture, {date: getRelativeDate(7 * week)});
  }
  await fixture.saveFile();
  const startRun = serverProcess =>
    serverProcess.connectAccount(fixture.coordinator).post('/invoice-runs');
  return {...fixture, startRun};
}

function assertOneInvoicePerWeek({queryFile}) {
  assert.deepEqual(
    queryFile(
      'SELECT group_concat(number) AS number FROM invoices GROUP BY period_start ORDER BY period_start',
    ),
    Array.from({length: DRAFT_COUNT}, (_, index) => ({
      number: formatInvoiceNumber(1, index + 1),
    })),
  );
}

test('simultaneous runs in two processes issue each draft once, without a gap', async t => {
  const fixture = await startWithDrafts(t);
  const processes = [
    await fixture.startProcess(),
    await fixture.startProcess(),
  ];
  const [first, second] = await Promise.all(processes.map(fixture.startRun));

  assert.equal(first.issuedCount + second.issuedCount, DRAFT_COUNT);
  assertOneInvoicePerWeek(fixture);
});

test('the run after a killed run issues exactly the remaining drafts', async t => {
  const fixture = await startWithDrafts(t);
  const countInvoices = () =>
    fixture.queryFile('SELECT id FROM invoices').length;
  const killedProcess = await fixture.startProcess();
  const killedRun = Promise.allSettled([fixture.startRun(killedProcess)]);
  await waitUntil(countInvoices);
  await killedProcess.stop('SIGKILL');
  await killedRun;
  const remainingCount = DRAFT_COUNT - countInvoices();
  t.diagnostic(`remainingCount=${remainingCount}`);

  const {issuedCount} = await fixture.startRun(await fixture.startProcess());
  assert.equal(issuedCount, remainingCount);
  assertOneInvoicePerWeek(fixture);
});

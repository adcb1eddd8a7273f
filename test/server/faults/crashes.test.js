import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setTimeout} from 'node:timers/promises';
import {
  approveHours,
  claimService,
  createClient,
  createProvider,
  requestServices,
  submitHours,
} from '../../../dev/builders.js';
import {getRelativeDate, startFileFixture} from '../../support/fileFixture.js';
import {waitUntil} from '../../support/waitUntil.js';

const KILL_COUNT = 20;
const WORKER_COUNT = 20;

function createWorkers({coordinator}) {
  return Promise.all(
    Array.from({length: WORKER_COUNT}, () => createProvider(coordinator)),
  );
}

function assertIntegrity({queryFile}) {
  assert.deepEqual(queryFile('PRAGMA integrity_check'), [
    {integrity_check: 'ok'},
  ]);
  assert.deepEqual(queryFile('PRAGMA foreign_key_check'), []);
}

test(`SIGKILL during claims, ${KILL_COUNT} times, loses no acknowledged claim`, async t => {
  const fixture = await startFileFixture(t);
  const workers = await createWorkers(fixture);
  await fixture.saveFile();
  const acknowledged = [];

  for (let round = 0; round < KILL_COUNT; round += 1) {
    const {connectAccount, stop} = await fixture.startProcess();
    const services = await requestServices(
      connectAccount(fixture.admin),
      fixture.departmentA,
      {
        date: getRelativeDate(2 + round),
        workerCount: WORKER_COUNT,
      },
    );
    const claims = services.map(async (service, index) =>
      acknowledged.push(
        await claimService(connectAccount(workers[index]), service),
      ),
    );
    await claims[round % 10];
    await Promise.allSettled([...claims, stop('SIGKILL')]);
  }

  const rows = fixture.queryFile(
    "SELECT id, provider_id FROM services WHERE status = 'assigned'",
  );
  const providerIds = new Map(rows.map(row => [row.id, row.provider_id]));
  assert.ok(
    acknowledged.length < KILL_COUNT * WORKER_COUNT,
    'no SIGKILL interrupted a claim',
  );
  assert.deepEqual(
    acknowledged.filter(
      ({id, providerId}) => providerIds.get(id) !== providerId,
    ),
    [],
  );
  assert.equal(
    fixture.queryFile("SELECT 1 FROM events WHERE type = 'service.claim'")
      .length,
    rows.length,
  );
  assertIntegrity(fixture);
});

/** Returns, per round, one submitted timesheet of each worker for a recipient of its own. */
async function createTimesheetRounds(fixture) {
  const workers = await createWorkers(fixture);
  const rounds = [];
  for (let round = 0; round < KILL_COUNT; round += 1) {
    const services = await requestServices(
      await createClient(fixture.coordinator),
      null,
      {
        date: getRelativeDate(-9),
        start: `${4 + round}:00`,
        end: `${4 + round}:30`,
        workerCount: WORKER_COUNT,
      },
    );
    await fixture.setClock(services[0].startsAt);
    rounds.push(
      await Promise.all(
        workers.map(async (worker, index) =>
          submitHours(worker, await claimService(worker, services[index])),
        ),
      ),
    );
  }
  return rounds;
}

test(`SIGKILL during an invoice run, ${KILL_COUNT} times, leaves gapless numbers and every PDF`, async t => {
  const fixture = await startFileFixture(t);
  const rounds = await createTimesheetRounds(fixture);
  await fixture.saveFile();
  const countRows = sql =>
    fixture.queryFile(`SELECT count(*) AS count FROM ${sql}`)[0].count;
  let interruptedCount = 0;

  for (const [round, timesheets] of rounds.entries()) {
    const {connectAccount, stop} = await fixture.startProcess();
    const coordinator = connectAccount(fixture.coordinator);
    await Promise.all(
      timesheets.map(timesheet => approveHours(coordinator, timesheet)),
    );
    const [run] = await Promise.allSettled([
      coordinator.post('/invoice-runs'),
      setTimeout(3 * round).then(() => stop('SIGKILL')),
    ]);
    if (run.status === 'fulfilled') {
      assert.equal(countRows('invoices'), (round + 1) * WORKER_COUNT);
    } else {
      interruptedCount += 1;
    }
  }
  const {connectAccount} = await fixture.startProcess();
  await connectAccount(fixture.coordinator).post('/invoice-runs');

  const expectedCount = KILL_COUNT * WORKER_COUNT;
  await waitUntil(
    () => countRows('invoice_pdfs WHERE content IS NULL') === 0,
    300_000,
  );
  assert.ok(interruptedCount > 0, 'no SIGKILL interrupted a run');
  assert.deepEqual(
    fixture.queryFile(
      'SELECT DISTINCT count(*) AS count, min(sequence) AS first, max(sequence) AS last FROM invoices GROUP BY issuer_id',
    ),
    [{count: KILL_COUNT, first: 1, last: KILL_COUNT}],
  );
  assert.equal(countRows('invoice_lines'), expectedCount);
  assert.equal(
    countRows('(SELECT DISTINCT timesheet_id FROM invoice_lines)'),
    expectedCount,
  );
  assert.equal(
    countRows(
      "invoice_pdfs WHERE CAST(substr(content, 1, 4) AS TEXT) = '%PDF'",
    ),
    expectedCount,
  );
  assertIntegrity(fixture);
});

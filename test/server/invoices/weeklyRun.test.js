import assert from 'node:assert/strict';
import {test} from 'node:test';
import {getWeeklySchedule} from '../../../server/modules/invoices/weeklyRun.js';
import {createApprovedTimesheet, startFixture} from '../../support/fixture.js';
import {listInvoices} from '../../support/invoices.js';

async function listBilledWeeksAt(fixture, now) {
  await fixture.setClock(now);
  await fixture.runJobs();
  return (await listInvoices(fixture.coordinator)).map(
    invoice => invoice.periodStart,
  );
}

test('the weekly run bills finished weeks from Tuesday 04:00', async t => {
  const fixture = await startFixture(t);
  await createApprovedTimesheet(fixture, {date: '2026-11-15'});
  await createApprovedTimesheet(fixture, {date: '2026-11-16'});

  assert.deepEqual(await listBilledWeeksAt(fixture, '2026-11-17T03:59'), []);
  assert.deepEqual(await listBilledWeeksAt(fixture, '2026-11-17T04:00'), [
    '2026-11-09',
  ]);
});

test('hours approved after the weekly run wait for the next one', async t => {
  const fixture = await startFixture(t);
  await listBilledWeeksAt(fixture, '2026-11-17T04:00');
  await createApprovedTimesheet(fixture, {date: '2026-11-13'});

  assert.deepEqual(await listBilledWeeksAt(fixture, '2026-11-23T12:00'), []);
  assert.deepEqual(await listBilledWeeksAt(fixture, '2026-11-24T04:00'), [
    '2026-11-09',
  ]);
});

test('the weekly run catches up after weeks of downtime', async t => {
  const fixture = await startFixture(t);
  await createApprovedTimesheet(fixture, {date: '2026-11-10'});
  await createApprovedTimesheet(fixture, {date: '2026-11-25'});

  assert.deepEqual(await listBilledWeeksAt(fixture, '2026-12-04T15:00'), [
    '2026-11-23',
    '2026-11-09',
  ]);
});

test('simultaneous weekly and on-demand runs issue each invoice once', async t => {
  const fixture = await startFixture(t);
  await createApprovedTimesheet(fixture, {
    date: '2026-11-11',
    requester: fixture.client,
    unit: null,
  });
  await createApprovedTimesheet(fixture, {date: '2026-11-12'});
  await fixture.setClock('2026-11-17T04:00');
  await Promise.all([
    fixture.runJobs(),
    fixture.coordinator.post('/invoice-runs'),
  ]);

  assert.deepEqual(
    (await listInvoices(fixture.provider)).map(invoice => invoice.number),
    ['CS0001-00002', 'CS0001-00001'],
  );
});

test('getWeeklySchedule follows the time zone and its clock changes', () => {
  assert.deepEqual(
    getWeeklySchedule(Date.parse('2026-10-25T12:00Z'), 'Europe/Amsterdam'),
    {
      cutoffDate: '2026-10-19',
      nextRunAt: Date.parse('2026-10-27T03:00Z'),
    },
  );
  assert.deepEqual(
    getWeeklySchedule(Date.parse('2027-01-05T07:59Z'), 'America/Curacao'),
    {
      cutoffDate: '2026-12-28',
      nextRunAt: Date.parse('2027-01-05T08:00Z'),
    },
  );
});

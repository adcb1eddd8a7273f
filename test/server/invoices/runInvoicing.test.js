import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createProvider} from '../../../dev/builders.js';
import {connectSocket} from '../../support/connectSocket.js';
import {
  createApprovedTimesheet,
  createSubmittedTimesheet,
  startFixture,
} from '../../support/fixture.js';
import {
  createIssuedInvoice,
  listInvoices,
  listInvoiceTotals,
} from '../../support/invoices.js';
import {waitUntil} from '../../support/waitUntil.js';

test('a run issues one invoice that the provider and the recipient both see', async t => {
  const fixture = await startFixture(t);
  await createSubmittedTimesheet(fixture, {date: '2026-11-10'});
  const invoice = await createIssuedInvoice(
    fixture,
    {date: '2026-11-11'},
    {date: '2026-11-12'},
  );

  assert.deepEqual(
    [invoice.number, invoice.status, invoice.total, invoice.dueDate],
    ['CS0001-00001', 'issued', '640.00', '2026-12-12'],
  );
  assert.deepEqual(
    [invoice.issuerId, invoice.recipientId],
    [fixture.provider.id, fixture.institution.id],
  );
  for (const account of [fixture.provider, fixture.admin]) {
    assert.deepEqual(await account.get(`/invoices/${invoice.id}`), invoice);
    const {items} = await account.get('/notifications');
    assert.equal(items[0].title, 'New invoice CS0001-00001');
  }
});

test('a run signals the provider and a planner in scope', async t => {
  const fixture = await startFixture(t);
  await createApprovedTimesheet(fixture, {date: '2026-11-10'});
  const connections = await Promise.all(
    [fixture.provider, fixture.planner].map(account =>
      connectSocket(t, fixture.url, account),
    ),
  );
  await fixture.coordinator.post('/invoice-runs');

  for (const {events} of connections) {
    assert.ok(
      await waitUntil(() => JSON.stringify(events).includes('invoices')),
    );
  }
});

test('a run groups by ISO week across the turn of the year', async t => {
  const fixture = await startFixture(t, {now: '2026-12-30T08:00:00+01:00'});
  await createIssuedInvoice(
    fixture,
    {date: '2026-12-31'},
    {date: '2027-01-03', start: '22:00', end: '06:00'},
    {date: '2027-01-04'},
  );

  assert.deepEqual(
    (await listInvoices(fixture.provider)).map(
      ({periodStart, periodEnd, total}) => [periodStart, periodEnd, total],
    ),
    [
      ['2027-01-04', '2027-01-10', '320.00'],
      ['2026-12-28', '2027-01-03', '640.00'],
    ],
  );
});

test('VAT is rounded once, on the subtotal', async t => {
  const fixture = await startFixture(t);
  const provider = await createProvider(fixture.coordinator, {
    profile: {vatLiable: true, vatNo: 'NL002233445B01'},
  });
  const {subtotal, vat, total} = await createIssuedInvoice(
    fixture,
    ...[10, 11, 12].map(day => ({
      date: `2026-11-${day}`,
      provider,
      rate: '41.00',
      hours: {breakMinutes: 30},
    })),
  );

  assert.deepEqual([subtotal, vat, total], ['922.50', '193.73', '1116.23']);
});

test('levels share one invoice, grouped by unit with inherited cost centres', async t => {
  const fixture = await startFixture(t);
  const {admin, institution, locationA} = fixture;
  await admin.patch(`/institutions/${institution.id}`, {
    costCenterCode: '1000',
  });
  await admin.patch(`/locations/${locationA.id}`, {costCenterCode: '4100'});
  const invoice = await createIssuedInvoice(
    fixture,
    {date: '2026-11-10', notes: 'Door code 4711'},
    {date: '2026-11-11', unit: institution},
    {date: '2026-11-12', unit: locationA},
    {date: '2026-11-13'},
  );

  assert.deepEqual(
    invoice.lines.map(line => `${line.groupName}: ${line.costCenterCode}`),
    [
      'Institution-wide: 1000',
      'Lindenhof, general: 4100',
      'Lindenhof › Dementia care: 4100',
      'Lindenhof › Dementia care: 4100',
    ],
  );
  assert.doesNotMatch(JSON.stringify(invoice), /Door code/);
});

test('a repeated run issues nothing, and later hours get a supplementary invoice', async t => {
  const fixture = await startFixture(t);
  await createIssuedInvoice(
    fixture,
    {date: '2026-11-10'},
    {date: '2026-11-11'},
  );
  assert.deepEqual(await fixture.coordinator.post('/invoice-runs'), {
    issuedCount: 0,
    skipped: [],
  });

  await createIssuedInvoice(fixture, {date: '2026-11-12'});
  assert.deepEqual(await listInvoiceTotals(fixture.provider), [
    '320.00',
    '640.00',
  ]);
});

test('a run that fails before its commit bills nothing and uses no number', async t => {
  const fixture = await startFixture(t);
  const {coordinator, database} = fixture;
  for (const day of [10, 11, 12, 13]) {
    await createIssuedInvoice(fixture, {date: `2026-11-${day}`});
  }
  await createApprovedTimesheet(fixture, {date: '2026-11-14'});
  database.exec(`CREATE TRIGGER failure_trigger BEFORE UPDATE ON invoice_runs
    BEGIN SELECT raise(ABORT, 'Injected failure'); END`);

  assert.equal((await coordinator.send('POST', '/invoice-runs')).status, 500);
  assert.deepEqual(await listInvoiceTotals(coordinator, 'status=draft'), [
    '320.00',
  ]);
  await fixture.setClock('2026-11-14T16:00');
  const {run} = await coordinator.get('/invoice-runs/latest');
  assert.deepEqual(
    [run.isRunning, run.isFinished, run.draftCount, run.issuedCount],
    [false, false, 1, 0],
  );

  database.exec('DROP TRIGGER failure_trigger');
  await coordinator.post('/invoice-runs');
  assert.equal((await listInvoices(coordinator))[0].number, 'CS0001-00005');
});

test('a blocked provider and an archived location are still invoiced', async t => {
  const fixture = await startFixture(t);
  const {coordinator, provider} = fixture;
  await createApprovedTimesheet(fixture, {date: '2026-11-10'});
  await fixture.admin.patch(`/locations/${fixture.locationA.id}`, {
    archived: true,
  });
  await coordinator.post(`/crm/contacts/${provider.id}/block`);
  await coordinator.post('/invoice-runs');

  assert.deepEqual(await listInvoiceTotals(provider), ['320.00']);
});

test('one fee invoice per recipient and week uses the fee of each service', async t => {
  const fixture = await startFixture(t);
  const {coordinator} = fixture;
  await createApprovedTimesheet(fixture, {date: '2026-11-10'});
  await coordinator.patch('/agency', {feePerHour: '2.50'});
  await createApprovedTimesheet(fixture, {date: '2026-11-11'});
  await coordinator.patch('/agency', {feePerHour: '3.00'});
  await createIssuedInvoice(fixture, {
    date: '2026-11-12',
    provider: await createProvider(coordinator),
  });

  const fees = (await listInvoices(fixture.admin)).filter(
    ({type}) => type === 'agency_to_client',
  );
  assert.deepEqual(
    fees.map(({issuerId, subtotal, total}) => [issuerId, subtotal, total]),
    [[(await coordinator.get('/agency')).id, '44.00', '53.24']],
  );
  assert.match(fees[0].number, /-00001$/);
  assert.deepEqual(await listInvoiceTotals(fixture.provider), ['640.00']);
});

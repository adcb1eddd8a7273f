import assert from 'node:assert/strict';
import {test} from 'node:test';
import {PASSWORD} from '../../../dev/logins.js';
import {assertError, assertFieldError} from '../../support/assertions.js';
import {startFixture} from '../../support/fixture.js';
import {
  correctInvoice,
  createIssuedInvoice,
  creditInvoice,
  listInvoices,
  listInvoiceTotals,
} from '../../support/invoices.js';

const VAT_PROFILE = {vatLiable: true, vatNo: 'NL002233445B01'};
const FEE_QUERY = 'search=northgate';

/** Issues two adjacent services of 8 hours, after applying `agencyChanges`. */
async function startWithInvoice(testContext, agencyChanges = {}) {
  const fixture = await startFixture(testContext);
  await fixture.coordinator.patch('/agency', agencyChanges);
  const invoice = await createIssuedInvoice(
    fixture,
    {date: '2026-11-10'},
    {date: '2026-11-10', start: '15:00', end: '23:00'},
  );
  const [first, second] = invoice.lines.map(({timesheetId}) => ({timesheetId}));
  const sendReissue = (lines, {id} = invoice) =>
    fixture.coordinator.send('POST', `/invoices/${id}/reissue`, {lines});
  return {fixture, invoice, first, second, sendReissue};
}

test('a credit negates the stored amounts, whatever the VAT rate is by then', async t => {
  const fixture = await startFixture(t);
  await fixture.provider.patch('/me', {providerProfile: VAT_PROFILE});
  const invoice = await createIssuedInvoice(fixture, {
    date: '2026-11-10',
    start: '08:00',
    end: '15:50',
    rate: '42.50',
    hours: {breakMinutes: 30},
  });
  await fixture.coordinator.patch('/agency', {vatRate: '9.00'});
  const credit = await creditInvoice(fixture, invoice);

  assert.deepEqual(
    [credit.lines[0].amount, credit.subtotal, credit.vat, credit.total],
    ['-311.53', '-311.53', '-65.42', '-376.95'],
  );
  assert.deepEqual(
    [credit.number, credit.creditedInvoiceId],
    ['CS0001-00002', invoice.id],
  );
  assert.equal(
    (await fixture.coordinator.post('/invoice-runs')).issuedCount,
    0,
  );
});

test('a reissue corrects the timesheet and links the three invoices', async t => {
  const fixture = await startFixture(t);
  const {provider} = fixture;
  const invoice = await createIssuedInvoice(fixture, {date: '2026-11-10'});
  const [{timesheetId}] = invoice.lines;
  await correctInvoice(fixture, invoice, [{timesheetId, breakMinutes: 30}]);

  assert.deepEqual(await listInvoiceTotals(provider), [
    '300.00',
    '-320.00',
    '320.00',
  ]);
  assert.equal(
    (await provider.get(`/timesheets/${timesheetId}`)).hours,
    '7.50',
  );
  const details = await Promise.all(
    (await listInvoices(provider)).map(({id}) =>
      provider.get(`/invoices/${id}`),
    ),
  );
  assert.deepEqual(
    details.map(detail => detail.relatedInvoices.map(({relation}) => relation)),
    [
      ['original', 'credit'],
      ['original', 'replacement'],
      ['credit', 'replacement'],
    ],
  );
});

test('an invoice is credited once and then reissued once', async t => {
  const {fixture, invoice, sendReissue} = await startWithInvoice(t);
  assertError(await sendReissue([]), 409, 'invalid_state');
  const credit = await creditInvoice(fixture, invoice);
  assert.equal((await sendReissue([])).status, 201);

  for (const target of [invoice, credit]) {
    const response = await fixture.coordinator.send(
      'POST',
      `/invoices/${target.id}/credit`,
      {reason: 'Again'},
    );
    assertError(response, 409, 'invalid_state');
    assertError(await sendReissue([], target), 409, 'invalid_state');
  }
});

test('a refused reissue names its line and stores nothing', async t => {
  const {fixture, invoice, first, second, sendReissue} =
    await startWithInvoice(t);
  await creditInvoice(fixture, invoice);

  assertFieldError(await sendReissue([first, first]), 'lines', /only once/);
  assertError(await sendReissue([{timesheetId: 'unknown'}]), 404, 'not_found');
  assertFieldError(
    await sendReissue([first, second].map(line => ({...line, excluded: true}))),
    'lines',
    /at least one/,
  );
  assertFieldError(
    await sendReissue([{...first, rate: '0'}]),
    'lines.0.rate',
    /0\.01/,
  );
  assertFieldError(
    await sendReissue([{...first, actualEnd: '2026-11-10T15:01'}]),
    'lines.0.actualEnd',
    /overlaps/,
  );
  assertFieldError(
    await sendReissue([
      {...first, breakMinutes: 30},
      {...second, actualEnd: '2026-11-11T08:00'},
    ]),
    'lines.1.actualEnd',
    /at most 16/,
  );
  assert.deepEqual((await sendReissue([])).body.lines, invoice.lines);
});

test('a reissue can move the boundary between two adjacent timesheets', async t => {
  const {fixture, invoice, first, second} = await startWithInvoice(t);
  const {lines} = await correctInvoice(fixture, invoice, [
    {...first, actualEnd: '2026-11-10T16:00'},
    {...second, actualStart: '2026-11-10T16:00'},
  ]);

  assert.deepEqual(
    lines.map(line => line.description),
    ['Nurse, 07:00–16:00', 'Nurse, 16:00–23:00'],
  );
});

test('a reissue takes current details, and those of a deleted account from the original', async t => {
  const {fixture, invoice} = await startWithInvoice(t);
  await fixture.provider.patch('/me', {
    providerProfile: {...VAT_PROFILE, address: 'Dorpsstraat 1'},
  });
  const replacement = await correctInvoice(fixture, invoice, []);
  assert.deepEqual(
    [replacement.issuer.address, replacement.total],
    ['Dorpsstraat 1', '774.40'],
  );

  await fixture.provider.delete('/me', {currentPassword: PASSWORD});
  const {issuer, total} = await correctInvoice(fixture, replacement, []);
  assert.deepEqual([issuer, total], [replacement.issuer, '774.40']);
});

test('the fee invoice follows changed and excluded hours, and not a changed rate', async t => {
  const {fixture, invoice, first, second} = await startWithInvoice(t, {
    feePerHour: '2.00',
    vatRate: '0',
  });
  const repriced = await correctInvoice(fixture, invoice, [
    {...first, rate: '50'},
  ]);
  assert.deepEqual(await listInvoiceTotals(fixture.admin, FEE_QUERY), [
    '32.00',
  ]);

  const {total} = await correctInvoice(fixture, repriced, [
    {...first, breakMinutes: 30},
    {...second, excluded: true},
  ]);
  assert.equal(total, '375.00');
  assert.deepEqual(await listInvoiceTotals(fixture.admin, FEE_QUERY), [
    '15.00',
    '-32.00',
    '32.00',
  ]);
});

test('a held fee draft follows corrected hours', async t => {
  const {fixture, invoice, first, second} = await startWithInvoice(t, {
    feePerHour: '2.00',
    vatNo: '',
  });
  await correctInvoice(fixture, invoice, [
    {...first, excluded: true},
    {...second, breakMinutes: 60},
  ]);

  const [draft] = await listInvoices(fixture.admin, 'status=draft');
  assert.equal(draft.subtotal, '14.00');
  assert.equal(
    (await fixture.admin.get(`/invoices/${draft.id}`)).subtotal,
    '14.00',
  );
});

test('the provider invoice follows hours corrected on the fee invoice, and not a waived fee', async t => {
  const {fixture, first, second} = await startWithInvoice(t, {
    feePerHour: '2.00',
  });
  const [fee] = await listInvoices(fixture.admin, FEE_QUERY);
  const waived = await correctInvoice(fixture, fee, [
    {...second, excluded: true},
  ]);
  assert.deepEqual(await listInvoiceTotals(fixture.provider), ['640.00']);

  await correctInvoice(fixture, waived, [{...first, breakMinutes: 30}]);
  assert.deepEqual(await listInvoiceTotals(fixture.provider), [
    '620.00',
    '-640.00',
    '640.00',
  ]);
});

test('crediting and reissuing both invoices corrects each of them once', async t => {
  const {fixture, invoice, first, sendReissue} = await startWithInvoice(t, {
    feePerHour: '2.00',
    vatRate: '0',
  });
  const [feeInvoice] = await listInvoices(fixture.admin, FEE_QUERY);
  await creditInvoice(fixture, feeInvoice);
  await correctInvoice(fixture, invoice, [{...first, breakMinutes: 30}]);

  assert.equal((await sendReissue([], feeInvoice)).body.total, '31.00');
  assert.deepEqual(await listInvoiceTotals(fixture.provider), [
    '620.00',
    '-640.00',
    '640.00',
  ]);
});

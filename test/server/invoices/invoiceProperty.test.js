import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {createProvider} from '../../../dev/builders.js';
import {addDays} from '../../../domain/dates.js';
import {createApprovedTimesheet, startFixture} from '../../support/fixture.js';
import {
  correctInvoice,
  creditInvoice,
  listInvoices,
} from '../../support/invoices.js';

const operationArbitrary = fc.record({
  name: fc.constantFrom(
    'approve',
    'approve',
    'approve',
    'run',
    'run',
    'credit',
    'reissue',
    'correct',
    'pay',
  ),
  targetIndex: fc.nat(59),
  breakMinutes: fc.nat(90),
  rate: fc.integer({min: 1, max: 99999}).map(cents => (cents / 100).toFixed(2)),
});

const parseCents = decimal => Number(decimal.replace('.', ''));
const sumCents = (rows, key) =>
  rows.reduce((sum, row) => sum + parseCents(row[key]), 0);
const isUncredited = invoice =>
  !invoice.isCredited && !invoice.creditedInvoiceId;

async function loadInvoices({coordinator}) {
  const items = await listInvoices(coordinator, 'limit=200');
  return Promise.all(items.map(({id}) => coordinator.get(`/invoices/${id}`)));
}

/** Returns the operations by name. One without a fitting target does nothing. */
function createOperations(fixture, providers, timesheetIds) {
  const {coordinator} = fixture;
  const targets = [
    {},
    {unit: fixture.locationB},
    {requester: fixture.client, unit: null},
  ];
  const bindTarget = (isTarget, apply) => async operation => {
    const items = (await listInvoices(coordinator, 'limit=200')).filter(
      isTarget,
    );
    if (items.length > 0) {
      const invoice = await coordinator.get(
        `/invoices/${items[operation.targetIndex % items.length].id}`,
      );
      const lines = invoice.lines.slice(0, 2).map(({timesheetId}, index) => ({
        timesheetId,
        breakMinutes: operation.breakMinutes,
        rate: operation.rate,
        excluded: index === 1 && operation.targetIndex % 2 === 0,
      }));
      await apply(invoice, lines);
    }
  };
  return {
    async approve({targetIndex, breakMinutes, rate}) {
      const {id} = await createApprovedTimesheet(fixture, {
        ...targets[targetIndex % targets.length],
        provider: providers[targetIndex % providers.length],
        date: addDays('2026-11-10', timesheetIds.length),
        rate,
        hours: {breakMinutes},
      });
      timesheetIds.push(id);
    },
    run: () => coordinator.post('/invoice-runs'),
    credit: bindTarget(isUncredited, invoice =>
      creditInvoice(fixture, invoice),
    ),
    correct: bindTarget(isUncredited, (invoice, lines) =>
      correctInvoice(fixture, invoice, lines),
    ),
    reissue: bindTarget(
      invoice => invoice.isCredited && !invoice.replacementInvoiceId,
      ({id}, lines) => coordinator.post(`/invoices/${id}/reissue`, {lines}),
    ),
    pay: bindTarget(
      invoice => invoice.isOutstanding,
      ({id, issueDate}) =>
        coordinator.put(`/invoices/${id}/payment`, {paidOn: issueDate}),
    ),
  };
}

function assertNumbersAndAmounts(invoices) {
  const sequences = {};
  for (const invoice of invoices.toReversed()) {
    sequences[invoice.issuerId] = (sequences[invoice.issuerId] ?? 0) + 1;
    assert.equal(
      Number(invoice.number.split('-')[1]),
      sequences[invoice.issuerId],
    );
    const subtotal = sumCents(invoice.lines, 'amount');
    const expectedVat =
      Math.sign(subtotal) *
      Math.round((Math.abs(subtotal) * Number(invoice.vatRate)) / 100);
    assert.equal(parseCents(invoice.subtotal), subtotal);
    assert.equal(parseCents(invoice.total), subtotal + expectedVat);
  }
}

function assertBilledOnce(invoices, timesheet) {
  for (const type of ['provider_to_client', 'agency_to_client']) {
    const listLines = isIncluded =>
      invoices
        .filter(invoice => invoice.type === type && isIncluded(invoice))
        .flatMap(invoice => invoice.lines)
        .filter(line => line.timesheetId === timesheet.id);
    const uncreditedLines = listLines(isUncredited);
    assert.equal(
      listLines(
        invoice => !invoice.creditedInvoiceId && !invoice.replacedInvoiceId,
      ).length,
      1,
    );
    assert.ok(uncreditedLines.length <= 1);
    uncreditedLines.forEach(line => assert.equal(line.hours, timesheet.hours));
  }
}

async function assertTotalsAndFilters(account) {
  const items = await listInvoices(account, 'limit=200');
  const {outstanding, paid, weeks} = await account.get('/invoices/summary');
  const expectedItemsByStatus = {
    issued: items.filter(item => item.status === 'issued'),
    paid: items.filter(item => item.status === 'paid'),
    outstanding: items.filter(item => item.isOutstanding),
    credited: items.filter(item => item.isCredited),
  };
  for (const [status, expectedItems] of Object.entries(expectedItemsByStatus)) {
    assert.deepEqual(
      await listInvoices(account, `limit=200&status=${status}`),
      expectedItems,
    );
  }
  assert.equal(
    parseCents(paid.amount),
    sumCents(expectedItemsByStatus.paid, 'total'),
  );
  assert.equal(outstanding.count, expectedItemsByStatus.outstanding.length);
  assert.equal(
    sumCents([outstanding, paid], 'amount'),
    sumCents(items, 'total'),
  );
  assert.equal(sumCents(weeks, 'invoiced'), sumCents(items, 'total'));
}

test('random approvals, runs, credits, reissues and payments keep the invoices consistent', async t => {
  let replacementCount = 0;
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, {minLength: 25, maxLength: 40}),
    async sequence => {
      const fixture = await startFixture(t);
      const {coordinator} = fixture;
      await coordinator.patch('/agency', {feePerHour: '2.35'});
      const providers = [
        fixture.provider,
        await createProvider(coordinator, {
          profile: {vatLiable: true, vatNo: 'NL002233445B01'},
        }),
      ];
      const timesheetIds = [];
      const operations = createOperations(fixture, providers, timesheetIds);
      for (const operation of [...sequence, {name: 'run'}]) {
        await operations[operation.name](operation);
      }

      const invoices = await loadInvoices(fixture);
      assertNumbersAndAmounts(invoices);
      for (const id of timesheetIds) {
        assertBilledOnce(invoices, await coordinator.get(`/timesheets/${id}`));
      }
      for (const account of [
        coordinator,
        fixture.admin,
        fixture.client,
        ...providers,
      ]) {
        await assertTotalsAndFilters(account);
      }
      replacementCount += invoices.filter(
        invoice => invoice.replacedInvoiceId,
      ).length;
    },
  );

  await fc.assert(property, {seed: 20261109, numRuns: 12, endOnFailure: true});
  assert.ok(replacementCount >= 20, `replacementCount=${replacementCount}`);
});

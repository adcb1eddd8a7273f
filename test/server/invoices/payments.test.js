import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createProvider} from '../../../dev/builders.js';
import {assertError, assertFieldError} from '../../support/assertions.js';
import {startFixture} from '../../support/fixture.js';
import {
  createIssuedInvoice,
  creditInvoice,
  listInvoiceTotals,
} from '../../support/invoices.js';

const sendPayment = (account, {id}, paidOn = '2026-11-10') =>
  account.send('PUT', `/invoices/${id}/payment`, {paidOn});
const sendUndo = (account, {id}) =>
  account.send('DELETE', `/invoices/${id}/payment`);

async function readTotals(account) {
  const {outstanding, overdue, paid} = await account.get('/invoices/summary');
  return [outstanding, overdue, paid].map(({amount}) => amount);
}

test('an invoice is overdue from the day after its due date until it is paid', async t => {
  const fixture = await startFixture(t);
  const {admin, coordinator, provider} = fixture;
  await coordinator.patch('/agency', {paymentTermDays: 2});
  const invoice = await createIssuedInvoice(fixture, {date: '2026-11-10'});
  await fixture.setClock('2026-11-12T23:59');
  assert.deepEqual(await readTotals(admin), ['320.00', '0.00', '0.00']);
  await fixture.setClock('2026-11-13T00:00');
  assert.deepEqual(await listInvoiceTotals(admin, 'status=overdue'), [
    '320.00',
  ]);

  assert.equal((await sendPayment(provider, invoice)).body.status, 'paid');
  assert.deepEqual(await readTotals(admin), ['0.00', '0.00', '320.00']);
  assert.equal((await sendUndo(coordinator, invoice)).body.isOverdue, true);
  assert.deepEqual(await readTotals(admin), ['320.00', '320.00', '0.00']);
});

test('only the issuer or a coordinator records a payment', async t => {
  const fixture = await startFixture(t);
  const invoice = await createIssuedInvoice(fixture, {date: '2026-11-10'});

  assertError(await sendPayment(fixture.admin, invoice), 403, 'forbidden');
  assertError(await sendUndo(fixture.planner, invoice), 403, 'forbidden');
  assertError(
    await sendPayment(await createProvider(fixture.coordinator), invoice),
    404,
    'not_found',
  );
  assertFieldError(
    await sendPayment(fixture.provider, invoice, '2026-02-30'),
    'paidOn',
    /exists/,
  );
});

test('the credit of a paid invoice is a refund, and that of an unpaid one offsets it', async t => {
  const fixture = await startFixture(t);
  const {provider} = fixture;
  const invoice = await createIssuedInvoice(fixture, {date: '2026-11-10'});
  await sendPayment(provider, invoice);
  const credit = await creditInvoice(fixture, invoice);
  assert.deepEqual(await readTotals(provider), ['-320.00', '0.00', '320.00']);

  await sendPayment(provider, credit);
  assert.deepEqual(await readTotals(provider), ['0.00', '0.00', '0.00']);
  assertError(await sendUndo(provider, invoice), 409, 'invalid_state');

  await sendUndo(provider, credit);
  await sendUndo(provider, invoice);
  assert.deepEqual(await listInvoiceTotals(provider, 'status=outstanding'), []);
  assertError(await sendPayment(provider, credit), 409, 'invalid_state');

  await sendPayment(provider, invoice);
  assert.deepEqual(await readTotals(provider), ['-320.00', '0.00', '320.00']);
});

import {createProvider} from '../dev/builders.js';
import {createApprovedTimesheet} from '../test/support/fixture.js';
import {
  createIssuedInvoice,
  listInvoices,
  listInvoiceTotals,
} from '../test/support/invoices.js';
import {findButton, findField, findText, openApp} from './support/actions.js';
import {checkScreen} from './support/checkScreen.js';
import {expect, test} from './support/test.js';

const LONG_NAME =
  'Zoë van der Meulen-Wijngaarden Specialist Nursing and Advice';

const findCards = page => page.getByRole('button', {name: /^CS\d+-\d+/});

test('after a run the provider and the recipient see the same invoice', async ({
  page,
  fixture,
}) => {
  await createApprovedTimesheet(fixture, {date: '2026-11-10'});
  await createApprovedTimesheet(fixture, {date: '2026-11-11'});
  await openApp(page, fixture, fixture.coordinator, '/invoices');
  await findButton(page, 'Run invoicing').click();
  await findButton(page, 'Issue 1 invoice').click();
  await expect(findText(page, '1 invoice issued')).toBeVisible();
  await expect(findText(page, 'Everything is invoiced')).toBeVisible();
  await checkScreen(page, 'invoice-run-result');
  await findButton(page, 'Show invoices').click();
  await expect(findCards(page)).toHaveCount(1);

  for (const account of [fixture.provider, fixture.admin]) {
    await openApp(page, fixture, account, '/invoices');
    await expect(findCards(page)).toHaveText([/CS0001-00001€640\.00.*Issued/]);
    await findCards(page).click();
    await expect(findText(page, '8.00 h × €40.00')).toHaveCount(2);
    await expect(findButton(page, 'Open PDF')).toBeEnabled();
  }
});

test('a held draft names its cause and can be issued anyway', async ({
  page,
  fixture,
}) => {
  const provider = await createProvider(fixture.coordinator, {
    profile: {businessName: LONG_NAME, iban: '', chamberOfCommerceNo: ''},
  });
  await createApprovedTimesheet(fixture, {date: '2026-11-10', provider});
  await createApprovedTimesheet(fixture, {date: '2026-11-11'});
  await openApp(page, fixture, provider, '/invoices');
  await expect(
    findText(page, 'Add your chamber of commerce number and IBAN.'),
  ).toBeVisible();
  await checkScreen(page, 'invoices-billing-notice');
  await findButton(page, 'Show drafts').click();
  await page.getByRole('button', {name: 'On hold'}).click();
  await expect(findText(page, 'This invoice is on hold')).toBeVisible();
  await checkScreen(page, 'invoice-draft');

  await openApp(page, fixture, fixture.coordinator, '/invoice-run');
  await expect(findText(page, 'Holds 1 invoice')).toBeVisible();
  await checkScreen(page, 'invoice-run');
  await fixture.anonymous.put('/dev/delay', {delayMs: 1000});
  await findButton(page, 'Issue 1 invoice').click();
  await expect(
    page.getByRole('progressbar', {name: 'Invoice run'}),
  ).toBeVisible();
  await expect(findText(page, '1 invoice stays on hold.')).toBeVisible();
  await fixture.anonymous.put('/dev/delay', {delayMs: 0});
  await expect(findButton(page, 'Show invoices')).toBeVisible();
  expect(await listInvoiceTotals(provider)).toEqual([]);

  await findButton(page, 'Issue anyway').click();
  await checkScreen(page, 'invoice-issue-anyway');
  await findButton(page, 'Issue all').click();
  await expect(findText(page, 'Everything is invoiced')).toBeVisible();
  expect(await listInvoiceTotals(provider)).toEqual(['320.00']);
});

test('a coordinator credits an invoice and reissues it with corrections', async ({
  page,
  fixture,
}) => {
  const {id} = await createIssuedInvoice(
    fixture,
    {date: '2026-11-10'},
    {date: '2026-11-11'},
    {date: '2026-11-12'},
  );
  await openApp(page, fixture, fixture.coordinator, `/invoices/${id}`);
  await findButton(page, 'Correct invoice').click();
  await findButton(page, 'Issue credit invoice').click();
  await expect(findText(page, 'Give a reason.')).toBeVisible();
  await findField(page, 'Reason').fill('The break was not deducted');
  await checkScreen(page, 'invoice-credit');
  await findButton(page, 'Issue credit invoice').click();

  await findButton(page, 'Change Thu 12 Nov · 07:00–15:00').click();
  await page.getByRole('switch').click();
  await findButton(page, 'Change Wed 11 Nov · 07:00–15:00').click();
  await findButton(page, 'Change Tue 10 Nov · 07:00–15:00').click();
  await findButton(page, 'Reset Wed 11 Nov · 07:00–15:00').click();
  await findField(page, 'Break in minutes').fill('600');
  await findButton(page, 'Issue corrected invoice').click();
  await expect(findField(page, 'Break in minutes')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await findField(page, 'Break in minutes').fill('30');
  await findField(page, 'Hourly rate').fill('42,00');
  await expect(findText(page, '7.50 h × €42.00 = €315.00')).toBeVisible();
  await checkScreen(page, 'invoice-reissue');
  await findButton(page, 'Issue corrected invoice').click();

  await expect(findText(page, 'CS0001-00003', {exact: true})).toBeVisible();
  await page.getByRole('button', {name: /^Credit invoice/}).click();
  await expect(findText(page, 'Reason for this credit')).toBeVisible();
  await checkScreen(page, 'invoice-credit-detail');
  await page.getByRole('button', {name: /^Original invoice/}).click();
  await expect(findText(page, 'This invoice has been credited')).toBeVisible();
  expect(await listInvoiceTotals(fixture.provider)).toEqual([
    '635.00',
    '-960.00',
    '960.00',
  ]);
});

test('a planner sees only their lines of an invoice, and no PDF', async ({
  page,
  fixture,
}) => {
  await createIssuedInvoice(
    fixture,
    {date: '2026-11-10'},
    {date: '2026-11-11', unit: fixture.departmentB},
  );
  await openApp(page, fixture, fixture.planner, '/invoices');
  await expect(findCards(page)).toHaveText([/€320\.00.*Your units only/]);
  await findCards(page).click();

  await expect(findText(page, 'You see part of this invoice')).toBeVisible();
  await expect(findText(page, 'Lindenhof › Dementia care')).toBeVisible();
  await expect(page.getByText(/Hospice|640\.00|Open PDF/)).toHaveCount(0);
  await checkScreen(page, 'invoice-partial');
});

test('a provider marks an invoice as paid and undoes it', async ({
  page,
  fixture,
}) => {
  await fixture.admin.patch(`/departments/${fixture.departmentA.id}`, {
    costCenterCode: '4120',
  });
  await createIssuedInvoice(
    fixture,
    {date: '2026-11-10', hours: {breakMinutes: 30}},
    {date: '2026-11-11'},
    {date: '2026-11-12', unit: fixture.locationB},
  );
  await openApp(page, fixture, fixture.provider, '/invoices');
  await findCards(page).click();
  await checkScreen(page, 'invoice-detail');
  await findButton(page, 'Mark as paid').click();
  await checkScreen(page, 'invoice-payment');
  await findButton(page, 'Save').click();
  await expect(findText(page, 'Paid Thu 12 Nov')).toBeVisible();
  await page.goBack();
  await expect(
    page.getByRole('button', {name: /^Paid €940\.00/}),
  ).toBeVisible();

  await findCards(page).click();
  await findButton(page, 'Undo payment').click();
  await checkScreen(page, 'invoice-undo-payment');
  await findButton(page, 'Undo').click();
  await expect(findButton(page, 'Mark as paid')).toBeVisible();
});

test('the list filters by search, status and period', async ({
  page,
  fixture,
}) => {
  const {coordinator} = fixture;
  const provider = await createProvider(coordinator, {
    profile: {
      businessName: LONG_NAME,
      vatLiable: true,
      vatNo: 'NL002233445B01',
    },
  });
  await coordinator.patch('/agency', {paymentTermDays: 14});
  await createIssuedInvoice(
    fixture,
    {date: '2026-11-10'},
    {date: '2026-11-11'},
  );
  await createIssuedInvoice(fixture, {
    date: '2026-11-19',
    provider,
    rate: '155',
  });
  await createIssuedInvoice(fixture, {date: '2026-12-01', rate: '50'});
  await createApprovedTimesheet(fixture, {date: '2026-12-02'});
  await openApp(page, fixture, coordinator, '/invoices');
  await expect(findCards(page)).toHaveCount(3);
  await checkScreen(page, 'invoices');

  await findField(page, 'Search invoices').fill('ZOE');
  await expect(findCards(page)).toHaveText([/€1,500\.40/]);
  await page.getByRole('radio', {name: 'Overdue'}).click();
  await findButton(page, 'Clear filters').click();
  await page.getByRole('button', {name: /^Overdue/}).click();
  await expect(findCards(page)).toHaveText([/€640\.00.*Overdue/]);
  await page.getByRole('radio', {name: 'All'}).click();
  await findButton(page, 'Period').click();
  await checkScreen(page, 'invoice-period');
  await page.getByRole('radio', {name: 'This month'}).click();
  await expect(findCards(page)).toHaveText([/€400\.00/]);
});

test('a pending provider is told when invoices will appear', async ({
  page,
  fixture,
}) => {
  const provider = await createProvider(fixture.coordinator, {
    isApproved: false,
  });
  await openApp(page, fixture, provider, '/invoices');
  await expect(
    findText(page, 'after your agency has approved your account'),
  ).toBeVisible();
  await checkScreen(page, 'invoices-pending');
});

test('a paid fee invoice that is credited without a reissue is refunded', async ({
  page,
  fixture,
}) => {
  const {coordinator} = fixture;
  await coordinator.patch('/agency', {feePerHour: '2.50'});
  await createIssuedInvoice(fixture, {date: '2026-11-10'});
  const [{id}] = await listInvoices(coordinator, 'search=northgate');
  await coordinator.put(`/invoices/${id}/payment`, {paidOn: '2026-11-10'});
  await openApp(page, fixture, coordinator, `/invoices/${id}`);
  await expect(findText(page, 'VAT 21%')).toBeVisible();
  await checkScreen(page, 'invoice-fee');

  await findButton(page, 'Correct invoice').click();
  await findField(page, 'Reason').fill('The first week is free');
  await findButton(page, 'Issue credit invoice').click();
  await expect(findText(page, 'Step 2 of 2')).toBeVisible();
  await checkScreen(page, 'invoice-fee-reissue');
  await findButton(page, 'Finish without reissuing').click();
  await expect(findButton(page, 'Reissue invoice')).toBeVisible();
  await page.getByRole('button', {name: /^Credit invoice.*is free/}).click();
  await findButton(page, 'Mark as refunded').click();
  await findButton(page, 'Save').click();
  await expect(findText(page, 'Refunded Tue 10 Nov')).toBeVisible();
  await findText(page, 'Original invoice').scrollIntoViewIfNeeded();
  await checkScreen(page, 'invoice-refunded');
});

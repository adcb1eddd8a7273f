import {
  downloadPdf,
  issueWeeklyInvoices,
  readZipEntries,
} from '../test/support/documents.js';
import {findButton, findField, findText, openApp} from './support/actions.js';
import {checkScreen} from './support/checkScreen.js';
import {captureDownload} from './support/steps.js';
import {expect, test} from './support/test.js';

const PDF_ROUTE = '**/invoices/*/pdf';

function openInvoice(page, {number}) {
  return page.getByRole('button', {name: number}).click();
}

test('a PDF that was downloaded opens offline, and another needs a connection', async ({
  page,
  context,
  fixture,
}) => {
  const [storedInvoice, otherInvoice] = await issueWeeklyInvoices(fixture, 2);
  const expectedPdf = await downloadPdf(fixture.provider, storedInvoice);
  await openApp(
    page,
    fixture,
    fixture.provider,
    `/invoices/${storedInvoice.id}`,
  );
  await expect(findButton(page, 'Open PDF')).toBeEnabled();
  await page.goto(`${fixture.url}/app/invoices`);
  await expect(findText(page, storedInvoice.number)).toBeVisible();
  await context.setOffline(true);

  await openInvoice(page, otherInvoice);
  await expect(findText(page, 'It needs a connection.')).toBeVisible();
  await expect(findButton(page, 'Open PDF')).toBeDisabled();
  await checkScreen(page, 'invoice-pdf-offline');
  await context.setOffline(false);
  await expect(findButton(page, 'Open PDF')).toBeEnabled();

  await context.setOffline(true);
  await findButton(page, 'Back').click();
  await openInvoice(page, storedInvoice);
  expect(await captureDownload(page, 'Share')).toEqual({
    name: `${storedInvoice.number}.pdf`,
    content: expectedPdf,
  });
  const popupEvent = page.waitForEvent('popup');
  await findButton(page, 'Open PDF').click();
  const viewer = await popupEvent;
  await expect(viewer).toHaveURL(/^blob:/);
});

test('a PDF is downloaded again after sign-out, and a failed download can be retried', async ({
  page,
  fixture,
}) => {
  const [invoice] = await issueWeeklyInvoices(fixture, 1);
  await openApp(page, fixture, fixture.provider, `/invoices/${invoice.id}`);
  await expect(findButton(page, 'Open PDF')).toBeEnabled();
  await fixture.provider.post('/auth/logout');
  await expect(findButton(page, 'Sign in')).toBeVisible();
  await page.route(PDF_ROUTE, route => route.abort(), {times: 1});

  await openApp(page, fixture, fixture.admin, `/invoices/${invoice.id}`);
  await expect(findText(page, 'The PDF was not downloaded.')).toBeVisible();
  await checkScreen(page, 'invoice-pdf-error');
  await findButton(page, 'Retry').click();

  await expect(findButton(page, 'Open PDF')).toBeEnabled();
});

test('Download all saves a ZIP or a CSV of the chosen period', async ({
  page,
  fixture,
}) => {
  const [invoice] = await issueWeeklyInvoices(fixture, 1);
  await openApp(page, fixture, fixture.provider, '/invoices');
  await findButton(page, 'Download all').click();
  await findField(page, 'Issued until').fill('2025-01-01');
  await findButton(page, 'Download').click();
  await expect(findText(page, 'on or after the start date')).toBeVisible();
  await page.getByRole('radio', {name: 'This month'}).click();
  await checkScreen(page, 'invoice-export');

  const zip = await captureDownload(page, 'Download');
  expect(zip.name).toBe('invoices-from-2026-11-01-to-2026-11-30.zip');
  expect(Object.keys(await readZipEntries(zip.content))).toEqual([
    'invoices.csv',
    `${invoice.number}.pdf`,
  ]);

  await findButton(page, 'Download all').click();
  await page.getByRole('radio', {name: 'Spreadsheet only'}).click();
  const csv = await captureDownload(page, 'Download');
  expect(csv.name).toBe('invoices-from-2026-01-01-to-2026-12-31.csv');
  expect(csv.content.toString()).toContain(invoice.number);
});

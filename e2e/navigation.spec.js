import {createIssuedInvoice} from '../test/support/invoices.js';
import {
  findButton,
  findField,
  findText,
  openApp,
  openTab,
} from './support/actions.js';
import {DESKTOP_VIEWPORT} from './support/browser.js';
import {checkScreen} from './support/checkScreen.js';
import {findRow} from './support/steps.js';
import {expect, test} from './support/test.js';

async function expectScreen(page, expectedTitle, expectedPath) {
  await expect(page.getByRole('heading', {level: 1})).toHaveText(expectedTitle);
  await expect(page).toHaveURL(url => url.href.endsWith(`/app${expectedPath}`));
}

/** page.goBack() would wait for a navigation that a dirty form prevents. */
const pressBrowserBack = page => page.evaluate(() => history.back());

test.use({viewport: DESKTOP_VIEWPORT});

test('Back, Forward and reload follow the screens', async ({page, fixture}) => {
  const invoice = await createIssuedInvoice(fixture, {date: '2026-11-10'});
  const invoicePath = `/invoices/${invoice.id}`;
  await openApp(page, fixture, fixture.admin);
  await openTab(page, 'Invoices');
  await findRow(page, invoice.number).click();
  await expectScreen(page, 'Invoice', invoicePath);

  await page.goBack();
  await expectScreen(page, 'Invoices', '/invoices');
  await page.goForward();
  await expectScreen(page, 'Invoice', invoicePath);
  await page.reload();
  await expect(findButton(page, 'Open PDF')).toBeEnabled();
  await expectScreen(page, 'Invoice', invoicePath);
  await page.goBack();
  await expectScreen(page, 'Invoices', '/invoices');
  await page.goBack();
  await expectScreen(page, 'Requests', '/requests');
});

test('Back, a tab and reload ask before they discard typed text', async ({
  page,
  fixture,
}) => {
  await openApp(page, fixture, fixture.admin, '/profile');
  await findRow(page, 'Name and phone').click();
  await findField(page, 'Phone').fill('06 1');

  await pressBrowserBack(page);
  await findButton(page, 'Keep editing').click();
  await openTab(page, 'Invoices');
  await findButton(page, 'Keep editing').click();
  const dialogEvent = page.waitForEvent('dialog');
  await page.evaluate(() => setTimeout(() => location.reload()));
  await (await dialogEvent).dismiss();
  await expectScreen(page, 'Name and phone', '/profile/details');
  await expect(findField(page, 'Phone')).toHaveValue('06 1');

  await pressBrowserBack(page);
  await findButton(page, 'Discard').click();
  await expectScreen(page, 'Profile', '/profile');
});

test('Back asks before it discards the text in a sheet', async ({
  page,
  fixture,
}) => {
  await openApp(page, fixture, fixture.admin, '/profile');
  await findRow(page, 'Organisation').click();
  await findButton(page, 'Add location').click();
  await findField(page, 'Name').fill('Oeverhof');
  await pressBrowserBack(page);
  await findButton(page, 'Keep editing').click();
  await expect(findField(page, 'Name')).toHaveValue('Oeverhof');
  await pressBrowserBack(page);
  await findButton(page, 'Discard').click();
  await expectScreen(page, 'Profile', '/profile');
});

test('Back hides an open sheet with its screen', async ({page, fixture}) => {
  await openApp(page, fixture, fixture.provider, '/schedule');
  await openTab(page, 'Open services');
  await findButton(page, 'Near').click();
  await findField(page, 'City or postal code').fill('Zeist');
  await page.goBack();
  await expectScreen(page, 'Schedule', '/schedule');
  await expect(page.getByRole('dialog')).toBeHidden();
  await openTab(page, 'Open services');
  await expect(findField(page, 'City or postal code')).toHaveValue('Zeist');
});

test('an unknown URL, or that of another role, opens the first tab', async ({
  page,
  fixture,
}) => {
  for (const path of ['/unknown/path', '/crm', '/agency', '/sign-in']) {
    await openApp(page, fixture, fixture.provider, path);
    await expectScreen(page, 'Open services', '/open-services');
  }
});

test('a malformed id in a URL is explained as not available', async ({
  page,
  fixture,
}) => {
  for (const path of [
    '/services/..%2Fme',
    '/services/1/hours',
    '/invoices/summary',
    '/invoices/summary/correction',
    '/requests/recent',
    '/contacts/%20/edit',
    '/organisation/units/1',
    '/organisation?institutionId=..',
    '/new-request?copyRequestId=recent',
    '/crm?type=unknown&contactId=a&contactId=b',
  ]) {
    await openApp(page, fixture, fixture.coordinator, path);
    await expect(
      findText(page, /is (not|no longer) available/),
      path,
    ).toBeVisible();
    await expect(findButton(page, 'Retry')).toHaveCount(0);
  }
});

test('an invalid query parameter is ignored, and a repeated one counts once', async ({
  page,
  fixture,
}) => {
  await openApp(page, fixture, fixture.admin, '/planning?view=x&date=%E0%A4%A');
  await expect(findText(page, '9–15 Nov')).toBeVisible();
  await openApp(
    page,
    fixture,
    fixture.admin,
    '/new-request?unitId=x&date=2026-02-30',
  );
  await expect(findField(page, 'Date')).toHaveValue('2026-11-09');
  await openApp(page, fixture, null, '/register?role=provider&code=a&code=b');
  await expect(findField(page, 'Invitation code')).toHaveValue('a');
});

test('a screen that fails to render offers a way back to the start', async ({
  page,
  fixture,
  browserErrors,
}) => {
  const invoice = await createIssuedInvoice(fixture, {date: '2026-11-10'});
  const invoiceUrl = `${fixture.url}/invoices/${invoice.id}`;
  await page.route(invoiceUrl, async route =>
    route.fulfill({response: await route.fetch(), json: {}}),
  );
  await openApp(page, fixture, fixture.admin, `/invoices/${invoice.id}`);
  await expect(findText(page, 'This screen could not be shown')).toBeVisible();
  await checkScreen(page, 'render-error');
  expect(browserErrors.splice(0).join()).toContain('TypeError');

  await page.unroute(invoiceUrl);
  await findButton(page, 'Back to start').click();
  await expectScreen(page, 'Requests', '/requests');
  await openTab(page, 'Invoices');
  await findRow(page, invoice.number).click();
  await expect(findButton(page, 'Open PDF')).toBeEnabled();
});

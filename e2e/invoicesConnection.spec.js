import {issueWeeklyInvoices} from '../test/support/documents.js';
import {createApprovedTimesheet} from '../test/support/fixture.js';
import {findButton, findText, openApp} from './support/actions.js';
import {checkScreen} from './support/checkScreen.js';
import {expect, test} from './support/test.js';

test('offline, an invoice shows its cached list item until its lines load', async ({
  page,
  context,
  fixture,
}) => {
  const [{number}] = await issueWeeklyInvoices(fixture, 1);
  const card = page.getByRole('button', {name: number});
  await openApp(page, fixture, fixture.provider, '/invoices');
  await expect(card).toBeVisible();
  await context.setOffline(true);

  await card.click();
  await expect(findText(page, 'not stored on your device')).toBeVisible();
  await expect(page.getByRole('main')).toContainText(`${number}€320.00`);

  await context.setOffline(false);
  await expect(findText(page, '8.00 h × €40.00')).toBeVisible();
  await expect(findButton(page, 'Open PDF')).toBeEnabled();
});

test('a run that outlasts the request timeout keeps its progress and reports its result', async ({
  page,
  fixture,
}) => {
  test.slow();
  await createApprovedTimesheet(fixture, {date: '2026-11-10'});
  let runOverrides = {isRunning: true, isFinished: false, issuedCount: 0};
  // The server completes the run, but its response is withheld and polls report it as running.
  await page.route('**/invoice-runs', route => route.fetch());
  await page.route('**/invoice-runs/latest', async route => {
    const response = await route.fetch();
    const {run} = await response.json();
    await route.fulfill({
      response,
      json: {run: run && {...run, ...runOverrides}},
    });
  });
  await openApp(page, fixture, fixture.coordinator, '/invoice-run');

  const timeoutEvent = page.waitForEvent('requestfailed', {
    predicate: request => request.url().endsWith('/invoice-runs'),
    timeout: 0,
  });
  await findButton(page, 'Issue 1 invoice').click();
  await expect(findText(page, '0 of 1 done.')).toBeVisible();
  await checkScreen(page, 'invoice-run-progress');
  await timeoutEvent;
  await page.waitForResponse('**/invoice-runs/latest');
  await expect(findText(page, '0 of 1 done.')).toBeVisible();
  expect(await findButton(page, 'Retry').count()).toBe(0);

  runOverrides = {};
  await expect(findText(page, '1 invoice issued')).toBeVisible();
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

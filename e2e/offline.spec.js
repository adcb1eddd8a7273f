import {
  claimService,
  createProvider,
  requestServices,
} from '../dev/builders.js';
import {
  createApprovedTimesheet,
  createSubmittedTimesheet,
} from '../test/support/fixture.js';
import {
  findButton,
  findText,
  openApp,
  openTab,
  signIn,
} from './support/actions.js';
import {checkScreen} from './support/checkScreen.js';
import {expect, test} from './support/test.js';

const readStorage = page => page.evaluate(() => JSON.stringify(localStorage));
const isApiUrl = url => !url.pathname.startsWith('/app/');

async function waitForStoredIds(page, entities) {
  for (const {id} of entities) {
    await expect.poll(() => readStorage(page)).toContain(id);
  }
}

/** Gives the provider an invoice, an assigned and an open service, and waits until the app has stored all three. */
async function openProviderApp(page, fixture) {
  const {admin, coordinator, provider} = fixture;
  await createApprovedTimesheet(fixture, {date: '2026-11-09'});
  await coordinator.post('/invoice-runs');
  const [invoice] = (await provider.get('/invoices')).items;
  const [assigned] = await requestServices(admin, fixture.departmentB, {
    date: '2026-11-11',
    start: '15:00',
    end: '23:00',
    notes: 'Ask for Mira.',
  });
  const [open] = await requestServices(admin, fixture.departmentA, {
    date: '2026-11-12',
  });
  await claimService(provider, assigned);
  await openApp(page, fixture, provider);
  await waitForStoredIds(page, [invoice, assigned, open]);
  return {invoice, open};
}

test.describe('with the service worker', () => {
  test.use({serviceWorkers: 'allow'});

  test('a cold start offline shows unvisited tabs from the cache and disables Claim', async ({
    page,
    context,
    fixture,
  }) => {
    const {invoice} = await openProviderApp(page, fixture);
    await page.waitForFunction(() => navigator.serviceWorker.controller);

    await context.setOffline(true);
    await page.reload();

    await openTab(page, 'Schedule');
    await expect(findText(page, 'You are offline.')).toBeVisible();
    await expect(findText(page, /^Last updated \d\d:\d\d$/)).toBeVisible();
    await checkScreen(page, 'offline-schedule');
    await page.getByRole('button', {name: 'Hospice'}).click();
    await expect(findText(page, 'Ask for Mira.')).toBeVisible();
    await findButton(page, 'Back').click();
    await openTab(page, 'Invoices');
    await expect(findText(page, invoice.number)).toBeVisible();
    await openTab(page, 'Open services');
    await page.getByRole('button', {name: 'Dementia care'}).click();
    await expect(findButton(page, 'Claim')).toBeDisabled();
    await expect(findText(page, 'You are offline.')).toBeVisible();
    await checkScreen(page, 'offline-service');

    await context.setOffline(false);
    await expect(findButton(page, 'Claim')).toBeEnabled();
  });
});

test('Approve is disabled offline', async ({page, context, fixture}) => {
  await createSubmittedTimesheet(fixture, {date: '2026-11-09'});
  await openApp(page, fixture, fixture.planner, '/planning?view=approvals');
  await expect(findButton(page, 'Approve')).toBeEnabled();

  await context.setOffline(true);

  await expect(findButton(page, 'Approve')).toBeDisabled();
  await expect(findText(page, 'You are offline.')).toBeVisible();
});

test('with an unreachable server the user stays signed in, reads the cache, and no write is replayed', async ({
  page,
  context,
  fixture,
}) => {
  const {open} = await openProviderApp(page, fixture);
  await page.route(isApiUrl, route => route.abort());

  await page.reload();
  await expect(findText(page, 'Could not refresh.')).toBeVisible();
  await expect(findText(page, /^Last updated/)).toBeVisible();
  await checkScreen(page, 'unreachable-open-services');
  await page.getByRole('button', {name: 'Dementia care'}).click();
  await findButton(page, 'Claim').click();
  await expect(
    page.getByRole('alert').getByRole('button', {name: 'Retry'}),
  ).toBeVisible();

  await context.setOffline(true);
  await page.unroute(isApiUrl);
  await expect(findText(page, 'You are offline.')).toBeVisible();
  await context.setOffline(false);
  await expect(findText(page, /^Last updated/)).toBeHidden();
  expect((await fixture.admin.get(`/services/${open.id}`)).status).toBe('open');
});

test('a read times out and falls back to the cache when the server is slow', async ({
  page,
  fixture,
}) => {
  await openProviderApp(page, fixture);
  await fixture.anonymous.put('/dev/delay', {delayMs: 100_000});

  await page.reload();

  await expect(page.getByRole('button', {name: 'Dementia care'})).toBeVisible();
  await expect(findText(page, 'Could not refresh.')).toBeVisible({
    timeout: 60_000,
  });
  await expect(page.getByRole('button', {name: 'Dementia care'})).toBeVisible();
});

test('sign-out leaves no data for the next user', async ({page, fixture}) => {
  const otherProvider = await createProvider(fixture.coordinator);
  const {invoice} = await openProviderApp(page, fixture);

  await openTab(page, 'Profile');
  await findButton(page, 'Sign out').click();
  await expect(findButton(page, 'Sign in')).toBeVisible();

  expect(Object.keys(JSON.parse(await readStorage(page)))).toEqual([
    'curashift.clockOffsetMs',
  ]);
  await expect
    .poll(async () => (await fixture.provider.send('GET', '/me')).status)
    .toBe(401);
  await signIn(page, otherProvider.email);
  await waitForStoredIds(page, [otherProvider]);
  expect(await readStorage(page)).not.toContain(invoice.id);
});

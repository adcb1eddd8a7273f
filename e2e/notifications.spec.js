import {
  claimService,
  createProvider,
  requestServices,
} from '../dev/builders.js';
import {createSubmittedTimesheet} from '../test/support/fixture.js';
import {
  findButton,
  findField,
  findText,
  openApp,
  openTab,
} from './support/actions.js';
import {checkScreen} from './support/checkScreen.js';
import {expect, test} from './support/test.js';
import {PASSWORD} from '../dev/logins.js';

/** Resolves when the page's next socket has been accepted by the server. */
async function waitForSocket(page) {
  const socket = await page.waitForEvent('websocket');
  await socket.waitForEvent('framereceived', ({payload}) =>
    payload.startsWith('40'),
  );
}

const openLiveApp = (page, ...appArguments) =>
  Promise.all([waitForSocket(page), openApp(page, ...appArguments)]);

test('a claim in one browser removes the service from the list in another', async ({
  page,
  createPage,
  fixture,
}) => {
  const otherPage = await createPage();
  await openLiveApp(page, fixture, fixture.provider);
  await openLiveApp(
    otherPage,
    fixture,
    await createProvider(fixture.coordinator),
  );
  const card = page.getByRole('button', {name: 'Dementia care'});

  await requestServices(fixture.admin, fixture.departmentA, {
    date: '2026-11-12',
  });
  await expect(card).toBeVisible();
  await otherPage.getByRole('button', {name: 'Dementia care'}).click();
  await findButton(otherPage, 'Claim').click();

  await expect(card).toBeHidden();
});

test('new hours and a new invoice appear without a refresh', async ({
  page,
  fixture,
}) => {
  await openLiveApp(page, fixture, fixture.admin, '/planning?view=approvals');

  await createSubmittedTimesheet(fixture, {date: '2026-11-09'});
  await findButton(page, 'Approve').click();
  await expect(findButton(page, 'Approve')).toBeHidden();
  await openTab(page, 'Invoices');
  await fixture.coordinator.post('/invoice-runs');

  await expect(page.getByRole('button', {name: /CS\d+-00001/})).toBeVisible();
});

test('a burst of signals causes one refetch', async ({page, fixture}) => {
  let browserSocket;
  await page.routeWebSocket(/socket\.io/, socket => {
    browserSocket = socket;
    socket.connectToServer();
  });
  await openApp(page, fixture, fixture.provider);
  await requestServices(fixture.admin, fixture.departmentA, {
    date: '2026-11-12',
  });
  await expect(page.getByRole('button', {name: 'Dementia care'})).toBeVisible();
  await page.waitForTimeout(2500);
  const urls = [];
  page.on('request', request => urls.push(request.url()));

  for (let index = 0; index < 20; index += 1) {
    browserSocket.send('42["refetch",["openServices"]]');
  }
  await page.waitForRequest(/status=open/);
  await page.waitForTimeout(2500);

  expect(urls.filter(url => url.includes('status=open'))).toHaveLength(1);
});

test('changes made during a disconnection appear after the reconnect', async ({
  page,
  fixture,
}) => {
  let browserSocket;
  let isReachable = true;
  await page.routeWebSocket(/socket\.io/, socket => {
    browserSocket = socket;
    return isReachable ? socket.connectToServer() : socket.close();
  });
  await openApp(page, fixture, fixture.provider);
  await expect(findText(page, /No open services/)).toBeVisible();
  await expect.poll(() => browserSocket).toBeDefined();

  isReachable = false;
  await browserSocket.close();
  await requestServices(fixture.admin, fixture.departmentA, {
    date: '2026-11-12',
  });
  isReachable = true;

  // An attempt that was closed during its handshake can wait for socket.io's 20 s connect timeout.
  await expect(page.getByRole('button', {name: 'Dementia care'})).toBeVisible({
    timeout: 60_000,
  });
});

test('a notification shows as a toast and in the inbox, and opens its subject', async ({
  page,
  fixture,
}) => {
  const {planner, provider, departmentA} = fixture;
  const [service] = await requestServices(planner, departmentA, {
    date: '2026-11-12',
  });
  await openLiveApp(page, fixture, planner);

  await claimService(provider, service);
  await expect(page.getByRole('alert')).toContainText('Noor Visser is coming');
  await findButton(page, 'Notifications, 1 unread').click();
  await checkScreen(page, 'notifications');
  await page.getByRole('button', {name: 'Noor Visser is coming'}).click();

  await expect(page).toHaveURL(`${fixture.url}/app/services/${service.id}`);
  await expect
    .poll(async () => (await planner.get('/me/badges')).unreadCount)
    .toBe(0);
});

test('a mail switch in Profile is saved', async ({page, fixture}) => {
  await openApp(page, fixture, fixture.provider, '/profile');
  await page.getByRole('button', {name: 'Notification settings'}).click();

  await page.getByRole('switch', {name: 'Offers'}).click();

  await expect
    .poll(async () => (await fixture.provider.get('/me/mail-settings')).offers)
    .toBe(false);
  await expect(page.getByRole('switch', {name: 'Offers'})).not.toBeChecked();
  await checkScreen(page, 'notification-settings');
});

test('a link from mail opens its subject after sign-in', async ({
  page,
  fixture,
}) => {
  const [service] = await requestServices(fixture.admin, fixture.departmentA, {
    date: '2026-11-12',
  });
  await openApp(page, fixture, null, `/services/${service.id}`);

  await findField(page, 'E-mail address').fill(fixture.provider.email);
  await findField(page, 'Password').fill(PASSWORD);
  await page.keyboard.press('Enter');

  await expect(findButton(page, 'Claim')).toBeVisible();
});

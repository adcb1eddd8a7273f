import {
  claimService,
  createClient,
  createDepartment,
  requestServices,
} from '../dev/builders.js';
import {findButton, findField, findText, openApp} from './support/actions.js';
import {checkScreen} from './support/checkScreen.js';
import {findOption, findSendButton} from './support/requests.js';
import {expect, test} from './support/test.js';

const LONG_NAME = 'Geriatric rehabilitation and short-stay recovery, east wing';

/** The admin requests two workers on three nights, and the provider claims the first service. */
async function createSeries({admin, departmentA, provider}) {
  const [service] = await requestServices(admin, departmentA, {
    date: '2026-11-13',
    start: '23:00',
    end: '07:00',
    workerCount: 2,
    repeat: {weekdays: [5, 6], until: '2026-11-20'},
  });
  await claimService(provider, service);
  return `/requests/${service.requestId}`;
}

async function confirmWithReason(page, label) {
  await findField(page, 'Reason').fill('The ward is closed');
  await findButton(page.getByRole('dialog'), label).click();
}

test('Requests shows urgent ones first, with counts per status, for the team or oneself', async ({
  page,
  fixture,
}) => {
  const {admin, planner, provider, institution, locationA, locationB} = fixture;
  await createSeries(fixture);
  await requestServices(admin, institution, {date: '2026-11-19'});
  await requestServices(admin, locationB, {
    date: '2026-11-12',
    preferredProviderId: provider.id,
  });
  const department = await createDepartment(admin, locationA, {
    name: LONG_NAME,
  });
  await requestServices(planner, department, {
    date: '2026-11-09',
    start: '09:00',
  });
  await openApp(page, fixture, admin);

  const cards = page.getByRole('button', {name: /\d filled/});
  await expect(cards).toHaveText([
    /Geriatric.*Starts in 3 h/,
    /Dementia care.*Fri, Sat · 2 weeks.*1 of 6 filled.*€1,920.00/,
    /Institution-wide.*Any of 2 locations/,
  ]);
  await checkScreen(page, 'requests');

  await findButton(page, 'Whose requests: Team').click();
  await checkScreen(page, 'requests-owner');
  await findOption(page, /^Mine/).click();
  await expect(cards).toHaveCount(2);
  await expect(page.getByRole('tab', {name: 'Open 2'})).toBeVisible();
  await page.getByRole('tab', {name: 'Offered 1'}).click();
  await expect(cards).toHaveText([/Parkzicht/]);
});

test('a colleague takes over a request, edits its notes, and cancels a service, a date and the rest', async ({
  page,
  fixture,
}) => {
  const path = await createSeries(fixture);
  await openApp(page, fixture, fixture.planner, path);
  await expect(findText(page, 'Noor Visser')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Cancel'})).toHaveCount(0);
  await findButton(page, 'Take over').click();
  await checkScreen(page, 'request-take-over');
  await findButton(page.getByRole('dialog'), 'Take over').click();

  await findButton(page, 'Edit notes').click();
  await findField(page, 'Notes').fill('Use the side door after 22:00.');
  await checkScreen(page, 'request-notes');
  await findButton(page, 'Save').click();
  await expect(findText(page, 'Notes saved.')).toBeVisible();
  await checkScreen(page, 'request-detail');

  await findButton(page, 'Cancel service 2 on Fri 13 Nov').click();
  await confirmWithReason(page, 'Cancel service');
  await expect(findText(page, '1 of 5 filled')).toBeVisible();
  await findButton(page, 'Cancel date Sat 14 Nov').click();
  await confirmWithReason(page, 'Cancel date');
  await expect(findText(page, '1 of 3 filled')).toBeVisible();
  await findButton(page, 'Cancel request').click();
  await checkScreen(page, 'request-cancel');
  await confirmWithReason(page, 'Cancel 3 services');

  await expect(findText(page, '3 services cancelled.')).toBeVisible();
  expect(await fixture.admin.get(path)).toMatchObject({
    status: 'cancelled',
    requesterId: fixture.planner.id,
    notes: 'Use the side door after 22:00.',
  });
});

test('Cancel and copy replaces a series with a changed one on the same dates', async ({
  page,
  fixture,
}) => {
  const {admin} = fixture;
  const path = await createSeries(fixture);
  await openApp(page, fixture, admin, path);
  await page.getByRole('button', {name: 'Cancel and copy'}).click();
  await confirmWithReason(page, 'Cancel and copy');
  await findOption(page, 'Evening').click();
  await findSendButton(page).click();

  await expect(findText(page, '0 of 6 filled · 13–20 Nov')).toBeVisible();
  await expect(findText(page, '15:00–23:00')).toBeVisible();
  expect((await admin.get(path)).status).toBe('cancelled');

  await findButton(page, 'Copy').click();
  await expect(findText(page, '6 services · €1,920.00')).toBeVisible();
});

test('a request that ended without anyone is listed under Unfilled', async ({
  page,
  fixture,
}) => {
  await requestServices(fixture.admin, fixture.departmentB, {
    date: '2026-11-09',
  });
  await fixture.setClock('2026-11-09T15:00');
  await openApp(page, fixture, fixture.admin);
  await expect(findText(page, 'No open requests')).toBeVisible();

  await page.getByRole('tab', {name: 'Unfilled 1'}).click();
  await page.getByRole('button', {name: 'Hospice'}).click();

  await expect(findButton(page, 'Nobody Unfilled')).toBeVisible();
});

test('a client sees who is coming and when', async ({page, fixture}) => {
  const [service] = await requestServices(fixture.client, null, {
    date: '2026-11-10',
    end: '09:00',
    repeat: {weekdays: [2], until: '2026-11-24'},
  });
  await claimService(fixture.provider, service);
  await openApp(page, fixture, fixture.client);

  await expect(
    page.getByRole('button', {name: 'Noor Visser Tomorrow, 07:00–09:00'}),
  ).toBeVisible();
  await checkScreen(page, 'requests-client');
});

test('a pending or blocked account is told why it cannot request', async ({
  page,
  fixture,
}) => {
  const {admin, coordinator, institution} = fixture;
  await coordinator.post(`/crm/contacts/${institution.id}/block`);
  for (const [account, expectedText] of [
    [
      await createClient(coordinator, {isApproved: false}),
      'Awaiting approval.',
    ],
    [admin, 'Alderbrook Care is blocked.'],
  ]) {
    await openApp(page, fixture, account);
    await expect(findText(page, expectedText)).toBeVisible();
    await expect(findButton(page, 'New request')).toHaveCount(0);
  }
  await checkScreen(page, 'requests-blocked');
});

import {
  createDepartment,
  createProvider,
  requestServices,
} from '../dev/builders.js';
import {createSubmittedTimesheet} from '../test/support/fixture.js';
import {findButton, findField, findText, openApp} from './support/actions.js';
import {checkScreen} from './support/checkScreen.js';
import {expect, test} from './support/test.js';

const date = '2026-11-10';
const LONG_NAME =
  'Wilhelmina-Geertruida van Oldenbarnevelt tot Hoogeveenschans';

const findSheetButton = (page, name) =>
  findButton(page.getByRole('dialog'), name);

async function cancelService(page, label, reason) {
  await findButton(page, label).click();
  await findField(page, 'Reason').fill(reason);
  await findSheetButton(page, label).click();
  await expect(findText(page, 'Cancelled', {exact: true})).toBeVisible();
}

test('a requester offers a service to a candidate, then opens it to everyone', async ({
  page,
  fixture,
}) => {
  const {coordinator, departmentA, planner} = fixture;
  await coordinator.patch('/agency', {feePerHour: '3.50'});
  for (const name of ['Amira Haddad', 'Bram de Wit', LONG_NAME]) {
    await createProvider(coordinator, {name});
  }
  const [service] = await requestServices(planner, departmentA, {date});
  await openApp(page, fixture, planner, `/services/${service.id}`);
  await expect(findText(page, 'a fee of €3.50/h')).toBeVisible();
  await checkScreen(page, 'service-candidates');

  await findButton(page, 'Show everyone available').click();
  await checkScreen(page, 'service-candidate-sheet');
  await findField(page, 'Search by name').fill('wilhelmina');
  await expect(findSheetButton(page, /^Offer to/)).toHaveCount(1);
  await findSheetButton(page, `Offer to ${LONG_NAME}`).click();

  await expect(findText(page, 'Has until 12:15 to reply')).toBeVisible();
  await expect(findButton(page, `Call ${LONG_NAME}`)).toBeVisible();
  await checkScreen(page, 'service-offered');
  await findButton(page, 'Open to everyone').click();
  await findText(page, 'Requested 1 service').scrollIntoViewIfNeeded();
  await expect(findText(page, 'Opened to everyone')).toBeVisible();
  await expect(findButton(page, `Call ${LONG_NAME}`)).toHaveCount(0);
  await checkScreen(page, 'service-history');
});

test('an admin allocates a service to a department', async ({
  page,
  fixture,
}) => {
  const {admin, institution, locationA, planner} = fixture;
  const {name} = await createDepartment(admin, locationA, {
    name: 'Psychogeriatric observation and short-stay rehabilitation',
  });
  const [service] = await requestServices(admin, institution, {
    date,
    start: '23:00',
    end: '07:00',
  });
  await openApp(page, fixture, admin, `/services/${service.id}`);
  await expect(findText(page, 'Location follows')).toBeVisible();

  await findButton(page, 'Allocate').click();
  await expect(page.getByRole('radio')).toHaveCount(5);
  await checkScreen(page, 'service-allocate');
  await page.getByRole('radio', {name}).click();

  await expect(findText(page, `Lindenhof › ${name}`)).toBeVisible();
  await checkScreen(page, 'service-allocated');
  expect((await planner.get('/services')).items).toHaveLength(1);
});

test('a planner takes over a colleague’s request to cancel its service', async ({
  page,
  fixture,
}) => {
  const [service] = await requestServices(fixture.admin, fixture.departmentA, {
    date,
  });
  await openApp(page, fixture, fixture.planner, `/services/${service.id}`);

  await findButton(page, 'Take over').click();
  await checkScreen(page, 'service-take-over');
  await findSheetButton(page, 'Take over').click();
  await findButton(page, 'Cancel service').click();
  await findSheetButton(page, 'Cancel service').click();
  await expect(findText(page, 'Give a reason.')).toBeVisible();
  await checkScreen(page, 'service-cancel');
  await findButton(page, 'Keep it').click();
  await cancelService(page, 'Cancel service', 'Covered by our own staff');

  expect(await fixture.admin.get(`/services/${service.id}`)).toMatchObject({
    requesterId: fixture.planner.id,
    cancelReason: 'Covered by our own staff',
  });
});

test('a client cancels a worked visit, and a coordinator restores it', async ({
  page,
  fixture,
}) => {
  const {client, coordinator} = fixture;
  const {serviceId} = await createSubmittedTimesheet(fixture, {
    date,
    requester: client,
    unit: null,
  });
  await openApp(page, fixture, client, `/services/${serviceId}`);
  await expect(findButton(page, 'Review hours')).toBeVisible();
  await checkScreen(page, 'service-client');
  await cancelService(page, 'Cancel visit', 'Nobody came');
  await expect(findButton(page, 'Restore')).toHaveCount(0);

  await openApp(page, fixture, coordinator, `/services/${serviceId}`);
  await expect(findButton(page, 'Restore')).toBeVisible();
  await checkScreen(page, 'service-cancelled');
  await findButton(page, 'Restore').click();
  await checkScreen(page, 'service-restore');
  await findSheetButton(page, 'Restore').click();

  await expect(findText(page, 'Assigned', {exact: true})).toBeVisible();
  await checkScreen(page, 'service-restored');
  await findButton(page, 'Submit hours for them').click();
  await expect(page).toHaveURL(new RegExp(`/services/${serviceId}/hours`));
});

test('a coordinator accepts an offer on the provider’s behalf', async ({
  page,
  fixture,
}) => {
  const {admin, coordinator, departmentA, provider} = fixture;
  const [service] = await requestServices(admin, departmentA, {
    date,
    preferredProviderId: provider.id,
  });
  await openApp(page, fixture, coordinator, `/services/${service.id}`);

  await findButton(page, 'Accept for them').click();
  await findButton(page, 'Accept').click();

  await expect(
    findText(page, `Offer accepted for ${provider.name}`),
  ).toBeVisible();
  expect((await provider.get('/schedule')).items).toHaveLength(1);
});

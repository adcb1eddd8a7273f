import {claimService, createClient, requestServices} from '../dev/builders.js';
import {
  createApprovedTimesheet,
  createSubmittedTimesheet,
} from '../test/support/fixture.js';
import {findButton, findText, openApp} from './support/actions.js';
import {DESKTOP_VIEWPORT} from './support/browser.js';
import {checkScreen} from './support/checkScreen.js';
import {createLargeInstitution} from './support/planningData.js';
import {chooseOption, findSendButton} from './support/requests.js';
import {expect, test} from './support/test.js';

const findControl = (page, name) => page.getByRole('button', {name});

/** Plans a week with every status, and leaves the clock at Tuesday 10 November, 06:00. */
async function createWeek(fixture) {
  const {
    admin,
    client,
    provider,
    institution,
    locationB,
    departmentA,
    departmentB,
  } = fixture;
  await createApprovedTimesheet(fixture, {
    date: '2026-11-09',
    unit: departmentB,
  });
  await createSubmittedTimesheet(fixture, {
    date: '2026-11-09',
    start: '15:00',
    end: '23:00',
  });
  await fixture.setClock('2026-11-10T06:00');
  const evening = {date: '2026-11-10', start: '15:00', end: '23:00'};
  for (const [service] of [
    await requestServices(admin, institution, {date: '2026-11-10'}),
    await requestServices(admin, departmentA, {...evening, workerCount: 3}),
    await requestServices(admin, locationB, {
      date: '2026-11-13',
      start: '23:00',
      end: '07:00',
    }),
    await requestServices(client, null, {
      date: '2026-11-11',
      start: '08:00',
      end: '10:00',
    }),
  ]) {
    await claimService(provider, service);
  }
  await requestServices(client, null, {
    date: '2026-11-14',
    start: '08:00',
    end: '10:00',
  });
  await requestServices(admin, departmentB, {
    date: '2026-11-12',
    preferredProviderId: provider.id,
  });
}

test('an admin drills from the institution to a department and opens a service', async ({
  page,
  fixture,
}) => {
  await createWeek(fixture);
  await openApp(page, fixture, fixture.admin, '/planning');
  await expect(findText(page, '2 of 4 filled · €1,280.00')).toBeVisible();
  await expect(
    findControl(page, /Institution-wide.*Needs a location/),
  ).toBeVisible();
  await expect(findButton(page, 'Thu 12 Nov, offered')).toBeVisible();
  await checkScreen(page, 'planning');

  await findControl(page, /^Lindenhof.*1 of 3/).click();
  await findControl(page, /^Dementia care.*1 of 3/).click();
  await findButton(page, 'Totals for Tue 10 Nov').click();
  await page.getByRole('radio', {name: 'Week'}).click();
  await expect(findText(page, '2 of 4 filled · €1,280.00')).toBeVisible();
  await findButton(page, 'Lindenhof').click();
  await expect(
    findControl(page, /^Dementia care.*8.00.h to approve/),
  ).toBeVisible();
  await findButton(page, 'Show month').click();
  await expect(findButton(page, 'Mon 30 Nov')).toBeVisible();
  await checkScreen(page, 'planning-month');

  await findControl(page, '15:00–23:00 · Noor Visser').click();
  await expect(page).toHaveURL(/\/services\//);
});

test('a request for a later week is one tap away', async ({page, fixture}) => {
  await requestServices(fixture.admin, fixture.departmentA, {
    date: '2026-12-01',
  });
  await openApp(page, fixture, fixture.admin, '/planning');

  await findButton(page, 'Your new request starts on Tue 1 Dec').click();

  await expect(findButton(page, 'Tue 1 Dec, selected, open')).toBeVisible();
  await findButton(page, 'Mon 30 Nov').click();
  await expect(findButton(page, 'Sun 6 Dec')).toBeVisible();
  await expect(findButton(page, 'Sun 29 Nov')).toHaveCount(0);
  await findButton(page, 'Today').click();
  await expect(findText(page, '9–15 Nov')).toBeVisible();
});

test('a client reads who is coming, and a pending client that approval is due', async ({
  page,
  fixture,
}) => {
  await createWeek(fixture);
  await openApp(page, fixture, fixture.client, '/planning');
  await expect(findText(page, 'Noor Visser is coming')).toBeVisible();
  await expect(findText(page, 'We are looking for someone')).toBeVisible();
  await checkScreen(page, 'planning-client');

  const pendingClient = await createClient(fixture.coordinator, {
    isApproved: false,
  });
  await openApp(page, fixture, pendingClient, '/planning');
  await expect(findText(page, 'Awaiting approval.')).toBeVisible();
});

test.describe('on a wide screen', () => {
  test.use({viewport: DESKTOP_VIEWPORT});

  test('a department request for 3 workers appears in the grid as three open services', async ({
    page,
    fixture,
  }) => {
    await openApp(page, fixture, fixture.admin, '/planning');
    await findButton(page, 'New request').click();
    await chooseOption(page, 'Where', 'Dementia care');
    await chooseOption(page, 'Qualification', /^Nurse/);
    await findButton(page, 'More workers').click({clickCount: 2});
    await findSendButton(page).click();

    await findButton(
      page,
      'Dementia care, Mon 9 Nov · 07:00–15:00 · 3 Open',
    ).click();

    await expect(
      findControl(page.getByRole('dialog'), /Nurse.*Open/),
    ).toHaveCount(3);
  });

  test('a coordinator sees all institutions and home care', async ({
    page,
    fixture,
  }) => {
    await createWeek(fixture);
    await openApp(page, fixture, fixture.coordinator, '/planning');
    await expect(findButton(page, 'New request')).toBeVisible();
    await expect(findText(page, '6 of 10', {exact: true})).toBeVisible();
    await checkScreen(page, 'planning-coordinator');

    await findControl(page, /^Home care 1 of 2 filled/).click();
    await expect(
      findControl(page, 'Willem Bakker, Wed 11 Nov · 08:00–10:00 · 1 Assigned'),
    ).toBeVisible();
    await findButton(page, 'All institutions').click();
    await findControl(page, /^Alderbrook Care 5 of 8 filled/).click();
    await expect(findText(page, 'Institution-wide')).toBeVisible();
    await findButton(
      page,
      '1 service needs a location within 24 hours',
    ).click();
    await expect(
      page.getByRole('dialog').getByText('07:00–15:00 · Noor Visser'),
    ).toBeVisible();
  });

  test('the grid shows 25 departments, opens a block and starts a request from an empty cell', async ({
    page,
    fixture,
  }) => {
    const {locations, departments} = await createLargeInstitution(fixture);
    const {id, name} = departments[2];
    await openApp(page, fixture, fixture.admin, '/planning');
    await expect(findText(page, '5 of 500', {exact: true})).toBeVisible();
    await expect(findText(page, '€160,000.00')).toBeVisible();
    await checkScreen(page, 'planning-grid');

    await findButton(
      page,
      `${name}, Tue 10 Nov · 07:00–15:00 · 2 Open`,
    ).click();
    await expect(
      page.getByRole('dialog').getByText('07:00–15:00 · Nurse'),
    ).toHaveCount(2);
    await checkScreen(page, 'planning-block');
    await findButton(page, 'Close').click();

    const findGroup = (location, expanded) =>
      page.getByRole('button', {name: location.name, expanded});
    for (const location of locations.toSorted((first, second) =>
      first.name.localeCompare(second.name),
    )) {
      await findGroup(location, true).click();
    }
    await expect(findText(page, name)).toHaveCount(0);
    await findGroup(locations[2], false).click();

    await findButton(page, `Request for ${name}, Sat 14 Nov`).click();
    await findSendButton(page).click();
    await expect
      .poll(
        async () =>
          (await fixture.admin.get('/services?from=2026-11-14')).items,
      )
      .toMatchObject([{departmentId: id, date: '2026-11-14'}]);
  });
});

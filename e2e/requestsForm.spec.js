import {
  createClient,
  createInstitution,
  createProvider,
} from '../dev/builders.js';
import {createApprovedTimesheet} from '../test/support/fixture.js';
import {
  findButton,
  findField,
  findText,
  openApp,
  openTab,
} from './support/actions.js';
import {checkScreen} from './support/checkScreen.js';
import {
  chooseOption,
  findOption,
  findPicker,
  findSendButton,
} from './support/requests.js';
import {expect, test} from './support/test.js';

const PROVIDER_LABEL = 'Preferred provider (optional)';

async function openForm(page, fixture, account, query = '') {
  await openApp(page, fixture, account, `/new-request${query}`);
  await chooseOption(page, 'Qualification', /^Nurse/);
}

/** Sends the form and returns the services of the newest request of `account`. */
async function sendForm(page, account) {
  await findSendButton(page).click();
  await expect(findText(page, /(service|visit)s? requested\./)).toBeVisible();
  const [request] = (await account.get('/requests/recent')).items;
  return (await account.get(`/services?requestId=${request.id}`)).items;
}

test('a department request for 3 workers shows three open services in Planning', async ({
  page,
  fixture,
}) => {
  await openForm(page, fixture, fixture.admin);
  await findSendButton(page).click();
  await expect(findText(page, 'Choose where you need someone.')).toBeVisible();
  await chooseOption(page, 'Where', 'Dementia care');
  await expect(findText(page, 'Choose where you need someone.')).toBeHidden();
  await findButton(page, 'More workers').click({clickCount: 2});
  await expect(findText(page, '3 services · €960.00')).toBeVisible();
  await expect(findText(page, '1 nurse free')).toBeVisible();
  await findSendButton(page).click();

  await expect(findText(page, '0 of 3 filled')).toBeVisible();
  await openTab(page, 'Planning');
  await expect(
    page.getByRole('button', {name: /07:00–15:00.*Open/}),
  ).toHaveCount(3);
});

test('a planner’s picker holds only the units in their scope', async ({
  page,
  fixture,
}) => {
  await openForm(page, fixture, fixture.planner);
  await expect(findOption(page, 'Institution')).toBeDisabled();
  await findPicker(page, 'Where').click();

  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
    /Lindenhof/,
    /Dementia care/,
  ]);
  await checkScreen(page, 'new-request-units');
});

test('the level and the unit stay in step', async ({page, fixture}) => {
  await openForm(
    page,
    fixture,
    fixture.admin,
    `?unitId=${fixture.departmentB.id}`,
  );
  await findOption(page, 'Location').click();
  await expect(findButton(page, 'Where: Parkzicht')).toBeVisible();
  await findOption(page, 'Institution').click();
  await expect(findButton(page, 'Where: Alderbrook Care')).toBeVisible();

  await findOption(page, 'Department').click();
  await findOption(page, 'Lindenhof').click();

  await expect(findOption(page, 'Location')).toBeChecked();
  expect(await sendForm(page, fixture.admin)).toMatchObject([
    {level: 'location', locationName: 'Lindenhof'},
  ]);
});

test('a series takes typed times, a last date, its own rate, a ranked provider and notes', async ({
  page,
  fixture,
}) => {
  const {admin, coordinator, departmentA, locationA} = fixture;
  const provider = await createProvider(coordinator, {name: 'Zoë Bakker'});
  await createApprovedTimesheet(fixture, {provider, date: '2026-11-09'});
  await admin.put('/rates', {
    level: 'location',
    unitId: locationA.id,
    qualification: 'Nurse',
    rate: '46',
  });
  await coordinator.patch('/agency', {feePerHour: '2'});
  await openApp(
    page,
    fixture,
    admin,
    `/new-request?unitId=${departmentA.id}&date=2026-11-13`,
  );
  await findOption(page, 'Night').click();
  await page.getByRole('checkbox', {name: 'Friday'}).click();
  await expect(
    findText(page, /€46.00 an hour\s*Lindenhof’s rate/),
  ).toBeVisible();
  await expect(findText(page, 'Plus €32.00 agency fee')).toBeVisible();
  await checkScreen(page, 'new-request');

  await findField(page, 'Start').fill('1600');
  await findField(page, 'End').fill('24:00');
  await findOption(page, 'Until').click();
  await expect(findField(page, 'End')).toHaveValue('00:00');
  await expect(findText(page, '+1')).toBeVisible();
  await findField(page, 'Last date').fill('2026-11-27');
  await findButton(page, 'Change rate').click();
  await findField(page, 'Hourly rate').fill('42,5');
  await findPicker(page, PROVIDER_LABEL).click();
  const options = page.getByRole('dialog').getByRole('radio');
  await expect(options).toHaveText([
    /Open to everyone/,
    /Zoë Bakker1 service in this department/,
    /Noor Visser/,
  ]);
  await checkScreen(page, 'new-request-candidates');
  await findField(page, 'Search by name').fill('zoe');
  await expect(options).toHaveCount(1);
  await options.click();
  await findField(page, 'Notes (optional)').fill('Use the side door');
  await expect(findText(page, '3 services · €1,020.00')).toBeVisible();
  await checkScreen(page, 'new-request-details');

  const expected = {
    start: '16:00',
    end: '00:00',
    rate: '42.50',
    offeredToId: provider.id,
    notes: 'Use the side door',
  };
  expect(await sendForm(page, admin)).toMatchObject([
    expected,
    expected,
    expected,
  ]);
});

test('an ended service asks who worked it', async ({page, fixture}) => {
  await openForm(page, fixture, fixture.planner);
  await findField(page, 'Date').fill('2026-11-06');
  await findSendButton(page).click();
  await expect(page.getByRole('alert')).toContainText(
    'Fri 6 Nov has already ended',
  );
  await checkScreen(page, 'new-request-ended');

  await chooseOption(page, PROVIDER_LABEL, 'Noor Visser');

  expect(await sendForm(page, fixture.planner)).toMatchObject([
    {date: '2026-11-06', status: 'offered'},
  ]);
});

test('the rate is required where none is set', async ({page, fixture}) => {
  await openApp(page, fixture, fixture.planner, '/new-request');
  await chooseOption(page, 'Qualification', 'Support worker');
  await expect(findField(page, 'Hourly rate')).toBeVisible();
  await findSendButton(page).click();
  await expect(page.getByRole('alert')).toContainText(
    'No rate is set for Support worker',
  );

  await findField(page, 'Hourly rate').fill('31');

  expect(await sendForm(page, fixture.planner)).toMatchObject([
    {rate: '31.00'},
  ]);
});

test('Retry after a response is lost keeps the values and creates no duplicates', async ({
  page,
  fixture,
}) => {
  await openForm(page, fixture, fixture.planner);
  await findButton(page, 'More workers').click({clickCount: 2});
  await findField(page, 'Notes (optional)').fill('Use the side door');
  await page.route(
    `${fixture.url}/services`,
    async route => {
      await route.fetch();
      await route.abort('timedout');
    },
    {times: 1},
  );

  await findSendButton(page).click();
  await expect(findButton(page, 'Retry')).toBeVisible();
  expect((await fixture.planner.get('/services')).items).toHaveLength(3);
  await expect(findField(page, 'Notes (optional)')).toHaveValue(
    'Use the side door',
  );
  await findButton(page, 'Retry').click();

  await expect(findText(page, '3 services requested.')).toBeVisible();
  expect((await fixture.planner.get('/services')).items).toHaveLength(3);
});

test('an unverified institution requests without a preferred provider', async ({
  page,
  fixture,
}) => {
  const {admin} = await createInstitution(fixture.coordinator, {
    isApproved: false,
  });
  await openApp(page, fixture, admin);
  await expect(findText(page, 'Not yet verified')).toBeVisible();
  await checkScreen(page, 'requests-unverified');

  await openForm(page, fixture, admin);

  await expect(findPicker(page, PROVIDER_LABEL)).toBeDisabled();
  expect(await sendForm(page, admin)).toMatchObject([{level: 'institution'}]);
});

test('a coordinator requests for a client, and opens the request from the toast', async ({
  page,
  fixture,
}) => {
  const {coordinator, client, departmentA} = fixture;
  await openForm(page, fixture, coordinator, `?unitId=${departmentA.id}`);
  await expect(
    findText(page, 'Alderbrook Care › Lindenhof › Dementia care'),
  ).toBeVisible();
  await checkScreen(page, 'new-request-coordinator');
  await findOption(page, 'Home').click();
  await checkScreen(page, 'new-request-clients');
  await findOption(page, client.name).click();

  expect(await sendForm(page, coordinator)).toMatchObject([
    {level: 'home', clientId: client.id},
  ]);
  await findButton(page, 'View').click();
  await expect(findText(page, 'Nobody yet')).toBeVisible();
});

test('a client adds the missing address, then asks for weekly care', async ({
  page,
  fixture,
}) => {
  const client = await createClient(fixture.coordinator, {
    profile: {homeAddress: undefined, postalCode: undefined, city: undefined},
  });
  await openApp(page, fixture, client);
  await findButton(page, 'Ask for care').click();
  await findField(page, 'Street and number').fill('Kerkstraat 18');
  await findField(page, 'Postal code').fill('3991 KL');
  await findField(page, 'City').fill('Houten');
  await findButton(page, 'Save').click();

  await findOption(page, 'Afternoon').click();
  await expect(findPicker(page, 'Where')).toHaveCount(0);
  await page.getByRole('checkbox', {name: 'Tuesday'}).click();
  await chooseOption(page, 'Kind of carer', /^Nurse/);
  await expect(findText(page, '2 visits · €160.00')).toBeVisible();
  await checkScreen(page, 'new-request-client');

  expect(await sendForm(page, client)).toMatchObject([
    {
      level: 'home',
      date: '2026-11-10',
      start: '14:00',
      address: 'Kerkstraat 18',
    },
    {date: '2026-11-17'},
  ]);
});

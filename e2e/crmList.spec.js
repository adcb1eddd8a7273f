import {
  createClient,
  createInstitution,
  createProvider,
  registerAccount,
  requestServices,
} from '../dev/builders.js';
import {
  findButton,
  findField,
  findText,
  openApp,
  openTab,
} from './support/actions.js';
import {DESKTOP_VIEWPORT} from './support/browser.js';
import {checkScreen} from './support/checkScreen.js';
import {chooseOption, findSendButton} from './support/requests.js';
import {expect, test} from './support/test.js';

const LONG_NAME =
  'Alexandra Wilhelmina van der Heijden-Oosterhuis tot Westerflier';

const findContact = (page, name) => page.getByRole('button', {name});

test('a coordinator approves a provider, who then claims a service', async ({
  page,
  createPage,
  fixture,
}) => {
  const provider = await createProvider(fixture.coordinator, {
    name: 'Zoë van Dijk',
    isApproved: false,
  });
  await requestServices(fixture.admin, fixture.departmentA, {
    date: '2026-11-09',
  });
  const providerPage = await createPage();
  await openApp(providerPage, fixture, provider);
  await expect(findText(providerPage, 'Awaiting approval.')).toBeVisible();

  await openApp(page, fixture, fixture.coordinator);
  await findContact(page, 'Zoë van Dijk').click();
  await checkScreen(page, 'contact-pending');
  await findButton(page, 'Approve').click();
  await expect(findButton(page, 'Approve and next')).toHaveCount(0);
  await findButton(page.getByRole('dialog'), 'Approve').click();
  await expect(findButton(page, 'Offer a service')).toBeVisible();

  await providerPage.getByRole('button', {name: 'Dementia care'}).click();
  await findButton(providerPage, 'Claim').click();
  await expect(findButton(providerPage, 'Claim')).toHaveCount(0);
  await openTab(providerPage, 'Schedule');
  await expect(
    providerPage.getByRole('button', {name: 'Dementia care'}),
  ).toContainText('Assigned');
});

test('Approve and next goes through the pending contacts of all types', async ({
  page,
  fixture,
}) => {
  const {coordinator} = fixture;
  const provider = await createProvider(coordinator, {
    name: LONG_NAME,
    isApproved: false,
    profile: {qualifications: ['Nurse', 'Specialist nurse'], iban: ''},
  });
  await registerAccount(coordinator, {
    role: 'client',
    name: undefined,
    email: 'unnamed@example.org',
  });
  await createClient(coordinator, {name: 'Truus Smit', isApproved: false});
  await createInstitution(coordinator, {name: 'Zonnehof', isApproved: false});
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openApp(page, fixture, coordinator);
  const detail = page.getByRole('region', {name: 'Contact'});
  await expect(findText(detail, 'Invoices wait for their IBAN.')).toBeVisible();
  await checkScreen(page, 'crm-pending');

  await findButton(detail, 'Approve').click();
  await page.getByRole('checkbox', {name: 'Specialist nurse'}).click();
  for (const nextName of ['unnamed@example.org', 'Truus Smit', 'Zonnehof']) {
    await findButton(page, 'Approve and next').click();
    await expect(detail.getByRole('heading', {name: nextName})).toBeVisible();
    await findButton(detail, 'Approve').click();
  }
  await findButton(page.getByRole('dialog'), 'Approve').click();

  await expect(findContact(page, 'Zonnehof')).toContainText('Active');
  expect((await coordinator.get('/me/badges')).pendingContactCount).toBe(0);
  expect((await provider.get('/me')).providerProfile.qualifications).toEqual([
    'Nurse',
  ]);
  await checkScreen(page, 'crm-institutions');
  await detail.getByRole('button', {name: 'Organisation'}).click();
  await expect(page).toHaveURL(/organisation\?institutionId=/);
});

test('Approve and next replaces the page on a phone', async ({
  page,
  fixture,
}) => {
  for (const name of ['Anouk Peters', 'Bram Kok']) {
    await createProvider(fixture.coordinator, {name, isApproved: false});
  }
  await openApp(page, fixture, fixture.coordinator);
  await findContact(page, 'Anouk Peters').click();
  await findButton(page, 'Approve').click();
  await checkScreen(page, 'contact-approve');
  await findButton(page, 'Approve and next').click();

  await expect(page.getByRole('heading', {name: 'Bram Kok'})).toBeVisible();
  await findButton(page, 'Back').click();
  await expect(findContact(page, 'Anouk Peters')).toContainText('Active');
});

test('a coordinator searches and filters contacts', async ({page, fixture}) => {
  const {coordinator, provider} = fixture;
  await coordinator.post('/crm/contacts', {
    type: 'provider',
    name: 'Zoë van Dijk',
    providerProfile: {qualifications: ['Care assistant'], city: 'Houten'},
  });
  await provider.patch('/me', {
    providerProfile: {qualifications: ['Nurse', 'Specialist nurse']},
  });
  await openApp(page, fixture, coordinator);
  const searchField = findField(page, 'Search name, e-mail or phone');
  const contacts = findContact(page, /Zoë|Noor|Willem/);
  await expect(contacts).toHaveText([/To confirm: Specialist nurse/, /Zoë/]);
  await checkScreen(page, 'crm');

  await page.getByRole('checkbox', {name: 'To confirm'}).click();
  await expect(contacts).toHaveText([/Noor Visser/]);
  await page.getByRole('checkbox', {name: 'Blocked'}).click();
  await findButton(page, 'Clear filters').click();
  await findButton(page, 'Qualification').click();
  await page.getByRole('radio', {name: 'Care assistant'}).click();
  await expect(contacts).toHaveText([/Zoë/]);
  await findButton(page, 'Care assistant').click();
  await page.getByRole('radio', {name: 'Any qualification'}).click();
  await expect(contacts).toHaveCount(2);

  await searchField.fill('ZOE');
  await expect(contacts).toHaveText([/Zoë/]);
  await searchField.fill('bakker');
  await expect(findText(page, 'No matching providers')).toBeVisible();
  await expect(searchField).toBeFocused();
  await checkScreen(page, 'crm-no-match');
  await findButton(page, 'Show 1 matching client').click();
  await expect(contacts).toHaveText([/Willem Bakker/]);
});

test('a coordinator goes from an empty agency to an accepted offer', async ({
  page,
  emptyFixture,
}) => {
  const coordinator = await registerAccount(emptyFixture.anonymous, {
    role: 'agency',
    invitationCode: emptyFixture.invitationCode,
  });
  await openApp(page, emptyFixture, coordinator, '/crm?type=institution');
  await expect(findText(page, 'Set up your agency')).toBeVisible();
  await checkScreen(page, 'crm-empty');

  await findButton(page, 'Add institution').click();
  await findField(page, 'Institution name').fill('Zonnehof');
  await findField(page, 'Billing address').fill('Zonnelaan 1');
  await findField(page, 'Postal code').fill('3701 ab');
  await findField(page, 'City').fill('Zeist');
  await checkScreen(page, 'contact-new-institution');
  await findButton(page, 'Save contact').click();

  await expect(findText(page, 'Zonnelaan 1, 3701 AB Zeist')).toBeVisible();
  await findButton(page, 'Request for them').click();
  await chooseOption(page, 'Qualification', /^Nurse/);
  await findField(page, 'Hourly rate').fill('42,50');
  await findSendButton(page).click();
  await expect(findSendButton(page)).toHaveCount(0);

  await openApp(page, emptyFixture, coordinator);
  await findButton(page, 'Add provider').click();
  await findField(page, 'Full name').fill('Fatima el Amrani');
  await page.getByRole('checkbox', {name: 'Nurse', exact: true}).click();
  await findButton(page, 'Save contact').click();
  await findButton(page, 'Offer a service').click();
  await page.getByRole('button', {name: /^Offer .*Zonnehof/}).click();
  await findButton(page, 'Accept for them').click();
  await findButton(page, 'Accept').click();

  await expect(
    page.getByRole('button', {name: /Assigned.*Zonnehof/}),
  ).toBeVisible();
});

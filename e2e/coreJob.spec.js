import {extractPageTexts} from '../test/support/documents.js';
import {findButton, findText, openTab} from './support/actions.js';
import {chooseOption, findSendButton} from './support/requests.js';
import {
  addUnits,
  approveContact,
  approveOnlyTimesheet,
  claimOpenService,
  downloadOnlyInvoice,
  findRow,
  invitePlanner,
  issueOnlyInvoice,
  openApprovals,
  registerInstitution,
  saveFields,
  submitFirstHours,
} from './support/steps.js';
import {expect, test} from './support/test.js';

const buildPersonValues = name => ({
  'Full name': name,
  Phone: '06 1234 5678',
  'E-mail address': `${name.split(' ')[0]}@example.org`,
});

async function setUpAgency(createUserPage, invitationCode) {
  const page = await createUserPage('Agency coordinator', {
    ...buildPersonValues('Sanne Jansen'),
    'Invitation code': invitationCode,
  });
  await findRow(page, 'Fill in your agency’s details').click();
  await saveFields(page, {
    'Agency name': 'Zuidzorg',
    'Street and number': 'Markt 20',
    'Postal code': '3511 AA',
    City: 'Utrecht',
    Phone: '030 555 0199',
  });
  await findRow(page, 'Set your standard rates').click();
  await findRow(page, /^Nurse/).click();
  await saveFields(page, {'Hourly rate': '40'});
  await expect(findText(page, '€40.00/h')).toBeVisible();
  await findButton(page, 'Back').click();
  return page;
}

async function setUpProvider(createUserPage, coordinatorPage) {
  const page = await createUserPage(
    'Care provider',
    buildPersonValues('Noor Visser'),
  );
  await expect(findText(page, 'Awaiting approval.')).toBeVisible();
  await findRow(page, /^Qualifications/).click();
  await page.getByRole('checkbox', {name: /^Nurse/}).click();
  await findButton(page, 'Save').click();
  await findRow(page, /^Billing details/).click();
  await saveFields(page, {
    'Business name': 'Noor Care',
    'Street and number': 'Singel 8',
    'Postal code': '3701 CD',
    City: 'Zeist',
    'Chamber of commerce number': '12345678',
    IBAN: 'NL02 ABNA 0123 4567 89',
  });
  await expect(findText(page, '3 of 3 done')).toBeVisible();
  await approveContact(coordinatorPage, 'Providers', 'Noor Visser');
  await expect(findText(page, 'Awaiting approval.')).toBeHidden();
  return page;
}

test.describe.configure({timeout: 240_000});

test('the core job runs from an empty database to one PDF for both parties', async ({
  createUserPage,
  emptyFixture,
}) => {
  const coordinatorPage = await setUpAgency(
    createUserPage,
    emptyFixture.invitationCode,
  );
  const adminPage = await createUserPage(
    'Institution admin',
    buildPersonValues('Hanna de Boer'),
  );
  await registerInstitution(adminPage, 'Meadow Care');
  await findRow(adminPage, 'Add a location').click();
  await addUnits(adminPage, 'Oeverhof', 'Hospice');
  const plannerPage = await createUserPage('Location planner', {
    ...buildPersonValues('Eva Mulder'),
    'Invitation code': await invitePlanner(adminPage, 'Oeverhof'),
  });
  await approveContact(coordinatorPage, 'Institutions', 'Meadow Care');
  const providerPage = await setUpProvider(createUserPage, coordinatorPage);

  await findRow(adminPage, 'Send your first request').click();
  await chooseOption(adminPage, 'Where', 'Hospice');
  await chooseOption(adminPage, 'Qualification', /^Nurse/);
  await findButton(adminPage, 'More workers').click({clickCount: 2});
  await expect(findText(adminPage, '3 services · €960.00')).toBeVisible();
  await findSendButton(adminPage).click();
  await expect(findText(adminPage, '0 of 3 filled')).toBeVisible();

  await claimOpenService(providerPage, 'Hospice');
  await expect(findText(adminPage, '1 of 3 filled')).toBeVisible();
  await emptyFixture.setClock('2026-11-11T09:00');
  await providerPage.reload();
  await submitFirstHours(providerPage, {'Break in minutes': '30'});
  await openApprovals(plannerPage);
  await approveOnlyTimesheet(plannerPage);
  await issueOnlyInvoice(coordinatorPage);

  const pdf = await downloadOnlyInvoice(providerPage, '€300.00');
  expect(await downloadOnlyInvoice(adminPage, '€300.00')).toEqual(pdf);
  const [text] = await extractPageTexts(pdf);
  for (const expectedText of [
    'Issued by Zuidzorg on behalf of Noor Care',
    'Meadow Care',
    'Oeverhof › Hospice',
    '€300.00',
  ]) {
    expect(text).toContain(expectedText);
  }
});

test('a home care client goes from registration to an invoice', async ({
  createUserPage,
  emptyFixture,
}) => {
  const coordinatorPage = await setUpAgency(
    createUserPage,
    emptyFixture.invitationCode,
  );
  const providerPage = await setUpProvider(createUserPage, coordinatorPage);
  const clientPage = await createUserPage(
    'Home care client',
    buildPersonValues('Riet Hendriks'),
  );
  await expect(findText(clientPage, 'Awaiting approval.')).toBeVisible();
  await expect(findText(clientPage, '030 555 0199')).toBeVisible();
  await findRow(clientPage, /^Home address/).click();
  await saveFields(clientPage, {
    'Street and number': 'Dorpsweg 3',
    'Postal code': '3991 KL',
    City: 'Houten',
  });
  await approveContact(coordinatorPage, 'Clients', 'Riet Hendriks');

  await findButton(clientPage, 'New request').first().click();
  await chooseOption(clientPage, 'Kind of carer', /^Nurse/);
  await findSendButton(clientPage).click();
  await expect(findText(clientPage, '1 visit requested.')).toBeVisible();

  await expect(findRow(providerPage, 'Private client')).toContainText(
    'Houten 3991',
  );
  await claimOpenService(providerPage, 'Private client');
  await expect(findRow(clientPage, 'Noor Visser').first()).toBeVisible();
  await openTab(providerPage, 'Schedule');
  await findRow(providerPage, 'Riet Hendriks').click();
  await expect(findText(providerPage, 'Dorpsweg 3')).toBeVisible();
  await findButton(providerPage, 'Back').click();

  await emptyFixture.setClock('2026-11-12T09:00');
  await providerPage.reload();
  await submitFirstHours(providerPage);
  await findButton(clientPage, 'Check the hours').click();
  await approveOnlyTimesheet(clientPage);
  await issueOnlyInvoice(coordinatorPage);

  const [text] = await extractPageTexts(
    await downloadOnlyInvoice(clientPage, '€80.00'),
  );
  expect(text).toContain('Riet Hendriks');
  expect(text).toContain('NL02 ABNA 0123 4567 89');
});

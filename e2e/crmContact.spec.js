import {
  claimService,
  registerAccount,
  requestServices,
} from '../dev/builders.js';
import {createApprovedTimesheet} from '../test/support/fixture.js';
import {findButton, findField, findText, openApp} from './support/actions.js';
import {checkScreen} from './support/checkScreen.js';
import {chooseOption} from './support/requests.js';
import {expect, test} from './support/test.js';

const openContact = (page, fixture, {id}) =>
  openApp(page, fixture, fixture.coordinator, `/contacts/${id}`);

const confirmSheet = (page, label) =>
  findButton(page.getByRole('dialog'), label).click();

test('blocking names its consequences, and unblocking restores the status', async ({
  page,
  fixture,
}) => {
  const {admin, coordinator, departmentA, provider} = fixture;
  await createApprovedTimesheet(fixture, {date: '2026-11-10'});
  await coordinator.post('/invoice-runs');
  const [service] = await requestServices(admin, departmentA, {
    date: '2026-11-12',
  });
  await claimService(provider, service);
  await openContact(page, fixture, provider);
  await expect(findText(page, '8.00')).toBeVisible();
  await checkScreen(page, 'contact');
  await requestServices(admin, departmentA, {
    date: '2026-11-13',
    preferredProviderId: provider.id,
  });

  await findButton(page, 'Block').click();
  await expect(
    findText(page, '1 upcoming service and 1 offer will reopen'),
  ).toBeVisible();
  await checkScreen(page, 'contact-block');
  await confirmSheet(page, 'Block');
  await expect(findText(page, 'Blocked from new work.')).toBeVisible();
  expect((await admin.get(`/services/${service.id}`)).status).toBe('open');

  await findButton(page, 'Unblock').click();
  await checkScreen(page, 'contact-unblock');
  await confirmSheet(page, 'Unblock');
  await page.getByRole('tab', {name: 'History'}).click();
  await expect(findText(page, 'Account unblocked')).toBeVisible();
  await checkScreen(page, 'contact-history');
  await page.getByRole('radio', {name: 'Invoices'}).click();
  await expect(findText(page, 'Account unblocked')).toHaveCount(0);
  await expect(findText(page, /Invoice CS.* issued/)).toBeVisible();
});

test('a coordinator adds and deletes a note', async ({page, fixture}) => {
  const text = 'Prefers a call after 10:00. <b>Daughter</b> has the key.';
  await openContact(page, fixture, fixture.client);
  await findButton(page, 'Add note').click();
  await confirmSheet(page, 'Save note');
  await expect(findText(page, 'Write a note first.')).toBeVisible();
  await checkScreen(page, 'contact-note');
  await findField(page, 'Note').fill(text);
  await confirmSheet(page, 'Save note');

  await expect(findText(page, 'Sanne Jansen · Today 06:00')).toBeVisible();
  await expect(findText(page, text)).toBeVisible();
  await checkScreen(page, 'contact-client');

  await findButton(page, 'Delete note').click();
  await confirmSheet(page, 'Delete');
  await expect(findText(page, 'No notes yet')).toBeVisible();
});

test('a coordinator adds a provider and invites them', async ({
  page,
  fixture,
}) => {
  await openApp(page, fixture, fixture.coordinator);
  await findButton(page, 'Add contact').click();
  await findField(page, 'Full name').fill('Fatima el Amrani');
  await findField(page, 'E-mail address').fill('Provider@example.org');
  await page.getByRole('checkbox', {name: 'Nurse', exact: true}).click();
  await findButton(page, 'Save contact').click();
  await expect(
    findText(page, 'Noor Visser already has this e-mail address.'),
  ).toBeVisible();
  await checkScreen(page, 'contact-new');
  await findField(page, 'E-mail address').fill('fatima@example.org');
  await findButton(page, 'Save contact').click();

  await expect(findText(page, 'No login yet')).toBeVisible();
  await checkScreen(page, 'contact-no-login');
  await findButton(page, 'Invite').click();
  await confirmSheet(page, 'Create invitation');
  const invitationCode = await findText(
    page,
    /^\w{4}-\w{4}-\w{4}$/,
  ).innerText();
  await confirmSheet(page, 'Done');
  await expect(findText(page, 'Their code works until')).toBeVisible();

  const account = await registerAccount(fixture.anonymous, {
    role: 'provider',
    email: 'fatima@example.org',
    invitationCode,
  });
  await expect(page).toHaveURL(new RegExp(account.id));
  await expect(findButton(page, 'Invite again')).toHaveCount(0);
});

test('editing a contact keeps what they changed meanwhile', async ({
  page,
  fixture,
}) => {
  await openContact(page, fixture, fixture.provider);
  await findButton(page, 'Edit contact').click();
  await expect(findField(page, 'E-mail address')).not.toBeEditable();
  await fixture.provider.patch('/me', {providerProfile: {city: 'Bunnik'}});
  await findField(page, 'Phone').fill('06 1111 2222');
  await checkScreen(page, 'contact-edit');
  await findButton(page, 'Save').click();

  await expect(findText(page, '06 1111 2222')).toBeVisible();
  await expect(findText(page, 'Molenpad 7, 3701 AB Bunnik')).toBeVisible();
});

test('a coordinator confirms, adds and removes qualifications', async ({
  page,
  fixture,
}) => {
  const {provider} = fixture;
  await provider.patch('/me', {
    providerProfile: {qualifications: ['Nurse', 'Certified care worker']},
  });
  await openContact(page, fixture, provider);
  await findButton(page, 'Remove Nurse').scrollIntoViewIfNeeded();
  await checkScreen(page, 'contact-qualifications');

  await findButton(page, 'Confirm Certified care worker').click();
  await expect(findText(page, 'Awaiting check')).toHaveCount(0);
  await findButton(page, 'Add qualification').click();
  await page.getByRole('radio', {name: 'Support worker'}).click();
  await expect(findButton(page, 'Remove Support worker')).toBeVisible();
  await findButton(page, 'Remove Nurse').click();
  await checkScreen(page, 'contact-remove-qualification');
  await confirmSheet(page, 'Remove');

  await expect(findText(page, 'Nurse is removed.')).toBeVisible();
  expect(
    (await provider.get('/me')).providerProfile.confirmedQualifications,
  ).toEqual(['Certified care worker', 'Support worker']);
});

test('a coordinator offers a service, accepts it and submits its hours', async ({
  page,
  fixture,
}) => {
  const {admin, departmentA, departmentB, provider} = fixture;
  const [assigned] = await requestServices(admin, departmentA, {
    date: '2026-11-11',
    workerCount: 2,
  });
  await claimService(provider, assigned);
  await requestServices(admin, departmentA, {
    date: '2026-11-10',
    qualification: 'Care assistant',
    rate: '30',
  });
  await requestServices(admin, departmentB, {
    date: '2026-11-10',
    workerCount: 2,
  });
  await openContact(page, fixture, provider);

  await findButton(page, 'Offer a service').click();
  const offerButton = page
    .getByRole('dialog')
    .getByRole('button', {name: /^Offer /});
  await expect(offerButton).toHaveAccessibleName(/Tue 10 Nov.*Hospice/);
  await checkScreen(page, 'contact-offer');
  await offerButton.click();
  await findButton(page, 'Accept for them').scrollIntoViewIfNeeded();
  await checkScreen(page, 'contact-services');
  await findButton(page, 'Accept for them').click();
  await checkScreen(page, 'contact-accept');
  await confirmSheet(page, 'Accept');
  await expect(findText(page, 'No offer is waiting')).toBeVisible();

  await fixture.setClock('2026-11-10T16:00');
  await page.reload();
  await page.getByRole('tab', {name: 'Services'}).click();
  await findButton(page, 'Submit hours for them').click();
  await findButton(page, 'Submit hours').click();
  await expect(findText(page, 'Hours submitted', {exact: true})).toBeVisible();
});

test('a coordinator requests care for a client without a login', async ({
  page,
  fixture,
}) => {
  const client = await fixture.coordinator.post('/crm/contacts', {
    type: 'client',
    name: 'Truus Smit',
    clientProfile: {
      homeAddress: 'Dorpsstraat 3',
      postalCode: '3981 EA',
      city: 'Bunnik',
    },
  });
  await openContact(page, fixture, client);
  await findButton(page, 'Request for them').click();
  await chooseOption(page, 'Qualification', /^Nurse/);
  await findButton(page, 'Send request').click();
  await expect(findButton(page, 'Send request')).toHaveCount(0);

  await openContact(page, fixture, client);
  await page.getByRole('button', {name: /Upcoming.*1 open/}).click();
  await expect(page.getByRole('button', {name: /Open.*Nurse/})).toBeVisible();
});

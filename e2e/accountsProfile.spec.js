import {
  claimService,
  createProvider,
  registerAccount,
  requestServices,
} from '../dev/builders.js';
import {PASSWORD} from '../dev/logins.js';
import {createSecondAgency, sendSignIn} from '../test/support/accounts.js';
import {
  findButton,
  findText,
  openApp,
  openTab,
  signIn,
} from './support/actions.js';
import {checkScreen} from './support/checkScreen.js';
import {
  expectFieldError,
  expectFieldValues,
  fillFields,
} from './support/fields.js';
import {saveFields} from './support/steps.js';
import {expect, test} from './support/test.js';

function openRow(page, title) {
  return page.getByRole('button', {name: new RegExp(`^${title}`)}).click();
}

test('a provider edits their details, and a new qualification awaits confirmation', async ({
  page,
  fixture,
}) => {
  const provider = await createProvider(fixture.coordinator, {
    name: 'Wilhelmina Alexandra van Oldenbarnevelt-Schimmelpenninck jr.',
    email: 'wilhelmina.vanoldenbarnevelt.schimmelpenninck@example.org',
  });
  await openApp(page, fixture, provider, '/profile');
  await openRow(page, 'Name and phone');
  await checkScreen(page, 'personal-details');
  await saveFields(page, {Phone: '06 8765 4321'});
  await expect(findText(page, '06 8765 4321')).toBeVisible();

  await openRow(page, 'Qualifications and rate');
  await page.getByRole('checkbox', {name: 'Certified care worker'}).click();
  await checkScreen(page, 'qualifications');
  await saveFields(page, {'Default hourly rate': '42,5'});

  await expect(findText(page, '€42.50/h')).toBeVisible();
  await expect(findText(page, 'Awaiting check')).toHaveCount(1);
  await expect(findText(page, 'Confirmed', {exact: true})).toHaveCount(1);
  await checkScreen(page, 'profile-provider');
});

test('a wrong IBAN or password is shown beside its field, and the values stay', async ({
  page,
  fixture,
}) => {
  const values = {
    'Business name': 'Noor Care',
    IBAN: 'nl02 abna 0123 4567 88',
    'Current password': 'wrong password',
  };
  await openApp(page, fixture, fixture.provider, '/profile');
  await openRow(page, 'Billing details');

  await saveFields(page, values);
  await expectFieldError(page, 'IBAN', 'This IBAN is not valid');
  await expectFieldValues(page, values);
  await checkScreen(page, 'billing-details');
  await saveFields(page, {IBAN: 'nl02 abna 0123 4567 89'});
  await expectFieldError(page, 'Current password', 'not your current password');
  await saveFields(page, {'Current password': PASSWORD});

  await expect(findText(page, 'Noor Care · IBAN ending in 6789')).toBeVisible();
});

test('a pending client adds their address, sees whom to call, and changes agency', async ({
  page,
  fixture,
}) => {
  const {registrationCode} = await createSecondAgency(fixture);
  const client = await registerAccount(fixture.anonymous, {
    role: 'client',
    name: 'Riet Hendriks',
  });
  await openApp(page, fixture, client);
  await expect(findText(page, '030 555 0100')).toBeVisible();
  await checkScreen(page, 'awaiting-approval-client');

  await openRow(page, 'Home address');
  await saveFields(page, {
    'Street and number': 'Dorpsweg 3',
    'Postal code': '3991 kl',
  });
  await expectFieldError(page, 'City', 'Enter your town or city.');
  await checkScreen(page, 'home-address');
  await saveFields(page, {City: 'Houten'});
  await expect(findText(page, '2 of 2 done')).toBeVisible();

  await openTab(page, 'Profile');
  await expect(findText(page, 'Dorpsweg 3, 3991 KL Houten')).toBeVisible();
  await checkScreen(page, 'profile-client');
  await openRow(page, 'Change agency');
  await fillFields(page, {'Agency code': registrationCode});
  await checkScreen(page, 'change-agency');
  await findButton(page, 'Use code').click();
  await expect(findText(page, 'Southgate', {exact: true})).toBeVisible();
});

test('a blocked provider sees what they can still do', async ({
  page,
  fixture,
}) => {
  await fixture.coordinator.post(`/crm/contacts/${fixture.provider.id}/block`);
  await openApp(page, fixture, fixture.provider);
  await expect(findText(page, 'Your account is blocked.')).toBeVisible();
  await expect(findButton(page, 'Call Northgate Mediation')).toBeVisible();
  await checkScreen(page, 'account-blocked');
});

test('a coordinator changes their password and signs in with it', async ({
  page,
  fixture,
}) => {
  await openApp(page, fixture, fixture.coordinator, '/profile');
  await expect(findText(page, 'Agency settings', {exact: true})).toBeVisible();
  await checkScreen(page, 'profile-coordinator');
  await openRow(page, 'Change password');
  await checkScreen(page, 'change-password');
  await saveFields(page, {
    'Current password': PASSWORD,
    'New password': 'a new password',
  });

  await findButton(page, 'Sign out').click();
  await signIn(page, fixture.coordinator.email, 'a new password');
});

test('account deletion names an assigned service, and succeeds once that is cancelled', async ({
  page,
  fixture,
}) => {
  const {admin, anonymous, departmentA, provider} = fixture;
  const [service] = await requestServices(admin, departmentA, {
    date: '2026-11-12',
  });
  const {version} = await claimService(provider, service);
  await openApp(page, fixture, provider, '/profile');
  await openRow(page, 'Delete account');
  await fillFields(page, {'Current password': PASSWORD});
  await findButton(page, 'Delete my account').click();
  await expect(
    findText(page, 'You still have 1 assigned service'),
  ).toBeVisible();
  await checkScreen(page, 'delete-account');

  await admin.post(`/services/${service.id}/cancel`, {
    version,
    reason: 'No longer needed',
  });
  await findButton(page, 'Delete my account').click();

  await expect(findButton(page, 'Sign in')).toBeVisible();
  await expect(findText(page, 'Your account has been deleted.')).toBeVisible();
  expect((await sendSignIn(anonymous, provider.email)).status).toBe(401);
});

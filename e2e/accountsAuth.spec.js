import {createMember, registerAccount} from '../dev/builders.js';
import {PASSWORD} from '../dev/logins.js';
import {listMailTo} from '../test/support/accounts.js';
import {
  findButton,
  findField,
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
import {expect, test} from './support/test.js';

const REGISTRATION_VALUES = {
  'Full name': 'Zoë van der Meer',
  Phone: '06 1234 5678',
  'E-mail address': 'zoe@example.org',
  Password: PASSWORD,
};

test('a provider registers on a fresh install and awaits approval', async ({
  page,
  emptyFixture,
}) => {
  await openApp(page, emptyFixture, null);
  await expect(findButton(page, 'Sign in')).toBeVisible();
  await checkScreen(page, 'sign-in');
  await findButton(page, 'Register').click();
  await checkScreen(page, 'register-roles');
  await page.getByRole('button', {name: 'Care provider'}).click();
  await fillFields(page, REGISTRATION_VALUES);
  await checkScreen(page, 'register');
  await findButton(page, 'Create account').click();

  await expect(
    page.getByRole('heading', {name: 'Open services'}),
  ).toBeVisible();
  await expect(findText(page, 'Awaiting approval.')).toBeVisible();
  await checkScreen(page, 'awaiting-approval');
  await openTab(page, 'Profile');
  await expect(findText(page, 'Pending', {exact: true})).toBeVisible();
});

test('a duplicate e-mail address and a used code are shown beside their fields, and the values stay', async ({
  page,
  fixture,
}) => {
  await openApp(
    page,
    fixture,
    null,
    `/register?role=agency&code=${fixture.invitationCode}`,
  );
  await fillFields(page, {
    ...REGISTRATION_VALUES,
    'E-mail address': fixture.provider.email,
  });
  await findButton(page, 'Create account').click();
  await expectFieldError(page, 'E-mail address', 'already an account');

  await fillFields(page, {'E-mail address': 'zoe@example.org'});
  await findButton(page, 'Create account').click();
  await expectFieldError(page, 'Invitation code', 'unknown, used or expired');
  await checkScreen(page, 'register-error');

  await findButton(page, 'Change role').click();
  await page.getByRole('button', {name: 'Home care client'}).click();
  await expectFieldValues(page, REGISTRATION_VALUES);

  await findButton(page, 'Change role').click();
  await findButton(page, 'Back').click();
  await findButton(page, 'Discard').click();
  await expect(findButton(page, 'Sign in')).toBeVisible();
});

test('an invitation link registers a planner with their scope', async ({
  page,
  fixture,
}) => {
  const {url} = await fixture.admin.post('/invitations', {
    role: 'planner',
    scopes: [{locationId: fixture.locationB.id}],
  });
  await page.goto(url);
  await fillFields(page, REGISTRATION_VALUES);
  await findField(page, 'Password').press('Enter');

  await openTab(page, 'Profile');
  await expect(findText(page, 'Parkzicht')).toBeVisible();
  await checkScreen(page, 'profile-planner');
});

test('a wrong password is explained, and an ended session returns to Sign in', async ({
  page,
  fixture,
}) => {
  const {provider} = fixture;
  await openApp(page, fixture, null);
  await fillFields(page, {
    'E-mail address': provider.email,
    Password: 'wrong password',
  });
  await findButton(page, 'Sign in').click();
  await expect(findText(page, 'password is not right')).toBeVisible();
  await checkScreen(page, 'sign-in-error');
  await signIn(page, provider.email);
  await openTab(page, 'Profile');
  await page.getByRole('button', {name: 'Name and phone'}).click();

  // The session expires just before the save reaches the server, so no earlier refetch gets the 401.
  await page.route('**/me', async route => {
    if (route.request().method() === 'PATCH') {
      await fixture.setClock('2026-12-10T06:00');
    }
    await route.continue();
  });
  await findButton(page, 'Save').click();

  await expect(findButton(page, 'Sign in')).toBeVisible();
  await expect(findText(page, 'Your session has ended')).toBeVisible();
});

test('a forgotten password is reset through the mailed link', async ({
  page,
  fixture,
}) => {
  const {client} = fixture;
  await openApp(page, fixture, null);
  await findButton(page, 'Forgot password?').click();
  await checkScreen(page, 'forgot-password');
  await fillFields(page, {'E-mail address': client.email});
  await findButton(page, 'Send code').click();
  await fillFields(page, {
    Code: 'AAAA-AAAA-AAAA',
    'New password': 'a new password',
  });
  await findButton(page, 'Save and sign in').click();
  await expectFieldError(page, 'Code', 'unknown, used or expired');
  await checkScreen(page, 'reset-password');

  const [message] = await listMailTo(fixture, client, /Reset/);
  await page.goto(/http\S+/.exec(message.text)[0]);
  await fillFields(page, {'New password': 'a new password'});
  await findButton(page, 'Save and sign in').click();

  await openTab(page, 'Profile');
  await findButton(page, 'Sign out').click();
  await signIn(page, client.email, 'a new password');
});

test('a removed planner is back at the invitation code and joins again', async ({
  page,
  fixture,
}) => {
  const {admin} = fixture;
  const planner = await createMember(admin);
  const tabs = page.getByRole('navigation').getByRole('tab');
  await openApp(page, fixture, planner);
  await expect(tabs).toHaveCount(4);

  await admin.delete(`/members/${planner.id}`);
  await expect(
    findText(page, 'Enter your invitation code', {exact: true}),
  ).toBeVisible();
  await expect(tabs).toHaveCount(2);

  const {code} = await admin.post('/invitations', {role: 'planner'});
  await fillFields(page, {'Invitation code': code});
  await findButton(page, 'Join').click();
  await expect(findText(page, 'Welcome to Alderbrook Care.')).toBeVisible();
  await expect(tabs).toHaveCount(4);
});

test('an admin without an invitation creates an institution', async ({
  page,
  emptyFixture,
}) => {
  const admin = await registerAccount(emptyFixture.anonymous, {
    role: 'institution_admin',
    name: 'Hanna de Boer',
  });
  await openApp(page, emptyFixture, admin);
  await expect(findButton(page, 'Join')).toBeVisible();
  await checkScreen(page, 'join');
  await page.getByRole('button', {name: 'Create a new institution'}).click();
  await fillFields(page, {
    'Institution name': 'Meadow Care',
    'Billing address': 'Weide 1',
    'Postal code': '3511 AB',
    City: 'Utrecht',
  });
  await checkScreen(page, 'join-new-institution');
  await findButton(page, 'Create').click();

  await openTab(page, 'Profile');
  await expect(findText(page, 'Not yet verified', {exact: true})).toBeVisible();
  await checkScreen(page, 'profile-admin');
  await page.getByRole('button', {name: 'Organisation'}).click();
  await expect(page).toHaveURL(/\/organisation/);
});

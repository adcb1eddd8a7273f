import {registerAccount} from '../dev/builders.js';
import {findButton, findField, findText, openApp} from './support/actions.js';
import {checkScreen} from './support/checkScreen.js';
import {expect, test} from './support/test.js';

test('a first coordinator sets up the agency from the checklist', async ({
  page,
  emptyFixture,
}) => {
  const coordinator = await registerAccount(emptyFixture.anonymous, {
    role: 'agency',
    invitationCode: emptyFixture.invitationCode,
  });
  await openApp(page, emptyFixture, coordinator);
  await expect(findText(page, '0 of 4 done')).toBeVisible();
  await checkScreen(page, 'agency-checklist');

  await page
    .getByRole('button', {name: 'Fill in your agency’s details'})
    .click();
  await findField(page, 'Agency name').fill('Zuidzorg Bemiddeling');
  await findField(page, 'Street and number').fill('Meir 20');
  await findField(page, 'Postal code').fill('2000');
  await findField(page, 'City').fill('Antwerpen');
  await findField(page, 'Phone').fill('03 555 01 00');
  await findButton(page, 'Time zone: Amsterdam time').click();
  await page.getByRole('radio', {name: 'Brussels time'}).click();
  await checkScreen(page, 'agency-details');
  await findButton(page, 'Save').click();
  await expect(findText(page, '1 of 4 done')).toBeVisible();

  await page.getByRole('button', {name: 'Set your standard rates'}).click();
  await page.getByRole('button', {name: /^Nurse/}).click();
  await findField(page, 'Hourly rate').fill('42,5');
  await findButton(page, 'Save').click();
  await expect(findText(page, '€42.50/h')).toBeVisible();
  await checkScreen(page, 'agency-rates');
  await findButton(page, 'Back').click();

  await expect(findText(page, '2 of 4 done')).toBeVisible();
  expect(await coordinator.get('/agency')).toMatchObject({
    name: 'Zuidzorg Bemiddeling',
    timeZone: 'Europe/Brussels',
  });
});

test('invoicing settings keep their values until the IBAN is right', async ({
  page,
  fixture,
}) => {
  await openApp(page, fixture, fixture.coordinator, '/agency');
  await findButton(page, 'Edit invoicing').click();
  await findField(page, 'VAT rate (%)').fill('9%');
  await findField(page, 'Payment term (days)').fill('14');
  await findField(page, 'Fee per hour').fill('2,5');
  await findField(page, 'IBAN').fill('nl91 abna 0417 1643 01');
  await findButton(page, 'Save').click();
  await expect(findText(page, 'This IBAN is not valid.')).toBeVisible();
  await checkScreen(page, 'agency-invoicing');

  await fixture.coordinator.patch('/agency', {
    vatExemptionText: 'Vrijgesteld van btw.',
  });
  await expect(findField(page, 'VAT exemption text')).toHaveValue(
    'Vrijgesteld van btw.',
  );
  await findField(page, 'IBAN').fill('nl91 abna 0417 1643 00');
  await findButton(page, 'Save').click();

  for (const text of [
    '9%',
    '14 days',
    '€2.50/h',
    'Vrijgesteld van btw.',
    'NL91 ABNA 0417 1643 00',
  ]) {
    await expect(findText(page, text, {exact: true})).toBeVisible();
  }
  await checkScreen(page, 'agency-settings');
});

test('a coordinator adds a qualification and cannot remove one that is in use', async ({
  page,
  fixture,
}) => {
  await openApp(page, fixture, fixture.coordinator, '/agency?view=rates');
  await findButton(page, 'Add qualification').click();
  await findField(page, 'Name').fill('nurse');
  await findButton(page, 'Save').click();
  await expect(findText(page, 'already on the list')).toBeVisible();
  await checkScreen(page, 'agency-new-qualification');
  await findField(page, 'Name').fill('Maternity nurse');
  await findButton(page, 'Save').click();
  await expect(findButton(page, 'Maternity nurse No rate set')).toBeVisible();

  await findButton(page, 'Remove Nurse').click();
  await findButton(page, 'Remove').click();
  await expect(
    findText(page, 'only qualification of 1 provider'),
  ).toBeVisible();
  await checkScreen(page, 'agency-remove-qualification');
  await findButton(page, 'Go back').click();

  await findButton(page, 'Remove Support worker').click();
  await findButton(page, 'Remove').click();
  await expect(findText(page, 'Support worker', {exact: true})).toHaveCount(0);
});

test('a coordinator renews and shares the registration code, and revokes an invitation', async ({
  page,
  context,
  fixture,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const readCode = async () =>
    (await fixture.coordinator.get('/agency')).registrationCode;
  const previousCode = await readCode();
  await openApp(page, fixture, fixture.coordinator, '/agency?view=team');
  await findText(page, 'Sanne Jansen (you)').click();
  await expect(findButton(page, 'Leave the team')).toBeDisabled();
  await findButton(page, 'Close').click();

  await findButton(page, 'Invite a coordinator').click();
  await findButton(page, 'Create invitation').click();
  await findButton(page, 'Done').click();
  await checkScreen(page, 'agency-team');
  await findButton(page, 'Revoke Shared code').click();
  await checkScreen(page, 'team-revoke');
  await findButton(page, 'Revoke').click();
  await expect(findText(page, 'Open invitations')).toHaveCount(0);

  await findButton(page, 'Renew').click();
  await checkScreen(page, 'agency-renew-code');
  await findButton(page, 'Renew code').click();
  await expect(findText(page, previousCode)).toHaveCount(0);
  await findButton(page, 'Share').click();
  await expect(findText(page, 'Copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `/register?code=${await readCode()}`,
  );
});

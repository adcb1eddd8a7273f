import {PASSWORD} from '../dev/logins.js';
import {findButton, findField, findText, openApp} from './support/actions.js';
import {DESKTOP_VIEWPORT} from './support/browser.js';
import {pressKeyOn, tabTo, typeInto} from './support/keyboard.js';
import {findOption, findPicker, findSendButton} from './support/requests.js';
import {findInvoiceCards, findRow} from './support/steps.js';
import {expect, test} from './support/test.js';

const findTab = (page, name) => page.getByRole('tab', {name});

async function signInByKeyboard(page, {email}) {
  await typeInto(findField(page, 'E-mail address'), email);
  await typeInto(findField(page, 'Password'), `${PASSWORD}\n`);
}

async function switchUser(page, account) {
  await pressKeyOn(findTab(page, 'Profile'));
  await pressKeyOn(findButton(page, 'Sign out'));
  await signInByKeyboard(page, account);
}

async function openSheet(button) {
  await pressKeyOn(button);
  await expect(
    button.page().getByRole('dialog').locator(':focus'),
  ).toBeVisible();
}

async function chooseByKeyboard(page, label, name) {
  await openSheet(findPicker(page, label));
  await pressKeyOn(findOption(page.getByRole('dialog'), name), 'Space');
  await expect(findPicker(page, label)).toBeFocused();
}

test.use({viewport: DESKTOP_VIEWPORT});

test('the core job can be done by keyboard alone', async ({page, fixture}) => {
  test.slow();
  await openApp(page, fixture, null);
  await signInByKeyboard(page, fixture.admin);
  await pressKeyOn(findButton(page, 'New request'));
  await chooseByKeyboard(page, 'Where', 'Dementia care');
  await pressKeyOn(findOption(page, 'Evening'), 'Space');
  await chooseByKeyboard(page, 'Qualification', /^Nurse/);
  await pressKeyOn(findButton(page, 'More workers'));
  await page.keyboard.press('Space');
  await pressKeyOn(findSendButton(page));
  await expect(findText(page, '0 of 3 filled')).toBeVisible();

  await switchUser(page, fixture.provider);
  await pressKeyOn(findRow(page, 'Dementia care'));
  await pressKeyOn(findButton(page, 'Claim'));
  await expect(findText(page, 'The service is yours.')).toBeVisible();
  await fixture.setClock('2026-11-10T09:00');
  await page.reload();
  await pressKeyOn(findTab(page, 'Schedule'), 'Space');
  await pressKeyOn(findButton(page, 'Submit hours'));
  await typeInto(findField(page, 'Break in minutes'), '30\n');
  await expect(findText(page, '7.50 hours · €300.00')).toBeVisible();

  await switchUser(page, fixture.planner);
  await pressKeyOn(findTab(page, 'Planning'));
  await pressKeyOn(findTab(page, 'Approvals'), 'Space');
  await pressKeyOn(findButton(page, 'Approve'));
  await expect(findText(page, 'No hours to approve')).toBeVisible();

  await switchUser(page, fixture.coordinator);
  await pressKeyOn(findTab(page.getByRole('navigation'), 'Invoices'));
  await pressKeyOn(findButton(page, 'Run invoicing'));
  await pressKeyOn(findButton(page, 'Issue 1 invoice'));
  await pressKeyOn(findButton(page, 'Show invoices'));
  await pressKeyOn(findInvoiceCards(page));
  await tabTo(findButton(page, 'Open PDF'));
  const popupEvent = page.waitForEvent('popup');
  await page.keyboard.press('Enter');
  await expect(await popupEvent).toHaveURL(/^blob:/);
});

test('Space and Enter each operate a checkbox, a radio, a switch and a tab once', async ({
  page,
  fixture,
}) => {
  const expectToggles = async control => {
    const wasChecked = await control.isChecked();
    await pressKeyOn(control, 'Space');
    await expect(control).toBeChecked({checked: !wasChecked});
    await expect(control).toBeEnabled();
    await page.keyboard.press('Enter');
    await expect(control).toBeChecked({checked: wasChecked});
  };
  await openApp(page, fixture, fixture.admin, '/profile/notifications');
  await expectToggles(page.getByRole('switch').first());

  await openApp(page, fixture, fixture.admin, '/organisation');
  for (const [name, key] of [
    ['Rates', 'Space'],
    ['Team', 'Enter'],
  ]) {
    await pressKeyOn(findTab(page, name), key);
    await expect(findTab(page, name)).toHaveAttribute('aria-selected', 'true');
    await expect(findTab(page, name)).toBeFocused();
  }

  await openApp(page, fixture, fixture.admin, '/new-request');
  await expectToggles(page.getByRole('checkbox', {name: 'Friday'}));
  for (const [name, key] of [
    ['Night', 'Space'],
    ['Evening', 'Enter'],
  ]) {
    await pressKeyOn(findOption(page, name), key);
    await expect(findOption(page, name)).toBeChecked();
  }
});

test('a date can be typed', async ({page, fixture}) => {
  await openApp(page, fixture, fixture.admin, '/new-request');
  await typeInto(findField(page, 'Date'), '12122027');
  await expect(findField(page, 'Date')).toHaveValue('2027-12-12');
  await expect(findText(page, 'Sun 12 Dec')).toBeVisible();
});

test('a screen takes the focus when it opens, and going back restores it', async ({
  page,
  fixture,
}) => {
  await openApp(page, fixture, fixture.provider);
  await pressKeyOn(findTab(page, 'Profile'));
  await expect(page.getByRole('main')).toBeFocused();
  await pressKeyOn(findRow(page, 'Billing details'));
  await expect(findField(page, 'IBAN')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(findButton(page, 'Back')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(findRow(page, 'Billing details')).toBeFocused();
});

test('a sheet holds the focus, and Escape returns it to the button that opened the sheet', async ({
  page,
  fixture,
}) => {
  await openApp(page, fixture, fixture.coordinator, '/agency?view=rates');
  const button = findButton(page, 'Add qualification');
  await openSheet(button);
  await page.keyboard.type('Midwife');
  for (const key of ['Tab', 'Shift+Tab'].flatMap(name => Array(7).fill(name))) {
    await page.keyboard.press(key);
    await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();
  }

  await tabTo(findField(page, 'Name'));
  await page.keyboard.press('Escape');
  const question = page.getByRole('dialog', {name: 'Discard your changes?'});
  await expect(question.locator(':focus')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(findField(page, 'Name')).toBeFocused();
  await expect(findField(page, 'Name')).toHaveValue('Midwife');

  await page.keyboard.press('Escape');
  await pressKeyOn(findButton(question, 'Discard'));
  await expect(button).toBeFocused();
});

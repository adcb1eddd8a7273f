/** Steps of the tests that cross several roles. Each starts on the tabs, or on Sign in, and uses only the screens. */
import {readFile} from 'node:fs/promises';
import {expect} from '@playwright/test';
import {PASSWORD} from '../../dev/logins.js';
import {findButton, findText, openTab} from './actions.js';
import {fillFields} from './fields.js';

/** Locates a card or list row by a part of its text. */
export const findRow = (page, name) => page.getByRole('button', {name});

export const findInvoiceCards = page => findRow(page, /^CS\d+-\d+/);

export async function saveFields(page, valuesByLabel) {
  await fillFields(page, valuesByLabel);
  await findButton(page, 'Save').click();
}

/** Clicks the button `buttonName` and returns the file that it downloads. */
export async function captureDownload(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await findButton(page, buttonName).click();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}

export async function registerUser(page, roleLabel, valuesByLabel) {
  await findButton(page, 'Register').click();
  await findRow(page, new RegExp(`^${roleLabel}`)).click();
  await fillFields(page, {...valuesByLabel, Password: PASSWORD});
  await findButton(page, 'Create account').click();
  await expect(page.getByRole('navigation')).toBeVisible();
}

export async function registerInstitution(page, name) {
  await findRow(page, 'Create a new institution').click();
  await fillFields(page, {
    'Institution name': name,
    'Billing address': 'Weide 1',
    'Postal code': '3511 AB',
    City: 'Utrecht',
  });
  await findButton(page, 'Create').click();
}

/** Starts and ends on Organisation. */
export async function addUnits(page, locationName, departmentName) {
  await findButton(page, 'Add location').click();
  await saveFields(page, {
    Name: locationName,
    'Street and number': 'Kade 3',
    'Postal code': '3431 AB',
    City: 'Nieuwegein',
  });
  await findButton(page, `Add departments to ${locationName}`).click();
  await saveFields(page, {'Names, one per line': departmentName});
  await expect(findRow(page, departmentName)).toBeVisible();
}

/** Starts on Organisation and ends on the tabs. Returns the invitation code. */
export async function invitePlanner(page, unitName) {
  await page.getByRole('tab', {name: 'Team'}).click();
  await findButton(page, 'Invite a planner or admin').click();
  await page.getByRole('checkbox', {name: unitName}).click();
  await findButton(page, 'Create invitation').click();
  const code = await findText(page, /^\w{4}-\w{4}-\w{4}$/).textContent();
  await findButton(page, 'Done').click();
  await findButton(page, 'Back').click();
  return code;
}

export async function approveContact(page, typeLabel, name) {
  await openTab(page, 'CRM');
  await page.getByRole('tab', {name: typeLabel}).click();
  await findRow(page, name).click();
  await findButton(page, 'Approve').click();
  await findButton(page.getByRole('dialog'), 'Approve').click();
  await expect(findButton(page, 'Approve')).toHaveCount(0);
  await findButton(page, 'Back').click();
}

export async function claimOpenService(page, name) {
  await openTab(page, 'Open services');
  await findRow(page, name).click();
  await findButton(page, 'Claim').click();
  await expect(page.getByRole('heading', {level: 1})).toHaveText(
    'Open services',
  );
}

/** Submits the hours of the first service that needs them. `valuesByLabel` overrides the planned times. */
export async function submitFirstHours(page, valuesByLabel = {}) {
  await openTab(page, 'Schedule');
  await findButton(page, 'Submit hours').first().click();
  await expect(page).toHaveURL(/\/hours$/);
  await fillFields(page, valuesByLabel);
  await findButton(page, 'Submit hours').click();
  await expect(page).toHaveURL(/\/schedule$/);
}

export async function openApprovals(page) {
  await openTab(page, 'Planning');
  await page.getByRole('tab', {name: 'Approvals'}).click();
}

/** Starts on Approvals. */
export async function approveOnlyTimesheet(page) {
  await findButton(page, 'Approve').click();
  await expect(findText(page, 'No hours to approve')).toBeVisible();
}

export async function issueOnlyInvoice(page) {
  await openTab(page, 'Invoices');
  await findButton(page, 'Run invoicing').click();
  await findButton(page, 'Issue 1 invoice').click();
  await expect(findText(page, '1 invoice issued')).toBeVisible();
  await findButton(page, 'Show invoices').click();
}

/** Opens the user's only invoice, whose card must show `expectedTotal`, and returns its PDF. */
export async function downloadOnlyInvoice(page, expectedTotal) {
  await openTab(page, 'Invoices');
  await expect(findInvoiceCards(page)).toContainText([expectedTotal]);
  await findInvoiceCards(page).click();
  return (await captureDownload(page, 'Share')).content;
}

import {expect} from '@playwright/test';
import {PASSWORD} from '../../dev/logins.js';

/** Opens the app at `path`, signed in as `account`; signed out if that is null. */
export async function openApp(page, fixture, account, path = '/') {
  await page.goto(`${fixture.url}/app/logo.svg`);
  await page.evaluate(token => {
    localStorage.clear();
    if (token) {
      localStorage.setItem('curashift.token', token);
    }
  }, account?.token);
  await page.goto(`${fixture.url}/app${path}`);
}

/** Locates visible text. Screens below the current one stay in the document, hidden. */
export function findText(page, text, options) {
  return page.getByText(text, options).filter({visible: true});
}

export function findButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

export function findField(page, label) {
  return page.getByLabel(label, {exact: true}).filter({visible: true});
}

export function openTab(page, name) {
  return page.getByRole('navigation').getByRole('tab', {name}).click();
}

/** Signs in through the Sign in screen, which must be showing. */
export async function signIn(page, email, password = PASSWORD) {
  await findField(page, 'E-mail address').fill(email);
  await findField(page, 'Password').fill(password);
  await findButton(page, 'Sign in').click();
  await expect(page.getByRole('navigation')).toBeVisible();
}

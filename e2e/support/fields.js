import {expect} from '@playwright/test';
import {findField} from './actions.js';

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await findField(page, label).fill(value);
  }
}

export async function expectFieldValues(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await expect(findField(page, label)).toHaveValue(value);
  }
}

/** Asserts that the field with `label` is marked invalid, and that `expectedText` is shown as a field error. */
export async function expectFieldError(page, label, expectedText) {
  await expect(
    page.getByRole('alert').filter({hasText: expectedText}),
  ).toBeVisible();
  await expect(findField(page, label)).toHaveAttribute('aria-invalid', 'true');
}

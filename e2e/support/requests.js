import {findButton} from './actions.js';

export const findOption = (page, name) => page.getByRole('radio', {name});

/** Locates the button that opens the picker `label`. */
export const findPicker = (page, label) =>
  page.getByRole('button', {name: `${label}:`});

export const findSendButton = page => findButton(page, 'Send request');

export async function chooseOption(page, label, name) {
  await findPicker(page, label).click();
  await findOption(page.getByRole('dialog'), name).click();
}

import {expect} from '@playwright/test';

const MAX_TAB_COUNT = 80;

/** Runs in the page. An input's focus ring is the shadow or outline of its frame. */
function describeFocus(target) {
  const element = document.activeElement;
  const hasOutline = ({outlineStyle, outlineWidth}) =>
    outlineStyle !== 'none' && outlineWidth !== '0px';
  const frameStyle = getComputedStyle(element.parentElement);
  const hasRing = element.matches('input, textarea')
    ? hasOutline(frameStyle) || frameStyle.boxShadow !== 'none'
    : hasOutline(getComputedStyle(element));
  const isShown =
    element.checkVisibility({visibilityProperty: true}) &&
    !element.closest('[aria-hidden="true"]');
  return {
    isTarget: element === target,
    // The body has the focus while it wraps around through the browser's own controls.
    isIndicated: element === document.body || (isShown && hasRing),
    html: element.outerHTML.slice(0, 300),
  };
}

/** Presses Tab until `locator` has the focus, and asserts that each stop is shown and has a focus ring. */
export async function tabTo(locator) {
  await expect(locator).toBeEnabled();
  let focus = await locator.evaluate(describeFocus);
  for (let count = 0; !focus.isTarget && count < MAX_TAB_COUNT; count += 1) {
    await locator.page().keyboard.press('Tab');
    focus = await locator.evaluate(describeFocus);
    expect(focus.isIndicated, `focus indicator of ${focus.html}`).toBe(true);
  }
  await expect(locator).toBeFocused();
}

export async function pressKeyOn(locator, key = 'Enter') {
  await tabTo(locator);
  await locator.page().keyboard.press(key);
}

/** Replaces the text of the field `locator`, which Tab selects. */
export async function typeInto(locator, text) {
  await tabTo(locator);
  await locator.page().keyboard.type(text);
}

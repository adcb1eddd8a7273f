import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {DESKTOP_VIEWPORT, NARROW_VIEWPORT, PHONE_VIEWPORT} from './browser.js';

const LAYOUT_DELAY_MS = 400;

async function saveScreenshots(page, name) {
  const originalViewport = page.viewportSize();
  for (const viewport of [NARROW_VIEWPORT, PHONE_VIEWPORT, DESKTOP_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({path: `screenshots/${name}-${viewport.width}.png`});
  }
  await page.setViewportSize(originalViewport);
}

/**
 * Asserts that the loaded screen has no serious or critical axe-core violation.
 * With SCREENSHOTS=1 it also saves screenshots/<name>-<width>.png at three widths.
 */
export async function checkScreen(page, name) {
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
  if (process.env.SCREENSHOTS) {
    await saveScreenshots(page, name);
  }
  // Polled, because contrast is too low while a toast or sheet fades in.
  await expect
    .poll(
      async () => {
        const {violations} = await new AxeBuilder({page})
          .setLegacyMode()
          .options({resultTypes: ['violations'], iframes: false})
          .analyze();
        return violations
          .filter(({impact}) => impact === 'serious' || impact === 'critical')
          .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
      },
      {message: `axe-core violations on ${name}`, timeout: 30_000},
    )
    .toEqual([]);
}

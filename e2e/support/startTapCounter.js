/** Counts the page's pointer presses from now on. Resolves to a function that reads the count. */
export async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener(
      'pointerdown',
      () => (window.tapCount += 1),
      true,
    );
  });
  return () => page.evaluate(() => window.tapCount);
}

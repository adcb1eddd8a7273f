import {join} from 'node:path';
import {test as baseTest, expect} from '@playwright/test';
import {startEmptyServer, startFixture} from '../../test/support/fixture.js';

const WEB_DIRECTORY = join(import.meta.dirname, '../../dist/web');
// Chromium's own console line for a refused or failed request.
const FAILED_REQUEST_PATTERN =
  /^(Failed to load resource:|WebSocket connection to \S+ failed)/;

function defineServerFixture(startServer) {
  return async ({serverOptions}, provide) => {
    const cleanups = [];
    await provide(
      await startServer(
        {after: cleanup => cleanups.push(cleanup)},
        {config: {webDirectory: WEB_DIRECTORY}, ...serverOptions},
      ),
    );
    await Promise.all(cleanups.map(cleanup => cleanup()));
  };
}

/** Appends the uncaught errors and console errors of all pages of `context` to `errors`. */
function collectErrors(context, errors) {
  context.on('weberror', webError => errors.push(webError.error().stack));
  context.on('console', message => {
    if (
      message.type() === 'error' &&
      !FAILED_REQUEST_PATTERN.test(message.text())
    ) {
      errors.push(message.text());
    }
  });
}

/**
 * Playwright's `test` with a real server per test that serves the production browser build.
 * An uncaught error or a console error fails the test.
 *
 * Fixtures:
 * - fixture: startFixture
 * - emptyFixture: startEmptyServer
 * - createPage(options): a page in a new browser context, for a further user
 */
export const test = baseTest.extend({
  serverOptions: [{}, {option: true}],
  fixture: defineServerFixture(startFixture),
  emptyFixture: defineServerFixture(startEmptyServer),
  context: async ({context}, provide) => {
    const errors = [];
    collectErrors(context, errors);
    await provide(context);
    expect(errors).toEqual([]);
  },
  createPage: async ({browser}, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectErrors(context, errors);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
});

export {expect};

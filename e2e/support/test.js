import {join} from 'node:path';
import {test as baseTest, expect} from '@playwright/test';
import {startEmptyServer, startFixture} from '../../test/support/fixture.js';
import {openApp} from './actions.js';
import {registerUser} from './steps.js';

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
 * - browserErrors: those errors so far; a test that causes one removes it
 * - createPage(options): a page in a new browser context, for a further user
 * - createUserPage(roleLabel, valuesByLabel): createPage for a user who registers on emptyFixture
 */
export const test = baseTest.extend({
  serverOptions: [{}, {option: true}],
  fixture: defineServerFixture(startFixture),
  emptyFixture: defineServerFixture(startEmptyServer),
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  browserErrors: async ({}, provide) => {
    const errors = [];
    await provide(errors);
    expect(errors).toEqual([]);
  },
  context: async ({context, browserErrors}, provide) => {
    collectErrors(context, browserErrors);
    await provide(context);
  },
  createPage: async ({browser, browserErrors}, provide) => {
    const contexts = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectErrors(context, browserErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
  createUserPage: ({createPage, emptyFixture}, provide) =>
    provide(async (roleLabel, valuesByLabel) => {
      const page = await createPage();
      await openApp(page, emptyFixture, null);
      await registerUser(page, roleLabel, valuesByLabel);
      return page;
    }),
});

export {expect};

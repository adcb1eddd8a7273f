import {join} from 'node:path';
import {test as baseTest, expect} from '@playwright/test';
import {startEmptyServer, startFixture} from '../../test/support/fixture.js';

const WEB_DIRECTORY = join(import.meta.dirname, '../../dist/web');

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

/**
 * Playwright's `test` with a real server per test that serves the production browser build:
 * `fixture` is startFixture, and `emptyFixture` is startEmptyServer. An uncaught page error fails the test.
 */
export const test = baseTest.extend({
  serverOptions: [{}, {option: true}],
  fixture: defineServerFixture(startFixture),
  emptyFixture: defineServerFixture(startEmptyServer),
  page: async ({page}, provide) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});

export {expect};

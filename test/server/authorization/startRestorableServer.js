import {join} from 'node:path';
import {createApiClient} from '../../../dev/apiClient.js';
import {createFakeClock} from '../../../dev/server/createFakeClock.js';
import {createFakeMailer} from '../../../dev/server/createFakeMailer.js';
import {buildServer} from '../../../server/app.js';
import {openDatabase} from '../../../server/database/openDatabase.js';

// Any directory with an index.html registers the routes of the browser app.
const WEB_DIRECTORY = join(import.meta.dirname, '../../../web');

/**
 * Builds the real server on an in-memory database that can be reset to a snapshot.
 * `routes` lists every route that Fastify has registered, such as "GET /services/:id".
 */
export async function startRestorableServer() {
  const clock = createFakeClock();
  const mailer = createFakeMailer();
  const server = buildServer({
    database: await openDatabase(':memory:'),
    clock,
    mailer,
    config: {
      publicUrl: 'http://127.0.0.1',
      webDirectory: WEB_DIRECTORY,
      logger: {level: 'error'},
    },
  });
  const routes = [];
  server.addHook('onRoute', ({method, url}) => {
    routes.push(`${method} ${url}`);
  });
  await server.ready();

  const {dependencies} = server;
  const countChanges = () =>
    dependencies.database.prepare('SELECT total_changes()').pluck().get();
  let loaded = {};

  return {
    server,
    clock,
    mailer,
    routes,
    anonymous: createApiClient(request => server.inject(request)),
    createSnapshot: () => dependencies.database.serialize(),

    /** Does nothing if `snapshot` is loaded and no row has been written since. */
    async restoreSnapshot(snapshot) {
      if (snapshot !== loaded.snapshot || countChanges() > loaded.changeCount) {
        dependencies.database.close();
        dependencies.database = await openDatabase(snapshot);
        loaded = {snapshot, changeCount: countChanges()};
      }
    },

    async close() {
      await server.close();
      dependencies.database.close();
    },
  };
}

import {setTimeout} from 'node:timers/promises';
import {buildServer} from '../../server/app.js';
import {createContext} from '../../server/core/context.js';
import {openDatabase} from '../../server/database/openDatabase.js';
import {initializeDefaultAgency} from '../../server/modules/agency/createAgency.js';
import {createFakeClock} from './createFakeClock.js';
import {createFakeMailer} from './createFakeMailer.js';

/** Builds the real server on an empty in-memory database, with a fake clock and mailer. */
export async function createInstance({config, mailer = createFakeMailer()}) {
  const database = await openDatabase(':memory:');
  const clock = createFakeClock();
  const server = buildServer({database, clock, mailer, config});
  const instance = {
    server,
    database,
    clock,
    mailer,
    delayMs: 0,
    /** Freezes the clock at `time` and stops the job timers; null resumes both. */
    setClock(time) {
      clock.setTime(time);
      if (time === null) {
        server.jobs.startTimers();
      } else {
        server.jobs.stopTimers();
      }
    },
    createCoordinatorCode: () =>
      initializeDefaultAgency(createContext(server.dependencies)),
    async close() {
      await server.close();
      database.close();
    },
  };
  // The delay follows the commit, as a slow network's does, so it reproduces a retry after a lost response.
  server.addHook('onSend', async request => {
    if (instance.delayMs > 0 && !request.url.startsWith('/app/')) {
      await setTimeout(instance.delayMs, null, {ref: false});
    }
  });
  await server.ready();
  return instance;
}

import {once} from 'node:events';
import {createServer} from 'node:http';
import {seedDatabase} from '../seed/seedDatabase.js';
import {buildControlServer} from './buildControlServer.js';
import {createInstance} from './createInstance.js';

/**
 * Listens on loopback and passes each request to the /dev routes or to the real
 * server. A reset replaces that server and its database, which also empties its
 * rate-limit counters and closes its sockets.
 *
 * @param options.port 0 selects a free port.
 * @param options.seed Whether to start with the sample data.
 * @param options.now Epoch milliseconds at which to freeze the clock, or null.
 * @param options.config Overrides of the buildServer config.
 * @param options.mailer Replaces the fake mailer.
 */
export async function startDevServer({
  port = 0,
  seed = false,
  now = null,
  config,
  mailer,
} = {}) {
  const listener = createServer().listen(port, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  const devServer = {
    url,
    instance: null,
    async resetInstance(state) {
      const instance = await createInstance({
        config: {publicUrl: url, logger: {level: 'error'}, ...config},
        mailer,
      });
      if (state.seed) {
        await seedDatabase(instance, state.now ?? Date.now());
      }
      instance.setClock(state.now);
      const invitationCode = instance.createCoordinatorCode();
      const previousInstance = devServer.instance;
      devServer.instance = instance;
      await previousInstance?.close();
      return {invitationCode};
    },
    async close() {
      listener.close();
      await devServer.instance.close();
      listener.closeAllConnections();
    },
  };

  const startup = Promise.all([
    buildControlServer(devServer),
    devServer.resetInstance({seed, now}),
  ]);
  for (const eventName of ['request', 'upgrade']) {
    listener.on(eventName, async (request, ...eventArguments) => {
      const [controlServer] = await startup;
      const target = request.url.startsWith('/dev/')
        ? controlServer
        : devServer.instance.server;
      target.server.emit(eventName, request, ...eventArguments);
    });
  }
  const [, {invitationCode}] = await startup.catch(error => {
    // An open listener would keep the process running.
    listener.close();
    throw error;
  });
  return Object.assign(devServer, {invitationCode});
}

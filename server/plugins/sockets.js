import createPlugin from 'fastify-plugin';
import {Server} from 'socket.io';
import {createContext} from '../core/context.js';
import {findSessionActor} from '../modules/accounts/sessions.js';
import {resolveAudience} from '../modules/notifications/resolveAudience.js';

const BATCH_WINDOW_MS = 40;
const MAX_MESSAGE_BYTES = 1024;

/**
 * Sends each connected user a `refetch` event with the topics that changed for them.
 * Signals are batched, and the audience and the session are checked when a batch is sent.
 */
export default createPlugin(async function registerSockets(server) {
  const {dependencies} = server;
  const io = new Server(server.server, {
    serveClient: false,
    transports: ['websocket'],
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });
  const {sockets} = io.of('/');
  let pendingSignals = [];
  let timer = null;

  // Sockets do not extend a session, which would take one commit per idle recipient of a signal.
  function findActor(context, socket) {
    const {token} = socket.handshake.auth;
    return typeof token === 'string' && findSessionActor(context, token);
  }

  function sendSignals(signals) {
    const context = createContext(dependencies);
    const topicsByUserId = resolveAudience(context, signals);
    for (const socket of sockets.values()) {
      const topics = topicsByUserId.get(socket.data.userId);
      if (topics && findActor(context, socket)) {
        socket.emit('refetch', [...topics]);
      } else if (topics) {
        socket.disconnect(true);
      }
    }
  }

  function flushSignals() {
    const signals = pendingSignals;
    pendingSignals = [];
    timer = null;
    try {
      sendSignals(signals);
    } catch (error) {
      server.log.error(
        {err: error, signalCount: signals.length},
        'Sending signals failed',
      );
    }
  }

  io.use((socket, next) => {
    try {
      socket.data.userId = findActor(createContext(dependencies), socket)?.id;
    } catch (error) {
      server.log.error({err: error}, 'Socket authentication failed');
    }
    next(socket.data.userId ? undefined : new Error('unauthenticated'));
  });

  dependencies.emitter.on('signals', signals => {
    if (sockets.size > 0) {
      pendingSignals = pendingSignals.concat(signals);
      timer ??= setTimeout(flushSignals, BATCH_WINDOW_MS);
    }
  });

  // Closing the engine drops the transports, so clients reconnect to the next process.
  server.addHook('preClose', async () => {
    clearTimeout(timer);
    io.engine.close();
  });
});

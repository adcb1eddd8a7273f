import {io} from 'socket.io-client';

/** Connects a socket with the token of `account`. Resolves to `{socket, events}`; `events` collects each event's payload. */
export function connectSocket(testContext, url, account) {
  const socket = io(url, {
    auth: {token: account.token},
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  testContext.after(() => socket.disconnect());
  const events = [];
  socket.onAny((name, payload) => events.push(payload));
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve({socket, events}));
    socket.once('connect_error', reject);
  });
}

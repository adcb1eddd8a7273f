import {once} from 'node:events';
import {createServer} from 'node:http';

/** Starts a loopback server whose requests the test answers: `receiveRequest()` resolves to the next `[request, response]`. */
export async function startHttpServer() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    receiveRequest: () => once(server, 'request'),
    stop: () => server.close().closeAllConnections(),
  };
}

import {waitFor} from '@testing-library/react-native';
import {createNetwork} from '~native/network';
import {setConnected} from './support/nativeModules';
import {startHttpServer} from './support/startHttpServer';

let server;
beforeAll(async () => {
  server = await startHttpServer();
});
afterAll(() => {
  setConnected(false);
  server.stop();
});

test('the status is online while /health is unknown, and offline when it fails or the device disconnects', async () => {
  const listener = jest.fn();
  createNetwork(server.url).subscribe(listener);

  const [request, response] = await server.receiveRequest();
  expect(request.url).toBe('/health');
  expect(listener).toHaveBeenLastCalledWith(true);

  response.writeHead(502).end();
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(false));

  setConnected(true);
  expect(listener).toHaveBeenLastCalledWith(true);
  setConnected(false);
  expect(listener).toHaveBeenLastCalledWith(false);
});

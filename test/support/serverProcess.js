import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {createApiClient, createHttpTransport} from '../../dev/apiClient.js';
import {waitUntil} from './waitUntil.js';

const SERVER_MAIN = join(import.meta.dirname, '../../server/main.js');

/**
 * Starts the production entry point as a child process on a free loopback port.
 * It runs in the directory of `databasePath`, so it reads no .env file of the project.
 *
 * @param options.environment Further environment variables.
 * @param options.command The executable and the arguments before the script.
 * @param options.script Replaces the production entry point.
 */
export async function startServerProcess(databasePath, options = {}) {
  const {
    environment,
    command = [process.execPath],
    script = SERVER_MAIN,
  } = options;
  const child = spawn(command[0], [...command.slice(1), script], {
    cwd: join(databasePath, '..'),
    env: {
      PATH: process.env.PATH,
      DATABASE_PATH: databasePath,
      PORT: '0',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  let output = '';
  let isClosed = false;
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }
  const closing = once(child, 'close').finally(() => (isClosed = true));
  const findUrl = () => /listening at (http:[^"\s]+)/.exec(output)?.[1];
  await waitUntil(() => findUrl() || isClosed, 120_000);
  if (isClosed) {
    throw new Error(
      `Server exited at start: exitCode=${child.exitCode}, output=${output}`,
    );
  }
  const anonymous = createApiClient(createHttpTransport(findUrl()));
  return {
    child,
    url: findUrl(),
    anonymous,
    invitationCode: /"invitationCode":"([^"]+)"/.exec(output)?.[1],
    getOutput: () => output,
    /** Returns `account` as a client of this process. */
    connectAccount: account => ({
      ...account,
      ...anonymous.cloneWithToken(account.token),
    }),
    /** Sends `signal` and resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closing)[0];
    },
  };
}

import {fork} from 'node:child_process';
import {once} from 'node:events';
import {createApiClient, createHttpTransport} from '../../../dev/apiClient';
import {createBaseData} from '../../../dev/seed/createBaseData';

/** Starts the dev server in a child process, because Jest cannot load its ES modules. */
export async function startServer() {
  const child = fork(require.resolve('./serverMain.js'));
  const [url] = await once(child, 'message');
  const anonymous = createApiClient(createHttpTransport(url));
  return {
    url,
    /** Empties the server, freezes its clock at `now`, and resolves to the result of createBaseData. */
    async resetData(now) {
      const {invitationCode} = await anonymous.post('/dev/reset', {
        seed: false,
        now,
      });
      return createBaseData(anonymous, invitationCode);
    },
    async stop() {
      child.kill();
      await once(child, 'exit');
    },
  };
}

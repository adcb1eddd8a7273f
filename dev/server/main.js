/** Dev entry point of the server: in-memory database, sample data and the /dev routes. */
import {ROLE_LABELS} from '../../domain/labels.js';
import {LOGINS, PASSWORD} from '../logins.js';
import {API_PORT, APP_PORT} from '../ports.js';
import {startDevServer} from './startDevServer.js';

const {url} = await startDevServer({
  port: API_PORT,
  seed: true,
  config: {publicUrl: `http://127.0.0.1:${APP_PORT}`},
});

console.log(
  `\n  Dev API: ${url}\n  Test logins, with the password ${PASSWORD}:`,
);
for (const {role, email} of Object.values(LOGINS)) {
  console.log(`    ${ROLE_LABELS[role].padEnd(20)}${email}`);
}

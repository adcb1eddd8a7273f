/** Production entry point: reads the settings, creates the adapters and listens. */
import {mkdirSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {buildServer} from './app.js';
import {createContext} from './core/context.js';
import {createSmtpMailer} from './createSmtpMailer.js';
import {openDatabase} from './database/openDatabase.js';
import {startCheckpoints} from './database/startCheckpoints.js';
import {initializeDefaultAgency} from './modules/agency/createAgency.js';
import {readSettings} from './settings.js';

const OWNER_ONLY_UMASK = 0o077;

async function startServer(settings) {
  process.umask(OWNER_ONLY_UMASK);
  mkdirSync(dirname(settings.DATABASE_PATH), {recursive: true});
  const database = await openDatabase(settings.DATABASE_PATH);
  const server = buildServer({
    database,
    clock: {getTime: Date.now},
    mailer: settings.SMTP_URL
      ? createSmtpMailer({url: settings.SMTP_URL, from: settings.MAIL_FROM})
      : null,
    config: {
      logger: {level: settings.LOG_LEVEL},
      publicUrl: settings.PUBLIC_URL,
      trustProxy: settings.TRUST_PROXY,
      webDirectory: join(import.meta.dirname, '../dist/web'),
    },
  });
  const stopCheckpoints = startCheckpoints(database, server.log);
  await server.ready();

  const invitationCode = initializeDefaultAgency(
    createContext(server.dependencies),
  );
  if (invitationCode) {
    server.log.warn(
      {invitationCode},
      `No coordinator yet. Register as an agency coordinator with invitation code ${invitationCode}`,
    );
  }

  // close() waits for the requests and jobs in flight. npm forwards a signal that the terminal also delivers, so it can arrive twice.
  let shutdown;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      shutdown ??= server
        .close()
        .then(stopCheckpoints)
        .then(() => database.close());
    });
  }
  await server.listen({host: settings.HOST, port: settings.PORT});
  server.jobs.startTimers();
}

try {
  await startServer(readSettings());
} catch (error) {
  console.error(`Server did not start: ${error.message}`);
  process.exit(1);
}

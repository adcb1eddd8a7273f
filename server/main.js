/** Production entry point. */
import {mkdirSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {buildServer} from './app.js';
import {createContext} from './core/context.js';
import {openDatabase} from './database/openDatabase.js';
import {initializeDefaultAgency} from './modules/agency/createAgency.js';

const {
  DATABASE_PATH = 'data/curashift.sqlite',
  HOST = '127.0.0.1',
  PORT = '3000',
} = process.env;

mkdirSync(dirname(DATABASE_PATH), {recursive: true});
const server = buildServer({
  database: await openDatabase(DATABASE_PATH),
  clock: {getTime: Date.now},
  mailer: null,
  config: {
    logger: true,
    webDirectory: join(import.meta.dirname, '../dist/web'),
  },
});
await server.ready();
const invitationCode = initializeDefaultAgency(
  createContext(server.dependencies),
);
if (invitationCode) {
  server.log.info(
    `Invitation code for the first coordinator: ${invitationCode}`,
  );
}
await server.listen({host: HOST, port: Number(PORT)});
server.jobs.startTimers();

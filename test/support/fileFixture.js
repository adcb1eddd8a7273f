import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import Database from 'better-sqlite3';
import {TIME_ZONE} from '../../dev/logins.js';
import {addDays} from '../../domain/dates.js';
import {getLocalDate} from '../../domain/time.js';
import {startFixture} from './fixture.js';
import {startServerProcess} from './serverProcess.js';

/** Returns the date `dayOffset` days from today. A production process reads the system clock. */
export const getRelativeDate = dayOffset =>
  addDays(getLocalDate(Date.now(), TIME_ZONE), dayOffset);

/** Reserves a database path in a temporary directory. The test's end kills the processes started on it and removes it. */
export function createDatabaseFile(testContext) {
  const directory = mkdtempSync(join(tmpdir(), 'curashift-'));
  const databasePath = join(directory, 'curashift.sqlite');
  const processes = [];
  testContext.after(async () => {
    await Promise.all(
      processes.map(serverProcess => serverProcess.stop('SIGKILL')),
    );
    rmSync(directory, {recursive: true});
  });
  return {
    directory,
    databasePath,
    async startProcess(options) {
      const serverProcess = await startServerProcess(databasePath, options);
      processes.push(serverProcess);
      return serverProcess;
    },
    /** Runs `sql` on a new connection to the file and returns its rows. */
    queryFile(sql) {
      const database = new Database(databasePath);
      const rows = database.prepare(sql).all();
      database.close();
      return rows;
    },
  };
}

/** startFixture with its clock 10 days back, and createDatabaseFile. `saveFile()` copies the in-memory data to the file. */
export async function startFileFixture(testContext) {
  const fixture = await startFixture(testContext, {
    now: getRelativeDate(-10),
    mailer: null,
  });
  const file = createDatabaseFile(testContext);
  return {
    ...fixture,
    ...file,
    saveFile: () => fixture.database.backup(file.databasePath),
  };
}

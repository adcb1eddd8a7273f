import {join} from 'node:path';
import Database from 'better-sqlite3';
import Postgrator from 'postgrator';
import {getStartOfDate} from '../../domain/time.js';

export const MIGRATION_DIRECTORY = join(import.meta.dirname, 'migrations');
const BUSY_TIMEOUT_MS = 5000;
const CACHE_SIZE_KIB = 48 * 1024;

/** Applies all pending migrations in one transaction, so a failure leaves the previous schema. */
export async function migrateDatabase(database, migrationDirectory) {
  const postgrator = new Postgrator({
    driver: 'sqlite3',
    migrationPattern: `${migrationDirectory}/*.sql`,
    newline: 'LF',
    execQuery: async sql => {
      const statement = database.prepare(sql);
      if (statement.reader) {
        return {rows: statement.all()};
      }
      statement.run();
      return {rows: []};
    },
    execSqlScript: async sql => database.exec(sql),
  });
  database.exec('BEGIN IMMEDIATE');
  try {
    const databaseVersion = await postgrator.getDatabaseVersion();
    const supportedVersion = await postgrator.getMaxVersion();
    if (databaseVersion > supportedVersion) {
      throw new Error(
        `Database schema is newer than this release: databaseVersion=${databaseVersion}, supportedVersion=${supportedVersion}`,
      );
    }
    await postgrator.migrate();
    database.exec('COMMIT');
  } finally {
    if (database.inTransaction) {
      database.exec('ROLLBACK');
    }
  }
}

/** Opens and migrates the SQLite database at `path`, which may be ":memory:". */
export async function openDatabase(path) {
  const database = new Database(path, {timeout: BUSY_TIMEOUT_MS});
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Overwrites deleted content, so that erased personal data does not stay in free pages.
  database.pragma('secure_delete = ON');
  // A statement with triggers keeps a journal, which would otherwise spill to a temporary file.
  database.pragma('temp_store = MEMORY');
  database.pragma(`cache_size = -${CACHE_SIZE_KIB}`);
  database.function('start_of_date', {deterministic: true}, getStartOfDate);
  await migrateDatabase(database, MIGRATION_DIRECTORY);
  return database;
}

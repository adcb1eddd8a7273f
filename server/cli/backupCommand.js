import {existsSync} from 'node:fs';
import {rm, writeFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import Database from 'better-sqlite3';
import * as z from 'zod';

// A write by another process restarts a backup between two steps, so all pages are copied in one.
const PAGES_PER_STEP = 2 ** 31 - 1;

async function backUpDatabase(databasePath, {output}) {
  const outputPath = resolve(output);
  if (existsSync(outputPath)) {
    throw new Error(
      `Refusing to overwrite an existing file: output=${outputPath}`,
    );
  }
  // Not openDatabase, which would migrate the database that is backed up before an upgrade.
  const database = new Database(databasePath, {fileMustExist: true});
  await writeFile(outputPath, '', {flag: 'wx', mode: 0o600});
  try {
    await database.backup(outputPath, {progress: () => PAGES_PER_STEP});
  } catch (error) {
    await rm(outputPath, {force: true});
    throw error;
  } finally {
    database.close();
  }
  return [`Backup written to ${outputPath}`];
}

export const BACKUP_COMMAND = {
  usage: '--output <file>',
  description:
    'Copies the database, PDFs included, to a new file that only its owner can read.',
  schema: z.object({output: z.string().trim().min(1)}),
  run: backUpDatabase,
};

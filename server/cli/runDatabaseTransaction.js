import {EventEmitter} from 'node:events';
import {createContext, runTransaction} from '../core/context.js';
import {openDatabase} from '../database/openDatabase.js';

/** Opens `databasePath`, runs `callback(context)` in one transaction, and closes the database. */
export async function runDatabaseTransaction(databasePath, callback) {
  const database = await openDatabase(databasePath);
  const context = createContext({
    database,
    clock: {getTime: Date.now},
    emitter: new EventEmitter(),
  });
  try {
    return runTransaction(context, () => callback(context));
  } finally {
    database.close();
  }
}

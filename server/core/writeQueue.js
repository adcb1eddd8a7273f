import {createContext, runTransaction} from './context.js';

// Bounds how long one transaction blocks the event loop.
const MAX_BATCH_SIZE = 16;

/**
 * Returns `queueWrite(context, callback)`, which resolves to the result of the synchronous `callback`
 * once it is committed. Writes that arrive in one turn of the event loop share a transaction, and so
 * one fsync. Each runs in its own savepoint, so one that throws changes nothing and affects no other.
 */
export function createWriteQueue(dependencies) {
  const pendingWrites = [];

  /** Returns the function that settles the write's promise. */
  function applyWrite(batchContext, {context, callback, resolve, reject}) {
    const {database} = batchContext;
    try {
      // Inside a transaction, this is a savepoint.
      const result = database.transaction(callback)();
      context.signals.forEach(signal => batchContext.signals.push(signal));
      return () => resolve(result);
    } catch (error) {
      // After an I/O error or a full disk, SQLite has rolled back the whole transaction.
      if (!database.inTransaction) {
        throw error;
      }
      return () => reject(error);
    }
  }

  function commitBatch() {
    const writes = pendingWrites.splice(0, MAX_BATCH_SIZE);
    if (pendingWrites.length > 0) {
      setImmediate(commitBatch);
    }
    const batchContext = createContext(dependencies);
    try {
      runTransaction(batchContext, () =>
        writes.map(write => applyWrite(batchContext, write)),
      ).forEach(settleWrite => settleWrite());
    } catch (error) {
      writes.forEach(({reject}) => reject(error));
    }
  }

  return function queueWrite(context, callback) {
    return new Promise((resolve, reject) => {
      if (pendingWrites.length === 0) {
        setImmediate(commitBatch);
      }
      pendingWrites.push({context, callback, resolve, reject});
    });
  };
}

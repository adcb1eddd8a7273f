import {join} from 'node:path';
import {Worker} from 'node:worker_threads';

const MAX_FRAME_COUNT = 4000;
// Above MAX_FRAME_COUNT pages, so that the file is not truncated and regrown in every cycle.
const MAX_WAL_BYTES = 24 * 2 ** 20;

/**
 * Copies the write-ahead log to the database file on a worker thread, so that no request waits for it.
 * Commits are still synced before they return. If the thread falls behind or fails, `database` runs
 * the checkpoint itself at MAX_FRAME_COUNT. Returns an async function that stops the thread.
 */
export function startCheckpoints(database, log) {
  database.pragma(`wal_autocheckpoint = ${MAX_FRAME_COUNT}`);
  database.pragma(`journal_size_limit = ${MAX_WAL_BYTES}`);
  const worker = new Worker(join(import.meta.dirname, 'checkpointWorker.js'), {
    workerData: {path: database.name},
  });
  const exit = new Promise(resolve => worker.once('exit', resolve));
  worker.on('error', error =>
    log.error({err: error}, 'Checkpoint thread failed'),
  );
  return () => {
    worker.postMessage('stop');
    return exit;
  };
}

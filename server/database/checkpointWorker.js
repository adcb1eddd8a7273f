/** The entry point of the checkpoint thread. See startCheckpoints. */
import {parentPort, workerData} from 'node:worker_threads';
import Database from 'better-sqlite3';

const POLL_INTERVAL_MS = 50;
const MIN_FRAME_COUNT = 1000;

const database = new Database(workerData.path);
database.pragma('synchronous = FULL');

const timer = setInterval(() => {
  const [{log: frameCount}] = database.pragma('wal_checkpoint(NOOP)');
  if (frameCount >= MIN_FRAME_COUNT) {
    database.pragma('wal_checkpoint(PASSIVE)');
  }
}, POLL_INTERVAL_MS);

parentPort.once('message', () => {
  clearInterval(timer);
  database.close();
});

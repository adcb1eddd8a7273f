import assert from 'node:assert/strict';
import {EventEmitter} from 'node:events';
import {test} from 'node:test';
import Database from 'better-sqlite3';
import {createContext, queueSignal} from '../../../server/core/context.js';
import {createWriteQueue} from '../../../server/core/writeQueue.js';

/** Queues one write per SQL script at once. Each also queues a signal with its index. */
async function runWrites(scripts) {
  const database = new Database(':memory:').exec(
    'CREATE TABLE items (id INTEGER PRIMARY KEY, parent_id INTEGER REFERENCES items DEFERRABLE INITIALLY DEFERRED)',
  );
  const signalBatches = [];
  const emitter = new EventEmitter().on('signals', signals =>
    signalBatches.push(signals.map(({index}) => index)),
  );
  const dependencies = {database, emitter, clock: {getTime: Date.now}};
  const queueWrite = createWriteQueue(dependencies);
  const outcomes = await Promise.allSettled(
    scripts.map((script, index) => {
      const context = createContext(dependencies);
      return queueWrite(context, () => {
        queueSignal(context, {index});
        database.exec(script);
      });
    }),
  );
  return {
    statuses: outcomes.map(({status}) => status),
    ids: database.prepare('SELECT id FROM items').pluck().all(),
    signalBatches,
  };
}

const buildInsert = id => `INSERT INTO items (id) VALUES (${id});`;

test('a write that throws is rolled back alone, and the others share one commit', async () => {
  assert.deepEqual(
    await runWrites([
      buildInsert(1),
      buildInsert(2) + buildInsert(1),
      buildInsert(3),
    ]),
    {
      statuses: ['fulfilled', 'rejected', 'fulfilled'],
      ids: [1, 3],
      signalBatches: [[0, 2]],
    },
  );
});

for (const [cause, script] of [
  [
    'SQLite rolls back the transaction',
    'INSERT OR ROLLBACK INTO items (id) VALUES (1)',
  ],
  ['the commit fails', 'INSERT INTO items VALUES (2, 99)'],
]) {
  test(`no write of a batch is acknowledged when ${cause}`, async () => {
    assert.deepEqual(
      await runWrites([buildInsert(1), script, buildInsert(3)]),
      {
        statuses: ['rejected', 'rejected', 'rejected'],
        ids: [],
        signalBatches: [],
      },
    );
  });
}

test('writes beyond the batch size commit in later batches, in order', async () => {
  const expectedIds = Array.from({length: 40}, (_, index) => index);

  const {ids, signalBatches} = await runWrites(expectedIds.map(buildInsert));

  assert.deepEqual(ids, expectedIds);
  assert.deepEqual(signalBatches.flat(), expectedIds);
  assert.equal(signalBatches.length, 3);
});

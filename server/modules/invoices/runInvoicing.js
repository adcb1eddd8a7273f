import {setTimeout} from 'node:timers/promises';
import {runTransaction} from '../../core/context.js';
import {
  executeStatement,
  selectRow,
  selectValue,
} from '../../database/statements.js';
import {createBillingContext} from './billingContext.js';
import {DRAFT_KEY_COLUMNS, DRAFT_KEY_CONDITION, loadDraft} from './drafts.js';
import {listDraftHolds, notifyAboutHold} from './holds.js';
import {issueInvoices} from './issueInvoices.js';

// A batch blocks the event loop and holds the write lock; the pause lets requests and other processes in.
const BATCH_DURATION_MS = 14;
const BATCH_PAUSE_MS = 1;
const INITIAL_KEY = {periodStart: '', issuerId: '', recipientId: ''};
const RUN_CONDITION = `b.agency_id = @agencyId AND b.period_start < coalesce(@cutoffDate, '9999')`;

/** Returns the id of the progress row. Processes that start the same weekly run share one row. */
function startRun(context, options) {
  return selectValue(
    context,
    `INSERT INTO invoice_runs (agency_id, cutoff_date, updated_at, draft_count)
     VALUES (@agencyId, @cutoffDate, @now, (SELECT count(*) FROM (
       SELECT DISTINCT ${DRAFT_KEY_COLUMNS} FROM unbilled_timesheets b WHERE ${RUN_CONDITION})))
     ON CONFLICT DO UPDATE SET updated_at = @now RETURNING id`,
    options,
  );
}

function findNextKey(context, {agencyId, cutoffDate, lastKey}) {
  return selectRow(
    context,
    `SELECT ${DRAFT_KEY_COLUMNS} FROM unbilled_timesheets b
     WHERE ${RUN_CONDITION} AND (${DRAFT_KEY_COLUMNS}) > (@periodStart, @issuerId, @recipientId)
     ORDER BY ${DRAFT_KEY_COLUMNS} LIMIT 1`,
    {agencyId, cutoffDate, ...lastKey},
  );
}

function holdDraft(context, key, holds) {
  holds.forEach(hold => notifyAboutHold(context, hold));
  return {...key, reasons: holds.map(hold => hold.reason)};
}

/**
 * Yields the drafts after `run.lastKey` that are not held, for BATCH_DURATION_MS, and removes their
 * unbilled rows. They are read under the write lock, so overlapping runs cannot both issue one.
 */
function* dequeueDrafts(context, run) {
  const deadline = performance.now() + BATCH_DURATION_MS;
  do {
    const key = findNextKey(context, run);
    run.lastKey = key;
    if (!key) {
      return;
    }
    const holds = run.includeIncomplete ? [] : listDraftHolds(context, key);
    if (holds.length > 0) {
      run.skipped.push(holdDraft(context, key, holds));
    } else {
      const draft = loadDraft(context, key);
      executeStatement(
        context,
        `DELETE FROM unbilled_timesheets AS b WHERE ${DRAFT_KEY_CONDITION}`,
        {agencyId: run.agencyId, ...key},
      );
      yield draft;
    }
  } while (performance.now() < deadline);
}

function processBatch(context, run) {
  const invoices = issueInvoices(context, 'issue', dequeueDrafts(context, run));
  run.issuedCount += invoices.length;
  executeStatement(
    context,
    `UPDATE invoice_runs SET issued_count = issued_count + @invoiceCount, held_count = @heldCount,
       updated_at = @now, is_finished = is_finished OR @isFinished
     WHERE id = @id`,
    {
      id: run.id,
      invoiceCount: invoices.length,
      heldCount: run.skipped.length,
      isFinished: Number(!run.lastKey),
    },
  );
}

/**
 * Issues the drafts of an agency, oldest week first, in one transaction per batch.
 * Resolves to `{issuedCount, skipped}` after the last commit. A job's run stops, unfinished, at shutdown.
 *
 * @param options.cutoffDate Only weeks that start before this date; all weeks by default.
 * @param options.includeIncomplete Also issues held drafts.
 */
export async function runInvoicing(context, options) {
  const {
    agencyId = context.actor.agencyId,
    cutoffDate = null,
    includeIncomplete,
  } = options;
  const run = {
    id: runTransaction(context, () =>
      startRun(context, {agencyId, cutoffDate}),
    ),
    agencyId,
    cutoffDate,
    includeIncomplete,
    lastKey: INITIAL_KEY,
    issuedCount: 0,
    skipped: [],
  };
  while (run.lastKey && !context.shutdownSignal?.aborted) {
    await setTimeout(BATCH_PAUSE_MS);
    runTransaction(context, () => {
      // Read under the write lock, so that issue dates never decrease within a series.
      const now = context.clock.getTime();
      processBatch(createBillingContext({...context, now}, agencyId), run);
    });
  }
  return {issuedCount: run.issuedCount, skipped: run.skipped};
}

import {LIMITS} from '../../../domain/constants.js';
import {formatHundredths} from '../../../domain/money.js';
import {formatInstant} from '../../../domain/time.js';
import {selectRow, selectRows} from '../../database/statements.js';
import {createBillingContext} from './billingContext.js';
import {DRAFT_KEY_COLUMNS} from './drafts.js';
import {listDraftHolds, listHolds} from './holds.js';
import {listIncompleteProviderIds} from './parties.js';

// An unfinished run without a commit for this long has been interrupted.
const RUN_TIMEOUT_MS = 15_000;

/** Counts and sums (without VAT) what an on-demand run would issue and hold, and lists the holds by party. */
export function previewRun(baseContext) {
  const context = createBillingContext(baseContext);
  const drafts = selectRows(
    context,
    `SELECT b.issuer_id, b.recipient_id, sum(b.amount_cents) AS amount_cents FROM unbilled_timesheets b
     WHERE b.agency_id = @actorAgencyId GROUP BY ${DRAFT_KEY_COLUMNS}`,
  );
  // Only these issuers can cause a hold, so the others are not loaded.
  const issuerIds = new Set([
    context.agency.id,
    ...listIncompleteProviderIds(context),
  ]);
  const ready = {count: 0, amountCents: 0};
  const held = {count: 0, amountCents: 0};
  const holdsByKey = new Map();
  for (const draft of drafts) {
    const holds = issuerIds.has(draft.issuerId)
      ? listDraftHolds(context, draft)
      : listHolds(context.getRecipient(draft.recipientId));
    const totals = holds.length > 0 ? held : ready;
    totals.count += 1;
    totals.amountCents += draft.amountCents;
    for (const {party, cause, reason} of holds) {
      const key = `${party.id}:${cause}`;
      const draftCount = (holdsByKey.get(key)?.draftCount ?? 0) + 1;
      holdsByKey.set(key, {
        partyId: party.id,
        partyType: party.kind,
        reason,
        draftCount,
      });
    }
  }
  return {
    readyCount: ready.count,
    readyAmount: formatHundredths(ready.amountCents),
    heldCount: held.count,
    heldAmount: formatHundredths(held.amountCents),
    holdCount: holdsByKey.size,
    holds: [...holdsByKey.values()].slice(0, LIMITS.defaultPageSize),
  };
}

/** Returns `{run}`: the progress of the agency's latest run, or null before the first. */
export function readLatestRun(context) {
  const row = selectRow(
    context,
    'SELECT * FROM invoice_runs WHERE agency_id = @actorAgencyId ORDER BY id DESC LIMIT 1',
  );
  return {
    run: row
      ? {
          isRunning:
            !row.isFinished && context.now - row.updatedAt < RUN_TIMEOUT_MS,
          isFinished: row.isFinished,
          draftCount: row.draftCount,
          issuedCount: row.issuedCount,
          heldCount: row.heldCount,
          updatedAt: formatInstant(row.updatedAt, context.actor.timeZone),
        }
      : null,
  };
}

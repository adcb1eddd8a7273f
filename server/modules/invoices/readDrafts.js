import {calculateInvoiceTotals} from '../../../domain/billing.js';
import {PRIVATE_CLIENT_LABEL} from '../../../domain/labels.js';
import {requireFound} from '../../core/errors.js';
import {selectPage} from '../../database/pagination.js';
import {selectRow, selectValues} from '../../database/statements.js';
import {buildDraftHeader, DRAFT_KEY_CONDITION, loadDraft} from './drafts.js';
import {listHolds} from './holds.js';
import {listIssuerNames} from './parties.js';
import {presentInvoice, presentInvoiceDetail} from './presentInvoice.js';
import {buildOwnerPredicate} from './queries.js';
import {buildSearchText, listSearchTerms} from './search.js';

const DRAFT_ID_PREFIX = 'draft';
const PARTY_COLUMNS = {
  agency: 'b.agency_id',
  provider: 'b.issuer_id',
  institution_admin: 'b.recipient_id',
  client: 'b.recipient_id',
};

/** Returns the SQL condition that `actor` reads the unbilled_timesheets row `b`. */
export function buildUnbilledPredicate(actor) {
  return actor.role === 'planner'
    ? `b.recipient_id = @actorInstitutionId AND ${buildOwnerPredicate(actor, 'b.unit_id')}`
    : buildOwnerPredicate(actor, PARTY_COLUMNS[actor.role]);
}

/** A provider reads a client's name and address on the issued invoice only. */
function getVisibleRecipient(context, id) {
  const party = context.getRecipient(id);
  return context.actor.role === 'provider' && party.kind === 'client'
    ? {...party, details: {name: PRIVATE_CLIENT_LABEL}}
    : party;
}

function buildVisibleFields(context, {periodStart, issuerId, recipientId}) {
  const recipient = getVisibleRecipient(context, recipientId);
  return {
    id: [DRAFT_ID_PREFIX, periodStart, issuerId, recipientId].join('_'),
    recipient: recipient.details,
    holdReasons: listHolds(context.getIssuer(issuerId), recipient).map(
      hold => hold.reason,
    ),
  };
}

/** Returns `{amountCents, isPartial}` of the lines that the actor reads; undefined if there are none. */
function findVisibleSum(context, key) {
  const predicate = buildUnbilledPredicate(context.actor);
  return selectRow(
    context,
    `SELECT sum(b.amount_cents) FILTER (WHERE ${predicate}) AS amount_cents, NOT min(${predicate}) AS is_partial
     FROM unbilled_timesheets b WHERE ${DRAFT_KEY_CONDITION} HAVING max(${predicate})`,
    {...key, agencyId: context.agency.id},
  );
}

function presentDraft(context, key) {
  const header = buildDraftHeader(context, key);
  const sum = findVisibleSum(context, key);
  const draft = {
    ...header,
    ...calculateInvoiceTotals([sum], header.vatRateHundredths),
    ...buildVisibleFields(context, key),
  };
  return presentInvoice(context, draft, sum.isPartial ? sum.amountCents : null);
}

/** Returns, for each of `terms`, the JSON array of the parties of the actor's drafts whose name contains it. */
function listTermMatches(context, terms) {
  const buildIdSelect = column =>
    `SELECT DISTINCT ${column} FROM unbilled_timesheets b WHERE ${buildUnbilledPredicate(context.actor)}`;
  const parties = [
    ...listIssuerNames(context, buildIdSelect('b.issuer_id')),
    ...selectValues(context, buildIdSelect('b.recipient_id')).map(id => ({
      id,
      name: getVisibleRecipient(context, id).details.name,
    })),
  ].map(({id, name}) => ({id, text: buildSearchText([name])}));
  return terms.map(term =>
    JSON.stringify(
      parties.filter(({text}) => text.includes(term)).map(({id}) => id),
    ),
  );
}

/** Lists drafts, latest week first. They have no issue date, so `from` and `to` compare with their week. */
function selectDraftPage(context, filter) {
  const terms = listSearchTerms(filter.search);
  const matches = terms.length > 0 ? listTermMatches(context, terms) : [];
  const query = {
    select:
      'SELECT DISTINCT b.period_start, b.issuer_id, b.recipient_id FROM unbilled_timesheets b',
    conditions: [
      buildUnbilledPredicate(context.actor),
      filter.from && "b.period_start >= date(@from, '-6 days')",
      filter.to && 'b.period_start <= @to',
      ...matches.map(
        (_, index) =>
          `+b.issuer_id IN (SELECT value FROM json_each(@match${index}))
           OR +b.recipient_id IN (SELECT value FROM json_each(@match${index}))`,
      ),
    ],
    orderBy: {
      periodStart: 'b.period_start',
      issuerId: 'b.issuer_id',
      recipientId: 'b.recipient_id',
    },
    isDescending: true,
    presentRow: presentDraft,
  };
  return selectPage(context, query, {
    ...filter,
    ...Object.fromEntries(matches.map((ids, index) => [`match${index}`, ids])),
  });
}

export function isDraftId(id) {
  return id.startsWith(DRAFT_ID_PREFIX);
}

function selectDraft(context, id) {
  const [, periodStart, issuerId, recipientId] = id.split('_');
  const key = {periodStart, issuerId, recipientId};
  const {isPartial} = requireFound(findVisibleSum(context, key), 'draft');
  return presentInvoiceDetail(context, {
    ...loadDraft(context, key, buildUnbilledPredicate(context.actor)),
    ...buildVisibleFields(context, key),
    isPartial,
  });
}

/** Runs `read` in a read transaction, because another process can issue a draft between two of its queries. */
function wrapInSnapshot(read) {
  return (context, input) => context.database.transaction(read)(context, input);
}

export const listDrafts = wrapInSnapshot(selectDraftPage);
export const readDraft = wrapInSnapshot(selectDraft);

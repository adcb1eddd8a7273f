/**
 * Invoice search, on a trigram index. A term matches any part of a word. Indexed words
 * follow two spaces, so a shorter term, padded to a trigram, matches the start of a word.
 */
import {normalizeSearchText} from '../../../domain/text.js';
import {selectRow, selectValues} from '../../database/statements.js';

const TRIGRAM_LENGTH = 3;
const MAX_MATCH_COUNT = 1500;
const MATCH_SELECT =
  'SELECT invoice_id FROM invoice_search WHERE invoice_search MATCH @query';

function splitWords(text) {
  return normalizeSearchText(text).split(/\s+/).filter(Boolean);
}

export function buildSearchText(values) {
  return `  ${splitWords(values.join(' ')).join('  ')}`;
}

/** Returns the substrings that a text from buildSearchText must all contain to match `search`. */
export function listSearchTerms(search = '') {
  return splitWords(search).map(word => word.padStart(TRIGRAM_LENGTH));
}

/**
 * Returns `{ids}` of the invoices that contain all `terms`. If those are too many to sort, it returns
 * `{from, to}`, which encloses their issue dates in any time zone: such frequent terms fill a page
 * quickly when that part of the ledger is read in list order.
 */
export function findMatches(context, terms) {
  const query = terms.map(term => `"${term.replaceAll('"', '""')}"`).join(' ');
  const ids = selectValues(
    context,
    `${MATCH_SELECT} ORDER BY rowid LIMIT ${MAX_MATCH_COUNT}`,
    {query},
  );
  if (ids.length < MAX_MATCH_COUNT) {
    return {ids};
  }
  return selectRow(
    context,
    `SELECT date(min(issue_date), '-1 day') AS "from", date(max(issue_date), '+1 day') AS "to" FROM invoices
     WHERE id IN (@firstId, (${MATCH_SELECT} ORDER BY rowid DESC LIMIT 1))`,
    {query, firstId: ids[0]},
  );
}

/**
 * Invoice search, on a trigram index. A term matches any part of a word. Indexed words
 * follow two spaces, so a shorter term, padded to a trigram, matches the start of a word.
 */
import {normalizeSearchText} from '../../../domain/text.js';
import {
  selectRow,
  selectValue,
  selectValues,
} from '../../database/statements.js';

const TRIGRAM_LENGTH = 3;
const MAX_MATCH_COUNT = 1500;
const MATCH_CLAUSE = 'FROM invoice_search WHERE invoice_search MATCH @query';
const MATCH_SELECT = `SELECT invoice_id ${MATCH_CLAUSE}`;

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
  // Counting reads only the index, whereas each invoice_id is a table lookup.
  const matchCount = selectValue(
    context,
    `SELECT count(*) FROM (SELECT 1 ${MATCH_CLAUSE} LIMIT ${MAX_MATCH_COUNT})`,
    {query},
  );
  if (matchCount < MAX_MATCH_COUNT) {
    return {ids: selectValues(context, MATCH_SELECT, {query})};
  }
  return selectRow(
    context,
    `SELECT date(min(issue_date), '-1 day') AS "from", date(max(issue_date), '+1 day') AS "to" FROM invoices
     WHERE id IN ((${MATCH_SELECT} ORDER BY rowid LIMIT 1), (${MATCH_SELECT} ORDER BY rowid DESC LIMIT 1))`,
    {query},
  );
}

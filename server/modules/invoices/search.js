/**
 * Invoice search, on a trigram index. A term matches any part of a word. Indexed words
 * follow two spaces, so a shorter term, padded to a trigram, matches the start of a word.
 */
import {normalizeSearchText} from '../../../domain/text.js';
import {selectValues} from '../../database/statements.js';

const TRIGRAM_LENGTH = 3;
const MAX_MATCH_COUNT = 1500;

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
 * Returns the ids of the invoices that contain all `terms`, or null if there are too many
 * to sort. Such frequent terms fill a page quickly when the ledger is read in list order.
 */
export function findMatchingInvoiceIds(context, terms) {
  const ids = selectValues(
    context,
    `SELECT invoice_id FROM invoice_search WHERE invoice_search MATCH @query LIMIT ${MAX_MATCH_COUNT}`,
    {query: terms.map(term => `"${term.replaceAll('"', '""')}"`).join(' ')},
  );
  return ids.length < MAX_MATCH_COUNT ? ids : null;
}

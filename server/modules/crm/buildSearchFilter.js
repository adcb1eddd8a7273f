import {normalizeSearchText} from '../../../domain/text.js';

// Bounds the number of distinct prepared statements. The last term holds all remaining words.
const MAX_TERM_COUNT = 5;
const PHONE_SEPARATORS = [' ', '-', '.', '/', '(', ')'];
// The length of a Dutch number without its country code or leading zero.
const SUBSCRIBER_DIGIT_COUNT = 9;

const PHONE_DIGITS = PHONE_SEPARATORS.reduce(
  (sql, separator) => `replace(${sql}, '${separator}', '')`,
  'c.phone',
);

function splitTerms(search) {
  const words = search.split(' ');
  return [
    ...words.slice(0, MAX_TERM_COUNT - 1),
    words.slice(MAX_TERM_COUNT - 1).join(' '),
  ].filter(Boolean);
}

/**
 * Returns the SQL `condition` and its `parameters` for the contact with the alias `c`.
 * Every word must occur in the name or e-mail address, in any order. A number matches
 * a phone number without its separators, and a whole one also without its country code.
 * instr() has no wildcards, so `%` and `_` match only themselves.
 */
export function buildSearchFilter(search) {
  if (!search) {
    return {};
  }
  const parameters = {};
  const termConditions = splitTerms(search).map((term, index) => {
    parameters[`term${index}`] = normalizeSearchText(term);
    return `(instr(c.search_text, @term${index}) OR instr(c.email, @term${index}))`;
  });
  // An address is stored with its accents, so it is also compared as typed.
  parameters.email = search.toLowerCase();
  const alternatives = [termConditions.join(' AND '), 'instr(c.email, @email)'];
  if (/^[\d +()./-]+$/.test(search) && /\d/.test(search)) {
    parameters.digits = search
      .replace(/\D/g, '')
      .slice(-SUBSCRIBER_DIGIT_COUNT);
    alternatives.push(`instr(${PHONE_DIGITS}, @digits)`);
  }
  return {condition: alternatives.join(' OR '), parameters};
}

// Letters that Unicode normalization does not decompose into a base letter and a mark.
const BASE_LETTERS = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

// Everything outside the Latin, Greek and Cyrillic blocks and common punctuation.
const UNPRINTABLE_PATTERN =
  /[^\u0020-\u007e\u00a0-\u03e1\u03f0-\u052f\u1e00-\u1fff\u2010-\u2027\u2030-\u203a€№™]|\p{Unassigned}/u;

/** Lower-cases `text` and removes its accents, for comparison in searches. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[łøđıßæœ]/g, letter => BASE_LETTERS[letter])
    .replace(/[‘’]/g, "'")
    .trim();
}

/** Returns the first character of `text` that an invoice cannot print, or undefined. */
export function findUnprintableCharacter(text) {
  return UNPRINTABLE_PATTERN.exec(text)?.[0];
}

/** Returns "1 service" or "3 services". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

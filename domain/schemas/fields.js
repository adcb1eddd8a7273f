/**
 * Field schemas for forms and routes. Each output is also a valid input, so the
 * server can parse what the form has already parsed.
 */
import {electronicFormatIBAN, isValidIBAN} from 'ibantools';
import {DateTime} from 'luxon';
import * as z from 'zod';
import {LIMITS} from '../constants.js';
import {formatHundredths, normalizeDecimal, parseHundredths} from '../money.js';
import {evaluateRule} from '../RuleError.js';
import {findUnprintableCharacter} from '../text.js';
import {normalizeTime} from '../time.js';

const REQUIRED_MESSAGE = 'Fill in this field.';

z.config({
  customError: issue =>
    issue.input == null || issue.input === ''
      ? REQUIRED_MESSAGE
      : 'This value is not valid.',
});

/** Turns a function that throws a RuleError into a zod transform. */
export function createTransform(normalize) {
  return (input, context) => {
    const {value, error} = evaluateRule(() => normalize(input));
    if (error) {
      context.issues.push({code: 'custom', message: error.message, input});
      return z.NEVER;
    }
    return value;
  };
}

/** Refuses an empty string with `message`. */
export function requireText(schema, message = REQUIRED_MESSAGE) {
  return schema.refine(text => text !== '', message);
}

/** Makes `schema` optional, and reads null and a blank string as null. */
export function allowBlank(schema) {
  return z
    .preprocess(
      input => (typeof input === 'string' && !input.trim() ? null : input),
      schema.nullable(),
    )
    .optional();
}

/** Accepts an integer from `min` to `max`, as a number or as digits. */
export function createIntegerSchema(min, max, message) {
  return z.preprocess(
    input =>
      typeof input === 'string' && /^\d+$/.test(input.trim())
        ? Number(input)
        : input,
    z.int(message).min(min, message).max(max, message),
  );
}

/** Accepts a typed amount within bounds and outputs the API string, such as "42.50". */
export function createDecimalSchema(minHundredths, maxHundredths) {
  return z
    .union([z.string().max(LIMITS.nameLength), z.number()])
    .transform(createTransform(normalizeDecimal))
    .refine(
      decimal =>
        parseHundredths(decimal) >= minHundredths &&
        parseHundredths(decimal) <= maxHundredths,
      `Enter an amount from ${formatHundredths(minHundredths)} to ${formatHundredths(maxHundredths)}.`,
    );
}

export const idSchema = z.string().min(1).max(LIMITS.nameLength);
export const versionSchema = z.int().min(0);

/** One line in any script. Line breaks and control characters become a space. */
export const lineSchema = z
  .string()
  .normalize('NFC')
  // eslint-disable-next-line no-control-regex
  .overwrite(text => text.replace(/[\s\u0000-\u001f]+/g, ' ').trim())
  .max(LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters.`);

/** One line that is printed on invoices. */
export const printableSchema = lineSchema.refine(
  text => !findUnprintableCharacter(text),
  {
    error: issue =>
      `“${findUnprintableCharacter(issue.input)}” cannot be printed on an invoice. Use Latin, Greek or Cyrillic letters.`,
  },
);

export const notesSchema = z
  .string()
  .trim()
  .max(LIMITS.notesLength, 'Use at most 4,000 characters.');

export const reasonSchema = requireText(notesSchema, 'Give a reason.');
export const qualificationSchema = requireText(
  printableSchema,
  'Choose a qualification.',
);
export const postalCodeSchema = printableSchema.toUpperCase();

export const phoneSchema = lineSchema.regex(
  /^(?:\(?\+?[\d ()./-]{6,24})?$/,
  'Enter a phone number such as 06 1234 5678.',
);

export const emailSchema = lineSchema
  .toLowerCase()
  .regex(
    /^[^\s@,;:<>()"]+@[^\s@,;:<>()".]+(?:\.[^\s@,;:<>()".]+)+$/,
    'Enter an e-mail address such as name@example.org.',
  );

const PASSWORD_MESSAGE = `Use ${LIMITS.minPasswordLength} to ${LIMITS.maxPasswordLength} characters.`;
export const passwordSchema = z
  .string()
  .min(LIMITS.minPasswordLength, PASSWORD_MESSAGE)
  .max(LIMITS.maxPasswordLength, PASSWORD_MESSAGE);

export const ibanSchema = lineSchema
  .overwrite(text => electronicFormatIBAN(text.replace(/\./g, '')))
  .refine(
    iban => iban === '' || isValidIBAN(iban),
    'This IBAN is not valid. Check it for a typing mistake.',
  );

export const rateSchema = createDecimalSchema(1, LIMITS.maxRateCents);

export const dateSchema = z.iso.date(
  'Enter a date that exists, such as 2027-01-31.',
);
export const timeSchema = lineSchema.transform(createTransform(normalizeTime));
const DATE_TIME_PATTERN =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?:Z|[+-](?:[01]\d|2[0-3])(?::?[0-5]\d)?)?$/;

/** An ISO 8601 datetime, with or without an offset, that parseDateTime can read. */
export const dateTimeSchema = z
  .string()
  .refine(
    text =>
      DATE_TIME_PATTERN.test(text) &&
      DateTime.fromISO(text, {zone: 'utc'}).isValid,
    'Enter a date and time such as 2027-01-31T07:00.',
  )
  .meta({pattern: DATE_TIME_PATTERN.source});

export const flagSchema = z.stringbool('Use true or false.');

export const pageSchema = z.object({
  limit: createIntegerSchema(
    1,
    LIMITS.maxPageSize,
    `A page has 1 to ${LIMITS.maxPageSize} items.`,
  ).default(LIMITS.defaultPageSize),
  cursor: z.string().max(2000).optional(),
});

export const datedPageSchema = pageSchema.extend({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

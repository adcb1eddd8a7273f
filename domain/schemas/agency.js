import {IANAZone} from 'luxon';
import * as z from 'zod';
import {LIMITS} from '../constants.js';
import {normalizeSearchText} from '../text.js';
import {
  createDecimalSchema,
  createIntegerSchema,
  ibanSchema,
  lineSchema,
  phoneSchema,
  postalCodeSchema,
  printableSchema,
  requireText,
} from './fields.js';

const MAX_QUALIFICATION_COUNT = 100;

const nameSchema = requireText(printableSchema, 'Enter a name.');

/** Accepts a `name` that differs from all `qualifications` by more than case and accents. */
export function createNewQualificationSchema(qualifications) {
  const keys = qualifications.map(normalizeSearchText);
  return z.object({
    name: nameSchema.refine(
      name => !keys.includes(normalizeSearchText(name)),
      'This qualification is already on the list.',
    ),
  });
}

export const agencySchema = z
  .object({
    name: nameSchema,
    address: printableSchema,
    postalCode: postalCodeSchema,
    city: printableSchema,
    phone: phoneSchema,
    chamberOfCommerceNo: printableSchema,
    vatNo: printableSchema,
    iban: ibanSchema,
    timeZone: lineSchema.refine(
      // Newer runtimes also accept a fixed offset, which has no daylight saving.
      name => /^[a-z]/i.test(name) && IANAZone.isValidZone(name),
      'Enter a time zone such as Europe/Amsterdam.',
    ),
    qualifications: z
      .array(nameSchema)
      .min(1, 'Keep at least one qualification.')
      .max(
        MAX_QUALIFICATION_COUNT,
        `Use at most ${MAX_QUALIFICATION_COUNT} qualifications.`,
      ),
    // The list that the caller has seen. If given, a list that has changed since is not replaced.
    previousQualifications: z.array(lineSchema).max(MAX_QUALIFICATION_COUNT),
    vatRate: createDecimalSchema(0, 10000),
    vatExemptionText: requireText(printableSchema),
    paymentTermDays: createIntegerSchema(0, 365, 'Enter 0 to 365 days.'),
    feePerHour: createDecimalSchema(0, LIMITS.maxRateCents),
  })
  .partial();

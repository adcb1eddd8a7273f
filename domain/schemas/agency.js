import * as z from 'zod';
import {LIMITS} from '../constants.js';
import {
  createDecimalSchema,
  createIntegerSchema,
  ibanSchema,
  phoneSchema,
  postalCodeSchema,
  printableSchema,
  requireText,
} from './fields.js';

export const agencySchema = z
  .object({
    name: requireText(printableSchema, 'Enter a name.'),
    address: printableSchema,
    postalCode: postalCodeSchema,
    city: printableSchema,
    phone: phoneSchema,
    chamberOfCommerceNo: printableSchema,
    vatNo: printableSchema,
    iban: ibanSchema,
    vatRate: createDecimalSchema(0, 10000),
    vatExemptionText: requireText(printableSchema),
    paymentTermDays: createIntegerSchema(0, 365, 'Enter 0 to 365 days.'),
    feePerHour: createDecimalSchema(0, LIMITS.maxRateCents),
  })
  .partial();

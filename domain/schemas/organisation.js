import * as z from 'zod';
import {UNIT_LEVELS} from '../constants.js';
import {
  allowBlank,
  idSchema,
  notesSchema,
  postalCodeSchema,
  printableSchema,
  qualificationSchema,
  rateSchema,
  requireText,
} from './fields.js';

const unitSchema = z.object({
  name: requireText(printableSchema, 'Enter a name.'),
  costCenterCode: allowBlank(printableSchema),
});
const streetSchema = requireText(
  printableSchema,
  'Enter the street and number.',
);
const addressedUnitSchema = unitSchema.extend({
  postalCode: requireText(postalCodeSchema, 'Enter the postal code.'),
  city: requireText(printableSchema, 'Enter the city.'),
});

export const institutionSchema = addressedUnitSchema.extend({
  billingAddress: streetSchema,
});

export const locationSchema = addressedUnitSchema.extend({
  institutionId: idSchema,
  address: streetSchema,
});

export const departmentSchema = unitSchema.extend({
  locationId: idSchema,
  arrivalInstructions: allowBlank(notesSchema),
});

export const scopesSchema = z
  .array(z.object({locationId: idSchema, departmentId: allowBlank(idSchema)}))
  .max(1000);

export const rateEntrySchema = z.object({
  level: z.enum(['agency', ...UNIT_LEVELS]),
  unitId: allowBlank(idSchema),
  qualification: qualificationSchema,
  rate: rateSchema.nullable(),
});

import * as z from 'zod';
import {UNIT_LEVELS} from '../constants.js';
import {RuleError} from '../RuleError.js';
import {removeRepeatedNames} from '../unitTree.js';
import {
  allowBlank,
  createTransform,
  flagSchema,
  idSchema,
  notesSchema,
  postalCodeSchema,
  printableSchema,
  qualificationSchema,
  rateSchema,
  requireText,
} from './fields.js';

const MAX_BATCH_SIZE = 200;
// The indentation and bullets that a word processor or mail puts before a list item.
const BULLET_PATTERN = /^(?:[\s•◦▪·\uf0b7]|[-–*](?=\s|$))+/;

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

/** The body of PATCH for each unit level. */
export const UNIT_CHANGE_SCHEMAS = {
  institution: institutionSchema.partial(),
  location: locationSchema.extend({archived: z.boolean()}).partial(),
  department: departmentSchema.extend({archived: z.boolean()}).partial(),
};

function parseNameLine(line, index) {
  const text = line.replace(BULLET_PATTERN, '');
  const {data: name, error} = text ? printableSchema.safeParse(text) : {};
  if (error) {
    throw new RuleError(`Line ${index + 1}: ${error.issues[0].message}`);
  }
  return name;
}

/** Returns the distinct names in `text`, one per line, without blank lines and bullets. Throws a RuleError that names an invalid line. */
export function parseNameLines(text) {
  const distinctNames = removeRepeatedNames(
    text
      .split(/\r\n|[\n\r\v\u2028\u2029]/)
      .map(parseNameLine)
      .filter(Boolean),
  );
  if (distinctNames.length === 0) {
    throw new RuleError('Enter at least one name.');
  }
  if (distinctNames.length > MAX_BATCH_SIZE) {
    throw new RuleError(`Add at most ${MAX_BATCH_SIZE} departments at once.`);
  }
  return distinctNames;
}

export const departmentBatchSchema = z.object({
  locationId: idSchema,
  names: z
    .string()
    .transform(createTransform(text => parseNameLines(text).join('\n'))),
});

export const unitFilterSchema = z.object({
  institutionId: idSchema.optional(),
  includeArchived: flagSchema.optional(),
});

export const scopesSchema = z
  .array(z.object({locationId: idSchema, departmentId: allowBlank(idSchema)}))
  .max(1000, 'Choose at most 1,000 locations and departments.');

export const plannerScopesSchema = z.object({scopes: scopesSchema});

export const rateFilterSchema = z.object({unitId: idSchema.optional()});

export const rateEntrySchema = z
  .object({
    level: z.enum(['agency', ...UNIT_LEVELS]),
    unitId: allowBlank(idSchema),
    qualification: qualificationSchema,
    rate: rateSchema.nullable(),
  })
  .refine(({level, unitId}) => level === 'agency' || unitId, {
    path: ['unitId'],
    error: 'Choose an institution, location or department.',
  });

import * as z from 'zod';
import {
  datedPageSchema,
  dateSchema,
  dateTimeSchema,
  idSchema,
  lineSchema,
  rateSchema,
  reasonSchema,
} from './fields.js';
import {breakMinutesSchema, workedTimeFormSchema} from './timesheets.js';

export const invoiceFilterSchema = datedPageSchema.extend({
  status: z
    .enum(['draft', 'issued', 'paid', 'outstanding', 'overdue', 'credited'])
    .optional(),
  search: lineSchema.optional(),
});

export const invoiceRunSchema = z.object({
  includeIncomplete: z.boolean().optional(),
});

export const creditSchema = z.object({reason: reasonSchema});

export const paymentSchema = z.object({paidOn: dateSchema});

const correctionSchema = z.object({
  timesheetId: idSchema,
  actualStart: dateTimeSchema.optional(),
  actualEnd: dateTimeSchema.optional(),
  breakMinutes: breakMinutesSchema.optional(),
  rate: rateSchema.optional(),
  excluded: z.boolean().optional(),
});

export const reissueSchema = z.object({
  lines: z
    .array(correctionSchema)
    .refine(
      lines =>
        new Set(lines.map(line => line.timesheetId)).size === lines.length,
      'Each line can be corrected only once.',
    )
    .default([]),
});

/** One corrected line as it is typed. The other fields of an excluded line are ignored. */
export const correctionFormSchema = z.discriminatedUnion('excluded', [
  z.object({timesheetId: idSchema, excluded: z.literal(true)}),
  workedTimeFormSchema.extend({
    timesheetId: idSchema,
    excluded: z.literal(false),
    rate: rateSchema,
  }),
]);

export const reissueFormSchema = z.object({
  lines: z.array(correctionFormSchema),
});

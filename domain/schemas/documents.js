import * as z from 'zod';
import {dateSchema} from './fields.js';

export const exportSchema = z
  .object({
    format: z.enum(['csv', 'zip'], 'Choose CSV or ZIP.'),
    from: dateSchema.optional(),
    to: dateSchema.optional(),
  })
  .refine(({from, to}) => !from || !to || from <= to, {
    path: ['to'],
    error: 'Choose an end date on or after the start date.',
  });

import * as z from 'zod';
import {DAY_MS} from '../time.js';
import {
  dateSchema,
  flagSchema,
  idSchema,
  pageSchema,
  timeSchema,
} from './fields.js';

const MAX_PERIOD_DAYS = 366;

export const planningFilterSchema = z.object({
  unitId: idSchema.optional(),
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

/** For responses that grow with the number of dates. */
export const planningPeriodSchema = planningFilterSchema
  .extend({from: dateSchema, to: dateSchema})
  .refine(
    ({from, to}) =>
      !(Date.parse(to) - Date.parse(from) >= MAX_PERIOD_DAYS * DAY_MS),
    {
      path: ['to'],
      error: `Choose a period of at most ${MAX_PERIOD_DAYS} days.`,
    },
  );

export const planningServiceFilterSchema = planningFilterSchema.extend({
  ...pageSchema.shape,
  isGeneral: flagSchema.optional(),
  start: timeSchema.optional(),
  end: timeSchema.optional(),
  alert: z.enum(['unfilled', 'unallocated']).optional(),
});

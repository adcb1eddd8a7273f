import * as z from 'zod';
import {LIMITS, REQUEST_LEVELS} from '../constants.js';
import {
  allowBlank,
  createIntegerSchema,
  dateSchema,
  flagSchema,
  idSchema,
  lineSchema,
  notesSchema,
  pageSchema,
  qualificationSchema,
  rateSchema,
  reasonSchema,
  timeSchema,
} from './fields.js';

/** `unfilled`: nobody was assigned, and every service that is not cancelled has ended. */
export const REQUEST_STATUSES = [
  'open',
  'offered',
  'assigned',
  'completed',
  'unfilled',
  'cancelled',
];

export const serviceRequestSchema = z.object({
  level: z.enum(REQUEST_LEVELS, 'Choose a level.'),
  unitId: allowBlank(idSchema),
  date: dateSchema,
  // timeSchema turns 24:00 into 00:00, which as a start would be a day early.
  start: lineSchema
    .refine(text => !/^24\D?(?:00|$)/.test(text), 'Use 00:00 on the next date.')
    .pipe(timeSchema),
  end: timeSchema,
  qualification: qualificationSchema,
  workerCount: createIntegerSchema(
    1,
    LIMITS.workerCount,
    `Request 1 to ${LIMITS.workerCount} workers.`,
  ),
  preferredProviderId: allowBlank(idSchema),
  notes: allowBlank(notesSchema),
  rate: allowBlank(rateSchema),
  repeat: z
    .object({
      weekdays: z
        .array(createIntegerSchema(1, 7, 'Choose a day from Monday to Sunday.'))
        .min(1, 'Choose at least one weekday.')
        .max(7),
      until: dateSchema,
    })
    .nullish(),
});

export const requestFilterSchema = pageSchema.extend({
  status: z.enum(REQUEST_STATUSES).optional(),
  mine: flagSchema.optional(),
});

export const requestNotesSchema = z.object({notes: notesSchema});

export const requestCancellationSchema = z.object({
  reason: reasonSchema,
  date: dateSchema.optional(),
});

export const candidateFilterSchema = pageSchema.extend({
  search: lineSchema.optional(),
});

export const draftCandidateFilterSchema = serviceRequestSchema
  .pick({
    level: true,
    unitId: true,
    date: true,
    start: true,
    end: true,
    qualification: true,
  })
  .extend(candidateFilterSchema.shape);

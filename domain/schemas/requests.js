import * as z from 'zod';
import {LIMITS, REQUEST_LEVELS} from '../constants.js';
import {
  allowBlank,
  createIntegerSchema,
  dateSchema,
  idSchema,
  notesSchema,
  qualificationSchema,
  rateSchema,
  timeSchema,
} from './fields.js';

export const serviceRequestSchema = z.object({
  level: z.enum(REQUEST_LEVELS, 'Choose a level.'),
  unitId: allowBlank(idSchema),
  date: dateSchema,
  start: timeSchema,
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

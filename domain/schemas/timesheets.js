import * as z from 'zod';
import {LIMITS, TIMESHEET_STATUSES} from '../constants.js';
import {
  createIntegerSchema,
  dateTimeSchema,
  idSchema,
  notesSchema,
  pageSchema,
  reasonSchema,
  timeSchema,
  versionSchema,
} from './fields.js';

export const breakMinutesSchema = createIntegerSchema(
  0,
  1440,
  'Enter the break in whole minutes, such as 30.',
);

export const timesheetSchema = z.object({
  serviceId: idSchema,
  actualStart: dateTimeSchema,
  actualEnd: dateTimeSchema,
  breakMinutes: breakMinutesSchema,
  note: notesSchema.nullish(),
});

/** Worked time as it is typed, without dates. A blank break is no break. */
export const workedTimeFormSchema = z.object({
  actualStart: timeSchema,
  actualEnd: timeSchema,
  breakMinutes: z.preprocess(input => input || 0, breakMinutesSchema),
});

export const hoursFormSchema = workedTimeFormSchema.extend({note: notesSchema});

export const timesheetFilterSchema = pageSchema.extend({
  status: z.enum(TIMESHEET_STATUSES).optional(),
  providerId: idSchema.optional(),
});

export const approvalSchema = z.object({version: versionSchema.optional()});

export const rejectionSchema = approvalSchema.extend({reason: reasonSchema});

const BULK_SIZE_MESSAGE = `Approve 1 to ${LIMITS.maxPageSize} timesheets at a time.`;
export const bulkApprovalSchema = z.object({
  timesheets: z
    .array(z.object({id: idSchema, version: versionSchema}))
    .min(1, BULK_SIZE_MESSAGE)
    .max(LIMITS.maxPageSize, BULK_SIZE_MESSAGE),
});

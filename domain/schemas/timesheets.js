import * as z from 'zod';
import {
  createIntegerSchema,
  dateTimeSchema,
  idSchema,
  notesSchema,
  reasonSchema,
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

export const approvalSchema = z.object({version: versionSchema.optional()});

export const rejectionSchema = approvalSchema.extend({reason: reasonSchema});

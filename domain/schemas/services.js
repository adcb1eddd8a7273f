import * as z from 'zod';
import {SERVICE_STATUSES} from '../constants.js';
import {
  datedPageSchema,
  flagSchema,
  idSchema,
  lineSchema,
  reasonSchema,
  versionSchema,
} from './fields.js';

export const serviceFilterSchema = datedPageSchema.extend({
  status: z.enum(SERVICE_STATUSES).optional(),
  qualification: lineSchema.optional(),
  unitId: idSchema.optional(),
  requestId: idSchema.optional(),
  area: lineSchema.optional(),
  providerId: idSchema.optional(),
  availableForProviderId: idSchema.optional(),
  groupIdentical: flagSchema.optional(),
});

export const scheduleFilterSchema = datedPageSchema.extend({
  needsHours: flagSchema.optional(),
});

export const serviceActionSchema = z.object({version: versionSchema});

export const offerSchema = serviceActionSchema.extend({providerId: idSchema});

export const allocationSchema = serviceActionSchema.extend({unitId: idSchema});

export const cancellationSchema = serviceActionSchema.extend({
  reason: reasonSchema,
});

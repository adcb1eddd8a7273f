import * as z from 'zod';
import {qualificationsSchema} from './accounts.js';

export const contactApprovalSchema = z.object({
  qualifications: qualificationsSchema.optional(),
});

import * as z from 'zod';
import {ROLES} from '../constants.js';
import {allowBlank, emailSchema, idSchema} from './fields.js';
import {scopesSchema} from './organisation.js';

export const invitationSchema = z.object({
  role: z.enum(ROLES),
  institutionId: allowBlank(idSchema),
  scopes: scopesSchema.optional(),
  contactId: allowBlank(idSchema),
  email: allowBlank(emailSchema),
});

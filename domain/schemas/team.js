import * as z from 'zod';
import {ROLES} from '../constants.js';
import {allowBlank, emailSchema, idSchema, pageSchema} from './fields.js';
import {scopesSchema} from './organisation.js';

export const invitationSchema = z.object({
  role: z.enum(ROLES, 'Choose a role.'),
  institutionId: allowBlank(idSchema),
  scopes: scopesSchema.optional(),
  contactId: allowBlank(idSchema),
  email: allowBlank(emailSchema),
});

export const teamFilterSchema = pageSchema.extend({
  institutionId: idSchema.optional(),
});

import * as z from 'zod';
import {ACCOUNT_STATUSES} from '../constants.js';
import {
  clientProfileSchema,
  providerProfileSchema,
  qualificationsSchema,
} from './accounts.js';
import {
  allowBlank,
  emailSchema,
  flagSchema,
  lineSchema,
  notesSchema,
  pageSchema,
  phoneSchema,
  qualificationSchema,
  requireText,
} from './fields.js';
import {institutionSchema} from './organisation.js';

export const CONTACT_TYPES = ['provider', 'client', 'institution'];
export const HISTORY_CATEGORIES = ['services', 'hours', 'invoices', 'account'];

const TYPE_MESSAGE = 'Choose a provider, a client or an institution.';

export const contactSearchSchema = z.object({
  search: lineSchema.optional(),
  qualification: lineSchema.optional(),
});

export const contactFilterSchema = pageSchema.extend({
  ...contactSearchSchema.shape,
  type: z.enum(CONTACT_TYPES, TYPE_MESSAGE),
  status: allowBlank(z.enum(ACCOUNT_STATUSES)),
  needsConfirmation: flagSchema.optional(),
});

const contactFields = {
  email: allowBlank(emailSchema),
  phone: phoneSchema.optional(),
};
const personSchema = z.object({
  name: requireText(lineSchema, 'Enter a name.'),
  ...contactFields,
});

export const contactSchema = z.discriminatedUnion(
  'type',
  [
    personSchema.extend({
      type: z.literal('provider'),
      providerProfile: providerProfileSchema.optional(),
    }),
    personSchema.extend({
      type: z.literal('client'),
      clientProfile: clientProfileSchema.optional(),
    }),
    institutionSchema
      .partial({billingAddress: true, postalCode: true, city: true})
      .extend({type: z.literal('institution'), ...contactFields}),
  ],
  TYPE_MESSAGE,
);

/** Any subset of the fields of all types. Fields of another type than the contact's are ignored. */
export const contactChangesSchema = institutionSchema
  .extend({
    ...personSchema.shape,
    providerProfile: providerProfileSchema,
    clientProfile: clientProfileSchema,
  })
  .partial();

export const contactApprovalSchema = z.object({
  qualifications: qualificationsSchema.optional(),
  expectedStatus: z.enum(ACCOUNT_STATUSES).optional(),
});

export const contactQualificationSchema = z.object({
  qualification: qualificationSchema,
});

export const contactHistorySchema = pageSchema.extend({
  category: z.enum(HISTORY_CATEGORIES).optional(),
});

export const noteSchema = z.object({
  text: requireText(notesSchema, 'Write a note first.'),
});

import * as z from 'zod';
import {ROLES} from '../constants.js';
import {
  allowBlank,
  emailSchema,
  ibanSchema,
  lineSchema,
  passwordSchema,
  phoneSchema,
  postalCodeSchema,
  printableSchema,
  qualificationSchema,
  rateSchema,
  requireText,
} from './fields.js';

export const registrationSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  role: z.enum(ROLES, 'Choose how you will use Curashift.'),
  name: lineSchema.optional(),
  phone: phoneSchema.optional(),
  invitationCode: allowBlank(lineSchema),
});

export const signInSchema = z.object({
  email: emailSchema,
  password: requireText(z.string(), 'Enter your password.'),
});

export const redemptionSchema = z.object({
  invitationCode: requireText(lineSchema, 'Enter the code.'),
});

export const PASSWORD_REQUIRED_MESSAGE = 'Enter your current password.';

export const passwordConfirmationSchema = z.object({
  currentPassword: z
    .string(PASSWORD_REQUIRED_MESSAGE)
    .min(1, PASSWORD_REQUIRED_MESSAGE),
});

export const passwordChangeSchema = passwordConfirmationSchema.extend({
  newPassword: passwordSchema,
});

export const resetRequestSchema = z.object({email: emailSchema});

export const passwordResetSchema = z.object({
  code: requireText(lineSchema, 'Enter the code from the e-mail.'),
  newPassword: passwordSchema,
});

export const qualificationsSchema = z.array(qualificationSchema).max(100);

export const providerProfileSchema = z
  .object({
    qualifications: qualificationsSchema,
    registrationNo: lineSchema,
    chamberOfCommerceNo: printableSchema,
    vatLiable: z.boolean(),
    vatNo: printableSchema,
    hourlyRateDefault: allowBlank(rateSchema),
    iban: ibanSchema,
    businessName: printableSchema,
    address: printableSchema,
    postalCode: postalCodeSchema,
    city: printableSchema,
  })
  .partial();

export const clientProfileSchema = z
  .object({
    homeAddress: printableSchema,
    postalCode: postalCodeSchema,
    city: printableSchema,
    billingName: printableSchema,
  })
  .partial();

export const profileSchema = z
  .object({
    name: requireText(lineSchema, 'Enter a name.'),
    phone: phoneSchema,
    providerProfile: providerProfileSchema,
    clientProfile: clientProfileSchema,
    currentPassword: z.string(),
  })
  .partial();

// Each form below sends only its own part of profileSchema, so it cannot overwrite another part with stale values.
const WORK_FIELDS = {
  qualifications: true,
  registrationNo: true,
  hourlyRateDefault: true,
};

export const personalDetailsSchema = profileSchema.pick({
  name: true,
  phone: true,
});

export const workDetailsSchema = z.object({
  providerProfile: providerProfileSchema.pick(WORK_FIELDS),
});

export const billingDetailsSchema = profileSchema
  .pick({currentPassword: true})
  .extend({providerProfile: providerProfileSchema.omit(WORK_FIELDS)});

export const homeAddressSchema = z.object({
  clientProfile: clientProfileSchema.extend({
    homeAddress: requireText(printableSchema, 'Enter your street and number.'),
    postalCode: requireText(postalCodeSchema, 'Enter your postal code.'),
    city: requireText(printableSchema, 'Enter your town or city.'),
  }),
});

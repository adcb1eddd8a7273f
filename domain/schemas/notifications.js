import * as z from 'zod';
import {NOTIFICATION_CATEGORIES} from '../constants.js';
import {idSchema} from './fields.js';

export const readMarkSchema = z.object({id: idSchema.optional()});

export const mailSettingsSchema = z.object(
  Object.fromEntries(
    NOTIFICATION_CATEGORIES.map(category => [category, z.boolean().optional()]),
  ),
);

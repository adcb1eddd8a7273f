import * as z from 'zod';
import {LIMITS} from '../../domain/constants.js';
import {printableSchema, requireText} from '../../domain/schemas/fields.js';
import {insertInvitation} from '../modules/accounts/invitations.js';
import {createAgency} from '../modules/agency/createAgency.js';
import {getAgency} from '../modules/agency/queries.js';
import {runDatabaseTransaction} from './runDatabaseTransaction.js';

export const CREATE_AGENCY_COMMAND = {
  usage: '--name <name>',
  description:
    'Adds an agency and prints the invitation code of its first coordinator.',
  schema: z.object({name: requireText(printableSchema)}),
  run: (databasePath, {name}) =>
    runDatabaseTransaction(databasePath, context => {
      const agencyId = createAgency(context, {name});
      const {code} = insertInvitation(context, {agencyId, role: 'agency'});
      return [
        `Created agency: ${name}`,
        `Invitation code for the first coordinator (single-use, valid for ${LIMITS.invitationDays} days): ${code}`,
        `Registration code for providers, clients and institutions: ${getAgency(context, agencyId).registrationCode}`,
      ];
    }),
};

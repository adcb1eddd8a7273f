import {ACCOUNT_STATUSES, ROLES} from '../../../domain/constants.js';
import {agencySchema} from '../../../domain/schemas/agency.js';
import {readAgency, updateAgency} from './settings.js';

export default async function registerAgencyRoutes(server) {
  server.addUseCase('GET /agency', readAgency, {
    summary: 'Read the agency',
    access: {roles: ROLES, statuses: ACCOUNT_STATUSES},
  });
  server.addUseCase('PATCH /agency', updateAgency, {
    summary: 'Change agency settings',
    access: {roles: ['agency']},
    body: agencySchema,
  });
}

import {ACCOUNT_STATUSES, ROLES} from '../../../domain/constants.js';
import {agencySchema} from '../../../domain/schemas/agency.js';
import {
  readAgency,
  readAgencySetup,
  renewRegistrationCode,
  updateAgency,
} from './settings.js';

const COORDINATORS = {roles: ['agency']};

export default async function registerAgencyRoutes(server) {
  server.addUseCase('GET /agency', readAgency, {
    summary: 'Read the agency',
    access: {roles: ROLES, statuses: ACCOUNT_STATUSES},
  });
  server.addUseCase('PATCH /agency', updateAgency, {
    summary: 'Change agency settings',
    access: COORDINATORS,
    body: agencySchema,
  });
  server.addUseCase('GET /agency/setup', readAgencySetup, {
    summary: 'Tell which set-up steps the agency has done',
    access: COORDINATORS,
  });
  server.addUseCase('POST /agency/registration-code', renewRegistrationCode, {
    summary: 'Replace the registration code',
    access: COORDINATORS,
  });
}

import {ORGANISATION_EDITOR_ROLES} from '../../../domain/constants.js';
import {
  departmentSchema,
  institutionSchema,
  locationSchema,
  rateEntrySchema,
} from '../../../domain/schemas/organisation.js';
import {
  createDepartment,
  createInstitution,
  createLocation,
} from './createUnit.js';
import {setRate} from './rates.js';

const EDITORS = {roles: ORGANISATION_EDITOR_ROLES};

export default async function registerOrganisationRoutes(server) {
  server.addUseCase('POST /institutions', createInstitution, {
    summary: 'Create an institution',
    access: {...EDITORS, isMembershipOptional: true},
    body: institutionSchema,
    statusCode: 201,
  });
  server.addUseCase('POST /locations', createLocation, {
    summary: 'Add a location',
    access: EDITORS,
    body: locationSchema,
    statusCode: 201,
  });
  server.addUseCase('POST /departments', createDepartment, {
    summary: 'Add a department',
    access: EDITORS,
    body: departmentSchema,
    statusCode: 201,
  });
  server.addUseCase('PUT /rates', setRate, {
    summary: 'Set or remove the rate of a qualification',
    access: EDITORS,
    body: rateEntrySchema,
  });
}

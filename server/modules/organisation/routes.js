import {
  ORGANISATION_EDITOR_ROLES,
  REQUESTER_ROLES,
  SETTLEMENT_STATUSES,
  UNIT_LEVELS,
} from '../../../domain/constants.js';
import {
  departmentBatchSchema,
  departmentSchema,
  institutionSchema,
  locationSchema,
  rateEntrySchema,
  rateFilterSchema,
  UNIT_CHANGE_SCHEMAS,
  unitFilterSchema,
} from '../../../domain/schemas/organisation.js';
import {
  createDepartment,
  createDepartmentBatch,
  createInstitution,
  createLocation,
} from './createUnit.js';
import {listUnits} from './listUnits.js';
import {listRates, setRate} from './rates.js';
import {readInstitution, readInstitutionSetup, readUnit} from './readUnit.js';
import {updateUnit} from './updateUnit.js';

const EDITORS = {roles: ORGANISATION_EDITOR_ROLES};

export default async function registerOrganisationRoutes(server) {
  server.addUseCase('GET /units', listUnits, {
    summary: 'List the units that the user may request for, in tree order',
    access: {roles: REQUESTER_ROLES, statuses: SETTLEMENT_STATUSES},
    query: unitFilterSchema,
  });
  server.addUseCase('GET /units/:id', readUnit, {
    summary: 'Read a unit with its count of future services',
    access: EDITORS,
  });
  server.addUseCase('GET /institutions/:id', readInstitution, {
    summary: 'Read an institution with its locations and departments',
    access: EDITORS,
  });
  server.addUseCase('GET /institutions/:id/setup', readInstitutionSetup, {
    summary: 'Tell which set-up steps an institution has done',
    access: EDITORS,
  });
  server.addUseCase('POST /institutions', createInstitution, {
    summary: 'Create an institution',
    access: {...EDITORS, uninvitedRoles: ['institution_admin']},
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
  server.addUseCase('POST /departments/batch', createDepartmentBatch, {
    summary: 'Add one department per line of text',
    access: EDITORS,
    body: departmentBatchSchema,
    statusCode: 201,
  });
  for (const level of UNIT_LEVELS) {
    server.addUseCase(
      `PATCH /${level}s/:id`,
      (context, input) => updateUnit(context, level, input),
      {
        summary: `Change the fields of one ${level}`,
        access: EDITORS,
        body: UNIT_CHANGE_SCHEMAS[level],
      },
    );
  }
  server.addUseCase('GET /rates', listRates, {
    summary: 'List the own and inherited rates of a unit or of the agency',
    access: EDITORS,
    query: rateFilterSchema,
  });
  server.addUseCase('PUT /rates', setRate, {
    summary: 'Set or remove the rate of a qualification',
    access: EDITORS,
    body: rateEntrySchema,
  });
}

/**
 * The scope rule. It reads the columns agency_id, institution_id, location_id,
 * department_id and client_id of a service, request, unit or invoice line.
 */
import {REQUESTER_ROLES} from '../../domain/constants.js';
import {selectValue, selectValues} from '../database/statements.js';

const PREDICATE_BUILDERS = {
  agency: (row, user) => `${row}.agency_id = ${user.agencyId}`,
  institution_admin: (row, user) =>
    `${row}.institution_id = ${user.institutionId}`,
  planner: (row, user) =>
    `${row}.institution_id = ${user.institutionId} AND EXISTS (
       SELECT 1 FROM planner_scopes scope
       WHERE scope.user_id = ${user.id} AND scope.location_id = ${row}.location_id
         AND (scope.department_id IS NULL OR scope.department_id = ${row}.department_id))`,
  client: (row, user) => `${row}.client_id = ${user.id}`,
  provider: () => 'FALSE',
};

const ACTOR_PARAMETERS = {
  id: '@actorId',
  agencyId: '@actorAgencyId',
  institutionId: '@actorInstitutionId',
};
const USER_COLUMNS = {
  id: 'u.id',
  agencyId: 'u.agency_id',
  institutionId: 'u.institution_id',
};

const TARGET_ROW = `(SELECT @agencyId AS agency_id, @institutionId AS institution_id,
  @locationId AS location_id, @departmentId AS department_id, @clientId AS client_id) target`;

/** Returns the SQL condition that the row named `alias` is in the scope of `actor`. */
export function buildScopePredicate(actor, alias) {
  return `(${PREDICATE_BUILDERS[actor.role](alias, ACTOR_PARAMETERS)})`;
}

/** Returns the five ids that locate `row` in an agency; absent ones are null. */
export function pickScopeIds(row) {
  return {
    agencyId: row.agencyId,
    institutionId: row.institutionId ?? null,
    locationId: row.locationId ?? null,
    departmentId: row.departmentId ?? null,
    clientId: row.clientId ?? null,
  };
}

export function isInScope(context, row) {
  const predicate = buildScopePredicate(context.actor, 'target');
  const sql = `SELECT 1 FROM ${TARGET_ROW} WHERE ${predicate}`;
  return selectValue(context, sql, pickScopeIds(row)) === 1;
}

/** Lists the ids of the users with one of `roles` who have `row` in scope. */
export function listUserIdsInScope(context, row, roles = REQUESTER_ROLES) {
  const selects = roles.map(
    role => `SELECT u.id FROM ${TARGET_ROW} CROSS JOIN users u
      WHERE u.role = '${role}' AND u.has_membership AND u.deleted_at IS NULL
        AND ${PREDICATE_BUILDERS[role]('target', USER_COLUMNS)}`,
  );
  return selectValues(context, selects.join(' UNION ALL '), pickScopeIds(row));
}

export function listCoordinatorIds(context, agencyId) {
  return listUserIdsInScope(context, {agencyId}, ['agency']);
}

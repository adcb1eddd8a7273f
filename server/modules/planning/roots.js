/**
 * A root is the node of the planning tree that a call reads. Besides the three unit levels,
 * its `level` is `agency`, `homeCare` (all clients of the agency) or `home` (one client).
 */
import {LEVEL_LABELS, PRIVATE_CLIENT_LABEL} from '../../../domain/labels.js';
import {requireFound} from '../../core/errors.js';
import {
  buildScopePredicate,
  isInScope,
  pickScopeIds,
} from '../../core/scope.js';
import {selectRows} from '../../database/statements.js';
import {findUnit} from '../organisation/queries.js';

/** Its id is also a unit_id of daily_service_totals. */
export const HOME_CARE_ROOT = {
  id: 'home',
  level: 'homeCare',
  name: LEVEL_LABELS.home,
};

const AGENCY_ROOT = {id: null, level: 'agency', name: 'All institutions'};

function listHomes(context, clientIds) {
  return selectRows(
    context,
    `SELECT u.id, u.id AS client_id, u.agency_id, 'home' AS level, iif(u.name = '', @defaultName, u.name) AS name
     FROM users u WHERE u.id IN (SELECT value FROM json_each(@clientIds)) AND u.role = 'client'`,
    {clientIds: JSON.stringify(clientIds), defaultName: PRIVATE_CLIENT_LABEL},
  );
}

function findRoot(context, id) {
  return id === HOME_CARE_ROOT.id
    ? {...HOME_CARE_ROOT, agencyId: context.actor.agencyId}
    : (findUnit(context, id) ?? listHomes(context, [id])[0]);
}

/** Returns the root `unitId`, or without it the top of the actor's scope. Throws 404 for a root outside that scope. */
export function getPlanningRoot(context, unitId) {
  const {actor} = context;
  if (!unitId) {
    const top =
      actor.role === 'agency'
        ? AGENCY_ROOT
        : findRoot(context, actor.institutionId ?? actor.id);
    return {...top, isTop: true};
  }
  const root = findRoot(context, unitId);
  return requireFound(
    root && isInScope(context, root) && root,
    'location or department',
  );
}

/**
 * Returns the SQL condition that the row named `alias` is under `root` and in the actor's
 * scope. It binds pickScopeIds(root). Everything under an in-scope root is in scope.
 */
export function buildRootPredicate({actor}, root, alias) {
  if (root.isTop) {
    return buildScopePredicate(actor, alias);
  }
  const institutionCondition = `${alias}.institution_id = @institutionId`;
  return {
    homeCare: `${alias}.agency_id = @agencyId AND ${alias}.institution_id IS NULL`,
    home: `${alias}.client_id = @clientId`,
    institution: institutionCondition,
    location: `${institutionCondition} AND ${alias}.location_id = @locationId`,
    department: `${institutionCondition} AND ${alias}.department_id = @departmentId`,
  }[root.level];
}

/** Lists the in-scope units of `root`, itself included. Of home care's clients it lists only `activeUnitIds`. */
export function listRootUnits(context, root, activeUnitIds) {
  if (root.level === 'home') {
    return [root];
  }
  if (root.level === 'homeCare') {
    return listHomes(context, activeUnitIds);
  }
  const isAgency = root.level === 'agency';
  return selectRows(
    context,
    `SELECT unit.id, unit.level, unit.name, unit.parent_id, parent.name AS parent_name,
       unit.is_archived OR parent.is_archived OR unit.status = 'blocked' AS is_closed
     FROM units unit LEFT JOIN units parent ON parent.id = unit.parent_id
     WHERE ${buildRootPredicate(context, root, 'unit')} ${isAgency ? "AND unit.level = 'institution'" : ''}`,
    pickScopeIds(root),
  );
}

import {normalizeSearchText} from '../../../domain/text.js';
import {assertAccess} from '../../core/access.js';
import {assertState} from '../../core/errors.js';
import {createId} from '../../core/identifiers.js';
import {insertRow, updateRows} from '../../database/statements.js';
import {presentUnit} from './presentUnit.js';
import {assertNotArchived, findUnit, getUnitInScope} from './queries.js';

/** Inserts a unit of `level` under `parent`, which is null for an institution, and returns its API form. */
export function insertUnit(context, level, parent, columns) {
  const id = createId();
  insertRow(context, 'units', {
    ...columns,
    id,
    agencyId: context.actor.agencyId,
    level,
    parentId: parent?.id,
    institutionId: parent?.institutionId,
    locationId: parent?.locationId,
    [`${level}Id`]: id,
    searchText: normalizeSearchText(columns.name),
    createdAt: context.now,
  });
  return presentUnit(findUnit(context, id));
}

/** A coordinator's institution is verified at once; an admin's waits for approval, and they become its first member. */
export function createInstitution(context, {billingAddress, ...columns}) {
  const {actor} = context;
  const isAdmin = actor.role === 'institution_admin';
  if (!isAdmin) {
    assertAccess(actor, {roles: ['agency']});
  }
  assertState(!actor.institutionId, 'You already belong to an institution.');
  const institution = insertUnit(context, 'institution', null, {
    ...columns,
    address: billingAddress,
    status: isAdmin ? 'pending' : 'active',
  });
  if (isAdmin) {
    updateRows(
      context,
      'users',
      {id: actor.id},
      {institutionId: institution.id, hasMembership: true},
    );
  }
  return institution;
}

export function createLocation(context, {institutionId, ...columns}) {
  const institution = getUnitInScope(context, institutionId, 'institution');
  return insertUnit(context, 'location', institution, columns);
}

export function createDepartment(context, {locationId, ...columns}) {
  const location = getUnitInScope(context, locationId, 'location');
  assertNotArchived(location, 'locationId');
  return insertUnit(context, 'department', location, columns);
}

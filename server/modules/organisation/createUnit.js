import {normalizeSearchText} from '../../../domain/text.js';
import {removeRepeatedNames} from '../../../domain/unitTree.js';
import {assertState} from '../../core/errors.js';
import {recordEvent} from '../../core/events.js';
import {createId} from '../../core/identifiers.js';
import {listCoordinatorIds} from '../../core/scope.js';
import {
  executeStatement,
  insertRow,
  selectValues,
} from '../../database/statements.js';
import {notifyUsers} from '../notifications/notifyUsers.js';
import {presentUnit} from './presentUnit.js';
import {assertNotArchived, findUnit, getUnitInScope} from './queries.js';
import {signalInstitution} from './signalInstitution.js';

// Planning, whose topic is `services`, has a row per unit.
const NEW_UNIT_TOPICS = ['organisation', 'services', 'crm'];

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

function registerFirstAdmin(context, institution) {
  const {actor} = context;
  // `actor` was read before the transaction, so the condition is checked on the row.
  const changeCount = executeStatement(
    context,
    `UPDATE users SET institution_id = @institutionId, has_membership = TRUE
     WHERE id = @actorId AND institution_id IS NULL`,
    {institutionId: institution.id},
  );
  assertState(changeCount === 1, 'You already belong to an institution.');
  notifyUsers(context, listCoordinatorIds(context, actor.agencyId), {
    category: 'accounts',
    title: 'New institution to verify',
    body: `${institution.name} in ${institution.city} has registered.`,
    subject: {type: 'contact', id: institution.id},
  });
}

/** A coordinator's institution is verified at once; an admin's waits for approval, and they become its first member. */
export function createInstitution(context, {billingAddress, ...columns}) {
  const {actor} = context;
  const isAdmin = actor.role === 'institution_admin';
  const institution = insertUnit(context, 'institution', null, {
    ...columns,
    address: billingAddress,
    status: isAdmin ? 'pending' : 'active',
  });
  if (isAdmin) {
    registerFirstAdmin(context, institution);
  }
  recordEvent(context, isAdmin ? 'account.register' : 'account.create', {
    recipientId: institution.id,
  });
  signalInstitution(context, institution.id, [...NEW_UNIT_TOPICS, 'account']);
  return institution;
}

export function createLocation(context, {institutionId, ...columns}) {
  const institution = getUnitInScope(context, institutionId, 'institution');
  signalInstitution(context, institutionId, NEW_UNIT_TOPICS);
  return insertUnit(context, 'location', institution, columns);
}

function insertDepartments(context, locationId, departments) {
  const location = getUnitInScope(context, locationId, 'location');
  assertNotArchived(location, 'locationId');
  signalInstitution(context, location.institutionId, NEW_UNIT_TOPICS);
  return departments.map(columns =>
    insertUnit(context, 'department', location, columns),
  );
}

export function createDepartment(context, {locationId, ...columns}) {
  return insertDepartments(context, locationId, [columns])[0];
}

/** Adds one department per line of `names`. A name that the location already has, archived or not, is skipped. */
export function createDepartmentBatch(context, {locationId, names}) {
  const requestedNames = names.split('\n');
  const newNames = removeRepeatedNames(
    requestedNames,
    selectValues(
      context,
      'SELECT name FROM units WHERE parent_id = @locationId',
      {
        locationId,
      },
    ),
  );
  return {
    departments: insertDepartments(
      context,
      locationId,
      newNames.map(name => ({name})),
    ),
    skippedNames: requestedNames.filter(name => !newNames.includes(name)),
  };
}

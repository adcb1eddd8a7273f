import {RuleError} from '../../../domain/RuleError.js';
import {normalizeSearchText} from '../../../domain/text.js';
import {updateRows} from '../../database/statements.js';
import {presentUnit} from './presentUnit.js';
import {findUnit, getUnitInScope} from './queries.js';
import {signalInstitution} from './signalInstitution.js';

/** Stores `changes`, named as in the API, on the row `unit`, and returns its API form. */
export function applyUnitChanges(context, unit, changes) {
  const {billingAddress, archived, ...columns} = changes;
  updateRows(
    context,
    'units',
    {id: unit.id},
    {
      address: billingAddress,
      ...columns,
      searchText: columns.name && normalizeSearchText(columns.name),
      isArchived: archived,
    },
  );
  signalInstitution(context, unit.institutionId, [
    'organisation',
    'account',
    'crm',
    'services',
    'timesheets',
    'invoices',
  ]);
  return presentUnit(findUnit(context, unit.id));
}

/** Changes, archives or restores the unit `id` of `level`. The input may repeat its parent's id, but not change it. */
export function updateUnit(context, level, input) {
  const {id, institutionId, locationId, ...changes} = input;
  const unit = getUnitInScope(context, id, level);
  const parentId = locationId ?? institutionId;
  if (parentId && parentId !== unit.parentId) {
    const parentLevel = locationId ? 'location' : 'institution';
    throw new RuleError(
      `A ${level} cannot move to another ${parentLevel}. Archive it and add a new one.`,
      {field: `${parentLevel}Id`},
    );
  }
  return applyUnitChanges(context, unit, changes);
}

import {RuleError} from '../../../domain/RuleError.js';
import {requireFound} from '../../core/errors.js';
import {isInScope} from '../../core/scope.js';
import {selectRow} from '../../database/statements.js';

/** Selects `unit` with what it takes from its parents. */
export const UNIT_SELECT = `
  SELECT unit.*, institution.status AS institution_status,
    institution.name AS institution_name, location.name AS location_name,
    parent.is_archived AS is_parent_archived,
    iif(parent.id IS NULL, NULL, coalesce(parent.cost_center_code, institution.cost_center_code))
      AS inherited_cost_center_code
  FROM units unit
  JOIN units institution ON institution.id = unit.institution_id
  LEFT JOIN units location ON location.id = unit.location_id
  LEFT JOIN units parent ON parent.id = unit.parent_id`;

/** Returns the row of UNIT_SELECT, or undefined. */
export function findUnit(context, id) {
  return selectRow(context, `${UNIT_SELECT} WHERE unit.id = @id`, {id});
}

/** Returns the unit; throws 404 if it is outside the actor's scope or not of the optional `level`. */
export function getUnitInScope(context, id, level) {
  const unit = findUnit(context, id);
  const isMatch =
    unit && (!level || unit.level === level) && isInScope(context, unit);
  return requireFound(isMatch && unit, level ?? 'location or department');
}

export function assertNotArchived(unit, field = 'unitId') {
  if (unit.isArchived || unit.isParentArchived) {
    const name = unit.isArchived ? unit.name : unit.locationName;
    throw new RuleError(`${name} is archived. Restore it or choose another.`, {
      code: 'unit_archived',
      field,
    });
  }
}

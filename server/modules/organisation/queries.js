import {RuleError} from '../../../domain/RuleError.js';
import {requireFound} from '../../core/errors.js';
import {isInScope} from '../../core/scope.js';
import {selectRow} from '../../database/statements.js';

/** Returns the unit row with `institutionStatus` and `isParentArchived`, or undefined. */
export function findUnit(context, id) {
  return selectRow(
    context,
    `SELECT unit.*, institution.status AS institution_status, parent.is_archived AS is_parent_archived
     FROM units unit
     JOIN units institution ON institution.id = unit.institution_id
     LEFT JOIN units parent ON parent.id = unit.parent_id
     WHERE unit.id = @id`,
    {id},
  );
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
    const subject = unit.isArchived
      ? unit.name
      : `The location of ${unit.name}`;
    throw new RuleError(
      `${subject} is archived. Restore it or choose another.`,
      {
        code: 'unit_archived',
        field,
      },
    );
  }
}

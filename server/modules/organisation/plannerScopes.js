import {requireFound} from '../../core/errors.js';
import {executeStatement, insertRow} from '../../database/statements.js';
import {findUnit} from './queries.js';

/** Returns `scopes` without duplicates; throws 404 for a unit outside `institutionId`. */
export function resolveScopes(context, institutionId, scopes) {
  const scopesByUnitId = new Map();
  for (const {locationId, departmentId = null} of scopes) {
    const unit = findUnit(context, departmentId ?? locationId);
    requireFound(
      unit?.institutionId === institutionId &&
        unit.locationId === locationId &&
        unit.departmentId === departmentId,
      'location or department',
    );
    scopesByUnitId.set(unit.id, {locationId, departmentId});
  }
  return [...scopesByUnitId.values()];
}

export function replaceScopes(context, userId, scopes) {
  executeStatement(
    context,
    'DELETE FROM planner_scopes WHERE user_id = @userId',
    {userId},
  );
  for (const scope of scopes) {
    insertRow(context, 'planner_scopes', {userId, ...scope});
  }
}

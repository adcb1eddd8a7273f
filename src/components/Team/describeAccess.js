import {ROLE_LABELS} from '~domain/labels';
import {formatUnitName, hasScopeEntry} from '~domain/unitTree';
import {joinParts} from '~utils/format';

const MAX_NAME_COUNT = 2;

/** Returns the role of a member or invitation, with a planner's scope: "Location planner · Lindenhof, Parkzicht and 2 more". */
export function describeAccess({role, scopes}, units) {
  if (role === 'planner' && scopes.length === 0) {
    return joinParts(ROLE_LABELS[role], 'nothing assigned');
  }
  const names = units
    .filter(unit => hasScopeEntry(scopes, unit.id))
    .map(formatUnitName);
  const omittedCount = names.length - MAX_NAME_COUNT;
  return joinParts(
    ROLE_LABELS[role],
    names.slice(0, MAX_NAME_COUNT).join(', ') +
      (omittedCount > 0 ? ` and ${omittedCount} more` : ''),
  );
}

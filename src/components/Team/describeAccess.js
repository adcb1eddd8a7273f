import {ROLE_LABELS} from '~domain/labels';
import {formatUnitName, hasScopeEntry} from '~domain/unitTree';
import {joinParts} from '~utils/format';

const MAX_NAME_COUNT = 2;

/** Returns "Lindenhof, Parkzicht and 2 more". */
export function describeScopes(scopes, units) {
  if (scopes.length === 0) {
    return 'Nothing assigned';
  }
  const names = units
    .filter(unit => hasScopeEntry(scopes, unit.id))
    .map(formatUnitName);
  const text = names.slice(0, MAX_NAME_COUNT).join(', ');
  const omittedCount = names.length - MAX_NAME_COUNT;
  return omittedCount > 0 ? `${text} and ${omittedCount} more` : text;
}

/** Returns the role of a member or invitation, followed by a planner's scope. */
export function describeAccess({role, scopes}, units) {
  return joinParts(
    ROLE_LABELS[role],
    role === 'planner' && describeScopes(scopes, units),
  );
}

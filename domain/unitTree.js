/** Names, search and planner scopes on an institution's tree of units. */
import {normalizeSearchText} from './text.js';

/** Returns "Lindenhof › Dementia care" for a department, and the name of any other unit. */
export function formatUnitName({level, name, locationName}) {
  return level === 'department' ? `${locationName} › ${name}` : name;
}

/** Returns whether each word of `search` occurs in one of `texts`, ignoring case and accents. */
export function matchesSearch(texts, search) {
  const text = normalizeSearchText(texts.filter(Boolean).join(' '));
  return normalizeSearchText(search)
    .split(/\s+/)
    .every(word => text.includes(word));
}

/** Returns `names` without those that equal an earlier one or one of `existingNames`, ignoring case. */
export function removeRepeatedNames(names, existingNames = []) {
  const seenKeys = new Set(existingNames.map(name => name.toLowerCase()));
  return names.filter(name => {
    const key = name.toLowerCase();
    return !seenKeys.has(key) && seenKeys.add(key);
  });
}

/** Returns whether `scopes` has an entry for exactly the location or department `unitId`. */
export function hasScopeEntry(scopes, unitId) {
  return scopes.some(
    scope => (scope.departmentId ?? scope.locationId) === unitId,
  );
}

/** Adds or removes the scope of `unit`. A location's scope replaces those of its departments. */
export function toggleScope(scopes, {id, level, locationId}) {
  const departmentId = level === 'department' ? id : null;
  const otherScopes = scopes.filter(scope => scope[`${level}Id`] !== id);
  return hasScopeEntry(scopes, id)
    ? otherScopes
    : [...otherScopes, {locationId, departmentId}];
}

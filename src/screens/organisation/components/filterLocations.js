import {matchesSearch} from '~domain/unitTree';

/**
 * Splits the units that match `search` into `activeLocations`, each with its active `departments`,
 * and `archivedUnits`. An archived location stands for its departments.
 */
export function filterLocations(locations, search) {
  const activeLocations = [];
  const archivedUnits = [];
  for (const location of locations) {
    const isMatch = ({name}) =>
      matchesSearch([name, location.name, location.city], search);
    const departments = location.departments.filter(isMatch);
    if (!isMatch(location) && departments.length === 0) {
      continue;
    }
    if (location.archived) {
      archivedUnits.push(location);
    } else {
      archivedUnits.push(...departments.filter(unit => unit.archived));
      activeLocations.push({
        ...location,
        departments: departments.filter(unit => !unit.archived),
      });
    }
  }
  return {activeLocations, archivedUnits};
}

/** Keeps the level control and the chosen unit in step. `units` are the items of useUnits. */
import {UNIT_LEVELS} from '~domain/constants';

/** Returns the one unit of `level` that is above or below `currentUnit`, or the only one there is; otherwise undefined. */
export function findUnitForLevel(units, level, currentUnit) {
  const isInside = (inner, outer) =>
    inner.id === outer.id || inner[`${outer.level}Id`] === outer.id;
  const matches = units.filter(
    unit =>
      unit.level === level &&
      (!currentUnit ||
        isInside(unit, currentUnit) ||
        isInside(currentUnit, unit)),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

/** Returns the initial `{level, unitId}`: the client or unit that is named, or else the deepest level in `units`. */
export function selectInitialTarget(units, {unitId, clientId}) {
  if (clientId) {
    return {level: 'home', unitId: clientId};
  }
  const level = [...UNIT_LEVELS]
    .reverse()
    .find(candidate => units.some(unit => unit.level === candidate));
  const unit =
    units.find(({id}) => id === unitId) ??
    (unitId ? undefined : findUnitForLevel(units, level));
  return {level: unit?.level ?? level ?? 'institution', unitId: unit?.id ?? ''};
}

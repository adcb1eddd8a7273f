// Numeric, so that "Ward 2" precedes "Ward 10".
const NAME_COLLATOR = new Intl.Collator('en', {numeric: true});

/** Maps each `parentId` (null for institutions) to its units, sorted by name. */
export function groupUnitsByParent(units) {
  const groups = new Map();
  for (const unit of units) {
    if (!groups.has(unit.parentId)) {
      groups.set(unit.parentId, []);
    }
    groups.get(unit.parentId).push(unit);
  }
  for (const group of groups.values()) {
    group.sort((first, second) =>
      NAME_COLLATOR.compare(first.name, second.name),
    );
  }
  return groups;
}

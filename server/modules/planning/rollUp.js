import {
  selectServiceCounts,
  selectSubmittedHours,
  selectUnallocatedCounts,
} from './queries.js';
import {getPlanningRoot, listRootUnits} from './roots.js';
import {calculateTotals, groupRows, sumColumn} from './totals.js';

/**
 * Returns the root as a tree of `{unit, counts, children}`. The services of a unit itself
 * are in its first child, which has `isGeneral`, so every count row is in exactly one leaf.
 */
function buildTree(context, {unitId, ...period}, grouping) {
  const root = getPlanningRoot(context, unitId);
  const counts = [
    ...selectServiceCounts(context, root, period, grouping),
    ...selectUnallocatedCounts(context, root, period),
    ...selectSubmittedHours(context, root, period),
  ];
  const countsByUnitId = groupRows(counts, row => row.unitId);
  const units = listRootUnits(context, root, [...countsByUnitId.keys()]);
  const unitIds = new Set(units.map(unit => unit.id));
  // A department whose location is outside a planner's scope is a child of the root.
  const unitsByParentId = groupRows(
    units.filter(unit => unit.id !== root.id),
    unit => (unitIds.has(unit.parentId) ? unit.parentId : root.id),
  );

  function buildNode(unit) {
    const general = {
      unit,
      isGeneral: true,
      counts: countsByUnitId.get(unit.id) ?? [],
    };
    const children = [
      ...(unitIds.has(unit.id) ? [general] : []),
      ...(unitsByParentId.get(unit.id) ?? []).map(buildNode),
    ];
    return {unit, children, counts: children.flatMap(child => child.counts)};
  }

  return buildNode(root);
}

function presentRow({unit, counts, isGeneral = false}, parent) {
  const isDetached =
    unit.level === 'department' && parent.unit.level === 'institution';
  return {
    unitId: unit.id,
    level: unit.level,
    name: isDetached ? `${unit.parentName} › ${unit.name}` : unit.name,
    isGeneral,
    isClosed: Boolean(unit.isClosed),
    ...calculateTotals(counts),
  };
}

function presentBlock(counts) {
  const [{date, start, end, serviceId}] = counts;
  const {status, requestedCount, filledCount, unallocatedCount} =
    calculateTotals(counts);
  return {
    date,
    start,
    end,
    status,
    statusCount: sumColumn(
      counts.filter(row => row.status === status),
      'serviceCount',
    ),
    requestedCount,
    filledCount,
    ...(unallocatedCount > 0 && {needsLocation: true}),
    ...(sumColumn(counts, 'serviceCount') === 1 && {serviceId}),
  };
}

function presentGridRow(node, parent) {
  const row = presentRow(node, parent);
  if (row.level === 'location' && !row.isGeneral) {
    return {
      ...row,
      rows: node.children.map(child => presentGridRow(child, node)),
    };
  }
  const countsByBlock = groupRows(
    node.counts.filter(count => count.date),
    ({date, start, end}) => `${date} ${start} ${end}`,
  );
  return {...row, blocks: [...countsByBlock.values()].map(presentBlock)};
}

function presentTree(tree, presentChild) {
  return {
    total: calculateTotals(tree.counts),
    rows: tree.children.map(child => presentChild(child, tree)),
  };
}

export function readPlanningSummary(context, filter) {
  return presentTree(buildTree(context, filter, 'unit'), presentRow);
}

/** The summary, in which a location has its own `rows`, and every other row has `blocks`: its services by date and times. */
export function readPlanningGrid(context, filter) {
  return presentTree(buildTree(context, filter, 'block'), presentGridRow);
}

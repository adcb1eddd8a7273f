import {groupBy} from '../../../domain/groupBy.js';
import {groupUnitsByParent} from '../organisation/groupUnitsByParent.js';
import {
  selectServiceCounts,
  selectSubmittedHours,
  selectUnallocatedCounts,
} from './queries.js';
import {getPlanningRoot, HOME_CARE_ROOT, listRootUnits} from './roots.js';
import {calculateTotals, countServices} from './totals.js';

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
  const countsByUnitId = groupBy(counts, row => row.unitId);
  const units = listRootUnits(context, root, [...countsByUnitId.keys()]);
  const unitIds = new Set(units.map(unit => unit.id));
  // A department whose location is outside a planner's scope is a child of the root.
  const unitsByParentId = groupUnitsByParent(
    units
      .filter(unit => unit.id !== root.id)
      .map(unit =>
        unitIds.has(unit.parentId) ? unit : {...unit, parentId: root.id},
      ),
  );

  const buildLeaf = (unit, isGeneral) => ({
    unit,
    isGeneral,
    counts: countsByUnitId.get(unit.id) ?? [],
  });

  function buildNode(unit) {
    const children = [
      unit.level === 'agency' && buildLeaf(HOME_CARE_ROOT, false),
      unitIds.has(unit.id) && buildLeaf(unit, true),
      ...(unitsByParentId.get(unit.id) ?? []).map(buildNode),
    ].filter(Boolean);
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
  const {countByStatus, requestedCount, filledCount, statuses} =
    countServices(counts);
  return {
    date,
    start,
    end,
    status: statuses[0],
    statusCount: countByStatus[statuses[0]],
    requestedCount,
    filledCount,
    // JSON omits undefined, which keeps the usual block small.
    needsLocation: counts.some(row => row.unallocatedCount) || undefined,
    serviceId:
      requestedCount + countByStatus.cancelled === 1 ? serviceId : undefined,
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
  const countsByBlock = groupBy(
    node.counts.filter(count => count.date),
    ({date, start = '', end = ''}) => date + start + end,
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

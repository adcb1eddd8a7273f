import {buildScopePredicate} from '../../core/scope.js';
import {selectValue} from '../../database/statements.js';
import {groupUnitsByParent} from './groupUnitsByParent.js';
import {getUnitInScope} from './queries.js';

/** Reads the rows as one JSON value, which takes half the time for the thousands of units of a large agency. */
function selectUnitRows(context, institutionId) {
  const json = selectValue(
    context,
    `SELECT json_group_array(json_array(id, level, name, parent_id, address, city,
       is_archived, ${buildScopePredicate(context.actor, 'unit')}))
     FROM units unit
     WHERE ${institutionId ? 'institution_id = @institutionId' : 'agency_id = @actorAgencyId'}`,
    {institutionId},
  );
  return JSON.parse(json).map(
    ([id, level, name, parentId, address, city, isArchived, isInScope]) => ({
      id,
      level,
      name,
      parentId,
      address,
      city,
      isArchived,
      isInScope,
    }),
  );
}

function presentListItem(row, parent) {
  const {id, level, name, parentId} = row;
  const isLocation = level === 'location';
  return {
    id,
    level,
    name,
    parentId,
    institutionId: parent?.institutionId ?? id,
    institutionName: parent?.institutionName ?? name,
    locationId: isLocation ? id : parentId,
    locationName: isLocation ? name : (parent?.name ?? null),
    address: isLocation ? row.address : undefined,
    city: isLocation ? row.city : undefined,
    archived: Boolean(row.isArchived || parent?.archived),
  };
}

/** Lists the units in the actor's scope, each followed by its children. A department of an archived location counts as archived. */
export function listUnits(context, input) {
  const {actor} = context;
  const {institutionId = actor.institutionId, includeArchived} = input;
  if (institutionId !== actor.institutionId) {
    getUnitInScope(context, institutionId, 'institution');
  }
  const rowsByParentId = groupUnitsByParent(
    actor.role === 'client' ? [] : selectUnitRows(context, institutionId),
  );
  const items = [];
  const appendChildren = parent => {
    for (const row of rowsByParentId.get(parent?.id ?? null) ?? []) {
      const item = presentListItem(row, parent);
      if (row.isInScope && (includeArchived || !item.archived)) {
        items.push(item);
      }
      appendChildren(item);
    }
  };
  appendChildren(null);
  return {items, nextCursor: null};
}

import {groupUnitsByParent} from '../../../domain/unitTree.js';
import {buildScopePredicate} from '../../core/scope.js';
import {selectRows} from '../../database/statements.js';
import {getUnitInScope} from './queries.js';

function selectUnitRows(context, institutionId) {
  return selectRows(
    context,
    `SELECT id, level, name, parent_id, address, city, is_archived,
       ${buildScopePredicate(context.actor, 'unit')} AS is_in_scope
     FROM units unit
     WHERE ${institutionId ? 'institution_id = @institutionId' : 'agency_id = @actorAgencyId'}`,
    {institutionId},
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
    archived: row.isArchived || Boolean(parent?.archived),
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

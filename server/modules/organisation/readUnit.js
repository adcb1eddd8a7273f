import {formatHundredths} from '../../../domain/money.js';
import {selectRow, selectRows, selectValue} from '../../database/statements.js';
import {groupUnitsByParent} from './groupUnitsByParent.js';
import {presentUnit} from './presentUnit.js';
import {getUnitInScope, UNIT_SELECT} from './queries.js';

/** Returns a unit with `futureServiceCount`: its own and its children's services that have not started and are not cancelled. */
export function readUnit(context, {id}) {
  const unit = getUnitInScope(context, id);
  return {
    ...presentUnit(unit),
    futureServiceCount: selectValue(
      context,
      `SELECT count(*) FROM services
       WHERE institution_id = @institutionId AND starts_at > @now
         AND ${unit.level}_id = @id AND status <> 'cancelled'`,
      {id, institutionId: unit.institutionId},
    ),
  };
}

/** Returns an institution with its `locations` and their `departments`, archived ones too, each with its own `rates`. */
export function readInstitution(context, {id}) {
  const institution = getUnitInScope(context, id, 'institution');
  const unitsByParentId = groupUnitsByParent(
    selectRows(context, `${UNIT_SELECT} WHERE unit.institution_id = @id`, {id}),
  );
  const rates = selectRows(
    context,
    `SELECT rates.* FROM units JOIN rates ON rates.owner_id = units.id
     WHERE units.institution_id = @id`,
    {id},
  );
  const listChildren = unit => unitsByParentId.get(unit.id) ?? [];
  const presentWithRates = unit => ({
    ...presentUnit(unit),
    rates: rates
      .filter(rate => rate.ownerId === unit.id)
      .map(({qualification, rateCents}) => ({
        qualification,
        rate: formatHundredths(rateCents),
      })),
  });
  return {
    ...presentWithRates(institution),
    locations: listChildren(institution).map(location => ({
      ...presentWithRates(location),
      departments: listChildren(location).map(presentWithRates),
    })),
  };
}

/** Tells which set-up steps an institution has done. */
export function readInstitutionSetup(context, {id}) {
  getUnitInScope(context, id, 'institution');
  return selectRow(
    context,
    `SELECT
       EXISTS (SELECT 1 FROM units WHERE institution_id = @id AND level = 'location') AS has_location,
       EXISTS (SELECT 1 FROM units WHERE institution_id = @id AND level = 'department') AS has_department,
       EXISTS (SELECT 1 FROM users WHERE institution_id = @id AND role = 'planner')
         OR EXISTS (SELECT 1 FROM invitations WHERE agency_id = @actorAgencyId
           AND institution_id = @id AND role = 'planner' AND expires_at > @now) AS has_planner,
       EXISTS (SELECT 1 FROM services WHERE institution_id = @id) AS has_service`,
    {id},
  );
}

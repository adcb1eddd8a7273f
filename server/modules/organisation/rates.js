import {parseHundredths} from '../../../domain/money.js';
import {assertPermission} from '../../core/errors.js';
import {
  executeStatement,
  insertRow,
  selectValue,
} from '../../database/statements.js';
import {getAgency, resolveQualification} from '../agency/queries.js';
import {getUnitInScope} from './queries.js';

const RATE_SOURCES = ['department', 'location', 'institution', 'agency'];

/** Returns `{rateCents, rateSource}` from the nearest level of `scopeIds` that has a rate, or undefined. */
export function resolveRate(context, scopeIds, qualification) {
  for (const rateSource of RATE_SOURCES) {
    const rateCents = selectValue(
      context,
      'SELECT rate_cents FROM rates WHERE owner_id = @ownerId AND qualification = @qualification',
      {ownerId: scopeIds[`${rateSource}Id`], qualification},
    );
    if (rateCents) {
      return {rateCents, rateSource};
    }
  }
  return undefined;
}

export function setRate(context, {level, unitId = null, rate, ...input}) {
  const {actor} = context;
  assertPermission(
    level !== 'agency' || actor.role === 'agency',
    'Only the agency can change its rates.',
  );
  const ownerId =
    level === 'agency'
      ? actor.agencyId
      : getUnitInScope(context, unitId, level).id;
  const qualification = resolveQualification(
    getAgency(context),
    input.qualification,
  );
  executeStatement(
    context,
    'DELETE FROM rates WHERE owner_id = @ownerId AND qualification = @qualification',
    {ownerId, qualification},
  );
  if (rate) {
    insertRow(context, 'rates', {
      ownerId,
      qualification,
      rateCents: parseHundredths(rate),
    });
  }
  return {level, unitId, qualification, rate};
}

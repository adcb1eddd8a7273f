import {REQUESTER_ROLES} from '../../../domain/constants.js';
import {formatHundredths, parseHundredths} from '../../../domain/money.js';
import {assertPermission} from '../../core/errors.js';
import {
  executeStatement,
  insertRow,
  selectValue,
} from '../../database/statements.js';
import {getAgency, resolveQualification} from '../agency/queries.js';
import {signalAgency} from '../agency/signalAgency.js';
import {getUnitInScope} from './queries.js';
import {signalInstitution} from './signalInstitution.js';

const RATE_SOURCES = ['department', 'location', 'institution', 'agency'];
// The preview of a request, whose topic is `services`, shows the resolved rate.
const RATE_TOPICS = ['organisation', 'services'];

function findRateCents(context, ownerId, qualification) {
  return selectValue(
    context,
    'SELECT rate_cents FROM rates WHERE owner_id = @ownerId AND qualification = @qualification',
    {ownerId, qualification},
  );
}

/** Returns `{rateCents, rateSource}` from the nearest level of `scopeIds` that has a rate, or undefined. */
export function resolveRate(context, scopeIds, qualification) {
  for (const rateSource of RATE_SOURCES) {
    const ownerId = scopeIds[`${rateSource}Id`];
    const rateCents = findRateCents(context, ownerId, qualification);
    if (rateCents) {
      return {rateCents, rateSource};
    }
  }
  return undefined;
}

function getRateOwner(context, {level, unitId}) {
  const {actor} = context;
  if (level !== 'agency') {
    return getUnitInScope(context, unitId, level);
  }
  assertPermission(
    actor.role === 'agency',
    'Only the agency manages its standard rates.',
  );
  return {id: actor.agencyId, level};
}

/** Lists, per qualification, the own and the inherited rate of `unitId`, or of the agency without it. */
export function listRates(context, {unitId}) {
  const owner = getRateOwner(context, unitId ? {unitId} : {level: 'agency'});
  const agency = getAgency(context);
  const parentIds = {...owner, [`${owner.level}Id`]: null};
  const sourceNames = {
    agency: agency.name,
    institution: owner.institutionName,
    location: owner.locationName,
  };
  const items = agency.qualifications.map(qualification => {
    const {rateCents, rateSource} =
      resolveRate(context, parentIds, qualification) ?? {};
    return {
      level: owner.level,
      unitId: unitId ?? null,
      qualification,
      rate: formatHundredths(findRateCents(context, owner.id, qualification)),
      inheritedRate: formatHundredths(rateCents),
      inheritedFrom: rateSource
        ? {level: rateSource, name: sourceNames[rateSource]}
        : null,
    };
  });
  return {items, nextCursor: null};
}

/** Stores a rate, or removes it if `rate` is null. Existing services keep theirs. */
export function setRate(context, {level, unitId = null, rate, ...input}) {
  const {id: ownerId, institutionId} = getRateOwner(context, {level, unitId});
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
  if (institutionId) {
    signalInstitution(context, institutionId, RATE_TOPICS);
  } else {
    signalAgency(context, REQUESTER_ROLES, RATE_TOPICS);
  }
  return {level, unitId, qualification, rate};
}

import {calculateHours} from '../../../domain/hours.js';
import {calculateAmountCents, parseHundredths} from '../../../domain/money.js';
import {listOccurrences} from '../../../domain/occurrences.js';
import {RuleError} from '../../../domain/RuleError.js';
import {requireFound} from '../../core/errors.js';
import {isInScope, pickScopeIds} from '../../core/scope.js';
import {findAgencyUser} from '../accounts/users.js';
import {getAgency, resolveQualification} from '../agency/queries.js';
import {assertNotArchived, getUnitInScope} from '../organisation/queries.js';
import {resolveRate} from '../organisation/rates.js';
import {assertCanOffer, getQualifiedProvider} from '../services/eligibility.js';

function resolveTarget(context, {level, unitId}) {
  const {actor} = context;
  if (level === 'home') {
    const client = findAgencyUser(context, unitId ?? actor.id, 'client');
    const scopeIds = pickScopeIds({
      agencyId: actor.agencyId,
      clientId: client?.id,
    });
    return requireFound(
      client && isInScope(context, scopeIds) && scopeIds,
      'client',
    );
  }
  const unit = unitId && getUnitInScope(context, unitId);
  if (unit?.level !== level) {
    throw new RuleError(`Choose the ${level}.`, {field: 'unitId'});
  }
  assertNotArchived(unit);
  return pickScopeIds(unit);
}

function selectRate(context, {input, scopeIds, qualification, provider}) {
  if (input.rate) {
    return {rateCents: parseHundredths(input.rate), rateSource: 'request'};
  }
  return (
    resolveRate(context, scopeIds, qualification) ??
    (provider?.defaultRateCents
      ? {rateCents: provider.defaultRateCents, rateSource: 'provider'}
      : {rateCents: null, rateSource: null})
  );
}

/** Resolves the target, rate and occurrences of a request without writing. Preview and creation share it. */
export function planRequest(context, input) {
  const agency = getAgency(context);
  const scopeIds = resolveTarget(context, input);
  const qualification = resolveQualification(agency, input.qualification);
  let provider = null;
  if (input.preferredProviderId) {
    assertCanOffer(context);
    provider = getQualifiedProvider(
      context,
      input.preferredProviderId,
      qualification,
      'preferredProviderId',
    );
  }
  const rate = selectRate(context, {input, scopeIds, qualification, provider});
  const occurrences = listOccurrences(input, {
    now: context.now,
    timeZone: agency.timeZone,
  }).map(occurrence => ({
    ...occurrence,
    plannedCostCents: calculateAmountCents(
      calculateHours(occurrence.startsAt, occurrence.endsAt),
      rate.rateCents ?? 0,
    ),
  }));
  return {
    scopeIds,
    qualification,
    provider,
    occurrences,
    feeCents: agency.feeCents,
    ...rate,
  };
}

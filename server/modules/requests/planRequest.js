import {calculateHours} from '../../../domain/hours.js';
import {calculateAmountCents, parseHundredths} from '../../../domain/money.js';
import {
  listOccurrences,
  validateEndedOccurrences,
} from '../../../domain/occurrences.js';
import {getAgency, resolveQualification} from '../agency/queries.js';
import {resolveRate} from '../organisation/rates.js';
import {
  assertCanOffer,
  assertNoOverlap,
  getQualifiedProvider,
} from '../services/eligibility.js';
import {resolveTarget} from './resolveTarget.js';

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
  // An offer for an ended service never expires, so the provider must be able to accept it.
  for (const ended of validateEndedOccurrences(
    input,
    occurrences,
    context.now,
  )) {
    assertNoOverlap(context, provider.id, ended, 'preferredProviderId');
  }
  return {
    scopeIds,
    qualification,
    provider,
    occurrences,
    feeCents: agency.feeCents,
    ...rate,
  };
}

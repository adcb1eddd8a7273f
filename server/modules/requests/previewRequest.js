import {calculateHours} from '../../../domain/hours.js';
import {calculateAmountCents, formatHundredths} from '../../../domain/money.js';
import {countCandidates, listBusyDates} from '../candidates/availability.js';
import {findUnit} from '../organisation/queries.js';
import {planRequest} from './planRequest.js';

/** Returns what POST /services would create for `input`, without writing. */
export function previewRequest(context, input) {
  const plan = planRequest(context, input);
  const {occurrences, provider, rateCents, rateSource, feeCents} = plan;
  const sumOverServices = getCents =>
    formatHundredths(
      input.workerCount *
        occurrences.reduce(
          (total, occurrence) => total + getCents(occurrence),
          0,
        ),
    );
  return {
    serviceCount: occurrences.length * input.workerCount,
    rate: formatHundredths(rateCents),
    rateSource,
    rateUnitName:
      findUnit(context, plan.scopeIds[`${rateSource}Id`])?.name ?? null,
    estimatedTotal:
      rateCents && sumOverServices(occurrence => occurrence.plannedCostCents),
    feePerHour: formatHundredths(feeCents),
    estimatedFee: sumOverServices(({startsAt, endsAt}) =>
      calculateAmountCents(calculateHours(startsAt, endsAt), feeCents),
    ),
    candidateCount: countCandidates(context, {
      ...plan.scopeIds,
      ...occurrences[0],
      qualification: plan.qualification,
    }),
    busyDates: provider ? listBusyDates(context, provider.id, occurrences) : [],
  };
}

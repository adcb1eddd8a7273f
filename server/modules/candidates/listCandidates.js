import {listOccurrences} from '../../../domain/occurrences.js';
import {getAgency, resolveQualification} from '../agency/queries.js';
import {resolveTarget} from '../requests/resolveTarget.js';
import {getVisibleService} from '../services/queries.js';
import {rankCandidates} from './rankCandidates.js';

export function listServiceCandidates(context, {id, ...filter}) {
  return rankCandidates(context, getVisibleService(context, id), filter);
}

/** Lists the candidates for one date of a request that has not been sent. */
export function listDraftCandidates(context, input) {
  const agency = getAgency(context);
  const service = {
    ...resolveTarget(context, input),
    ...listOccurrences(
      {...input, workerCount: 1},
      {now: context.now, timeZone: agency.timeZone},
    )[0],
    qualification: resolveQualification(agency, input.qualification),
  };
  return rankCandidates(context, service, input);
}

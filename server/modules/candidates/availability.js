import {LIMITS} from '../../../domain/constants.js';
import {HOUR_MS} from '../../../domain/time.js';
import {selectValue, selectValues} from '../../database/statements.js';
import {buildOverlapSelect} from '../services/queries.js';

/** The condition that the qualified_providers row `q` has @agencyId and @qualification. */
export const QUALIFIED_CONDITION =
  'q.agency_id = @agencyId AND q.qualification = @qualification';

/** Lists the active providers of `agencyId` who have `qualification` confirmed. */
export function listQualifiedProviderIds(context, {agencyId, qualification}) {
  return selectValues(
    context,
    `SELECT q.provider_id FROM qualified_providers q WHERE ${QUALIFIED_CONDITION}`,
    {agencyId, qualification},
  );
}

/** Counts the qualified providers minus the busy ones, which takes two index ranges instead of one per provider. */
export function countCandidates(
  context,
  {agencyId, qualification, startsAt, endsAt},
) {
  return selectValue(
    context,
    `SELECT (SELECT count(*) FROM qualified_providers q WHERE ${QUALIFIED_CONDITION}) - count(DISTINCT s.provider_id)
     FROM services s INDEXED BY services_busy_providers_index
     CROSS JOIN qualified_providers q ON q.provider_id = s.provider_id AND q.qualification = @qualification
     WHERE s.agency_id = @agencyId AND s.status IN ('assigned', 'completed')
       AND s.ends_at > @startsAt AND s.ends_at < @endsAt + ${LIMITS.serviceHours * HOUR_MS}
       AND s.starts_at < @endsAt`,
    {agencyId, qualification, startsAt, endsAt},
  );
}

/** Lists the dates of the `occurrences` that overlap an assignment of the provider. */
export function listBusyDates(context, providerId, occurrences) {
  const sql = buildOverlapSelect('@providerId', '@startsAt', '@endsAt');
  return occurrences
    .filter(occurrence =>
      selectValue(context, sql, {...occurrence, providerId}),
    )
    .map(({date}) => date);
}

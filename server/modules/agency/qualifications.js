import {LIMITS} from '../../../domain/constants.js';
import {RuleError} from '../../../domain/RuleError.js';
import {formatCount, normalizeSearchText} from '../../../domain/text.js';
import {HOUR_MS} from '../../../domain/time.js';
import {executeStatement, selectValue} from '../../database/statements.js';

const PROVIDER_IDS_SELECT = `SELECT id FROM users
  WHERE agency_id = @actorAgencyId AND role = 'provider' AND deleted_at IS NULL`;

// The services whose qualification a claim or an acceptance can still check. An assigned one reopens on withdrawal.
const CLAIMABLE_CONDITIONS = [
  `status = 'open' AND starts_at > @now - ${LIMITS.serviceHours * HOUR_MS} AND ends_at > @now`,
  "status = 'offered'",
  "status = 'assigned' AND starts_at > @now",
];

function assertRemovable(context, qualification) {
  const options = {field: 'qualifications', code: 'qualification_in_use'};
  const hasServices = CLAIMABLE_CONDITIONS.some(condition =>
    selectValue(
      context,
      `SELECT 1 FROM services
       WHERE agency_id = @actorAgencyId AND ${condition} AND qualification = @qualification`,
      {qualification},
    ),
  );
  if (hasServices) {
    throw new RuleError(
      `Upcoming services still ask for ${qualification}. Remove it once they are worked or cancelled.`,
      options,
    );
  }
  const providerCount = selectValue(
    context,
    `SELECT count(*) FROM provider_qualifications removed
     WHERE provider_id IN (${PROVIDER_IDS_SELECT} AND status = 'active')
       AND qualification = @qualification AND is_confirmed
       AND NOT EXISTS (
         SELECT 1 FROM provider_qualifications other
         WHERE other.provider_id = removed.provider_id
           AND other.qualification <> @qualification AND other.is_confirmed)`,
    {qualification},
  );
  if (providerCount > 0) {
    throw new RuleError(
      `${qualification} is the only qualification of ${formatCount(providerCount, 'provider')}. Give them another in the CRM first.`,
      options,
    );
  }
}

function removeQualification(context, qualification) {
  assertRemovable(context, qualification);
  executeStatement(
    context,
    `DELETE FROM provider_qualifications
     WHERE provider_id IN (${PROVIDER_IDS_SELECT}) AND qualification = @qualification`,
    {qualification},
  );
  executeStatement(
    context,
    `DELETE FROM rates WHERE qualification = @qualification AND owner_id IN (
       SELECT @actorAgencyId UNION ALL SELECT id FROM units WHERE agency_id = @actorAgencyId)`,
    {qualification},
  );
}

/**
 * Removes each of `currentNames` that `requestedNames` lacks from profiles and rates,
 * and returns the list to store. A name that stays keeps its spelling, because services refer to it by name.
 */
export function applyQualificationList(context, currentNames, requestedNames) {
  const resolveSpelling = name =>
    [...currentNames, ...requestedNames].find(
      candidate => normalizeSearchText(candidate) === normalizeSearchText(name),
    );
  const names = new Set(requestedNames.map(resolveSpelling));
  for (const name of currentNames) {
    if (!names.has(name)) {
      removeQualification(context, name);
    }
  }
  return [...names];
}

import {formatDate} from '../../../domain/dates.js';
import {RuleError} from '../../../domain/RuleError.js';
import {formatTimeRange} from '../../../domain/time.js';
import {assertPermission, requireFound} from '../../core/errors.js';
import {selectRow, selectValue} from '../../database/statements.js';
import {
  buildOverlapSelect,
  buildQualifiedPredicate,
  findService,
} from './queries.js';

/** Returns the provider; throws unless they are of the actor's agency, active, and have `qualification`. */
export function getQualifiedProvider(
  context,
  providerId,
  qualification,
  field,
) {
  const row = selectRow(
    context,
    `SELECT u.id, u.name, u.status, profile.default_rate_cents,
       ${buildQualifiedPredicate('u.id', '@qualification')} AS is_qualified
     FROM users u JOIN provider_profiles profile ON profile.user_id = u.id
     WHERE u.id = @providerId AND u.agency_id = @actorAgencyId AND u.deleted_at IS NULL`,
    {providerId, qualification},
  );
  const provider = requireFound(row, 'provider');
  const owner = providerId === context.actor.id ? 'Your' : 'This provider’s';
  if (provider.status !== 'active') {
    throw new RuleError(`${owner} account is not active.`, {
      code: 'provider_inactive',
      field,
    });
  }
  if (!provider.isQualified) {
    throw new RuleError(
      `${owner} profile has no confirmed ${qualification} qualification.`,
      {
        code: 'qualification_missing',
        field,
      },
    );
  }
  return provider;
}

export function assertNoOverlap(
  context,
  providerId,
  {startsAt, endsAt},
  field,
) {
  const overlappingId = selectValue(
    context,
    buildOverlapSelect('@providerId', '@startsAt', '@endsAt'),
    {providerId, startsAt, endsAt},
  );
  if (overlappingId) {
    const other = findService(context, overlappingId);
    throw new RuleError(
      providerId === context.actor.id
        ? `This overlaps your service on ${formatDate(other.date)}, ${formatTimeRange(other)}.`
        : 'This overlaps another service of this provider.',
      {code: 'service_overlap', field},
    );
  }
}

export function assertCanOffer({actor}) {
  assertPermission(
    actor.institutionStatus !== 'pending',
    'You can offer services to a provider once the agency has verified your institution.',
  );
}

import {parseHundredths} from '../../../domain/money.js';
import {normalizeSearchText} from '../../../domain/text.js';
import {
  executeStatement,
  insertRow,
  updateRows,
} from '../../database/statements.js';
import {getAgency, resolveQualification} from '../agency/queries.js';
import {findUser} from './users.js';

/**
 * Replaces the qualifications of `provider` with `names`; those also in `confirmedNames` are confirmed.
 * Throws a RuleError for `field` if the agency lacks one of `names`.
 */
export function replaceQualifications(
  context,
  provider,
  names,
  confirmedNames,
  field = 'qualifications',
) {
  const agency = getAgency(context, provider.agencyId);
  const qualifications = new Set(
    names.map(name => resolveQualification(agency, name, field)),
  );
  const confirmedKeys = new Set(confirmedNames.map(normalizeSearchText));
  executeStatement(
    context,
    'DELETE FROM provider_qualifications WHERE provider_id = @id',
    {id: provider.id},
  );
  for (const qualification of qualifications) {
    insertRow(context, 'provider_qualifications', {
      providerId: provider.id,
      qualification,
      isConfirmed: confirmedKeys.has(normalizeSearchText(qualification)),
    });
  }
}

function saveProviderProfile(context, provider, changes) {
  const {qualifications, vatLiable, hourlyRateDefault, ...columns} = changes;
  updateRows(
    context,
    'provider_profiles',
    {userId: provider.id},
    {
      ...columns,
      isVatLiable: vatLiable,
      defaultRateCents: parseHundredths(hourlyRateDefault),
    },
  );
  if (qualifications) {
    const {confirmedQualifications} = provider.providerProfile;
    replaceQualifications(
      context,
      provider,
      qualifications,
      confirmedQualifications,
      'providerProfile.qualifications',
    );
  }
}

/** Merges `changes` (see profileSchema) into `user` by field and returns the updated user. */
export function saveProfile(context, user, changes) {
  const {name, phone, providerProfile, clientProfile} = changes;
  updateRows(
    context,
    'users',
    {id: user.id},
    {name, searchText: name && normalizeSearchText(name), phone},
  );
  if (user.role === 'provider' && providerProfile) {
    saveProviderProfile(context, user, providerProfile);
  }
  if (user.role === 'client' && clientProfile) {
    updateRows(context, 'client_profiles', {userId: user.id}, clientProfile);
  }
  return findUser(context, user.id);
}

/** Returns those of `names` that are qualifications of the agency. */
export function filterQualifications(context, agencyId, names) {
  const keys = new Set(names.map(normalizeSearchText));
  return getAgency(context, agencyId).qualifications.filter(qualification =>
    keys.has(normalizeSearchText(qualification)),
  );
}

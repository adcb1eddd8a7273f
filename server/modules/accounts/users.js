import {formatHundredths} from '../../../domain/money.js';
import {
  findUnprintableCharacter,
  normalizeSearchText,
} from '../../../domain/text.js';
import {formatInstant} from '../../../domain/time.js';
import {requireFound} from '../../core/errors.js';
import {createId} from '../../core/identifiers.js';
import {insertRow, selectRow, selectRows} from '../../database/statements.js';

export const PROFILE_TABLES = {
  provider: 'provider_profiles',
  client: 'client_profiles',
};

/** Inserts a user, with an empty profile for a provider or client, and returns its id. */
export function insertUser(context, {name = '', ...user}) {
  const id = createId();
  const profileTable = PROFILE_TABLES[user.role];
  insertRow(context, 'users', {
    id,
    status: profileTable ? 'pending' : 'active',
    hasMembership: Boolean(profileTable),
    name,
    searchText: normalizeSearchText(name),
    createdAt: context.now,
    ...user,
  });
  if (profileTable) {
    insertRow(context, profileTable, {userId: id});
  }
  return id;
}

export function findLogin(context, email) {
  return selectRow(
    context,
    'SELECT id, password_hash FROM users WHERE email = @email AND password_hash IS NOT NULL',
    {email},
  );
}

function getProviderProfile(context, {id}) {
  const {isVatLiable, defaultRateCents, ...profile} = selectRow(
    context,
    'SELECT * FROM provider_profiles WHERE user_id = @id',
    {id},
  );
  const rows = selectRows(
    context,
    'SELECT qualification, is_confirmed FROM provider_qualifications WHERE provider_id = @id',
    {id},
  );
  return {
    ...profile,
    vatLiable: isVatLiable,
    hourlyRateDefault: formatHundredths(defaultRateCents),
    qualifications: rows.map(row => row.qualification),
    confirmedQualifications: rows
      .filter(row => row.isConfirmed)
      .map(row => row.qualification),
  };
}

function getClientProfile(context, {id, name, agencyId}) {
  const profile = selectRow(
    context,
    'SELECT * FROM client_profiles WHERE user_id = @id',
    {id},
  );
  const defaultBillingName = findUnprintableCharacter(name) ? '' : name;
  return {
    ...profile,
    agencyId,
    billingName: profile.billingName || defaultBillingName,
  };
}

function listScopes(context, {id}) {
  return selectRows(
    context,
    `SELECT scope.location_id, scope.department_id,
       location.name AS location_name, department.name AS department_name
     FROM planner_scopes scope
     JOIN units location ON location.id = scope.location_id
     LEFT JOIN units department ON department.id = scope.department_id
     WHERE scope.user_id = @id ORDER BY location.search_text, department.search_text`,
    {id},
  );
}

/** Returns the user with their profile, as they and their coordinators may read it; undefined if unknown. */
export function findUser(context, id) {
  const user = selectRow(
    context,
    `SELECT u.id, u.email, u.role, u.name, u.phone, u.agency_id, u.institution_id,
       iif(institution.status = 'blocked', 'blocked', u.status) AS status,
       u.has_membership, u.password_hash IS NOT NULL AS has_login,
       u.deleted_at IS NOT NULL AS is_deleted, u.created_at, a.time_zone, a.name AS agency_name,
       institution.name AS institution_name, institution.status AS institution_status
     FROM users u
     JOIN agencies a ON a.id = u.agency_id
     LEFT JOIN units institution ON institution.id = u.institution_id
     WHERE u.id = @id`,
    {id},
  );
  return (
    user && {
      ...user,
      createdAt: formatInstant(user.createdAt, user.timeZone),
      ...(user.role === 'provider' && {
        providerProfile: getProviderProfile(context, user),
      }),
      ...(user.role === 'client' && {
        clientProfile: getClientProfile(context, user),
      }),
      ...(user.role === 'planner' && {scopes: listScopes(context, user)}),
    }
  );
}

/** Returns the user if they have `role`, belong to the actor's agency and are not deleted. */
export function findAgencyUser(context, id, role) {
  const user = findUser(context, id);
  const isMatch =
    user?.role === role &&
    user.agencyId === context.actor.agencyId &&
    !user.isDeleted;
  return isMatch ? user : undefined;
}

/** Returns the actor's user; throws 404 if it was deleted after the request was authenticated. */
export function getOwnUser(context) {
  const user = findUser(context, context.actor.id);
  return requireFound(!user.isDeleted && user, 'account');
}

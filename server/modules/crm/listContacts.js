import {CONTACT_TYPES} from '../../../domain/schemas/crm.js';
import {normalizeSearchText} from '../../../domain/text.js';
import {formatInstant} from '../../../domain/time.js';
import {selectPage} from '../../database/pagination.js';
import {joinConditions, selectRow} from '../../database/statements.js';
import {getAgency} from '../agency/queries.js';
import {buildSearchFilter} from './buildSearchFilter.js';

// A pending provider's qualifications are confirmed by the approval, so they are not a separate task.
// The unary plus keeps SQLite on the index that gives the list its order.
const NEEDS_CONFIRMATION = `c.status = 'active'
  AND +c.id IN (SELECT provider_id FROM provider_qualifications WHERE is_confirmed = 0)`;

const USER_COLUMNS = 'c.role, c.password_hash IS NOT NULL AS has_login';

/** For each contact type: its table, with the alias `c`, its condition and its own columns. */
const SOURCES = {
  provider: {
    table: 'users',
    condition: "c.role = 'provider' AND c.deleted_at IS NULL",
    columns: `${USER_COLUMNS},
      (SELECT city FROM provider_profiles WHERE user_id = c.id) AS city,
      (SELECT json_group_object(qualification, is_confirmed)
       FROM provider_qualifications WHERE provider_id = c.id) AS qualifications_json`,
  },
  client: {
    table: 'users',
    condition: "c.role = 'client' AND c.deleted_at IS NULL",
    columns: `${USER_COLUMNS},
      (SELECT city FROM client_profiles WHERE user_id = c.id) AS city`,
  },
  institution: {
    table: 'units',
    condition: "c.level = 'institution'",
    columns: `c.address AS billing_address, c.postal_code, c.city,
      EXISTS (SELECT 1 FROM users WHERE institution_id = c.id AND role = 'institution_admin' AND deleted_at IS NULL) AS has_login,
      (SELECT count(*) FROM units WHERE parent_id = c.id AND NOT is_archived) AS location_count`,
  },
};

/** Returns the `conditions` and `parameters` that the list and the counts of `type` share. */
function buildContactFilter(context, type, {search, qualification}) {
  const searchFilter = buildSearchFilter(search);
  const hasQualificationFilter = type === 'provider' && qualification;
  return {
    conditions: [
      'c.agency_id = @actorAgencyId',
      SOURCES[type].condition,
      searchFilter.condition,
      hasQualificationFilter &&
        'EXISTS (SELECT 1 FROM provider_qualifications WHERE provider_id = c.id AND qualification = @qualification)',
    ],
    parameters: {
      ...searchFilter.parameters,
      qualification: hasQualificationFilter
        ? getAgency(context).qualifications.find(
            name =>
              normalizeSearchText(name) === normalizeSearchText(qualification),
          )
        : null,
    },
  };
}

function presentListedContact({actor}, {qualificationsJson, ...row}) {
  const contact = {
    ...row,
    createdAt: formatInstant(row.createdAt, actor.timeZone),
  };
  if (qualificationsJson) {
    const confirmationFlags = JSON.parse(qualificationsJson);
    contact.qualifications = Object.keys(confirmationFlags);
    contact.unconfirmedQualifications = contact.qualifications.filter(
      name => !confirmationFlags[name],
    );
  }
  return contact;
}

/** Lists the contacts of one type: pending ones first, then by name. */
export function listContacts(context, filter) {
  const {table, columns} = SOURCES[filter.type];
  const {conditions, parameters} = buildContactFilter(
    context,
    filter.type,
    filter,
  );
  const query = {
    select: `SELECT c.id, @type AS type, c.name, c.email, coalesce(c.phone, '') AS phone, c.status,
        c.agency_id, c.created_at, c.status <> 'pending' AS sort_rank, c.search_text, ${columns}
      FROM ${table} c`,
    conditions: [
      ...conditions,
      filter.status && 'c.status = @status',
      filter.needsConfirmation && NEEDS_CONFIRMATION,
    ],
    orderBy: {
      sortRank: "c.status <> 'pending'",
      searchText: 'c.search_text',
      id: 'c.id',
    },
    presentRow: (_, {sortRank, searchText, ...row}) =>
      presentListedContact(context, row),
  };
  return selectPage(context, query, {...filter, ...parameters});
}

/** Counts the contacts that match `filter`, by type and status. */
export function countContacts(context, filter) {
  const entries = CONTACT_TYPES.map(type => {
    const {conditions, parameters} = buildContactFilter(context, type, filter);
    const counts = selectRow(
      context,
      `SELECT count(*) AS total_count,
         count(*) FILTER (WHERE c.status = 'pending') AS pending_count,
         count(*) FILTER (WHERE c.status = 'active') AS active_count,
         count(*) FILTER (WHERE c.status = 'blocked') AS blocked_count,
         count(*) FILTER (WHERE ${NEEDS_CONFIRMATION}) AS needs_confirmation_count
       FROM ${SOURCES[type].table} c WHERE ${joinConditions(conditions)}`,
      parameters,
    );
    return [type, counts];
  });
  return Object.fromEntries(entries);
}

/** Returns `{id, type}` of the first pending contact other than `contact`, preferring its type; or null. */
export function findNextPendingContact(context, contact) {
  for (const type of new Set([contact.type, ...CONTACT_TYPES])) {
    const {table, condition} = SOURCES[type];
    const nextContact = selectRow(
      context,
      `SELECT c.id, @type AS type FROM ${table} c
       WHERE c.agency_id = @actorAgencyId AND ${condition} AND (c.status <> 'pending') = 0 AND c.id <> @id
       ORDER BY c.search_text, c.id LIMIT 1`,
      {type, id: contact.id},
    );
    if (nextContact) {
      return nextContact;
    }
  }
  return null;
}

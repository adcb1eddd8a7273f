/**
 * Candidates are paged in two tiers: providers who have completed a service for the
 * institution or client, by rank, then the others, by name. Only the first needs a sort.
 */
import {normalizeSearchText} from '../../../domain/text.js';
import {selectPage} from '../../database/pagination.js';
import {selectRow} from '../../database/statements.js';
import {buildOverlapSelect} from '../services/queries.js';
import {QUALIFIED_CONDITION} from './availability.js';

// Marks a cursor of the second tier. The character is not in the base64url alphabet.
const UNRANKED_CURSOR_PREFIX = '~';
const EMPTY_PAGE = {items: [], nextCursor: null};

function buildCountSelect(targetId) {
  return `ifnull((SELECT service_count FROM completion_counts
    WHERE target_id = ${targetId} AND provider_id = q.provider_id), 0)`;
}

// A rank is a negated count, so that all sort keys ascend, as a keyset cursor requires.
// LIMIT -1 makes SQLite sort first, so the overlap check runs only until the page is full.
const RANKED_TIER = {
  select: `SELECT * FROM (
    SELECT q.provider_id, q.search_text, -c.service_count AS recipient_rank,
      -${buildCountSelect('@locationId')} AS location_rank,
      -${buildCountSelect('@departmentId')} AS department_rank
    FROM completion_counts c CROSS JOIN qualified_providers q ON q.provider_id = c.provider_id
    WHERE c.target_id = @recipientId AND ${QUALIFIED_CONDITION}
    ORDER BY department_rank, location_rank, recipient_rank, q.search_text, q.provider_id LIMIT -1) q`,
  orderBy: {
    departmentRank: 'department_rank',
    locationRank: 'location_rank',
    recipientRank: 'recipient_rank',
  },
};

const UNRANKED_TIER = {
  select: 'SELECT q.provider_id, q.search_text FROM qualified_providers q',
  condition: `${QUALIFIED_CONDITION} AND ${buildCountSelect('@recipientId')} = 0`,
};

function presentCandidate(context, row) {
  return {
    ...selectRow(
      context,
      'SELECT id, name FROM users WHERE id = @providerId',
      row,
    ),
    departmentCount: Math.abs(row.departmentRank ?? 0),
    locationCount: Math.abs(row.locationRank ?? 0),
    completedCount: Math.abs(row.recipientRank ?? 0),
  };
}

function selectTierPage(context, {select, condition, orderBy}, parameters) {
  const query = {
    select,
    conditions: [
      parameters.search && 'instr(q.search_text, @search)',
      condition,
      `NOT EXISTS (${buildOverlapSelect('q.provider_id', '@startsAt', '@endsAt')})`,
    ],
    orderBy: {
      ...orderBy,
      searchText: 'q.search_text',
      providerId: 'q.provider_id',
    },
    presentRow: presentCandidate,
  };
  return selectPage(context, query, parameters);
}

/**
 * Returns a page of the active, qualified providers who are free, ranked by completed services
 * at the department, then the location, then the institution or client. It is empty for the
 * staff of an unverified institution.
 *
 * @param service Scope ids, `qualification`, `startsAt` and `endsAt`; it need not be stored.
 */
export function rankCandidates(context, service, {limit, cursor, search = ''}) {
  if (context.actor.institutionStatus === 'pending') {
    return EMPTY_PAGE;
  }
  const parameters = {
    ...service,
    recipientId: service.institutionId ?? service.clientId,
    search: normalizeSearchText(search),
  };
  const isInSecondTier = cursor?.startsWith(UNRANKED_CURSOR_PREFIX);
  const ranked = isInSecondTier
    ? EMPTY_PAGE
    : selectTierPage(context, RANKED_TIER, {...parameters, limit, cursor});
  if (ranked.nextCursor) {
    return ranked;
  }
  const remainingCount = limit - ranked.items.length;
  const unranked = selectTierPage(context, UNRANKED_TIER, {
    ...parameters,
    // On a full page, one row tells whether another page follows.
    limit: Math.max(remainingCount, 1),
    cursor: (isInSecondTier && cursor.slice(1)) || undefined,
  });
  if (remainingCount === 0) {
    return {
      ...ranked,
      nextCursor: unranked.items.length > 0 ? UNRANKED_CURSOR_PREFIX : null,
    };
  }
  return {
    items: [...ranked.items, ...unranked.items],
    nextCursor:
      unranked.nextCursor && UNRANKED_CURSOR_PREFIX + unranked.nextCursor,
  };
}

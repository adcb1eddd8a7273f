/** Open services of one request, start and unit are identical; each is one position. */

/** Returns the FROM and WHERE of the services, alias `other`, that have the request, start and unit of `s` and meet `condition`. */
export function buildIdenticalClause(condition) {
  return `FROM services other INDEXED BY services_request_id_index
    WHERE other.request_id = s.request_id AND other.starts_at = s.starts_at
      AND ${condition} AND other.location_id IS s.location_id AND other.department_id IS s.department_id`;
}

export const POSITION_COUNT_COLUMN = `iif(s.status = 'open',
  (SELECT 1 + count(*) ${buildIdenticalClause("other.id <> s.id AND other.status = 'open'")}), 1) AS position_count`;

/** Keeps the service with the lowest id of each group of identical open ones. */
export const FIRST_POSITION_CONDITION = `s.status <> 'open'
  OR NOT EXISTS (SELECT 1 ${buildIdenticalClause("other.id < s.id AND other.status = 'open'")})`;

/** Open services of one request, start and unit are identical; each is one position. */

const IDENTICAL_PREDICATE = `other.request_id = s.request_id AND other.starts_at = s.starts_at
  AND other.location_id IS s.location_id AND other.department_id IS s.department_id`;

const OPEN_POSITIONS = `services other INDEXED BY services_open_positions_index
  WHERE other.status = 'open' AND ${IDENTICAL_PREDICATE}`;

export const POSITION_COUNT_COLUMN = `iif(s.status = 'open', (SELECT count(*) FROM ${OPEN_POSITIONS}), 1) AS position_count`;

/** Keeps the service with the lowest id of each group of identical open ones. */
export const FIRST_POSITION_CONDITION = `s.status <> 'open' OR NOT EXISTS (SELECT 1 FROM ${OPEN_POSITIONS} AND other.id < s.id)`;

/** Keeps the services that are identical to the service @id, whatever its status. */
export const OTHER_POSITION_CONDITION = `s.id <> @id
  AND EXISTS (SELECT 1 FROM services other WHERE other.id = @id AND ${IDENTICAL_PREDICATE})`;

/** The "distance text" filter: a city, or the start of a postal code. */
import {normalizeSearchText} from '../../../domain/text.js';
import {selectValues} from '../../database/statements.js';
import {PUBLIC_POSTAL_CODE_LENGTH} from './presentService.js';

const AGENCY_LOCATIONS =
  "units WHERE agency_id = @actorAgencyId AND level = 'location'";
const CITY_MATCH = 'city IN (SELECT value FROM json_each(@cities))';

/** The condition on a service `s`; @areaIds is the JSON of listAreaIds. SQLite evaluates the first term once, before the scan. */
export const AREA_CONDITION = `@areaIds <> '[]'
  AND coalesce(s.location_id, s.institution_id, s.client_id) IN (SELECT value FROM json_each(@areaIds))`;

function splitWords(text) {
  return normalizeSearchText(text).split(/[\s'-]+/);
}

/** `searchText` can start at any word: "haag" matches Den Haag, and "ede" does not match Enschede. */
function isCityMatch(city, searchText) {
  return splitWords(city).some((_, index, words) =>
    words.slice(index).join('').startsWith(searchText),
  );
}

/**
 * Lists the ids of the locations, institutions and clients that match `area`. It compares only
 * what the actor may read, so repeated searches cannot reveal a client's full postal code.
 */
export function listAreaIds(context, area) {
  const searchText = splitWords(area).join('');
  const cities = selectValues(
    context,
    `SELECT city FROM ${AGENCY_LOCATIONS} UNION SELECT city FROM client_profiles`,
  ).filter(city => city && isCityMatch(city, searchText));
  const postalCodeMatch =
    "instr(replace(replace(postal_code, ' ', ''), '-', ''), @postalCode) = 1";
  const isHomePrefixReadable =
    context.actor.role !== 'provider' ||
    searchText.length <= PUBLIC_POSTAL_CODE_LENGTH;
  return selectValues(
    context,
    `SELECT id FROM ${AGENCY_LOCATIONS} AND (${CITY_MATCH} OR ${postalCodeMatch})
     UNION ALL SELECT institution_id FROM ${AGENCY_LOCATIONS} AND NOT is_archived AND ${CITY_MATCH}
     UNION ALL SELECT user_id FROM client_profiles
       WHERE ${CITY_MATCH} OR (@isHomePrefixReadable AND ${postalCodeMatch})`,
    {
      cities: JSON.stringify(cities),
      postalCode: searchText.toUpperCase(),
      isHomePrefixReadable: Number(isHomePrefixReadable),
    },
  );
}

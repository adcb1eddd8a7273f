import {joinConditions, selectValue} from '../../database/statements.js';
import {selectEventPage} from '../history/queries.js';
import {getContact} from './getContact.js';

// SQLite uses a partial index only when the query repeats its condition.
const CATEGORY_INDEX_CONDITION = "e.category <> 'services'";

/** Lists the events of a contact, newest first. Events from before a change of agency belong to the previous one. */
export function listContactHistory(context, input) {
  const {id, category} = input;
  const {type} = getContact(context, id);
  const contactCondition =
    type === 'provider' ? 'e.provider_id = @id' : 'e.recipient_id = @id';
  const firstEventId = selectValue(
    context,
    `SELECT max(e.id) FROM events e
     WHERE ${contactCondition} AND ${CATEGORY_INDEX_CONDITION} AND e.category = 'account'
       AND e.details_json ->> 'hasChangedAgency'`,
    {id},
  );
  const condition = joinConditions([
    contactCondition,
    firstEventId && 'e.id >= @firstEventId',
    category && 'e.category = @category',
    category && category !== 'services' && CATEGORY_INDEX_CONDITION,
  ]);
  return selectEventPage(context, condition, {...input, firstEventId});
}

import {formatHundredths} from '../../../domain/money.js';
import {selectRow} from '../../database/statements.js';
import {presentRequest} from './presentRequest.js';
import {CANCELLABLE_CONDITION, getVisibleRequest} from './queries.js';

/** Returns a request with its fee and the count of services that can still be cancelled together. */
export function readRequest(context, {id}) {
  const request = getVisibleRequest(context, id);
  const {cancellableCount, feeCents} = selectRow(
    context,
    `SELECT count(*) FILTER (WHERE ${CANCELLABLE_CONDITION}) AS cancellable_count, max(s.fee_cents) AS fee_cents
     FROM services s WHERE s.request_id = @id`,
    {id},
  );
  return {
    ...presentRequest(request),
    feePerHour: formatHundredths(feeCents),
    cancellableCount,
  };
}

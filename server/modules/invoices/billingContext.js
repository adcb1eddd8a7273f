import {formatInvoicePeriod} from '../../../domain/billing.js';
import {addDays} from '../../../domain/dates.js';
import {formatInstant, getLocalDate} from '../../../domain/time.js';
import {listUserIdsInScope} from '../../core/scope.js';
import {getAgency} from '../agency/queries.js';
import {loadIssuer, loadRecipient} from './parties.js';

function memoizeFunction(compute) {
  const results = new Map();
  return key => {
    if (!results.has(key)) {
      results.set(key, compute(key));
    }
    return results.get(key);
  };
}

/**
 * Extends `context` with the agency, today's date and memoized lookups.
 * The result caches party details, so it must not outlive one transaction or one read.
 */
export function createBillingContext(context, agencyId) {
  const agency = getAgency(context, agencyId);
  const today = getLocalDate(context.now, agency.timeZone);
  return {
    ...context,
    agency,
    today,
    dueDate: addDays(today, agency.paymentTermDays),
    getIssuer: memoizeFunction(id => loadIssuer(context, agency, id)),
    getRecipient: memoizeFunction(id => loadRecipient(context, id)),
    listRecipientUserIds: memoizeFunction(id =>
      listUserIdsInScope(
        context,
        {agencyId: agency.id, institutionId: id, clientId: id},
        ['institution_admin', 'client'],
      ),
    ),
    formatLocalInstant: memoizeFunction(instant =>
      formatInstant(instant, agency.timeZone),
    ),
    getWeek: memoizeFunction(periodStart => {
      const periodEnd = addDays(periodStart, 6);
      return {periodEnd, label: formatInvoicePeriod({periodStart, periodEnd})};
    }),
  };
}

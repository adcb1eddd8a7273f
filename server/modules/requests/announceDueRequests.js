import {setImmediate} from 'node:timers/promises';
import {DAY_MS} from '../../../domain/time.js';
import {runTransaction} from '../../core/context.js';
import {selectValues} from '../../database/statements.js';
import {announceUrgentServices} from './notifications.js';
import {listRequestServices} from './queries.js';

/** Announces the requests that were not urgent when they were sent, and now have an open service within 24 hours. */
export async function announceDueRequests(context) {
  const requestIds = selectValues(
    context,
    `SELECT DISTINCT r.id FROM agencies a
     CROSS JOIN services s ON s.agency_id = a.id
     CROSS JOIN service_requests r ON r.id = s.request_id
     WHERE s.status = 'open' AND s.starts_at BETWEEN @now AND @now + ${DAY_MS} AND r.announced_at IS NULL`,
  );
  for (const requestId of requestIds) {
    if (context.shutdownSignal.aborted) {
      return;
    }
    runTransaction(context, () =>
      announceUrgentServices(context, listRequestServices(context, requestId)),
    );
    await setImmediate();
  }
}

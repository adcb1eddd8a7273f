import {LIMITS} from '../../../domain/constants.js';
import {formatCount} from '../../../domain/text.js';
import {DAY_MS} from '../../../domain/time.js';
import {assertState} from '../../core/errors.js';
import {listCoordinatorIds} from '../../core/scope.js';
import {selectValue} from '../../database/statements.js';
import {recordAccountEvent, signalAccountChange} from './accountEvents.js';
import {runWithCurrentPassword} from './credentials.js';
import {eraseUser} from './eraseUser.js';
import {listUnfinishedServices, releaseWork} from './releaseWork.js';
import {getOwnUser} from './users.js';

const STAFF_ADVICE = 'Ask a colleague to take over your requests first.';
const ADVICE_BY_ROLE = {
  provider:
    'Withdraw from future services, and have the hours of past ones approved.',
  client: 'Cancel future services, and approve the hours of past ones.',
};

/** A deleted client's service cannot be restored, so cancelling and then deleting would erase worked hours. */
function assertNoRecentCancellation(context, {agencyName}) {
  const remainingMs =
    selectValue(
      context,
      `SELECT max(cancelled_at) + ${LIMITS.daysBack * DAY_MS} - @now FROM services
     WHERE client_id = @actorId AND status = 'cancelled' AND provider_id IS NOT NULL AND cancelled_at >= starts_at`,
    ) ?? 0;
  assertState(
    remainingMs <= 0,
    `One of your services was cancelled after its start, and ${agencyName} may still need to settle its hours. You can delete your account in ${formatCount(Math.ceil(remainingMs / DAY_MS), 'day')}.`,
  );
}

function assertDeletable(context, user, services) {
  const coordinatorIds = listCoordinatorIds(context, user.agencyId);
  assertState(
    coordinatorIds.length > 1 || coordinatorIds[0] !== user.id,
    `You are the last coordinator of ${user.agencyName}. Invite another one first.`,
  );
  const assignedCount = services.filter(
    ({status}) => status === 'assigned',
  ).length;
  assertState(
    assignedCount === 0,
    `You still have ${formatCount(assignedCount, 'assigned service')}. ${ADVICE_BY_ROLE[user.role] ?? STAFF_ADVICE}`,
  );
  assertState(
    !selectValue(
      context,
      'SELECT 1 FROM unbilled_timesheets WHERE issuer_id = @actorId OR recipient_id = @actorId',
    ),
    `You have approved hours that are not on an invoice yet. Ask ${user.agencyName} to invoice them first.`,
  );
  assertNoRecentCancellation(context, user);
}

export function deleteAccount(context, {currentPassword}, {request}) {
  const confirmation = {currentPassword, ipAddress: request.ip};
  return runWithCurrentPassword(context, confirmation, () => {
    const user = getOwnUser(context);
    const services = listUnfinishedServices(context);
    assertDeletable(context, user, services);
    releaseWork(context, services);
    recordAccountEvent(context, 'account.delete', user);
    eraseUser(context, user);
    signalAccountChange(context, user);
  });
}

/** A hold, `{party, cause, reason}`, is why a run skips a draft. `reason` is shown to users. */
import {formatFieldList} from '../../../domain/billing.js';
import {DAY_MS} from '../../../domain/time.js';
import {listCoordinatorIds} from '../../core/scope.js';
import {executeStatement} from '../../database/statements.js';
import {notifyUsers} from '../notifications/notifyUsers.js';

const UNVERIFIED_CAUSE = 'unverified';
// Under a week, so that every weekly run reminds once.
const REMINDER_INTERVAL_MS = 6 * DAY_MS;

/** Lists the holds that `parties` (see parties.js) cause. */
export function listHolds(...parties) {
  const holds = [];
  for (const party of parties) {
    const {details, missingFields} = party;
    if (missingFields.length > 0) {
      const cause = formatFieldList(missingFields);
      holds.push({
        party,
        cause,
        reason: `Missing for ${details.name}: ${cause}.`,
      });
    }
    if (party.isUnverified) {
      holds.push({
        party,
        cause: UNVERIFIED_CAUSE,
        reason: `${details.name} is not yet verified.`,
      });
    }
  }
  return holds;
}

export function listDraftHolds(context, {issuerId, recipientId}) {
  return listHolds(
    context.getIssuer(issuerId),
    context.getRecipient(recipientId),
  );
}

/** Returns `{userIds, subject}`: the party's own users if they can resolve the hold, else the coordinators. */
function resolveHoldAudience(context, {party, cause}) {
  if (party.hasLogin) {
    const type = party.kind === 'provider' ? 'billingDetails' : 'homeAddress';
    return {userIds: [party.id], subject: {type}};
  }
  const adminIds = context.listRecipientUserIds(party.id);
  if (
    party.kind === 'institution' &&
    cause !== UNVERIFIED_CAUSE &&
    adminIds.length > 0
  ) {
    return {userIds: adminIds, subject: {type: 'organisation'}};
  }
  return {
    userIds: listCoordinatorIds(context, context.agency.id),
    subject:
      party.kind === 'agency'
        ? {type: 'agency'}
        : {type: 'contact', id: party.id},
  };
}

/** Notifies who can resolve `hold`, at most once per party, cause and REMINDER_INTERVAL_MS. */
export function notifyAboutHold(context, hold) {
  const changeCount = executeStatement(
    context,
    `INSERT INTO invoice_hold_notices VALUES (@partyId, @cause, @now)
     ON CONFLICT DO UPDATE SET notified_at = @now WHERE notified_at <= @now - ${REMINDER_INTERVAL_MS}`,
    {partyId: hold.party.id, cause: hold.cause},
  );
  if (changeCount > 0) {
    const {userIds, subject} = resolveHoldAudience(context, hold);
    notifyUsers(context, userIds, {
      category: 'invoices',
      title: 'An invoice is on hold',
      body: `${hold.reason} Once that is resolved, the next run issues the invoice.`,
      subject,
    });
  }
}

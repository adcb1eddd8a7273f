import {formatHundredths} from '../../../domain/money.js';
import {DAY_MS, formatInstant} from '../../../domain/time.js';
import {selectRows, selectValue} from '../../database/statements.js';
import {getContact} from './getContact.js';
import {findNextPendingContact} from './listContacts.js';
import {countReleasableServices} from './releaseServices.js';

const RECENT_PERIOD_MS = 30 * DAY_MS;

function sumRecentHours(context, {id, type}) {
  const hundredths = selectValue(
    context,
    `SELECT coalesce(sum(hours_hundredths), 0) FROM timesheets
     WHERE ${type}_id = @id AND status = 'approved' AND actual_start > @now - ${RECENT_PERIOD_MS}`,
    {id},
  );
  return formatHundredths(hundredths);
}

function readPersonDetails(context, {id, hasLogin}) {
  const expiresAt = hasLogin
    ? null
    : selectValue(
        context,
        'SELECT max(expires_at) FROM invitations WHERE agency_id = @actorAgencyId AND contact_id = @id AND expires_at > @now',
        {id},
      );
  return {
    invitationExpiresAt: formatInstant(expiresAt, context.actor.timeZone),
  };
}

function readInstitutionDetails(context, {id}) {
  const admins = selectRows(
    context,
    `SELECT id, name, email, phone FROM users
     WHERE institution_id = @id AND role = 'institution_admin' AND deleted_at IS NULL ORDER BY id`,
    {id},
  );
  return {admins, hasLogin: admins.length > 0};
}

/**
 * Returns a contact with what its page shows:
 * - upcoming: the counts of the services that a block would reopen or cancel
 * - recentHours: the approved hours of the last 30 days
 * - statusBeforeBlock: the status that unblocking restores, or null
 * - nextPendingContact: `{id, type}` for "Approve and next", or null
 */
export function readContact(context, {id}) {
  const contact = getContact(context, id);
  return {
    ...contact,
    ...(contact.type === 'institution'
      ? readInstitutionDetails(context, contact)
      : readPersonDetails(context, contact)),
    upcoming: countReleasableServices(context, contact),
    recentHours: sumRecentHours(context, contact),
    statusBeforeBlock:
      selectValue(
        context,
        'SELECT previous_status FROM contact_blocks WHERE contact_id = @id',
        {id},
      ) ?? null,
    nextPendingContact: findNextPendingContact(context, contact),
  };
}

import {formatCount} from '../../../domain/text.js';
import {assertState} from '../../core/errors.js';
import {insertRow, selectValue, updateRows} from '../../database/statements.js';
import {getAgency} from '../agency/queries.js';
import {notifyContact, recordContactChange} from './contactEvents.js';
import {getContact} from './getContact.js';
import {saveQualifications} from './qualifications.js';
import {readContact} from './readContact.js';
import {listReleasableServices, releaseServices} from './releaseServices.js';

const APPROVAL_NOTIFICATIONS = {
  provider: {
    title: 'Your account is approved',
    body: 'You can now claim open services and accept offers.',
    subject: {type: 'openServices'},
  },
  client: {
    title: 'Your account is approved',
    body: 'You can now request care at home.',
  },
  institution: {
    title: 'Your institution is verified',
    body: 'You can now see which providers are free and offer them services.',
  },
};

function updateStatus(context, {id, type}, status) {
  updateRows(
    context,
    type === 'institution' ? 'units' : 'users',
    {id},
    {status},
  );
}

/** Restores and returns the status that the blocked `contact` had before the block. */
function removeBlock(context, contact) {
  const status = selectValue(
    context,
    'DELETE FROM contact_blocks WHERE contact_id = @id RETURNING previous_status',
    {id: contact.id},
  );
  updateStatus(context, contact, status);
  recordContactChange(context, contact, 'unblock');
  notifyContact(context, contact, {
    title: 'Your account is no longer blocked',
    body:
      status === 'pending'
        ? 'It is awaiting approval again.'
        : 'You can use Curashift as before. Services from before the block are not restored.',
  });
  return status;
}

/**
 * Makes a contact active and confirms a provider's qualifications. A blocked contact is
 * unblocked first. `expectedStatus` keeps an outdated screen from undoing a colleague's block.
 */
export function approveContact(context, {id, qualifications, expectedStatus}) {
  const contact = getContact(context, id);
  assertState(
    !expectedStatus || contact.status === expectedStatus,
    `This contact is now ${contact.status}. Check their page first.`,
  );
  const status =
    contact.status === 'blocked'
      ? removeBlock(context, contact)
      : contact.status;
  if (contact.type === 'provider') {
    const names = qualifications ?? contact.providerProfile.qualifications;
    saveQualifications(context, {...contact, status}, {names});
  }
  if (status === 'pending') {
    updateStatus(context, contact, 'active');
    recordContactChange(context, contact, 'approve');
    notifyContact(context, contact, APPROVAL_NOTIFICATIONS[contact.type]);
  }
  return readContact(context, {id});
}

function describeBlock(agency, {reopenedCount, cancelledCount}) {
  return [
    reopenedCount &&
      `${formatCount(reopenedCount, 'upcoming service or offer is', 'upcoming services and offers are')} no longer yours.`,
    cancelledCount &&
      `${formatCount(cancelledCount, 'upcoming service was', 'upcoming services were')} cancelled.`,
    'Past hours and invoices stay available.',
    `Contact ${agency.name}${agency.phone && ` on ${agency.phone}`} with any questions.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Blocking a blocked contact changes nothing, so a retry is safe. */
export function blockContact(context, {id}) {
  const contact = getContact(context, id);
  if (contact.status !== 'blocked') {
    // Read before the status change, so that an unverified institution's services still send no mail.
    const services = listReleasableServices(context, contact);
    insertRow(context, 'contact_blocks', {
      contactId: id,
      previousStatus: contact.status,
    });
    updateStatus(context, contact, 'blocked');
    const counts = releaseServices(context, contact, services);
    recordContactChange(context, contact, 'block', counts);
    notifyContact(context, contact, {
      title: 'Your account is blocked',
      body: describeBlock(getAgency(context), counts),
    });
  }
  return readContact(context, {id});
}

export function unblockContact(context, {id}) {
  const contact = getContact(context, id);
  if (contact.status === 'blocked') {
    removeBlock(context, contact);
  }
  return readContact(context, {id});
}

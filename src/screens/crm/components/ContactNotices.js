import {useState} from 'react';
import Button from '~components/Common/Button';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import Notice from '~components/Common/Notice';
import InvitationSheet from '~components/Team/InvitationSheet';
import {formatFieldList, listMissingBillingFields} from '~domain/billing';
import {formatDate} from '~domain/dates';

function listMissingFields({providerProfile, clientProfile}) {
  if (clientProfile) {
    return [
      !clientProfile.billingName && 'name for invoices',
      !clientProfile.homeAddress && 'address',
    ].filter(Boolean);
  }
  return providerProfile ? listMissingBillingFields(providerProfile) : [];
}

/**
 * What needs attention for a contact: a block, missing billing details, no login.
 *
 * Props: contact.
 */
const ContactNotices = ({contact}) => {
  const [isInviting, setIsInviting] = useState(false);
  const {status, hasLogin, invitationExpiresAt} = contact;
  const missingFields = listMissingFields(contact);
  return (
    <>
      {status === 'blocked' && (
        <Notice
          tone="danger"
          icon="cancel"
          message="Blocked from new work. Past hours can still be submitted, approved and invoiced."
        />
      )}
      {missingFields.length > 0 && (
        <Notice
          tone="warning"
          icon="file-alert-outline"
          title="Billing details are missing"
          message={`Invoices wait for their ${formatFieldList(missingFields)}.`}
        />
      )}
      {!hasLogin && status !== 'blocked' && (
        <ListCard>
          <ListRow
            title={invitationExpiresAt ? 'Invited' : 'No login yet'}
            subtitle={
              invitationExpiresAt
                ? `Their code works until ${formatDate(invitationExpiresAt)}.`
                : 'You act for them until they have one.'
            }
            action={
              <Button
                variant="secondary"
                isCompact
                label={invitationExpiresAt ? 'Invite again' : 'Invite'}
                onPress={() => setIsInviting(true)}
              />
            }
          />
        </ListCard>
      )}
      {isInviting && (
        <InvitationSheet
          contact={contact}
          onClose={() => setIsInviting(false)}
        />
      )}
    </>
  );
};

export default ContactNotices;

import {useState} from 'react';
import Button from '~components/Common/Button';
import Notice from '~components/Common/Notice';
import Row from '~components/Common/Row';
import Sheet from '~components/Common/Sheet';
import Text from '~components/Common/Text';
import {formatDate} from '~domain/dates';
import {formatInvitationText} from '~domain/invitationText';
import CodeBox from './CodeBox';
import InvitationFormSheet from './InvitationFormSheet';
import ShareButton from './ShareButton';

/**
 * Creates an invitation, then shows its code for sharing.
 *
 * Props: onClose, and at most one of these; with neither it invites a coordinator.
 * - institutionId: invites a planner or admin
 * - contact: `{id, type, name, email}` of a CRM contact
 */
const InvitationSheet = props => {
  const [invitation, setInvitation] = useState(null);
  if (!invitation) {
    return <InvitationFormSheet {...props} onSuccess={setInvitation} />;
  }
  const {code, email, expiresAt, isMailed} = invitation;
  return (
    <Sheet
      title="Invitation ready"
      onClose={props.onClose}
      footer={
        <Row align="stretch">
          <Button
            isFlexible
            variant="secondary"
            label="Done"
            onPress={() => props.onClose()}
          />
          <ShareButton isFlexible text={formatInvitationText(invitation)} />
        </Row>
      }>
      <CodeBox
        code={code}
        caption={`Works once · expires ${formatDate(expiresAt)}`}
      />
      {email ? (
        <Notice
          icon="email-outline"
          tone={isMailed ? 'success' : 'warning'}
          message={
            isMailed
              ? `On its way to ${email}.`
              : 'This server sends no e-mail. Share the code yourself.'
          }
        />
      ) : null}
      <Text color="textSecondary">
        They enter this code when they register. It is shown only now; if it
        gets lost, create a new invitation.
      </Text>
    </Sheet>
  );
};

export default InvitationSheet;

import Notice from '~components/Common/Notice';
import Text from '~components/Common/Text';
import {formatDate} from '~domain/dates';
import CodeBox from './CodeBox';

/**
 * The code of a new invitation, and whether it was mailed.
 *
 * Props: invitation.
 */
const InvitationResult = ({invitation: {code, email, expiresAt, isMailed}}) => (
  <>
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
      They enter this code when they register. It is shown only now; if it gets
      lost, create a new invitation.
    </Text>
  </>
);

export default InvitationResult;

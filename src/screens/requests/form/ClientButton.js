import Notice from '~components/Common/Notice';
import {ROLE_LABELS} from '~domain/labels';
import {useContact} from '~hooks/useContacts';
import {joinParts} from '~utils/format';
import TargetButton from './TargetButton';

/**
 * The client that a coordinator requests for, with a warning if their address is missing.
 *
 * Props: clientId, hasError, onPress.
 */
const ClientButton = ({clientId, ...props}) => {
  const {data: client} = useContact(clientId);
  const homeAddress = client?.clientProfile?.homeAddress;
  return (
    <>
      <TargetButton
        name={joinParts(client?.name || ROLE_LABELS.client, homeAddress)}
        {...props}
      />
      {client && !homeAddress && (
        <Notice
          tone="warning"
          message="This client has no home address yet. Add it in the CRM, so that the provider can find them."
        />
      )}
    </>
  );
};

export default ClientButton;

import ListRow from '~components/Common/ListRow';
import {useUser} from '~context/SessionContext';
import {ROLE_LABELS} from '~domain/labels';

/**
 * Who requested a service.
 *
 * Props: service, and those of ListRow.
 */
const RequesterRow = ({service, ...props}) => {
  const {requesterId, requesterName, requesterRole} = service;
  const roleLabel = ROLE_LABELS[requesterRole];
  const name =
    requesterId === useUser().id
      ? 'you'
      : requesterName || `the ${roleLabel.toLowerCase()}`;
  return (
    <ListRow
      icon="account-tie-outline"
      title={
        requesterId ? `Requested by ${name}` : 'Requested for a private client'
      }
      subtitle={
        requesterId
          ? roleLabel
          : 'Name, address and notes show while the service is yours, until a day after it.'
      }
      {...props}
    />
  );
};

export default RequesterRow;

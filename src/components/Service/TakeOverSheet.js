import MutationSheet from '~components/Form/MutationSheet';
import {useTakeOverRequest} from '~hooks/useRequests';

/**
 * Confirms that the user becomes the requester of a colleague's request.
 *
 * Props: requestId, requesterName, onClose.
 */
const TakeOverSheet = ({requestId, requesterName, onClose}) => (
  <MutationSheet
    title="Take over this request?"
    message={`You become its requester on all its dates: you get its notifications, and you can edit its notes or cancel it. ${requesterName || 'Your colleague'} is told.`}
    confirmLabel="Take over"
    mutation={useTakeOverRequest()}
    variables={{id: requestId}}
    successMessage="The request is now yours."
    onClose={onClose}
  />
);

export default TakeOverSheet;

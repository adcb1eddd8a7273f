import MutationSheet from '~components/Form/MutationSheet';
import {describeService} from '~domain/labels';
import {useAcceptOffer} from '~hooks/useServices';

/**
 * Confirms that a coordinator accepts an offer for its provider.
 *
 * Props: service, providerName, onClose.
 */
const AcceptanceSheet = ({service, providerName, onClose}) => {
  const acceptance = useAcceptOffer();
  return (
    <MutationSheet
      title={`Accept for ${providerName}?`}
      message={`${describeService(service)}\n\nAccept only what they have agreed to. The service is assigned to them, and its history names you.`}
      confirmLabel="Accept"
      mutation={acceptance}
      variables={{id: service.id, version: service.version}}
      successMessage={`The service is assigned to ${providerName}.`}
      onClose={onClose}
    />
  );
};

export default AcceptanceSheet;

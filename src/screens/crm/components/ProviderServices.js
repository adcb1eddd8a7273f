import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import Button from '~components/Common/Button';
import Pill from '~components/Common/Pill';
import MutationSheet from '~components/Form/MutationSheet';
import {useNow} from '~context/SessionContext';
import {describeService} from '~domain/labels';
import {canSubmitHours} from '~domain/serviceStatus';
import {useAcceptOffer} from '~hooks/useServices';
import {getContactName} from '../contactLabels';
import ServiceSection from './ServiceSection';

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

/**
 * A provider's offers and assigned services, where a coordinator accepts and submits hours for them.
 *
 * Props: contact.
 */
const ProviderServices = ({contact}) => {
  const navigation = useNavigation();
  const now = useNow();
  const [offerToAccept, setOfferToAccept] = useState(null);

  const getOfferProps = service => ({
    footer: (
      <Button
        variant="secondary"
        isCompact
        label="Accept for them"
        onPress={() => setOfferToAccept(service)}
      />
    ),
  });

  const getAssignmentProps = service => {
    const status = service.timesheet?.status;
    return {
      pill: status && <Pill status={status} label={`Hours ${status}`} />,
      footer: canSubmitHours(service, now) && (
        <Button
          variant="secondary"
          isCompact
          label="Submit hours for them"
          onPress={() => navigation.navigate('Hours', {serviceId: service.id})}
        />
      ),
    };
  };

  return (
    <>
      <ServiceSection
        title="Offers"
        filter={{providerId: contact.id, status: 'offered'}}
        emptyMessage="No offer is waiting for their answer."
        getCardProps={getOfferProps}
      />
      <ServiceSection
        title="Schedule"
        filter={{providerId: contact.id, status: 'assigned'}}
        emptyMessage="Nothing is assigned. Completed services are in the history."
        getCardProps={getAssignmentProps}
      />
      {offerToAccept && (
        <AcceptanceSheet
          service={offerToAccept}
          providerName={getContactName(contact)}
          onClose={() => setOfferToAccept(null)}
        />
      )}
    </>
  );
};

export default ProviderServices;

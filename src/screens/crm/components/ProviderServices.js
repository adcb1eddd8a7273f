import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import Button from '~components/Common/Button';
import Pill from '~components/Common/Pill';
import AcceptanceSheet from '~components/Service/AcceptanceSheet';
import {useNow} from '~context/SessionContext';
import {canSubmitHours} from '~domain/serviceStatus';
import {getContactName} from '../contactLabels';
import ServiceSection from './ServiceSection';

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

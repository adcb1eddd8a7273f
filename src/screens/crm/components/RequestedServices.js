import {useToday} from '~context/SessionContext';
import {formatUnitPath} from '~domain/labels';
import {joinParts} from '~utils/format';
import ServiceSection from './ServiceSection';

const getCardProps = service => ({
  subtitle: joinParts(
    service.providerName || service.qualification,
    service.locationId && formatUnitPath(service),
  ),
});

/**
 * The services of a client or institution from today.
 *
 * Props: contact.
 */
const RequestedServices = ({contact}) => (
  <ServiceSection
    title="From today"
    filter={{unitId: contact.id, from: useToday()}}
    emptyMessage="Nothing is requested. Earlier services are in the history."
    getCardProps={getCardProps}
  />
);

export default RequestedServices;

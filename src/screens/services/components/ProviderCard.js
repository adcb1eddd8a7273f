import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import Avatar from '~components/Common/Avatar';
import Button from '~components/Common/Button';
import CallButton from '~components/Common/CallButton';
import Column from '~components/Common/Column';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import AcceptanceSheet from '~components/Service/AcceptanceSheet';
import {useNow, useToday, useUser} from '~context/SessionContext';
import {canSubmitHours} from '~domain/serviceStatus';
import {useOpenTab} from '~hooks/useAppNavigation';
import {useReopenService} from '~hooks/useServices';
import {formatOfferDeadline, formatProviderName} from '../serviceText';
import HoursButton from './HoursButton';

function describeProvider(service, now, today) {
  if (service.status === 'offered') {
    return service.offerExpiresAt
      ? `Has until ${formatOfferDeadline(service, today)} to reply`
      : 'Has not replied yet';
  }
  if (service.status === 'cancelled') {
    return 'Was assigned';
  }
  if (service.timesheet) {
    return service.timesheet.status === 'rejected'
      ? 'Can submit the hours again'
      : 'Has submitted hours';
  }
  if (now < Date.parse(service.startsAt)) {
    return 'Is coming';
  }
  return now < Date.parse(service.endsAt)
    ? `Works until ${service.end}`
    : 'Has not submitted hours yet';
}

const OfferActions = ({service, name, isCoordinator}) => {
  const {id, version} = service;
  const reopen = useReopenService();
  const [isAccepting, setIsAccepting] = useState(false);
  return (
    <Column gap="sm">
      {isCoordinator && (
        <Button
          isCompact
          label="Accept for them"
          requiresConnection
          onPress={() => setIsAccepting(true)}
        />
      )}
      {isAccepting && (
        <AcceptanceSheet
          service={service}
          providerName={name}
          onClose={() => setIsAccepting(false)}
        />
      )}
      <Button
        variant="secondary"
        isCompact
        label="Open to everyone"
        requiresConnection
        isLoading={reopen.isPending}
        onPress={() =>
          reopen.submit(
            {id, version},
            {successMessage: 'Every qualified provider can now take it.'},
          )
        }
      />
    </Column>
  );
};

/**
 * Who is assigned to a service or has its offer, with the next step. It renders nothing without a provider.
 *
 * Props: service.
 */
const ProviderCard = ({service}) => {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const user = useUser();
  const now = useNow();
  const today = useToday();
  const providerId = service.providerId ?? service.offeredToId;
  const name = formatProviderName(service);
  const isCoordinator = user.role === 'agency';

  const renderActions = () => {
    if (service.status === 'offered' && user.status === 'active') {
      return <OfferActions {...{service, name, isCoordinator}} />;
    }
    if (service.timesheet?.status === 'submitted') {
      return (
        <Button
          isCompact
          label="Review hours"
          onPress={() => openTab('Planning', {view: 'approvals'})}
        />
      );
    }
    return (
      isCoordinator &&
      canSubmitHours(service, now) && (
        <HoursButton
          service={service}
          isCompact
          label="Submit hours for them"
        />
      )
    );
  };

  const openContact = () =>
    navigation.navigate('ContactDetail', {id: providerId});

  return (
    providerId && (
      <ListCard footer={renderActions()}>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={[
            describeProvider(service, now, today),
            service.providerPhone,
          ]
            .filter(Boolean)
            .join('\n')}
          action={
            service.providerPhone ? (
              <CallButton name={name} phone={service.providerPhone} />
            ) : null
          }
          onPress={isCoordinator ? openContact : undefined}
        />
      </ListCard>
    )
  );
};

export default ProviderCard;

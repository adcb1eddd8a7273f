import {useNavigation} from '@react-navigation/native';
import ReasonSheet from '~components/Form/ReasonSheet';
import {getServiceNoun} from '~components/Service/getServiceNoun';
import {useUser} from '~context/SessionContext';
import {formatDate} from '~domain/dates';
import {formatCount} from '~domain/text';
import {useCancelRequest} from '~hooks/useRequests';
import {useCancelService} from '~hooks/useServices';

const NOTIFICATION_TEXT = 'Anyone who was coming is told.';

function describeCancellation(
  {cancellableCount},
  {service, date, isCopied},
  noun,
) {
  if (service) {
    return {
      title: `Cancel one ${noun}?`,
      message: service.providerName
        ? `${service.providerName} is told not to come on ${formatDate(service.date)}. The other ${noun}s stay.`
        : `One person fewer is requested on ${formatDate(service.date)}. The other ${noun}s stay.`,
      submitLabel: `Cancel ${noun}`,
    };
  }
  if (date) {
    return {
      title: `Cancel ${formatDate(date)}?`,
      message: `Every ${noun} of this request on that date is cancelled. ${NOTIFICATION_TEXT}`,
      submitLabel: 'Cancel date',
    };
  }
  const subject = formatCount(
    cancellableCount,
    `${noun} that has not started is`,
    `${noun}s that have not started are`,
  );
  const message = `${subject} cancelled. ${NOTIFICATION_TEXT}`;
  return isCopied
    ? {
        title: 'Cancel and copy?',
        message: `${message} You then change a copy and send it.`,
        submitLabel: 'Cancel and copy',
      }
    : {
        title: 'Cancel this request?',
        message,
        submitLabel: `Cancel ${formatCount(cancellableCount, noun)}`,
      };
}

/**
 * Cancels, with a reason, services of a request that have not started.
 *
 * Props:
 * - request, onClose
 * - target: `{service}`, `{date}`, `{}` for all, or `{isCopied: true}` to open a copy after cancelling all
 */
const CancellationSheet = ({request, target, onClose}) => {
  const navigation = useNavigation();
  const noun = getServiceNoun(useUser());
  const cancelRequest = useCancelRequest();
  const cancelService = useCancelService();
  const {service, date, isCopied} = target;
  return (
    <ReasonSheet
      {...describeCancellation(request, target, noun)}
      dismissLabel="Keep it"
      mutation={service ? cancelService : cancelRequest}
      variables={
        service
          ? {id: service.id, version: service.version}
          : {id: request.id, date}
      }
      successMessage={({cancelledCount = 1}) =>
        `${formatCount(cancelledCount, noun)} cancelled.`
      }
      onSuccess={() =>
        isCopied &&
        navigation.navigate('NewRequest', {copyRequestId: request.id})
      }
      onClose={onClose}
    />
  );
};

export default CancellationSheet;

import Button from '~components/Common/Button';
import Notice from '~components/Common/Notice';
import OfflineHint from '~components/Common/OfflineHint';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import Footer from '~components/Layout/Footer';
import {useNow} from '~context/SessionContext';
import {useGoBack} from '~hooks/useAppNavigation';
import {
  useAcceptOffer,
  useClaimService,
  useDeclineOffer,
} from '~hooks/useServices';
import {ASSIGNED_MESSAGE} from '../serviceText';
import PayRow from './PayRow';

/**
 * Claim for an open service; Accept and Decline for an offer. Each leads back with a toast.
 *
 * Props: service, onTaken, hasChanged (the service was reported as taken, and a newer version is available).
 */
const ClaimFooter = ({service, hasChanged, onTaken}) => {
  const goBack = useGoBack();
  const claim = useClaimService();
  const accept = useAcceptOffer();
  const decline = useDeclineOffer();
  const hasEnded = Date.parse(service.endsAt) <= useNow();

  const handleError = error => {
    const isTaken = error.code === 'service_taken';
    if (isTaken) {
      onTaken();
    }
    return isTaken;
  };

  const createButtonProps = (mutation, successMessage) => ({
    requiresConnection: true,
    isLoading: mutation.isPending,
    onPress: () =>
      mutation.submit(service, {
        successMessage,
        onSuccess: goBack,
        onError: handleError,
      }),
  });

  return (
    <Footer>
      {hasChanged && (
        <Notice message="This service has just changed and is available. Check it and try again." />
      )}
      <PayRow service={service} />
      <OfflineHint />
      {service.status === 'offered' ? (
        <Row align="stretch">
          <Button
            isFlexible
            variant="secondary"
            label="Decline"
            isDisabled={accept.isPending}
            {...createButtonProps(decline, 'You declined the offer.')}
          />
          <Button
            isFlexible
            label="Accept"
            isDisabled={decline.isPending}
            {...createButtonProps(accept, ASSIGNED_MESSAGE)}
          />
        </Row>
      ) : (
        <>
          {hasEnded && (
            <Text variant="meta" isCentered>
              This service has already ended.
            </Text>
          )}
          <Button
            label="Claim"
            isDisabled={hasEnded}
            {...createButtonProps(claim, ASSIGNED_MESSAGE)}
          />
        </>
      )}
    </Footer>
  );
};

export default ClaimFooter;

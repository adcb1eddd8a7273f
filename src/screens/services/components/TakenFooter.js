import Button from '~components/Common/Button';
import Notice from '~components/Common/Notice';
import OfflineHint from '~components/Common/OfflineHint';
import Footer from '~components/Layout/Footer';
import {formatCount} from '~domain/text';
import {useOpenTab} from '~hooks/useAppNavigation';
import {useClaimService, useOtherPositions} from '~hooks/useServices';
import {ASSIGNED_MESSAGE} from '../serviceText';

function describePositions({length}) {
  return length > 0
    ? `${formatCount(length, 'identical position is', 'identical positions are')} still open.`
    : 'Someone else was first, or it is no longer needed.';
}

/**
 * Tells a provider that they lost a service, and offers an identical one if any is left.
 *
 * Props: service.
 */
const TakenFooter = ({service}) => {
  const openTab = useOpenTab();
  const claim = useClaimService();
  const query = useOtherPositions(service.id);
  const positions = query.data?.items;
  const openList = () => openTab('OpenServices');

  // A random position, so that several providers who lost the same service do not collide again.
  const claimPosition = () =>
    claim.submit(positions[Math.floor(Math.random() * positions.length)], {
      successMessage: ASSIGNED_MESSAGE,
      onSuccess: openList,
    });

  return (
    <Footer>
      <Notice
        tone="warning"
        icon="account-clock-outline"
        title="This service was just taken."
        message={positions && describePositions(positions)}
      />
      {positions?.length > 0 ? (
        <>
          <OfflineHint />
          <Button
            label="Claim another position"
            requiresConnection
            isLoading={claim.isPending}
            onPress={claimPosition}
          />
        </>
      ) : (
        <Button
          variant="secondary"
          label="Back to open services"
          isLoading={query.isPending}
          onPress={openList}
        />
      )}
    </Footer>
  );
};

export default TakenFooter;

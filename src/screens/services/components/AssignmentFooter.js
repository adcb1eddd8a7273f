import {useState} from 'react';
import Button from '~components/Common/Button';
import OfflineHint from '~components/Common/OfflineHint';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import MutationSheet from '~components/Form/MutationSheet';
import Footer from '~components/Layout/Footer';
import {useNow} from '~context/SessionContext';
import {canSubmitHours} from '~domain/serviceStatus';
import {useAgency} from '~hooks/useAgency';
import {useGoBack} from '~hooks/useAppNavigation';
import {useWithdrawFromService} from '~hooks/useServices';
import {dialPhone} from '~utils/links';
import CalendarButton from './CalendarButton';
import HoursButton from './HoursButton';
import PayRow from './PayRow';

const UpcomingActions = ({service}) => {
  const goBack = useGoBack();
  const withdraw = useWithdrawFromService();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <OfflineHint />
      <Row align="stretch">
        <Button
          variant="dangerOutline"
          label="Withdraw"
          requiresConnection
          onPress={() => setIsConfirming(true)}
        />
        <CalendarButton service={service} isFlexible />
      </Row>
      {isConfirming && (
        <MutationSheet
          title="Withdraw from this service?"
          message="It opens to other providers, and the requester and the agency are told. You do not have to give a reason. If you added it to your calendar, remove it there too."
          dismissLabel="Keep it"
          confirmLabel="Withdraw"
          isDestructive
          mutation={withdraw}
          variables={service}
          successMessage="You withdrew from the service."
          onSuccess={goBack}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

const StartedActions = ({service, now}) => {
  const agencyPhone = useAgency().data?.phone;
  const phone = service.requesterPhone || service.clientPhone || agencyPhone;
  const isAwaitingHours = canSubmitHours(service, now);
  return (
    <>
      {!phone && (
        <Text variant="meta" isCentered>
          There is no phone number to call.
        </Text>
      )}
      {isAwaitingHours && <OfflineHint />}
      <Row align="stretch">
        <Button
          variant="secondary"
          icon="phone-outline"
          label="Call"
          isFlexible={!isAwaitingHours}
          isDisabled={!phone}
          onPress={() => dialPhone(phone)}
        />
        {isAwaitingHours && <HoursButton service={service} isFlexible />}
      </Row>
      {now < Date.parse(service.endsAt) && (
        <CalendarButton service={service} variant="link" />
      )}
    </>
  );
};

/**
 * The assigned provider's actions: Withdraw before the start; Call and Submit hours after it.
 *
 * Props: service.
 */
const AssignmentFooter = ({service}) => {
  const now = useNow();
  return (
    <Footer>
      {!service.timesheet && <PayRow service={service} />}
      {now < Date.parse(service.startsAt) ? (
        <UpcomingActions service={service} />
      ) : (
        <StartedActions service={service} now={now} />
      )}
    </Footer>
  );
};

export default AssignmentFooter;

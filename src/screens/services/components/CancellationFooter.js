import {useState} from 'react';
import Button from '~components/Common/Button';
import OfflineHint from '~components/Common/OfflineHint';
import Text from '~components/Common/Text';
import MutationSheet from '~components/Form/MutationSheet';
import ReasonSheet from '~components/Form/ReasonSheet';
import Footer from '~components/Layout/Footer';
import {getServiceNoun} from '~components/Service/getServiceNoun';
import TakeOverSheet from '~components/Service/TakeOverSheet';
import {useNow, useUser} from '~context/SessionContext';
import {isTransitionAllowed} from '~domain/serviceStatus';
import {useCancelService, useRestoreService} from '~hooks/useServices';
import {formatProviderName} from '../serviceText';

function describeCancellation(service, now) {
  const hasProvider = service.status !== 'open';
  return [
    hasProvider
      ? `${formatProviderName(service)} is told that it is cancelled.`
      : 'Providers can no longer take it.',
    service.timesheet?.status === 'submitted' &&
      `The ${service.timesheet.hours} submitted hours are rejected.`,
    Date.parse(service.startsAt) <= now &&
      'It has already started, so the agency is told.',
    'The rest of the request stays.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** A Footer with one button that opens `renderSheet(closeSheet)`. */
const SheetFooter = ({hint, renderSheet, ...buttonProps}) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Footer>
      {hint ? (
        <Text variant="meta" isCentered>
          {hint}
        </Text>
      ) : null}
      <OfflineHint />
      <Button
        requiresConnection
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </Footer>
  );
};

const CancelAction = ({service}) => {
  const cancel = useCancelService();
  const noun = getServiceNoun(useUser());
  const now = useNow();
  return (
    <SheetFooter
      variant="dangerOutline"
      label={`Cancel ${noun}`}
      renderSheet={closeSheet => (
        <ReasonSheet
          title={`Cancel this ${noun}?`}
          message={describeCancellation(service, now)}
          dismissLabel="Keep it"
          submitLabel={`Cancel ${noun}`}
          mutation={cancel}
          variables={{id: service.id, version: service.version}}
          successMessage={`The ${noun} is cancelled.`}
          onClose={closeSheet}
        />
      )}
    />
  );
};

const TakeOverAction = ({service}) => {
  const noun = getServiceNoun(useUser());
  const requester = service.requesterName || 'the requester';
  return (
    <SheetFooter
      variant="secondary"
      label="Take over"
      hint={
        service.isRequestInScope
          ? `To cancel this ${noun}, first take over its request.`
          : `Ask ${requester} or the agency to cancel this ${noun}.`
      }
      isDisabled={!service.isRequestInScope}
      renderSheet={closeSheet => (
        <TakeOverSheet
          requestId={service.requestId}
          requesterName={service.requesterName}
          onClose={closeSheet}
        />
      )}
    />
  );
};

const RestoreAction = ({service}) => {
  const restore = useRestoreService();
  const {id, version} = service;
  return (
    <SheetFooter
      label="Restore"
      renderSheet={closeSheet => (
        <MutationSheet
          title="Restore this service?"
          message={`It is assigned to ${formatProviderName(service)} again, who can then submit the hours worked. The requester is told.`}
          confirmLabel="Restore"
          mutation={restore}
          variables={{id, version}}
          successMessage="The service is restored."
          onClose={closeSheet}
        />
      )}
    />
  );
};

/**
 * Cancel for the requester and coordinators, Take over for others, and a coordinator's Restore.
 *
 * Props: service.
 */
const CancellationFooter = ({service}) => {
  const user = useUser();
  const isCoordinator = user.role === 'agency';
  if (!isTransitionAllowed(service, 'cancel')) {
    return (
      isCoordinator &&
      service.isRestorable && <RestoreAction service={service} />
    );
  }
  const Action =
    isCoordinator || service.requesterId === user.id
      ? CancelAction
      : TakeOverAction;
  return <Action service={service} />;
};

export default CancellationFooter;

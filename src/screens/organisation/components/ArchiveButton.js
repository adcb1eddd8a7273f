import {useState} from 'react';
import Button from '~components/Common/Button';
import MutationSheet from '~components/Form/MutationSheet';
import Notice from '~components/Common/Notice';
import {formatCount} from '~domain/text';
import {useGoBack} from '~hooks/useAppNavigation';
import {useUpdateUnit} from '~hooks/useUnits';

/**
 * Archives a location or department after a confirmation, and goes back.
 *
 * Props: unit (from useUnit).
 */
const ArchiveButton = ({unit: {id, level, name, futureServiceCount}}) => {
  const update = useUpdateUnit();
  const goBack = useGoBack();
  const [isConfirming, setIsConfirming] = useState(false);
  const subject =
    level === 'location'
      ? 'This location and its departments'
      : 'This department';
  return (
    <>
      <Button
        variant="dangerOutline"
        icon="archive-outline"
        label={`Archive ${level}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <MutationSheet
          title={`Archive ${name}?`}
          message={`${subject} can no longer get new requests or allocations. Hours, approvals and invoices go on, and you can restore it at any time.`}
          confirmLabel="Archive"
          isDestructive
          mutation={update}
          variables={{id, level, archived: true}}
          successMessage={`${name} is archived.`}
          onSuccess={goBack}
          onClose={() => setIsConfirming(false)}>
          {futureServiceCount > 0 ? (
            <Notice
              tone="warning"
              icon="calendar-alert"
              message={`${formatCount(futureServiceCount, 'future service')} will stay planned. Cancel what you no longer need.`}
            />
          ) : (
            <Notice
              tone="neutral"
              icon="calendar-check"
              message="No future services are planned here."
            />
          )}
        </MutationSheet>
      )}
    </>
  );
};

export default ArchiveButton;

import {useState} from 'react';
import Button from '~components/Common/Button';
import ConfirmSheet from '~components/Common/ConfirmSheet';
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

  const archiveUnit = () =>
    update.submit(
      {id, level, archived: true},
      {
        successMessage: `${name} is archived.`,
        onSuccess: () => {
          setIsConfirming(false);
          goBack();
        },
      },
    );

  return (
    <>
      <Button
        variant="dangerOutline"
        icon="archive-outline"
        label={`Archive ${level}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Archive ${name}?`}
          message={`${subject} can no longer get new requests or allocations. Hours, approvals and invoices go on, and you can restore it at any time.`}
          confirmLabel="Archive"
          isDestructive
          isPending={update.isPending}
          onConfirm={archiveUnit}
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
        </ConfirmSheet>
      )}
    </>
  );
};

export default ArchiveButton;

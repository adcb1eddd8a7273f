import {useState} from 'react';
import ConfirmSheet from '~components/Common/ConfirmSheet';
import Notice from '~components/Common/Notice';
import {useUpdateAgency} from '~hooks/useAgency';

/**
 * Confirms the removal of a qualification, and shows why the server refuses one that is in use.
 *
 * Props: name, qualifications (the current list), onClose.
 */
const RemoveQualificationSheet = ({name, qualifications, onClose}) => {
  const update = useUpdateAgency();
  const [refusalMessage, setRefusalMessage] = useState(null);

  const removeQualification = () =>
    update.submit(
      {qualifications: qualifications.filter(other => other !== name)},
      {
        successMessage: `${name} was removed.`,
        onSuccess: onClose,
        onError: ({fields}) => {
          setRefusalMessage(fields.qualifications);
          return Boolean(fields.qualifications);
        },
      },
    );

  return (
    <ConfirmSheet
      title={`Remove ${name}?`}
      message="It can no longer be requested, and it is removed from all providers’ profiles and all rates. Past services and invoices keep it."
      confirmLabel="Remove"
      isDestructive
      isPending={update.isPending}
      onConfirm={removeQualification}
      onClose={onClose}>
      {refusalMessage ? (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={refusalMessage}
        />
      ) : null}
    </ConfirmSheet>
  );
};

export default RemoveQualificationSheet;

import {useState} from 'react';
import MutationSheet from '~components/Form/MutationSheet';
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

  const showRefusal = ({fields}) => {
    setRefusalMessage(fields.qualifications);
    return Boolean(fields.qualifications);
  };

  return (
    <MutationSheet
      title={`Remove ${name}?`}
      message="It can no longer be requested, and it is removed from all providers’ profiles and all rates. Past services and invoices keep it."
      confirmLabel="Remove"
      isDestructive
      mutation={update}
      variables={{
        previousQualifications: qualifications,
        qualifications: qualifications.filter(other => other !== name),
      }}
      successMessage={`${name} is removed.`}
      onError={showRefusal}
      onClose={onClose}>
      {refusalMessage ? (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={refusalMessage}
        />
      ) : null}
    </MutationSheet>
  );
};

export default RemoveQualificationSheet;

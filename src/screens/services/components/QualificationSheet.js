import OptionSheet from '~components/Common/OptionSheet';
import {useUser} from '~context/SessionContext';

/**
 * Picks one of the provider's confirmed qualifications, or all of them.
 *
 * Props: filter, onChange({qualification}), onClose.
 */
const QualificationSheet = ({filter, onChange, onClose}) => {
  const {confirmedQualifications} = useUser().providerProfile;
  return (
    <OptionSheet
      title="Qualification"
      options={[
        {value: undefined, label: 'All my qualifications'},
        ...confirmedQualifications.map(value => ({value, label: value})),
      ]}
      value={filter.qualification}
      onChange={qualification => onChange({qualification})}
      onClose={onClose}
    />
  );
};

export default QualificationSheet;

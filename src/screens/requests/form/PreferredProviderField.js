import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {formatCandidateName} from '~components/Candidate/describeCandidate';
import SelectButton from '~components/Common/SelectButton';
import Field from '~components/Form/Field';
import {useUser} from '~context/SessionContext';
import {buildRequestBody} from '~domain/requestDraft';
import {draftCandidateFilterSchema} from '~domain/schemas/requests';
import CandidatePickerSheet, {
  NO_PREFERENCE_LABEL,
} from './CandidatePickerSheet';

/**
 * The provider who is offered one service per date.
 *
 * Props: form (useRequestForm), label.
 */
const PreferredProviderField = ({form, label}) => {
  const isUnverified = useUser().institutionStatus === 'pending';
  const [providerId, name] = useWatch({
    control: form.control,
    name: ['preferredProviderId', 'preferredProviderName'],
  });
  const [candidateFilter, setCandidateFilter] = useState(null);

  // Candidates depend on the unit, time and qualification, so those are validated first.
  const openPicker = () => {
    const {data, error} = draftCandidateFilterSchema.safeParse(
      buildRequestBody(form.getValues(), form.clock),
    );
    if (data?.unitId) {
      setCandidateFilter(data);
    } else {
      const invalidNames = error?.issues.map(({path}) => path[0]) ?? [];
      form.trigger(['unitId', ...invalidNames], {shouldFocus: true});
    }
  };

  return (
    <Field
      form={form}
      name="preferredProviderId"
      label={label}
      hint={
        isUnverified
          ? 'Available once the agency has verified your institution.'
          : providerId &&
            'They are asked first. If they do not accept in time, it opens to everyone.'
      }>
      {({hasError}) => (
        <>
          <SelectButton
            label={label}
            text={providerId && formatCandidateName({name})}
            placeholder={NO_PREFERENCE_LABEL}
            hasError={hasError}
            disabled={isUnverified && !providerId}
            onPress={openPicker}
          />
          {candidateFilter && (
            <CandidatePickerSheet
              filter={candidateFilter}
              value={providerId}
              onChange={candidate =>
                form.applyValues({
                  preferredProviderId: candidate?.id ?? null,
                  preferredProviderName: candidate?.name ?? null,
                })
              }
              onClose={() => setCandidateFilter(null)}
            />
          )}
        </>
      )}
    </Field>
  );
};

export default PreferredProviderField;

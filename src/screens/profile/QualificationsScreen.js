import ProviderWorkFields from '~components/Account/ProviderWorkFields';
import Notice from '~components/Common/Notice';
import FormScreen from '~components/Form/FormScreen';
import {useUser} from '~context/SessionContext';
import {workDetailsSchema} from '~domain/schemas/accounts';
import {useProfileForm} from './useProfileForm';

/** Edits a provider's qualifications, registration number and default rate. */
const QualificationsScreen = () => {
  const {agencyName, providerProfile} = useUser();
  const form = useProfileForm(workDetailsSchema, 'Qualifications saved.');
  return (
    <FormScreen form={form} title="Qualifications and rate">
      <Notice
        message={`You see the services for a qualification once ${agencyName} has confirmed it.`}
      />
      <ProviderWorkFields
        form={form}
        confirmedQualifications={providerProfile.confirmedQualifications}
      />
    </FormScreen>
  );
};

export default QualificationsScreen;

import ContactFields from '~components/Account/ContactFields';
import FormScreen from '~components/Form/FormScreen';
import {useUser} from '~context/SessionContext';
import {personalDetailsSchema} from '~domain/schemas/accounts';
import {useProfileForm} from './useProfileForm';

/** Edits the user's name and phone number. */
const PersonalDetailsScreen = () => {
  const {role, email} = useUser();
  const form = useProfileForm(personalDetailsSchema, 'Details saved.');
  return (
    <FormScreen form={form} title="Name and phone" subtitle={email}>
      <ContactFields
        form={form}
        isOwn
        phoneHint={
          role === 'provider'
            ? 'A requester sees it while their service is offered or assigned to you.'
            : 'A care provider sees it while assigned to a service that you requested.'
        }
      />
    </FormScreen>
  );
};

export default PersonalDetailsScreen;

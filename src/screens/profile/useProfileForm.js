import {buildProfileValues} from '~components/Account/profileValues';
import {useUser} from '~context/SessionContext';
import {useUpdateAccount} from '~hooks/useAccount';
import {useApiForm} from '~hooks/useApiForm';
import {useGoBack} from '~hooks/useAppNavigation';

/** A form that saves the part of the signed-in user's profile that `schema` picks, and then goes back. */
export function useProfileForm(schema, successMessage) {
  return useApiForm({
    schema,
    mutation: useUpdateAccount(),
    defaultValues: {...buildProfileValues(useUser()), currentPassword: ''},
    successMessage,
    onSuccess: useGoBack(),
  });
}

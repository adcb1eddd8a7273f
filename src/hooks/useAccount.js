import {useQuery} from '@tanstack/react-query';
import {getAccount, signIn, signOut} from '~api/accounts';
import {useSession} from '~context/SessionContext';
import {useApiMutation} from './useApiMutation';

export const ACCOUNT_QUERY_KEY = ['account'];

/** Loads the signed-in user for UserContext. Screens read it with useUser. */
export function useAccountQuery() {
  const {token} = useSession();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: getAccount,
    enabled: Boolean(token),
    meta: {isEssential: true},
  });
}

export const useSignIn = () => useApiMutation(signIn);

/** Returns a function that signs out on the device at once, also when the server cannot be reached. */
export function useSignOut() {
  const {endSession} = useSession();
  return () => Promise.allSettled([signOut(), endSession()]);
}

import {useQuery, useQueryClient} from '@tanstack/react-query';
import {
  changePassword,
  deleteAccount,
  getAccount,
  redeemCode,
  registerAccount,
  requestPasswordReset,
  resetPassword,
  signIn,
  signOut,
  updateAccount,
} from '~api/accounts';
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

/** For an endpoint that returns the signed-in user: caches that response, so the next screen shows it at once. */
function useUserMutation(callEndpoint, topics) {
  const queryClient = useQueryClient();
  return useApiMutation(
    async variables => {
      const user = await callEndpoint(variables);
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, user);
      return user;
    },
    ['account', ...topics],
  );
}

export const useUpdateAccount = () =>
  useUserMutation(updateAccount, [
    'services',
    'invoices',
    'organisation',
    'agency',
  ]);

export const useRedeemCode = () =>
  useUserMutation(redeemCode, [
    'agency',
    'organisation',
    'crm',
    'services',
    'timesheets',
    'invoices',
    'notifications',
  ]);

export const useRegister = () => useApiMutation(registerAccount);

export const useSignIn = () => useApiMutation(signIn);

export const useRequestPasswordReset = () =>
  useApiMutation(requestPasswordReset);

export const useResetPassword = () => useApiMutation(resetPassword);

export const useChangePassword = () => useApiMutation(changePassword);

export const useDeleteAccount = () => useApiMutation(deleteAccount);

/** Returns a function that signs out on the device at once, also when the server cannot be reached. */
export function useSignOut() {
  const {endSession} = useSession();
  return () => Promise.allSettled([signOut(), endSession()]);
}

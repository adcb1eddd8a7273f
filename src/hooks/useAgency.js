import {
  getAgency,
  getAgencySetup,
  renewRegistrationCode,
  updateAgency,
} from '~api/agency';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';

export const createAgencyOptions = () => ({
  queryKey: ['agency'],
  queryFn: getAgency,
  meta: {isEssential: true},
});

export const useAgency = () => useApiQuery(createAgencyOptions());

/** Its steps are done under several topics, so it is refetched whenever its screen gains focus. */
export const useAgencySetup = options =>
  useApiQuery({
    queryKey: ['crm', 'agencySetup'],
    queryFn: getAgencySetup,
    staleTime: 0,
    ...options,
  });

export const useUpdateAgency = () =>
  useApiMutation(updateAgency, [
    'agency',
    'account',
    'organisation',
    'crm',
    'invoices',
  ]);

export const useRenewRegistrationCode = () =>
  useApiMutation(renewRegistrationCode, ['agency']);

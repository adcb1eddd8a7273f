import {claimService, getService, listServices} from '~api/services';
import {useApiMutation} from './useApiMutation';
import {createListOptions, useApiQuery, useListQuery} from './useApiQuery';

export const useServices = filter =>
  useListQuery(createListOptions(['services', 'list'], listServices, filter));

export const useService = id =>
  useApiQuery({
    queryKey: ['services', 'detail', id],
    queryFn: () => getService(id),
  });

export const useClaimService = () => useApiMutation(claimService, ['services']);

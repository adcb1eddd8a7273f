import {getAgency} from '~api/agency';
import {useApiQuery} from './useApiQuery';

export const useAgency = () =>
  useApiQuery({queryKey: ['agency'], queryFn: getAgency});

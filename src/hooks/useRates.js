import {listRates, setRate} from '~api/rates';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';

/** Loads the rates of `unitId`, or the agency's without it. */
export const useRates = unitId =>
  useApiQuery({
    queryKey: ['organisation', 'rates', {unitId}],
    queryFn: () => listRates({unitId}),
  });

export const useSetRate = () =>
  useApiMutation(setRate, ['organisation', 'services']);

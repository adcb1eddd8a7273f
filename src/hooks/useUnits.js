import {
  createDepartments,
  createInstitution,
  createLocation,
  getInstitution,
  getInstitutionSetup,
  getUnit,
  listUnits,
  updateUnit,
} from '~api/units';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';

const UNIT_TOPICS = ['organisation', 'account', 'crm', 'services'];

/** Loads the units that the user may request for, in tree order. `filter` is `{institutionId, includeArchived}`. */
export const useUnits = (filter = {}, options = {}) =>
  useApiQuery({
    queryKey: ['organisation', 'units', filter],
    queryFn: () => listUnits(filter),
    ...options,
  });

/** Always refetched on focus, because `futureServiceCount` changes under the `services` topic. */
export const useUnit = id =>
  useApiQuery({
    queryKey: ['organisation', 'unit', id],
    queryFn: () => getUnit(id),
    staleTime: 0,
  });

export const useInstitution = id =>
  useApiQuery({
    queryKey: ['organisation', 'institution', id],
    queryFn: () => getInstitution(id),
  });

export const useCreateInstitution = () =>
  useApiMutation(createInstitution, UNIT_TOPICS);

export const useCreateLocation = () =>
  useApiMutation(createLocation, UNIT_TOPICS);

export const useCreateDepartments = () =>
  useApiMutation(createDepartments, UNIT_TOPICS);

export const useUpdateUnit = () => useApiMutation(updateUnit, UNIT_TOPICS);

/** Its topic is `services`, which a new unit and a new request both invalidate. */
export const useInstitutionSetup = (id, options) =>
  useApiQuery({
    queryKey: ['services', 'institutionSetup', id],
    queryFn: () => getInstitutionSetup(id),
    staleTime: 0,
    ...options,
  });

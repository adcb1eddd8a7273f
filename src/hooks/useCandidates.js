import {keepPreviousData} from '@tanstack/react-query';
import {listDraftCandidates, listServiceCandidates} from '~api/candidates';
import {createListOptions, useListQuery} from './useApiQuery';

// Availability is useless once stale, so it is not kept for offline reading.
const useCandidateList = (listPage, params) =>
  useListQuery({
    ...createListOptions(['services', 'candidates'], listPage, params),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

/** `filter` takes `search` and `limit`. */
export const useServiceCandidates = (id, filter) =>
  useCandidateList(listServiceCandidates, {id, ...filter});

/** `filter` takes `level`, `unitId`, `date`, `start`, `end`, `qualification` and `search`. */
export const useDraftCandidates = filter =>
  useCandidateList(listDraftCandidates, filter);

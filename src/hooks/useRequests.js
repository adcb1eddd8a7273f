import {keepPreviousData} from '@tanstack/react-query';
import {
  cancelRequest,
  createRequest,
  editRequestNotes,
  getRequest,
  listRecentRequests,
  listRequests,
  previewRequest,
  takeOverRequest,
} from '~api/requests';
import {useApiMutation} from './useApiMutation';
import {createListOptions, useApiQuery, useListQuery} from './useApiQuery';

const TOPICS = ['services'];

/** The filter that the Requests tab opens with. */
export const DEFAULT_REQUEST_FILTER = {status: 'open', mine: false};

export const createRequestListOptions = (filter = DEFAULT_REQUEST_FILTER) => ({
  ...createListOptions(['services', 'requests'], listRequests, filter),
  meta: {isEssential: filter.status === DEFAULT_REQUEST_FILTER.status},
});

export const useRequests = filter =>
  useListQuery(createRequestListOptions(filter));

export const useRecentRequests = () =>
  useApiQuery({
    queryKey: ['services', 'recentRequests'],
    queryFn: listRecentRequests,
  });

/** Stays idle without an `id`. */
export const useRequest = id =>
  useApiQuery({
    queryKey: ['services', 'request', id],
    queryFn: () => getRequest(id),
    enabled: Boolean(id),
  });

/** Stays idle without a `body`, and keeps the previous preview while the next one loads. */
export const useRequestPreview = body =>
  useApiQuery({
    queryKey: ['services', 'preview', body],
    queryFn: () => previewRequest(body),
    enabled: Boolean(body),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

export const useCreateRequest = () => useApiMutation(createRequest, TOPICS);

export const useEditRequestNotes = () =>
  useApiMutation(editRequestNotes, TOPICS);

export const useTakeOverRequest = () => useApiMutation(takeOverRequest, TOPICS);

export const useCancelRequest = () => useApiMutation(cancelRequest, TOPICS);

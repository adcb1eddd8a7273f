import {keepPreviousData} from '@tanstack/react-query';
import {
  approveContact,
  blockContact,
  confirmQualification,
  countContacts,
  createContact,
  createNote,
  deleteNote,
  getContact,
  listContactHistory,
  listContacts,
  listNotes,
  removeQualification,
  unblockContact,
  updateContact,
} from '~api/contacts';
import {useApiMutation} from './useApiMutation';
import {createListOptions, useApiQuery, useListQuery} from './useApiQuery';

const HISTORY_PAGE_SIZE = 20;
const CONTACT_TOPICS = [
  'crm',
  'services',
  'invoices',
  'organisation',
  'agency',
];

/** Without an argument, returns the options of the CRM tab's default view. */
export const createContactListOptions = (filter = {type: 'provider'}) =>
  createListOptions(['crm', 'list'], listContacts, filter);

/** The previous result stays visible while another search of the same type loads. */
export function useContacts(filter) {
  const {type, ...conditions} = filter;
  return useListQuery({
    ...createContactListOptions(filter),
    placeholderData: (data, query) =>
      query?.queryKey.at(-1).type === type ? data : undefined,
    meta: {isEssential: !Object.values(conditions).some(Boolean)},
  });
}

export const useContactCounts = filter =>
  useApiQuery({
    queryKey: ['crm', 'counts', filter],
    queryFn: () => countContacts(filter),
    placeholderData: keepPreviousData,
  });

// A contact's counts and history change with other topics, so they are refetched whenever they are shown.
export const useContact = id =>
  useApiQuery({
    queryKey: ['crm', 'detail', id],
    queryFn: () => getContact(id),
    staleTime: 0,
  });

export const useContactHistory = (id, category) =>
  useListQuery({
    ...createListOptions(['crm', 'history'], listContactHistory, {
      id,
      category,
      limit: HISTORY_PAGE_SIZE,
    }),
    staleTime: 0,
  });

export const useNotes = id =>
  useListQuery(createListOptions(['crm', 'notes'], listNotes, {id}));

const useContactMutation = callEndpoint =>
  useApiMutation(callEndpoint, CONTACT_TOPICS);

export const useCreateContact = () => useContactMutation(createContact);
export const useUpdateContact = () => useContactMutation(updateContact);
export const useApproveContact = () => useContactMutation(approveContact);
export const useBlockContact = () => useContactMutation(blockContact);
export const useUnblockContact = () => useContactMutation(unblockContact);

export const useConfirmQualification = () =>
  useContactMutation(confirmQualification);
export const useRemoveQualification = () =>
  useContactMutation(removeQualification);

export const useCreateNote = () => useApiMutation(createNote, ['crm']);
export const useDeleteNote = () => useApiMutation(deleteNote, ['crm']);

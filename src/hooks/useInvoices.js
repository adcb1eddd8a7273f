import {useQueryClient} from '@tanstack/react-query';
import {
  creditInvoice,
  getInvoice,
  getInvoiceSummary,
  listInvoices,
  recordPayment,
  reissueInvoice,
  removePayment,
} from '~api/invoices';
import {useApiMutation} from './useApiMutation';
import {createListOptions, useApiQuery, useListQuery} from './useApiQuery';

const LIST_KEY = ['invoices', 'list'];
const TOPICS = ['invoices', 'crm'];

/** Without a filter value it is the default view of the Invoices tab. */
export const createInvoiceListOptions = (filter = {}) => ({
  ...createListOptions(LIST_KEY, listInvoices, filter),
  // Drafts also change with party details, which other topics signal.
  ...(filter.status === 'draft' && {staleTime: 0}),
  meta: {isEssential: !Object.values(filter).some(Boolean)},
});

export const createInvoiceSummaryOptions = () => ({
  queryKey: ['invoices', 'summary'],
  queryFn: getInvoiceSummary,
  meta: {isEssential: true},
});

export const useInvoices = filter =>
  useListQuery(createInvoiceListOptions(filter));

export const useInvoiceSummary = () =>
  useApiQuery(createInvoiceSummaryOptions());

export const useInvoice = id =>
  useApiQuery({
    queryKey: ['invoices', 'detail', id],
    queryFn: () => getInvoice(id),
  });

/** Returns the invoice `id`, without its lines, from any cached list; undefined if none holds it. */
export const useListedInvoice = id =>
  useQueryClient()
    .getQueriesData({queryKey: LIST_KEY})
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(invoice => invoice.id === id);

export const useCreditInvoice = () => useApiMutation(creditInvoice, TOPICS);
export const useRecordPayment = () => useApiMutation(recordPayment, TOPICS);
export const useRemovePayment = () => useApiMutation(removePayment, TOPICS);
export const useReissueInvoice = () =>
  useApiMutation(reissueInvoice, [...TOPICS, 'timesheets', 'services']);

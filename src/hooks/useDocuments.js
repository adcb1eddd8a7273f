import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {downloadInvoiceExport, downloadInvoicePdf} from '~api/documents';
import {useAdapters} from '~context/AdaptersContext';
import {useIsOnline} from '~context/ConnectionContext';
import {describePdfFile} from '~domain/documents';
import {useApiMutation} from './useApiMutation';

/** An issued PDF never changes, so a stored one is not downloaded again. */
async function loadInvoicePdf(files, invoice, isOnline) {
  const storedFile = await files.findFile(describePdfFile(invoice));
  if (storedFile || !isOnline) {
    return storedFile;
  }
  return files.storeFile(await downloadInvoicePdf(files, invoice));
}

/**
 * Loads an invoice's PDF on mount and on a change of connection. Returns
 * `{file, error, isLoading, retry}`; `file` is null while offline without a stored copy.
 * It is a mutation because queries are persisted, and a file handle must not be.
 */
export function useInvoicePdf(invoice) {
  const {files} = useAdapters();
  const isOnline = useIsOnline();
  const {mutate, data, error, isIdle, isPending} = useMutation({
    mutationFn: () => loadInvoicePdf(files, invoice, isOnline),
    // Calls with one scope run in sequence, so one invoice is not downloaded twice at once.
    scope: {id: `invoicePdf:${invoice.id}`},
  });
  useEffect(() => mutate(), [mutate, invoice.id, isOnline]);
  return {file: data, error, isLoading: isIdle || isPending, retry: mutate};
}

/** Downloads `{format, from, to}`; the response is a temporary file for `files.saveFile`. */
export function useInvoiceExport() {
  const {files} = useAdapters();
  return useApiMutation(params => downloadInvoiceExport(files, params));
}

import {describeExportFile, describePdfFile} from '~domain/documents';
import {RequestError} from '~utils/RequestError';
import {apiClient, handleFailure, REQUEST_TIMEOUT_MS} from './client';

const getAuthorization = () => apiClient.defaults.headers.common.Authorization;

/** Calls `files.fetchFile`, and aborts it after REQUEST_TIMEOUT_MS without data, so that a large export can take longer. */
async function fetchWithTimeout(files, request) {
  const controller = new AbortController();
  let timer;
  const restartTimer = () => {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  };
  restartTimer();
  try {
    return await files.fetchFile({
      ...request,
      signal: controller.signal,
      onProgress: restartTimer,
    });
  } catch {
    throw new RequestError();
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves to a temporary file of the `files` adapter, and rejects with a RequestError. */
async function downloadFile(files, requestConfig, {name, type}) {
  const authorization = getAuthorization();
  const {status, body, file} = await fetchWithTimeout(files, {
    url: apiClient.getUri(requestConfig),
    headers: {Authorization: authorization},
    name,
  });
  if (status !== 200) {
    throw handleFailure({status, body, authorization});
  }
  // A captive portal answers 200 with its own page, and a download can outlive its session. Neither may be stored.
  if (file.type !== type || authorization !== getAuthorization()) {
    throw new RequestError();
  }
  return file;
}

export const downloadInvoicePdf = (files, invoice) =>
  downloadFile(
    files,
    {url: `/invoices/${invoice.id}/pdf`},
    describePdfFile(invoice),
  );

export const downloadInvoiceExport = (files, params) =>
  downloadFile(
    files,
    {url: '/invoice-exports', params},
    describeExportFile(params),
  );

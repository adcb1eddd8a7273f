import {apiClient} from './client';

export const listInvoices = params => apiClient.get('/invoices', {params});

export const getInvoiceSummary = () => apiClient.get('/invoices/summary');

export const getInvoice = id => apiClient.get(`/invoices/${id}`);

export const creditInvoice = ({id, ...body}, config) =>
  apiClient.post(`/invoices/${id}/credit`, body, config);

export const reissueInvoice = ({id, ...body}, config) =>
  apiClient.post(`/invoices/${id}/reissue`, body, config);

export const recordPayment = ({id, ...body}) =>
  apiClient.put(`/invoices/${id}/payment`, body);

export const removePayment = ({id}) =>
  apiClient.delete(`/invoices/${id}/payment`);

export const getRunPreview = () => apiClient.get('/invoice-runs/preview');

export const getLatestRun = () => apiClient.get('/invoice-runs/latest');

export const runInvoicing = (body, config) =>
  apiClient.post('/invoice-runs', body, config);

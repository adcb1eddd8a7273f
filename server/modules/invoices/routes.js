import {
  ACCOUNT_STATUSES,
  ROLES,
  SETTLEMENT_STATUSES,
} from '../../../domain/constants.js';
import {
  creditSchema,
  invoiceFilterSchema,
  invoiceRunSchema,
  paymentSchema,
  reissueSchema,
} from '../../../domain/schemas/invoices.js';
import {creditInvoice} from './creditInvoice.js';
import {listInvoices} from './listInvoices.js';
import {recordPayment, removePayment} from './payments.js';
import {readInvoice} from './readInvoice.js';
import {reissueInvoice} from './reissueInvoice.js';
import {runInvoicing} from './runInvoicing.js';
import {previewRun, readLatestRun} from './runStatus.js';
import {summarizeInvoices} from './summarizeInvoices.js';

const READERS = {roles: ROLES, statuses: ACCOUNT_STATUSES};
const ISSUERS = {roles: ['provider', 'agency'], statuses: SETTLEMENT_STATUSES};
const COORDINATORS = {roles: ['agency']};

export default async function registerInvoiceRoutes(server) {
  server.addUseCase('POST /invoice-runs', runInvoicing, {
    summary: 'Issue invoices for all approved, unbilled hours',
    access: COORDINATORS,
    body: invoiceRunSchema,
    statusCode: 201,
    isTransactional: false,
  });
  server.addUseCase('GET /invoice-runs/preview', previewRun, {
    summary: 'Preview what a run would issue and hold',
    access: COORDINATORS,
  });
  server.addUseCase('GET /invoice-runs/latest', readLatestRun, {
    summary: 'Read the progress of the latest run',
    access: COORDINATORS,
  });
  server.addUseCase('GET /invoices', listInvoices, {
    summary: 'List issued invoices, or drafts',
    access: READERS,
    query: invoiceFilterSchema,
  });
  server.addUseCase('GET /invoices/summary', summarizeInvoices, {
    summary: 'Read invoice totals and the amounts per week',
    access: READERS,
  });
  server.addUseCase('GET /invoices/:id', readInvoice, {
    summary: 'Read an invoice or a draft with its lines',
    access: READERS,
  });
  server.addUseCase('POST /invoices/:id/credit', creditInvoice, {
    summary: 'Credit an invoice with a reason',
    access: COORDINATORS,
    body: creditSchema,
    statusCode: 201,
  });
  server.addUseCase('POST /invoices/:id/reissue', reissueInvoice, {
    summary: 'Reissue a credited invoice with corrected lines',
    access: COORDINATORS,
    body: reissueSchema,
    statusCode: 201,
  });
  server.addUseCase('PUT /invoices/:id/payment', recordPayment, {
    summary: 'Mark an invoice as paid',
    access: ISSUERS,
    body: paymentSchema,
  });
  server.addUseCase('DELETE /invoices/:id/payment', removePayment, {
    summary: 'Undo the payment of an invoice',
    access: ISSUERS,
  });
}

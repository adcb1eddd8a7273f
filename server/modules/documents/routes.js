import {ACCOUNT_STATUSES, ROLES} from '../../../domain/constants.js';
import {exportSchema} from '../../../domain/schemas/documents.js';
import {downloadInvoicePdf, exportInvoices} from './downloads.js';

const READERS = {roles: ROLES, statuses: ACCOUNT_STATUSES};

export default async function registerDocumentRoutes(server) {
  server.addUseCase('GET /invoices/:id/pdf', downloadInvoicePdf, {
    summary: 'Download the PDF of an issued invoice',
    access: READERS,
  });
  server.addUseCase('GET /invoice-exports', exportInvoices, {
    summary:
      'Download the invoices of a period as a CSV, or as a ZIP with their PDFs',
    access: READERS,
    query: exportSchema,
  });
}

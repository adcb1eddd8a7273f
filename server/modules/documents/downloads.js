import {setImmediate} from 'node:timers/promises';
import {
  describeExportFile,
  describePdfFile,
} from '../../../domain/documents.js';
import {assertPermission} from '../../core/errors.js';
import {selectInvoiceIdPage} from '../invoices/listInvoices.js';
import {getVisibleInvoice} from '../invoices/queries.js';
import {createCsvStream} from './createCsvStream.js';
import {createZipStream} from './createZipStream.js';
import {loadPdf} from './invoicePdfs.js';

const EXPORT_PAGE_SIZE = 25;

/** `name` consists of invoice numbers and validated dates, so it needs no escaping. */
function setAttachmentHeaders(reply, {name, type}) {
  reply.type(type.startsWith('text/') ? `${type}; charset=utf-8` : type);
  reply.header('content-disposition', `attachment; filename="${name}"`);
}

/**
 * Returns a repeatable async iterable of the invoices that the actor reads, newest first.
 * Every pass starts from the same first page, so none includes an invoice that is issued
 * meanwhile. Each page is read in full, so no statement stays open across an await.
 */
function createInvoiceIterable(context, {from, to}) {
  const selectIds = cursor =>
    selectInvoiceIdPage(context, {from, to, cursor, limit: EXPORT_PAGE_SIZE});
  const readInvoices = page =>
    page.items.map(id => getVisibleInvoice(context, id));
  const firstPage = selectIds();
  return {
    async *[Symbol.asyncIterator]() {
      let page = firstPage;
      yield* readInvoices(page);
      while (page.nextCursor) {
        // A fast client causes no back-pressure, so this lets other requests run.
        await setImmediate();
        page = selectIds(page.nextCursor);
        yield* readInvoices(page);
      }
    },
  };
}

export async function downloadInvoicePdf(context, {id}, {reply}) {
  const invoice = getVisibleInvoice(context, id);
  assertPermission(
    !invoice.isPartial,
    'This PDF also has lines of units that you do not plan for.',
  );
  const content = await loadPdf(context, id);
  setAttachmentHeaders(reply, describePdfFile(invoice));
  return content;
}

export function exportInvoices(context, input, {reply}) {
  const invoices = createInvoiceIterable(context, input);
  setAttachmentHeaders(reply, describeExportFile(input));
  return input.format === 'csv'
    ? createCsvStream(invoices)
    : createZipStream(context, invoices);
}

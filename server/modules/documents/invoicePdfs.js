import {runTransaction} from '../../core/context.js';
import {
  executeStatement,
  selectValue,
  selectValues,
} from '../../database/statements.js';
import {findInvoice} from '../invoices/queries.js';

const BATCH_SIZE = 24;

async function renderPdf(context, invoiceId) {
  const content = await context.pdfPool.run(findInvoice(context, invoiceId));
  return {invoiceId, content};
}

/** The first stored content stays, also when a download and the job render one invoice at the same time. */
function storePdfs(context, pdfs) {
  runTransaction(context, () => {
    for (const pdf of pdfs) {
      executeStatement(
        context,
        'UPDATE invoice_pdfs SET content = @content WHERE invoice_id = @invoiceId AND content IS NULL',
        pdf,
      );
    }
  });
}

function findStoredPdf(context, invoiceId) {
  return selectValue(
    context,
    'SELECT content FROM invoice_pdfs WHERE invoice_id = @invoiceId',
    {invoiceId},
  );
}

/** Resolves to an invoice's stored PDF, and renders it first if the job has not. It checks no access. */
export async function loadPdf(context, invoiceId) {
  const content = findStoredPdf(context, invoiceId);
  if (content) {
    return content;
  }
  storePdfs(context, [await renderPdf(context, invoiceId)]);
  return findStoredPdf(context, invoiceId);
}

/**
 * Submits one task per thread at a time, so the pool's queue stays empty and a
 * download is next in it. An invoice that fails is logged and stays pending.
 */
async function renderBatch(context, invoiceIds) {
  const pdfs = [];
  const sharedIterator = invoiceIds.values();
  async function renderRemaining() {
    for (const invoiceId of sharedIterator) {
      try {
        pdfs.push(await renderPdf(context, invoiceId));
      } catch (error) {
        context.log.error({err: error, invoiceId}, 'PDF rendering failed');
      }
    }
  }
  await Promise.all(
    Array.from({length: context.pdfPool.maxThreads}, renderRemaining),
  );
  return pdfs;
}

/** Renders and stores every pending PDF, oldest first, until `context.shutdownSignal` aborts. */
export async function renderPendingPdfs(context) {
  let lastInvoiceId = '';
  while (!context.shutdownSignal.aborted) {
    const invoiceIds = selectValues(
      context,
      `SELECT invoice_id FROM invoice_pdfs INDEXED BY invoice_pdfs_pending_index
       WHERE content IS NULL AND invoice_id > @lastInvoiceId ORDER BY invoice_id LIMIT ${BATCH_SIZE}`,
      {lastInvoiceId},
    );
    if (invoiceIds.length === 0) {
      return;
    }
    storePdfs(context, await renderBatch(context, invoiceIds));
    lastInvoiceId = invoiceIds.at(-1);
  }
}

import {Readable} from 'node:stream';
import {finished} from 'node:stream/promises';
import {ZipFile} from 'yazl';
import {describePdfFile} from '../../../domain/documents.js';
import {createCsvStream} from './createCsvStream.js';
import {loadPdf} from './invoicePdfs.js';

/**
 * Resolves when the archive has consumed `stream`, which follows the client's
 * pace. addReadStream would retain every stream until the archive ends.
 */
async function appendEntry(zipFile, name, options, stream) {
  const provideStream = await new Promise(resolve =>
    zipFile.addReadStreamLazy(name, options, resolve),
  );
  provideStream(null, stream);
  await finished(stream);
}

async function writeEntries(context, zipFile, invoices) {
  await appendEntry(
    zipFile,
    'invoices.csv',
    {mtime: new Date(context.now)},
    createCsvStream(invoices),
  );
  for await (const invoice of invoices) {
    if (!invoice.isPartial) {
      await appendEntry(
        zipFile,
        describePdfFile(invoice).name,
        // A PDF is already compressed.
        {mtime: new Date(invoice.issuedAt), compress: false},
        Readable.from(await loadPdf(context, invoice.id)),
      );
    }
  }
  zipFile.end();
}

/** Returns a ZIP stream with the CSV of `invoices` and the PDF of each that is not partial. It holds one PDF at a time. */
export function createZipStream(context, invoices) {
  const zipFile = new ZipFile();
  const destroyOutput = error => zipFile.outputStream.destroy(error);
  zipFile.on('error', destroyOutput);
  writeEntries(context, zipFile, invoices).catch(destroyOutput);
  return zipFile.outputStream;
}

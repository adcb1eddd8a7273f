/** The entry point of a PDF worker thread. */
import {once} from 'node:events';
import PDFDocument from 'pdfkit';
import {drawHeading} from './drawHeading.js';
import {drawSummary, measureSummary} from './drawSummary.js';
import {drawTable} from './drawTable.js';
import {FONTS} from './fonts.js';
import {getDocumentTitle} from './format.js';
import {drawRow, drawRule} from './layout.js';
import {COLORS, MARGINS, SECTION_GAP} from './style.js';

function drawFooters(document, title) {
  const pageCount = document.bufferedPageRange().count;
  for (let index = 0; index < pageCount; index += 1) {
    document.switchToPage(index);
    document.y = document.page.maxY() + SECTION_GAP;
    drawRule(document, COLORS.border, 0.5);
    drawRow(
      document,
      [
        {text: title, style: 'label'},
        {
          text: `Page ${index + 1} of ${pageCount}`,
          style: 'label',
          align: 'right',
        },
      ],
      6,
    );
  }
}

/** Resolves to the PDF of an invoice from findInvoice. Equal input gives equal bytes. */
export default async function renderInvoicePdf(invoice) {
  const title = `${getDocumentTitle(invoice)} ${invoice.number}`;
  const document = new PDFDocument({
    size: 'A4',
    margins: MARGINS,
    font: FONTS.regular,
    bufferPages: true,
    lang: 'en',
    displayTitle: true,
    info: {
      Title: title,
      Author: invoice.issuer.name,
      Creator: 'Curashift',
      CreationDate: new Date(invoice.issuedAt),
    },
  });
  const chunks = [];
  document.on('data', chunk => chunks.push(chunk));
  drawHeading(document, invoice);
  drawTable(document, invoice.lines, measureSummary(document, invoice));
  drawSummary(document, invoice);
  drawFooters(document, title);
  document.end();
  await once(document, 'end');
  return Buffer.concat(chunks);
}

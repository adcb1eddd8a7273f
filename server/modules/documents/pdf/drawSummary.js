import {friendlyFormatIBAN} from 'ibantools';
import {formatCents, formatFullDate} from './format.js';
import {addBoxPath, drawRow, measureRow} from './layout.js';
import {drawPaymentCode} from './paymentCode.js';
import {
  CELL_PADDING,
  COLORS,
  CONTENT_WIDTH,
  MARGINS,
  SECTION_GAP,
} from './style.js';

const TOTALS_X = 280;
const TOTALS_HEIGHT = 88;
const PAYMENT_PADDING = 14;
const PAYMENT_ROW_PADDING = 2;
const CODE_SIZE = 84;
const PAYMENT_TEXT_WIDTH = CONTENT_WIDTH - CODE_SIZE - 3 * PAYMENT_PADDING;
const PAYMENT_LABEL_WIDTH = 88;

function createTotalCells(label, value, style) {
  return [
    {text: label, style, x: TOTALS_X + CELL_PADDING},
    {text: value, style, width: CONTENT_WIDTH - CELL_PADDING, align: 'right'},
  ];
}

function drawTotals(document, invoice) {
  const {subtotalCents, vatRateHundredths, vatCents, totalCents} = invoice;
  const vatTexts =
    vatRateHundredths === null
      ? ['VAT', 'Exempt']
      : [`VAT ${vatRateHundredths / 100}%`, formatCents(vatCents)];
  const totalCells = createTotalCells(
    'Total',
    formatCents(totalCents),
    'total',
  );
  document.y += CELL_PADDING;
  drawRow(
    document,
    createTotalCells('Total excluding VAT', formatCents(subtotalCents), 'body'),
    3,
  );
  drawRow(document, createTotalCells(...vatTexts, 'body'), 3);
  document.y += 5;
  addBoxPath(document, measureRow(document, totalCells, 8), TOTALS_X).fill(
    COLORS.primary,
  );
  drawRow(document, totalCells, 8);
}

/** An invoice issued with incomplete details can lack the IBAN. */
function hasPaymentCode({issuer, totalCents}) {
  return Boolean(totalCents > 0 && issuer.iban);
}

function listPaymentRows(invoice) {
  const {issuer, totalCents, dueDate, number, creditedInvoiceNumber} = invoice;
  const createRow = (text, style) => [
    {text, style, x: PAYMENT_PADDING, width: PAYMENT_TEXT_WIDTH},
  ];
  const createDetailRow = (label, text) =>
    text && [
      ...createRow(label, 'note'),
      {
        text,
        style: 'body',
        x: PAYMENT_PADDING + PAYMENT_LABEL_WIDTH,
        width: PAYMENT_TEXT_WIDTH - PAYMENT_LABEL_WIDTH,
      },
    ];
  const rows =
    totalCents > 0
      ? [
          createRow(
            `Please pay ${formatCents(totalCents)} by ${formatFullDate(dueDate)}`,
            'heading',
          ),
          createDetailRow('IBAN', friendlyFormatIBAN(issuer.iban)),
          createDetailRow('Account holder', issuer.name),
          createDetailRow('Reference', number),
          hasPaymentCode(invoice) &&
            createRow('Or scan the code with your banking app.', 'label'),
        ]
      : [
          createRow('No payment is due', 'heading'),
          creditedInvoiceNumber &&
            createRow(
              `Offset this amount against invoice ${creditedInvoiceNumber}. If that has been paid, settle it with the issuer.`,
              'body',
            ),
          createDetailRow('Issuer’s IBAN', friendlyFormatIBAN(issuer.iban)),
        ];
  return rows.filter(Boolean);
}

function measureRows(document, rows, padding) {
  return rows.reduce(
    (height, cells) => height + measureRow(document, cells, padding),
    0,
  );
}

function measurePayment(document, invoice) {
  return (
    measureRows(document, listPaymentRows(invoice), PAYMENT_ROW_PADDING) +
    2 * PAYMENT_PADDING
  );
}

function drawPayment(document, invoice) {
  const top = document.y;
  const height = measurePayment(document, invoice);
  addBoxPath(document, height).lineWidth(0.75).stroke(COLORS.border);
  if (hasPaymentCode(invoice)) {
    drawPaymentCode(document, invoice, {
      left: MARGINS.left + CONTENT_WIDTH - PAYMENT_PADDING - CODE_SIZE,
      top: top + (height - CODE_SIZE) / 2,
      size: CODE_SIZE,
    });
  }
  document.y += PAYMENT_PADDING;
  listPaymentRows(invoice).forEach(cells =>
    drawRow(document, cells, PAYMENT_ROW_PADDING),
  );
  document.y = top + height;
}

function listNoteRows(invoice) {
  const {type, agencyName, issuer} = invoice;
  return [
    invoice.vatRateHundredths === null && invoice.vatExemptionText,
    type === 'provider_to_client' &&
      `Issued by ${agencyName} on behalf of ${issuer.name}`,
  ]
    .filter(Boolean)
    .map(text => [{text, style: 'label'}]);
}

export function measureSummary(document, invoice) {
  return (
    TOTALS_HEIGHT +
    measurePayment(document, invoice) +
    measureRows(document, listNoteRows(invoice)) +
    2 * SECTION_GAP
  );
}

/** Draws the totals, payment details and legal notes. The caller reserves the height from measureSummary. */
export function drawSummary(document, invoice) {
  drawTotals(document, invoice);
  document.y += SECTION_GAP;
  drawPayment(document, invoice);
  document.y += SECTION_GAP;
  listNoteRows(invoice).forEach(cells => drawRow(document, cells));
}

import {formatDateRange, getWeekNumber} from '../../../../domain/dates.js';
import {replaceMissingGlyphs} from './fonts.js';
import {formatFullDate, getDocumentTitle} from './format.js';
import {
  addBoxPath,
  drawParagraph,
  drawRow,
  drawRule,
  measureRow,
  reserveHeight,
} from './layout.js';
import {CELL_PADDING, COLORS, SECTION_GAP} from './style.js';

const PARTY_WIDTH = 235;
const RECIPIENT_X = 254;
const FACT_POSITIONS = [CELL_PADDING, 132, RECIPIENT_X];

function drawTitle(document, invoice) {
  const top = document.y;
  drawRow(document, [{text: getDocumentTitle(invoice), style: 'title'}]);
  // This offset puts the number on the title's baseline.
  document.y = top + 15.5;
  drawRow(document, [{text: invoice.number, style: 'heading', align: 'right'}]);
  document.y += 12;
  drawRule(document, COLORS.accent, 2.5);
  document.y += SECTION_GAP + 2;
}

/** Draws one party from `top` and returns its bottom. Details that are absent are left out. */
function drawParty(document, party, {label, x, top}) {
  const {name, address, postalCode, city, chamberOfCommerceNo, vatNo} = party;
  const cells = [
    {text: label, style: 'label'},
    {text: name, style: 'heading'},
    {text: address, style: 'body'},
    {text: [postalCode, city].filter(Boolean).join(' '), style: 'body'},
    {
      text:
        chamberOfCommerceNo && `Chamber of Commerce no. ${chamberOfCommerceNo}`,
      style: 'note',
    },
    {text: vatNo && `VAT no. ${vatNo}`, style: 'note'},
  ];
  document.y = top;
  cells
    .filter(cell => cell.text)
    .forEach(cell =>
      drawRow(document, [{...cell, x, width: PARTY_WIDTH}], 0.75),
    );
  return document.y;
}

function drawParties(document, {issuer, recipient}) {
  const top = document.y;
  document.y =
    Math.max(
      drawParty(document, issuer, {label: 'From', x: 0, top}),
      drawParty(document, recipient, {label: 'To', x: RECIPIENT_X, top}),
    ) + SECTION_GAP;
}

function drawDates(document, {issueDate, dueDate, periodStart, periodEnd}) {
  const dateRange = formatDateRange(periodStart, periodEnd);
  const facts = {
    'Issue date': formatFullDate(issueDate),
    'Due date': formatFullDate(dueDate),
    Period: `${dateRange} ${periodEnd.slice(0, 4)} (week ${getWeekNumber(periodStart)})`,
  };
  const createCells = (texts, style) =>
    texts.map((text, index) => ({text, style, x: FACT_POSITIONS[index]}));
  const labelCells = createCells(Object.keys(facts), 'label');
  const valueCells = createCells(Object.values(facts), 'strong');
  const height =
    measureRow(document, labelCells, CELL_PADDING) +
    measureRow(document, valueCells);
  reserveHeight(document, height);
  addBoxPath(document, height).fill(COLORS.tint);
  document.y += CELL_PADDING;
  drawRow(document, labelCells);
  drawRow(document, valueCells);
  document.y += CELL_PADDING + SECTION_GAP;
}

function drawCorrection(document, invoice) {
  const {creditedInvoiceNumber, creditReason, replacedInvoiceNumber} = invoice;
  if (creditedInvoiceNumber) {
    drawParagraph(
      document,
      `Credits invoice ${creditedInvoiceNumber} in full.`,
      'strong',
    );
    drawParagraph(
      document,
      `Reason: ${replaceMissingGlyphs(creditReason)}`,
      'body',
    );
    document.y += SECTION_GAP;
  } else if (replacedInvoiceNumber) {
    drawParagraph(
      document,
      `Replaces invoice ${replacedInvoiceNumber}, which has been credited.`,
      'strong',
    );
    document.y += SECTION_GAP;
  }
}

/** Draws everything above the table: title, parties, dates and the reference of a correction. */
export function drawHeading(document, invoice) {
  drawTitle(document, invoice);
  drawParties(document, invoice);
  drawDates(document, invoice);
  drawCorrection(document, invoice);
}

import {groupInvoiceLines} from '../../../../domain/billing.js';
import {formatDate} from '../../../../domain/dates.js';
import {formatHundredths} from '../../../../domain/money.js';
import {formatCents} from './format.js';
import {drawRow, drawRule, measureRow, reserveHeight} from './layout.js';
import {CELL_PADDING, COLORS} from './style.js';

const ROW_PADDING = 3.5;
const GROUP_GAP = 5;
const COLUMNS = {
  date: {label: 'Date', x: CELL_PADDING, width: 85},
  description: {label: 'Description', x: 102, width: 195},
  hours: {label: 'Hours', x: 300, width: 52, align: 'right'},
  rate: {label: 'Rate', x: 356, width: 54, align: 'right'},
  amount: {label: 'Amount', x: 412, width: 77, align: 'right'},
};
const HEADER_CELLS = Object.values(COLUMNS).map(column => ({
  ...column,
  text: column.label,
  style: 'label',
}));

/** `texts` maps keys of COLUMNS to their text. */
function createCells(texts, style) {
  return Object.entries(texts).map(([key, text]) => ({
    ...COLUMNS[key],
    text,
    style,
  }));
}

function formatHours(hoursHundredths) {
  return formatHundredths(hoursHundredths).replace('-', '−');
}

function createTitleCells({groupName, costCenterCode}, suffix = '') {
  const title = {text: groupName + suffix, style: 'strong', x: CELL_PADDING};
  if (!costCenterCode) {
    return [title];
  }
  return [
    {...title, width: 300},
    {
      text: `Cost centre ${costCenterCode}`,
      style: 'note',
      x: 320,
      width: 169,
      align: 'right',
    },
  ];
}

function createLineCells(line) {
  return createCells(
    {
      date: formatDate(line.date, 'ccc d LLL yyyy'),
      description: line.description,
      hours: formatHours(line.hoursHundredths),
      rate: formatCents(line.rateCents),
      amount: formatCents(line.amountCents),
    },
    'body',
  );
}

function createSubtotalCells(lines) {
  const sumField = key => lines.reduce((sum, line) => sum + line[key], 0);
  return createCells(
    {
      description: 'Subtotal',
      hours: formatHours(sumField('hoursHundredths')),
      amount: formatCents(sumField('amountCents')),
    },
    'strong',
  );
}

function drawHeader(document) {
  drawRow(document, HEADER_CELLS, ROW_PADDING);
  drawRule(document, COLORS.primary, 1);
}

/** A group's title stays on the page of its first line, and its subtotal on the page of its last. */
function drawGroup(document, lines, {isFirstGroup, trailingHeight}) {
  const subtotalCells = createSubtotalCells(lines);
  const measureHeight = cells => measureRow(document, cells, ROW_PADDING);
  lines.forEach((line, index) => {
    const cells = createLineCells(line);
    const isFirstLine = index === 0;
    const isTableStart = isFirstGroup && isFirstLine;
    const isNewPage = reserveHeight(
      document,
      (isTableStart ? measureHeight(HEADER_CELLS) : 0) +
        (isFirstLine ? GROUP_GAP + measureHeight(createTitleCells(line)) : 0) +
        measureHeight(cells) +
        (line === lines.at(-1)
          ? measureHeight(subtotalCells) + trailingHeight
          : 0),
    );
    if (isNewPage || isTableStart) {
      drawHeader(document);
    }
    if (isNewPage || isFirstLine) {
      const suffix = isFirstLine ? '' : ' (continued)';
      document.y += GROUP_GAP;
      drawRow(document, createTitleCells(line, suffix), ROW_PADDING);
    }
    drawRow(document, cells, ROW_PADDING);
    drawRule(document, COLORS.border, 0.5);
  });
  drawRow(document, subtotalCells, ROW_PADDING);
}

/**
 * Draws the lines grouped by unit, and repeats the table header on every page.
 * It leaves `trailingHeight` free below the last line, so the totals never stand alone on a page.
 */
export function drawTable(document, lines, trailingHeight) {
  const groups = groupInvoiceLines(lines);
  for (const group of groups) {
    drawGroup(document, group.lines, {
      isFirstGroup: group === groups[0],
      trailingHeight: group === groups.at(-1) ? trailingHeight : 0,
    });
  }
}

/**
 * Draws rows of cells downwards from `document.y`. A cell is
 * `{text, style, x, width, align}`, with `x` relative to the left margin.
 */
import {FONTS} from './fonts.js';
import {CONTENT_WIDTH, CORNER_RADIUS, MARGINS, TEXT_STYLES} from './style.js';

/** Selects the cell's font and returns its position and pdfkit options. Text that fits bypasses the slow line breaker. */
function prepareCell(document, cell) {
  const {text, style, x = 0, width = CONTENT_WIDTH - x, align} = cell;
  const {weight, size} = TEXT_STYLES[style];
  const freeWidth =
    width - document.font(FONTS[weight], size).widthOfString(text);
  if (freeWidth < 0) {
    return {left: MARGINS.left + x, options: {width, align}};
  }
  return {
    left: MARGINS.left + x + (align === 'right' ? freeWidth : 0),
    options: {lineBreak: false},
  };
}

function measureCell(document, cell) {
  const {options} = prepareCell(document, cell);
  return options.width
    ? document.heightOfString(cell.text, options)
    : document.currentLineHeight();
}

/** Returns the height of the tallest cell, plus `padding` above and below. */
export function measureRow(document, cells, padding = 0) {
  const heights = cells.map(cell => measureCell(document, cell));
  return Math.max(...heights) + 2 * padding;
}

/** Returns the cell's height. */
function drawCell(document, cell, top) {
  const {left, options} = prepareCell(document, cell);
  document
    .fillColor(TEXT_STYLES[cell.style].color)
    .text(cell.text, left, top, options);
  return options.width ? document.y - top : document.currentLineHeight();
}

/** The caller reserves the row's height. */
export function drawRow(document, cells, padding = 0) {
  const top = document.y + padding;
  const heights = cells.map(cell => drawCell(document, cell, top));
  document.y = top + Math.max(...heights) + padding;
}

/** Draws full-width text of any length, continuing on further pages. */
export function drawParagraph(document, text, style) {
  const {weight, size, color} = TEXT_STYLES[style];
  document
    .font(FONTS[weight], size)
    .fillColor(color)
    .text(text, MARGINS.left, document.y, {width: CONTENT_WIDTH});
}

/** Starts a new page unless `height` fits on this one. Returns whether it did. */
export function reserveHeight(document, height) {
  const isPageFull = document.y + height > document.page.maxY();
  if (isPageFull) {
    document.addPage();
  }
  return isPageFull;
}

/** Adds the path of a rounded box from `x` to the right margin. The caller fills or strokes it. */
export function addBoxPath(document, height, x = 0) {
  return document.roundedRect(
    MARGINS.left + x,
    document.y,
    CONTENT_WIDTH - x,
    height,
    CORNER_RADIUS,
  );
}

export function drawRule(document, color, thickness) {
  document.rect(MARGINS.left, document.y, CONTENT_WIDTH, thickness).fill(color);
}

import {RuleError} from './RuleError.js';

/** Divides two integers and rounds half away from zero. */
export function divideHalfUp(dividend, divisor) {
  const magnitude = Math.floor(
    (2 * Math.abs(dividend) + divisor) / (2 * divisor),
  );
  return dividend < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Converts a two-decimal API string to an integer: "42.50" is 4250. Null and undefined pass through. */
export function parseHundredths(decimal) {
  return decimal == null ? decimal : Math.round(Number(decimal) * 100);
}

/** Converts cents or hundredths of an hour to the API string: 4250 is "42.50". */
export function formatHundredths(hundredths) {
  return hundredths == null ? null : (hundredths / 100).toFixed(2);
}

export function calculateAmountCents(hoursHundredths, rateCents) {
  return divideHalfUp(hoursHundredths * rateCents, 100);
}

/** `vatRateHundredths` is in hundredths of a percent: 2100 is 21%. */
export function calculateVatCents(subtotalCents, vatRateHundredths) {
  return divideHalfUp(subtotalCents * vatRateHundredths, 10000);
}

/** Adds two-decimal API strings without floating-point error. */
export function sumDecimals(decimals) {
  return formatHundredths(
    decimals.reduce((total, decimal) => total + parseHundredths(decimal), 0),
  );
}

/** Converts a typed amount ("42,5", "€ 42.50", "42,-") to the API string "42.50". */
export function normalizeDecimal(input) {
  const text = String(input)
    .trim()
    .replace(/^(?:€|euro?)\s*|\s?(?:€|euro?|%)$/gi, '')
    .replace(/[.,]-?$/, '');
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    throw new RuleError(
      `In “${text}” the separator could mean thousands or decimals. Use at most two decimals, such as 42.50.`,
    );
  }
  if (!/^(?:\d{1,9}|\d{0,9}[.,]\d{1,2})$/.test(text)) {
    throw new RuleError(
      'Enter an amount with at most two decimals, such as 42.50.',
    );
  }
  return formatHundredths(parseHundredths(text.replace(',', '.')));
}

/** Formats an API string for display: "-1116.23" is "−€1,116.23". */
export function formatMoney(decimal) {
  const grouped = decimal.replace('-', '').replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${decimal.startsWith('-') ? '−' : ''}€${grouped}`;
}

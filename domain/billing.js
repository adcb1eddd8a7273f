/** Invoice rules that the server and the app share. */
import {formatDateRange, getWeekNumber} from './dates.js';
import {calculateVatCents} from './money.js';

const BILLING_FIELD_LABELS = {
  businessName: 'business name',
  address: 'address',
  chamberOfCommerceNo: 'chamber of commerce number',
  iban: 'IBAN',
  vatNo: 'VAT number',
};

/** Lists the labels of the fields that an issuer lacks. `profile` has the fields of `providerProfile`. */
export function listMissingBillingFields(profile) {
  return Object.keys(BILLING_FIELD_LABELS)
    .filter(
      field => !profile[field] && (field !== 'vatNo' || profile.vatLiable),
    )
    .map(field => BILLING_FIELD_LABELS[field]);
}

/** Returns "address", or "address, IBAN and VAT number". */
export function formatFieldList(labels) {
  return labels.join(', ').replace(/, (?=[^,]*$)/, ' and ');
}

/** Returns "CS0042-00017". */
export function formatInvoiceNumber(seriesId, sequence) {
  return `CS${String(seriesId).padStart(4, '0')}-${String(sequence).padStart(5, '0')}`;
}

/** Returns "Week 1 · 4–10 Jan". */
export function formatInvoicePeriod({periodStart, periodEnd}) {
  return `Week ${getWeekNumber(periodStart)} · ${formatDateRange(periodStart, periodEnd)}`;
}

/** Sums the `amountCents` of `lines` and adds VAT once. `vatRateHundredths` is null when exempt. */
export function calculateInvoiceTotals(lines, vatRateHundredths) {
  const subtotalCents = lines.reduce((sum, line) => sum + line.amountCents, 0);
  const vatCents = calculateVatCents(subtotalCents, vatRateHundredths ?? 0);
  return {subtotalCents, vatCents, totalCents: subtotalCents + vatCents};
}

/** Groups `lines` by unit, in their order, as `{unitId, groupName, costCenterCode, lines}`. */
export function groupInvoiceLines(lines) {
  const groups = new Map();
  for (const line of lines) {
    const {unitId, groupName, costCenterCode} = line;
    if (!groups.has(unitId)) {
      groups.set(unitId, {unitId, groupName, costCenterCode, lines: []});
    }
    groups.get(unitId).lines.push(line);
  }
  return [...groups.values()];
}

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  formatFieldList,
  formatInvoiceNumber,
  listMissingBillingFields,
} from '../../domain/billing.js';
import {
  buildCorrection,
  getCorrectionValues,
  previewCorrection,
} from '../../domain/corrections.js';

// Starts in the second occurrence of the hour that the clock change repeats.
const LINE = {
  timesheetId: 'timesheet',
  actualStart: '2026-10-25T02:30:00+01:00',
  actualEnd: '2026-10-25T08:00:00+01:00',
  breakMinutes: 0,
  rate: '40.00',
};

const previewAmount = changes =>
  previewCorrection(
    {...getCorrectionValues(LINE), ...changes},
    LINE,
    'Europe/Amsterdam',
  )?.amount;

test('listMissingBillingFields requires a VAT number only from a VAT-liable issuer', () => {
  const profile = {
    businessName: 'Visser Nursing',
    chamberOfCommerceNo: '65432109',
  };
  assert.deepEqual(listMissingBillingFields(profile), ['address', 'IBAN']);
  assert.equal(
    formatFieldList(listMissingBillingFields({...profile, vatLiable: true})),
    'address, IBAN and VAT number',
  );
});

test('formatInvoiceNumber pads and never truncates', () => {
  assert.equal(formatInvoiceNumber(42, 17), 'CS0042-00017');
  assert.equal(formatInvoiceNumber(12345, 123456), 'CS12345-123456');
});

test('buildCorrection keeps the instant of an unchanged time in a repeated hour', () => {
  assert.equal(
    buildCorrection(getCorrectionValues(LINE), LINE).actualStart,
    LINE.actualStart,
  );
  assert.equal(previewAmount({rate: '42,50'}), '233.75');
});

test('previewCorrection has no amount for invalid values unless the line is excluded', () => {
  assert.equal(previewAmount({actualEnd: '25'}), undefined);
  assert.equal(previewAmount({breakMinutes: '600'}), undefined);
  assert.equal(previewAmount({actualEnd: '25', excluded: true}), '0.00');
});

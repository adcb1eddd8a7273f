/** The SEPA credit transfer QR code of EPC069-12. */
import QRCode from 'qrcode';
import {formatHundredths} from '../../../../domain/money.js';
import {COLORS} from './style.js';

// A printable character has at most 3 bytes, so the payload stays below the standard's 331 bytes.
const MAX_NAME_LENGTH = 70;

function buildPayload({issuer, totalCents, number}) {
  return Object.values({
    serviceTag: 'BCD',
    // Version 002 makes the BIC optional.
    version: '002',
    // 1 is UTF-8.
    characterSet: '1',
    identification: 'SCT',
    bic: '',
    beneficiary: issuer.name.slice(0, MAX_NAME_LENGTH),
    iban: issuer.iban,
    amount: `EUR${formatHundredths(totalCents)}`,
    purpose: '',
    structuredReference: '',
    remittanceText: number,
  }).join('\n');
}

/** Draws the code as vector shapes in a square of `size`. The caller leaves its quiet zone empty. */
export function drawPaymentCode(document, invoice, {left, top, size}) {
  const {modules} = QRCode.create(
    [{data: buildPayload(invoice), mode: 'byte'}],
    {errorCorrectionLevel: 'M'},
  );
  document
    .save()
    .translate(left, top)
    .scale(size / modules.size);
  // One rectangle per horizontal run of dark modules.
  for (let row = 0; row < modules.size; row += 1) {
    let runLength = 0;
    for (let column = 0; column <= modules.size; column += 1) {
      if (column < modules.size && modules.get(row, column)) {
        runLength += 1;
      } else if (runLength > 0) {
        document.rect(column - runLength, row, runLength, 1);
        runLength = 0;
      }
    }
  }
  document.fill(COLORS.qrCode).restore();
}

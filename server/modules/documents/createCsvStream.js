import {Readable} from 'node:stream';
import {stringify} from 'csv-stringify/sync';
import {formatHundredths} from '../../../domain/money.js';

/** Column name to a function of `(invoice, line)`. Numbers are in hundredths. */
const COLUMNS = {
  invoiceNumber: invoice => invoice.number,
  issueDate: invoice => invoice.issueDate,
  dueDate: invoice => invoice.dueDate,
  issuer: invoice => invoice.issuer.name,
  recipient: invoice => invoice.recipient.name,
  date: (_, line) => line.date,
  unit: (_, line) => line.groupName,
  costCenterCode: (_, line) => line.costCenterCode,
  description: (_, line) => line.description,
  hours: (_, line) => line.hoursHundredths,
  rate: (_, line) => line.rateCents,
  amount: (_, line) => line.amountCents,
  vatRate: invoice => invoice.vatRateHundredths,
  paidOn: invoice => invoice.paidOn,
  creditedInvoiceNumber: invoice => invoice.creditedInvoiceNumber,
};

const CSV_OPTIONS = {
  record_delimiter: 'windows',
  quoted_match: ';',
  escape_formulas: true,
  // A negative amount starts like a formula, and must stay a number.
  cast: {
    number: hundredths => ({
      value: formatHundredths(hundredths),
      escape_formulas: false,
    }),
  },
};

async function* generateChunks(invoices) {
  // Excel reads a file without a byte-order mark in the system's code page.
  yield stringify([Object.keys(COLUMNS)], {...CSV_OPTIONS, bom: true});
  for await (const invoice of invoices) {
    const records = invoice.lines.map(line =>
      Object.values(COLUMNS).map(getValue => getValue(invoice, line)),
    );
    yield stringify(records, CSV_OPTIONS);
  }
}

/** Returns a stream with one CSV record per line of the async iterable `invoices`. */
export function createCsvStream(invoices) {
  return Readable.from(generateChunks(invoices), {objectMode: false});
}

import {createApprovedTimesheet} from './fixture.js';

export async function listInvoices(account, query = '') {
  return (await account.get(`/invoices?${query}`)).items;
}

export async function listInvoiceTotals(account, query) {
  return (await listInvoices(account, query)).map(invoice => invoice.total);
}

/**
 * Approves one timesheet per entry of `timesheetOptions` (see createApprovedTimesheet),
 * runs invoicing, and returns the detail of the first entry's provider's newest invoice.
 */
export async function createIssuedInvoice(fixture, ...timesheetOptions) {
  for (const options of timesheetOptions) {
    await createApprovedTimesheet(fixture, options);
  }
  await fixture.coordinator.post('/invoice-runs');
  const [{id}] = await listInvoices(
    timesheetOptions[0].provider ?? fixture.provider,
  );
  return fixture.coordinator.get(`/invoices/${id}`);
}

export function creditInvoice({coordinator}, {id}) {
  return coordinator.post(`/invoices/${id}/credit`, {reason: 'Wrong hours'});
}

/** Credits `invoice` and returns its reissue with the corrections `lines`. */
export async function correctInvoice(fixture, invoice, lines) {
  await creditInvoice(fixture, invoice);
  return fixture.coordinator.post(`/invoices/${invoice.id}/reissue`, {lines});
}

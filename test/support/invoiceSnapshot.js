import {hash} from 'node:crypto';

/** Returns every invoice that `coordinator` reads, with its lines and the SHA-256 of its PDF. */
export async function readInvoiceSnapshot(coordinator) {
  const {items} = await coordinator.get('/invoices');
  return Promise.all(
    items.map(async ({id}) => ({
      ...(await coordinator.get(`/invoices/${id}`)),
      pdfHash: hash('sha256', await coordinator.get(`/invoices/${id}/pdf`)),
    })),
  );
}

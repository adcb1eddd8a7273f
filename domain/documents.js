/** Names and media types of downloads, for the server's headers and the app's files. */
const MEDIA_TYPES = {
  csv: 'text/csv',
  pdf: 'application/pdf',
  zip: 'application/zip',
};

export function describePdfFile(invoice) {
  return {name: `${invoice.number}.pdf`, type: MEDIA_TYPES.pdf};
}

export function describeExportFile({format, from, to}) {
  const parts = ['invoices', from && `from-${from}`, to && `to-${to}`];
  return {
    name: `${parts.filter(Boolean).join('-')}.${format}`,
    type: MEDIA_TYPES[format],
  };
}

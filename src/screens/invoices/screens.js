import InvoiceCorrectionScreen from './InvoiceCorrectionScreen';
import InvoiceDetailScreen from './InvoiceDetailScreen';
import InvoiceRunScreen from './InvoiceRunScreen';
import InvoicesScreen from './InvoicesScreen';

export default [
  {
    name: 'Invoices',
    path: 'invoices',
    title: 'Invoices',
    component: InvoicesScreen,
    isTab: true,
  },
  {
    name: 'InvoiceDetail',
    path: 'invoices/:id',
    title: 'Invoice',
    component: InvoiceDetailScreen,
  },
  {
    name: 'InvoiceCorrection',
    path: 'invoices/:id/correction',
    title: 'Correct invoice',
    component: InvoiceCorrectionScreen,
    roles: ['agency'],
  },
  {
    name: 'InvoiceRun',
    path: 'invoice-run',
    title: 'Invoice run',
    component: InvoiceRunScreen,
    roles: ['agency'],
  },
];

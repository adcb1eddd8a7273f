import InvoicePdfActions from '~components/Document/InvoicePdfActions';
import {getInvoiceTitle} from '~components/Invoice/describeInvoice';
import InvoiceCard from '~components/Invoice/InvoiceCard';
import InvoicePaper from '~components/Invoice/InvoicePaper';
import InvoiceStatusPill from '~components/Invoice/InvoiceStatusPill';
import Content from '~components/Layout/Content';
import Footer from '~components/Layout/Footer';
import QueryView, {getReadableData} from '~components/Layout/QueryView';
import Screen from '~components/Layout/Screen';
import {formatInvoicePeriod} from '~domain/billing';
import {useInvoice, useListedInvoice} from '~hooks/useInvoices';
import InvoiceActions from './components/InvoiceActions';
import InvoiceNotices from './components/InvoiceNotices';
import RelatedInvoices from './components/RelatedInvoices';

/** An invoice or draft with its lines, its corrections and its PDF. Route params: id. */
const InvoiceDetailScreen = ({route}) => {
  const query = useInvoice(route.params.id);
  const listedInvoice = useListedInvoice(route.params.id);
  // The list item is enough for a summary and the PDF, so a stored PDF opens offline without a cached detail.
  const invoice = getReadableData({
    data: query.data ?? listedInvoice,
    error: query.error,
  });
  return (
    <Screen
      title={invoice ? getInvoiceTitle(invoice) : 'Invoice'}
      subtitle={invoice && formatInvoicePeriod(invoice)}
      headerRight={invoice && <InvoiceStatusPill invoice={invoice} />}>
      {invoice && !query.data && query.isError ? (
        <Content>
          <InvoiceCard invoice={invoice} onPress={null} />
          <QueryView query={query} />
        </Content>
      ) : (
        <Content query={query}>
          {detail => (
            <>
              <InvoiceNotices invoice={detail} />
              <InvoicePaper invoice={detail} />
              <InvoiceActions invoice={detail} />
              <RelatedInvoices invoices={detail.relatedInvoices} />
            </>
          )}
        </Content>
      )}
      {invoice && (
        <Footer>
          <InvoicePdfActions invoice={invoice} />
        </Footer>
      )}
    </Screen>
  );
};

export default InvoiceDetailScreen;

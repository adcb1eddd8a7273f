import {useState} from 'react';
import EmptyState from '~components/Common/EmptyState';
import Content from '~components/Layout/Content';
import {getReadableData} from '~components/Layout/QueryView';
import Screen from '~components/Layout/Screen';
import {useInvoice} from '~hooks/useInvoices';
import CreditStep from './components/CreditStep';
import ReissueStep from './components/ReissueStep';

/** Credits an invoice and then reissues it. A credited invoice resumes at the second step. Route params: id. */
const InvoiceCorrectionScreen = ({navigation, route}) => {
  const query = useInvoice(route.params.id);
  const [hasCredited, setHasCredited] = useState(false);
  const invoice = getReadableData(query);
  const showInvoice = id => navigation.popTo('InvoiceDetail', {id});

  if (
    invoice?.number &&
    !invoice.creditedInvoiceId &&
    !invoice.replacementInvoiceId
  ) {
    return invoice.isCredited || hasCredited ? (
      <ReissueStep invoice={invoice} onFinish={showInvoice} />
    ) : (
      <CreditStep invoice={invoice} onCredit={() => setHasCredited(true)} />
    );
  }
  return (
    <Screen title="Correct invoice">
      <Content query={query}>
        {({id, replacementInvoiceId}) => (
          <EmptyState
            icon="file-check-outline"
            title="Nothing to correct here"
            message={
              replacementInvoiceId
                ? 'This invoice has already been reissued.'
                : 'Drafts and credit invoices cannot be corrected.'
            }
            action={{
              label: 'Open invoice',
              onPress: () => showInvoice(replacementInvoiceId ?? id),
            }}
          />
        )}
      </Content>
    </Screen>
  );
};

export default InvoiceCorrectionScreen;

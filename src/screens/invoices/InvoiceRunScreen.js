import {useState} from 'react';
import Button from '~components/Common/Button';
import ConfirmSheet from '~components/Common/ConfirmSheet';
import OfflineHint from '~components/Common/OfflineHint';
import Text from '~components/Common/Text';
import InvoiceCard from '~components/Invoice/InvoiceCard';
import Footer from '~components/Layout/Footer';
import PagedList from '~components/Layout/PagedList';
import QueryView from '~components/Layout/QueryView';
import Screen from '~components/Layout/Screen';
import {useToday} from '~context/SessionContext';
import {formatCount} from '~domain/text';
import {useOpenTab} from '~hooks/useAppNavigation';
import {useInvoiceRun, useRunPreview} from '~hooks/useInvoiceRun';
import {useInvoices} from '~hooks/useInvoices';
import {formatDateTime} from '~utils/format';
import RunPreview from './components/RunPreview';
import RunStatus from './components/RunStatus';

/** The coordinator's on-demand run: its preview, progress and result. */
const InvoiceRunScreen = () => {
  const today = useToday();
  const openTab = useOpenTab();
  const previewQuery = useRunPreview();
  const draftQuery = useInvoices({status: 'draft'});
  const {readyCount = 0, heldCount = 0} = previewQuery.data ?? {};
  const draftCount = readyCount + heldCount;
  const {startRun, lastRunAt, ...status} = useInvoiceRun(draftCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const isRunning = Boolean(status.progress);

  const holdAction = (
    <Button
      variant="link"
      label="Issue anyway"
      requiresConnection
      isDisabled={isRunning}
      onPress={() => setIsConfirming(true)}
    />
  );
  const header = (
    <QueryView query={previewQuery} hasNotice={false}>
      {preview =>
        draftCount > 0 && (
          <RunPreview preview={preview} holdAction={holdAction} />
        )
      }
    </QueryView>
  );

  return (
    <Screen
      title="Invoice run"
      subtitle={lastRunAt && `Last run: ${formatDateTime(lastRunAt, today)}`}
      width="list">
      <PagedList
        query={draftQuery}
        header={draftQuery.data && header}
        wideColumnCount={2}
        renderItem={draft => <InvoiceCard invoice={draft} />}
        empty={{
          icon: 'file-check-outline',
          title: 'Everything is invoiced',
          message: 'New drafts appear here as soon as hours are approved.',
        }}
      />
      <Footer>
        <RunStatus {...status} />
        {readyCount > 0 || isRunning ? (
          <>
            <Text variant="meta" isCentered>
              Issuing is final, and notifies both parties.
            </Text>
            <OfflineHint />
            <Button
              label={
                isRunning
                  ? 'Issuing'
                  : `Issue ${formatCount(readyCount, 'invoice')}`
              }
              isLoading={isRunning}
              requiresConnection
              onPress={() => startRun({})}
            />
          </>
        ) : (
          <Button
            variant="secondary"
            label="Show invoices"
            onPress={() => openTab('Invoices')}
          />
        )}
      </Footer>
      {isConfirming && (
        <ConfirmSheet
          title="Issue anyway?"
          message={`This issues ${formatCount(draftCount, 'invoice')}, including ${heldCount} on hold. Missing details stay blank, and can be added only by crediting and reissuing.`}
          confirmLabel="Issue all"
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            startRun({includeIncomplete: true});
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
};

export default InvoiceRunScreen;

import {useState} from 'react';
import Button from '~components/Common/Button';
import Section from '~components/Common/Section';
import ExportSheet from '~components/Document/ExportSheet';
import BillingNotice from '~components/Invoice/BillingNotice';
import InvoiceCard from '~components/Invoice/InvoiceCard';
import PagedList from '~components/Layout/PagedList';
import TabScreen from '~components/Layout/TabScreen';
import {useUser} from '~context/SessionContext';
import {formatDate} from '~domain/dates';
import {useOpenTab} from '~hooks/useAppNavigation';
import {useDebouncedValue} from '~hooks/useDebouncedValue';
import {useInvoices, useInvoiceSummary} from '~hooks/useInvoices';
import InvoiceFilters from './components/InvoiceFilters';
import InvoiceStats from './components/InvoiceStats';
import PeriodSheet from './components/PeriodSheet';
import WeekChart from './components/WeekChart';

const NO_FILTER = {search: ''};

function buildEmptyState({user, isFiltered, hasDrafts, setFilter, openTab}) {
  if (isFiltered) {
    return {
      icon: 'file-search-outline',
      title: 'No invoices match',
      message: 'Try another search, status or period.',
      action: {
        label: 'Clear filters',
        variant: 'secondary',
        onPress: () => setFilter(NO_FILTER),
      },
    };
  }
  const createState = (message, label, onPress) => ({
    icon: 'file-document-outline',
    title: 'No invoices yet',
    message,
    action: {label, variant: 'secondary', onPress},
  });
  if (user.status === 'pending') {
    return createState(
      'Invoices appear here after your agency has approved your account and the first hours are approved.',
      'Check your profile',
      () => openTab('Profile'),
    );
  }
  if (hasDrafts) {
    return createState(
      'Approved hours are waiting for the next invoice run.',
      'Show drafts',
      () => setFilter({...NO_FILTER, status: 'draft'}),
    );
  }
  return user.role === 'provider'
    ? createState(
        'Once your hours are approved, they are invoiced in your name every week.',
        'Open your schedule',
        () => openTab('Schedule'),
      )
    : createState(
        'Approved hours are invoiced every week.',
        'Review hours',
        () => openTab('Planning', {view: 'approvals'}),
      );
}

/** The Invoices tab of every role: totals, amounts per week, and the filtered list. */
const InvoicesScreen = ({navigation}) => {
  const user = useUser();
  const openTab = useOpenTab();
  const [filter, setFilter] = useState(NO_FILTER);
  const [sheet, setSheet] = useState(null);
  const search = useDebouncedValue(filter.search.trim()) || undefined;
  const query = useInvoices({...filter, search});
  const {data: summary} = useInvoiceSummary();

  const updateFilter = changes => setFilter({...filter, ...changes});
  const isFiltered = Boolean(search) || Object.values(filter).some(Boolean);
  const hasDrafts = Number(summary?.unbilled.hours) > 0;
  const hasContent = isFiltered || hasDrafts || query.data?.items.length > 0;
  const runAction = {
    label: 'Run invoicing',
    icon: 'file-document-plus-outline',
    onPress: () => navigation.navigate('InvoiceRun'),
  };

  const header = (
    <>
      <BillingNotice />
      {hasContent && summary && (
        <>
          <InvoiceStats
            summary={summary}
            onSelect={status => setFilter({...NO_FILTER, status})}
          />
          <WeekChart weeks={summary.weeks} />
        </>
      )}
      {hasContent && (
        <Section
          title={user.role === 'agency' ? 'All invoices' : 'Your invoices'}
          gap="sm"
          action={
            <Button
              variant="link"
              icon="download"
              label="Download all"
              onPress={() => setSheet('export')}
            />
          }>
          <InvoiceFilters
            filter={filter}
            onChange={updateFilter}
            onPeriodPress={() => setSheet('period')}
          />
        </Section>
      )}
    </>
  );

  return (
    <TabScreen
      title="Invoices"
      subtitle={summary && `Next weekly run ${formatDate(summary.nextRunAt)}`}
      action={user.role === 'agency' ? runAction : undefined}>
      <PagedList
        query={query}
        header={header}
        wideColumnCount={2}
        renderItem={invoice => <InvoiceCard invoice={invoice} />}
        empty={buildEmptyState({
          user,
          isFiltered,
          hasDrafts,
          setFilter,
          openTab,
        })}
      />
      {sheet === 'period' && (
        <PeriodSheet
          period={filter}
          onChange={updateFilter}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'export' && (
        <ExportSheet
          from={filter.from}
          to={filter.to}
          onClose={() => setSheet(null)}
        />
      )}
    </TabScreen>
  );
};

export default InvoicesScreen;

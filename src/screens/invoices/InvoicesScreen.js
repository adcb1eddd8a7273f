import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '~components/Common/Button';
import Column from '~components/Common/Column';
import DateRangeSheet from '~components/Common/DateRangeSheet';
import Row from '~components/Common/Row';
import ExportSheet from '~components/Document/ExportSheet';
import BillingNotice from '~components/Invoice/BillingNotice';
import InvoiceCard from '~components/Invoice/InvoiceCard';
import PagedList from '~components/Layout/PagedList';
import TabScreen from '~components/Layout/TabScreen';
import {useToday, useUser} from '~context/SessionContext';
import {formatDate} from '~domain/dates';
import {useOpenTab} from '~hooks/useAppNavigation';
import {useDebouncedValue} from '~hooks/useDebouncedValue';
import {useInvoices, useInvoiceSummary} from '~hooks/useInvoices';
import {spacing} from '~theme';
import {listPeriodPresets} from '~utils/periods';
import {useIsWide} from '~utils/useIsWide';
import InvoiceFilters from './components/InvoiceFilters';
import InvoiceStats from './components/InvoiceStats';
import WeekChart, {sumWeek} from './components/WeekChart';

const NO_FILTER = {search: ''};
const DATE_LABELS = {from: 'Issued from', to: 'Issued until'};

function buildEmptyState({user, isFiltered, hasDrafts, setFilter, openTab}) {
  if (isFiltered) {
    return {
      icon: 'file-search-outline',
      title: 'No invoices match',
      message: 'Try another search, status or period.',
      action: {
        label: 'Clear filters',
        onPress: () => setFilter(NO_FILTER),
      },
    };
  }
  const createState = (message, label, onPress) => ({
    icon: 'file-document-outline',
    title: 'No invoices yet',
    message,
    action: {label, onPress},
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
  const today = useToday();
  const openTab = useOpenTab();
  const [filter, setFilter] = useState(NO_FILTER);
  const [sheet, setSheet] = useState(null);
  const isWide = useIsWide();
  const [isChartVisible = isWide, setIsChartVisible] = useState();
  const search = useDebouncedValue(filter.search.trim()) || undefined;
  const query = useInvoices({...filter, search});
  const {data: summary} = useInvoiceSummary();

  const updateFilter = changes => setFilter({...filter, ...changes});
  const isFiltered = Boolean(search) || Object.values(filter).some(Boolean);
  const hasDrafts = Number(summary?.unbilled.hours) > 0;
  const hasContent = isFiltered || hasDrafts || query.data?.items.length > 0;
  const hasChart = summary?.weeks.some(week => sumWeek(week) > 0);
  const runAction = {
    label: 'Run invoicing',
    icon: 'file-document-plus-outline',
    onPress: () => navigation.navigate('InvoiceRun'),
  };

  const header = (
    <>
      <BillingNotice />
      {hasContent && summary && (
        <InvoiceStats
          summary={summary}
          onSelect={status => setFilter({...NO_FILTER, status})}
        />
      )}
      {hasContent && (
        <Column gap="sm">
          <Row justify="space-between" isWrapping style={styles.actions}>
            {hasChart && (
              <Button
                variant="link"
                icon="chart-bar"
                label={isChartVisible ? 'Hide chart' : 'Show chart'}
                onPress={() => setIsChartVisible(!isChartVisible)}
              />
            )}
            <Button
              variant="link"
              icon="download"
              label="Download all"
              onPress={() => setSheet('export')}
            />
          </Row>
          {hasChart && isChartVisible && <WeekChart weeks={summary.weeks} />}
          <InvoiceFilters
            filter={filter}
            onChange={updateFilter}
            onPeriodPress={() => setSheet('period')}
          />
        </Column>
      )}
    </>
  );

  return (
    <TabScreen
      title="Invoices"
      subtitle={summary && `Next run ${formatDate(summary.nextRunAt)}`}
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
        <DateRangeSheet
          title="Period"
          presets={listPeriodPresets(today)}
          labels={DATE_LABELS}
          filter={filter}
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

const styles = StyleSheet.create({actions: {marginVertical: -spacing.xs}});

export default InvoicesScreen;

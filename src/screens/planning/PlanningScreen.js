import {StyleSheet} from 'react-native';
import AccountStatusView from '~components/Account/AccountStatusView';
import PeriodActions from '~components/Calendar/PeriodActions';
import PeriodNavigator from '~components/Calendar/PeriodNavigator';
import Row from '~components/Common/Row';
import SegmentedControl from '~components/Common/SegmentedControl';
import TabScreen from '~components/Layout/TabScreen';
import {useToday, useUser} from '~context/SessionContext';
import {useBadgeCounts} from '~hooks/useBadgeCounts';
import {useIsWide} from '~utils/useIsWide';
import AgendaView from './components/AgendaView';
import ApprovalsView from './components/ApprovalsView';
import GridView from './components/GridView';
import ServiceListSheet from './components/ServiceListSheet';
import {useIsGridCompact} from './useIsGridCompact';
import {usePlanningState} from './usePlanningState';

const PlanningViews = ({route, navigation}) => {
  const user = useUser();
  const today = useToday();
  const isWide = useIsWide();
  const isCompact = useIsGridCompact();
  const {approvalCount} = useBadgeCounts();
  const {sheet, ...planning} = usePlanningState(route.params?.date);
  const {selection, path, actions} = planning;
  const isClient = user.role === 'client';
  const isApprovals = route.params?.view === 'approvals';
  const isGrid =
    !isApprovals && isWide && !isClient && selection.periodUnit === 'week';
  const CalendarView = isGrid ? GridView : AgendaView;
  const subtitle = isClient
    ? 'Who is coming, and when'
    : (user.institutionName ?? user.agencyName);

  const viewControl = (
    <SegmentedControl
      label="Planning view"
      options={[
        {value: 'calendar', label: 'Calendar'},
        {value: 'approvals', label: 'Approvals', badgeCount: approvalCount},
      ]}
      value={isApprovals ? 'approvals' : 'calendar'}
      onChange={view => navigation.setParams({view})}
      style={isWide && styles.wideControl}
    />
  );
  const weekControls = isGrid && (
    <Row gap="xs" justify="flex-end">
      <PeriodActions selection={selection} />
      <PeriodNavigator selection={selection} style={styles.navigator} />
    </Row>
  );
  const toolbar = (
    <Row justify="space-between" isFlexible>
      {viewControl}
      {!isCompact && weekControls}
    </Row>
  );
  const header = isWide ? isCompact && weekControls : viewControl;
  const action = actions.startRequest && {
    label: 'New request',
    onPress: () =>
      actions.startRequest(
        path.at(-1),
        selection.date > today && selection.date,
      ),
  };

  return (
    <TabScreen
      title="Planning"
      subtitle={!isWide && subtitle}
      toolbar={toolbar}
      action={action}>
      {isApprovals ? (
        <ApprovalsView header={header} />
      ) : (
        <CalendarView {...planning} header={header} />
      )}
      {sheet && <ServiceListSheet {...sheet} actions={actions} />}
    </TabScreen>
  );
};

/** The calendar of services and the hours to approve. Params: view (calendar or approvals), date. */
const PlanningScreen = props =>
  useUser().status === 'pending' ? (
    <TabScreen title="Planning" width="form">
      <AccountStatusView />
    </TabScreen>
  ) : (
    <PlanningViews {...props} />
  );

const styles = StyleSheet.create({
  wideControl: {width: 258},
  navigator: {width: 256},
});

export default PlanningScreen;

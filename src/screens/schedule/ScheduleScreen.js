import AgendaList from '~components/Calendar/AgendaList';
import StatusCalendar from '~components/Calendar/StatusCalendar';
import {useCalendarSelection} from '~components/Calendar/useCalendarSelection';
import EmptyState from '~components/Common/EmptyState';
import Content from '~components/Layout/Content';
import TabScreen from '~components/Layout/TabScreen';
import {useToday, useUser} from '~context/SessionContext';
import {useOpenTab} from '~hooks/useAppNavigation';
import {useSchedule, useServicesNeedingHours} from '~hooks/useSchedule';
import ScheduleCard from './components/ScheduleCard';
import {
  buildScheduleSections,
  describePeriodHours,
  groupStatusesByDate,
} from './scheduleSections';

const renderService = service => <ScheduleCard service={service} />;

const PendingSchedule = () => {
  const openTab = useOpenTab();
  return (
    <TabScreen title="Schedule">
      <Content>
        <EmptyState
          icon="calendar-clock-outline"
          title="Nothing planned yet"
          message="Once your agency has approved your account, the services that you claim appear here."
          action={{
            label: 'Check your profile',
            onPress: () => openTab('Profile'),
          }}
        />
      </Content>
    </TabScreen>
  );
};

const ProviderSchedule = () => {
  const today = useToday();
  const openTab = useOpenTab();
  const canClaim = useUser().status === 'active';
  const selection = useCalendarSelection();
  const query = useSchedule(selection.visiblePeriod);
  const services = query.data?.items ?? [];
  const dueServices = useServicesNeedingHours().data?.items ?? [];
  return (
    <TabScreen
      title="Schedule"
      subtitle={
        query.data
          ? describePeriodHours(services, selection, today)
          : 'Your services and hours'
      }>
      <AgendaList
        query={query}
        panel={
          <StatusCalendar
            selection={selection}
            statusesByDate={groupStatusesByDate(services)}
          />
        }
        sections={buildScheduleSections({
          services,
          dueServices,
          selection,
          today,
        })}
        renderService={renderService}
        empty={{
          icon: 'calendar-blank-outline',
          title: 'Nothing planned',
          message: 'Services that you claim or accept appear here.',
          action: canClaim && {
            label: 'Find a service',
            onPress: () => openTab('OpenServices'),
          },
        }}
      />
    </TabScreen>
  );
};

/** The provider's services by week, with the hours that are still due on top. */
const ScheduleScreen = () =>
  useUser().status === 'pending' ? <PendingSchedule /> : <ProviderSchedule />;

export default ScheduleScreen;

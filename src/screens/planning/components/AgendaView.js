import AgendaList from '~components/Calendar/AgendaList';
import StatusCalendar from '~components/Calendar/StatusCalendar';
import {getReadableData} from '~components/Layout/QueryView';
import {useToday, useUser} from '~context/SessionContext';
import {usePlanning, usePlanningServices} from '~hooks/usePlanning';
import {formatCalendarDate} from '~utils/format';
import {groupByDate} from '../groupByDate';
import PlanningNotices from './PlanningNotices';
import PlanningServiceCard from './PlanningServiceCard';
import RollUpCard from './RollUpCard';
import UnitPath from './UnitPath';

/**
 * The week or month calendar, the roll-up, and the services from the selected date onwards.
 *
 * Props: header (shown above the calendar), and selection, path, unitId and actions of usePlanningState.
 */
const AgendaView = ({header, selection, path, unitId, actions}) => {
  const {date, visiblePeriod} = selection;
  const today = useToday();
  const isClient = useUser().role === 'client';
  const calendar = getReadableData(
    usePlanning({resource: 'calendar', unitId, ...visiblePeriod}),
  );
  const query = usePlanningServices({unitId, from: date});
  const panel = (
    <>
      {header}
      <UnitPath path={path} actions={actions} />
      <StatusCalendar
        selection={selection}
        statusesByDate={calendar?.statusesByDate}
      />
      {calendar && (
        <PlanningNotices {...{calendar, selection, unitId, actions}} />
      )}
      {!isClient && <RollUpCard {...{date, unitId, actions}} />}
    </>
  );
  return (
    <AgendaList
      query={query}
      panel={panel}
      sections={groupByDate(query.data?.items ?? [], today)}
      renderService={service => (
        <PlanningServiceCard service={service} onOpen={actions.openService} />
      )}
      empty={{
        icon: 'calendar-blank-outline',
        title: isClient ? 'No visits planned' : 'No services planned',
        message: `Nothing is requested for ${formatCalendarDate(date, today)} or later.`,
        action: actions.startRequest && {
          label: isClient ? 'Ask for care' : 'Request a service',
          onPress: () =>
            actions.startRequest(path.at(-1), date > today && date),
        },
      }}
    />
  );
};

export default AgendaView;

import {useNavigation} from '@react-navigation/native';
import ListRow from '~components/Common/ListRow';
import {useToday} from '~context/SessionContext';
import {formatDateTime, joinParts} from '~utils/format';
import {describeEvent} from './describeEvent';

const SUBJECT_SCREENS = {
  invoiceId: 'InvoiceDetail',
  serviceId: 'ServiceDetail',
  requestId: 'RequestDetail',
};

/**
 * One event of a history: what happened, who did it, when and why.
 *
 * Props: event, hasSubject (names the event's service, and opens its invoice, service or request).
 */
const EventRow = ({event, hasSubject}) => {
  const navigation = useNavigation();
  const today = useToday();
  const {actorLabel, detailLines, ...rowProps} = describeEvent(event);
  const subjectKey =
    hasSubject && Object.keys(SUBJECT_SCREENS).find(key => event[key]);
  const lines = [
    hasSubject && event.serviceDescription,
    ...detailLines,
    joinParts(actorLabel, formatDateTime(event.createdAt, today)),
  ];
  const openSubject = () =>
    navigation.navigate(SUBJECT_SCREENS[subjectKey], {id: event[subjectKey]});
  return (
    <ListRow
      {...rowProps}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={subjectKey ? openSubject : undefined}
    />
  );
};

export default EventRow;

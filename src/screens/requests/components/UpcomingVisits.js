import {useNavigation} from '@react-navigation/native';
import Avatar from '~components/Common/Avatar';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import Section from '~components/Common/Section';
import {useNow, useToday} from '~context/SessionContext';
import {addDays} from '~domain/dates';
import {ROLE_LABELS} from '~domain/labels';
import {formatTimeRange} from '~domain/time';
import {useServices} from '~hooks/useServices';
import {formatRelativeDate, joinParts} from '~utils/format';

const MAX_VISIT_COUNT = 3;

/** Tells a home care client who comes next, and when. Renders nothing until somebody is assigned. */
const UpcomingVisits = () => {
  const navigation = useNavigation();
  const now = useNow();
  const today = useToday();
  // A night service that is in progress has yesterday's date.
  const {data} = useServices(
    {status: 'assigned', from: addDays(today, -1)},
    {meta: {isEssential: true}},
  );
  const services = data?.items
    .filter(({endsAt}) => Date.parse(endsAt) > now)
    .slice(0, MAX_VISIT_COUNT);
  if (!services?.length) {
    return null;
  }
  return (
    <>
      <Section title="Who is coming">
        <ListCard>
          {services.map(service => {
            const name = service.providerName || ROLE_LABELS.provider;
            return (
              <ListRow
                key={service.id}
                leading={<Avatar name={name} />}
                title={name}
                subtitle={joinParts(
                  `${formatRelativeDate(service.date, today)}, ${formatTimeRange(service)}`,
                  service.qualification,
                )}
                onPress={() =>
                  navigation.navigate('ServiceDetail', {id: service.id})
                }
              />
            );
          })}
        </ListCard>
      </Section>
      <Section title="Your requests" />
    </>
  );
};

export default UpcomingVisits;

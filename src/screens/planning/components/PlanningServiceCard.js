import {StyleSheet} from 'react-native';
import Card from '~components/Common/Card';
import Column from '~components/Common/Column';
import Pill from '~components/Common/Pill';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {useNow, useUser} from '~context/SessionContext';
import {isAllocatable} from '~domain/serviceStatus';
import {DAY_MS, formatTimeRange} from '~domain/time';
import {statusTones, tones} from '~theme';
import {joinParts} from '~utils/format';
import {formatPathForUser} from '~utils/formatPathForUser';

function describeVisit({status, providerName, endsAt}, now) {
  const name = providerName || 'Your care provider';
  return {
    open: 'We are looking for someone',
    offered: `${name} has been asked`,
    assigned:
      Date.parse(endsAt) > now ? `${name} is coming` : `${name} was booked`,
    completed: `${name} came`,
    cancelled: 'Nobody is coming',
  }[status];
}

function needsLocation(service, now) {
  return (
    isAllocatable(service) &&
    !service.locationId &&
    Date.parse(service.endsAt) > now &&
    Date.parse(service.startsAt) <= now + DAY_MS
  );
}

function describeCard(service, user, now) {
  const {providerName, qualification} = service;
  const times = formatTimeRange(service);
  return user.role === 'client'
    ? {
        title: describeVisit(service, now),
        subtitle: joinParts(times, qualification),
      }
    : {
        title: joinParts(times, providerName || qualification),
        subtitle: formatPathForUser(service, user),
      };
}

/**
 * A service with who is assigned, edged in the colour of its status. A client reads it as a sentence.
 *
 * Props: service, onOpen(serviceId).
 */
const PlanningServiceCard = ({service, onOpen}) => {
  const now = useNow();
  const {title, subtitle} = describeCard(service, useUser(), now);
  const {status, timesheet} = service;
  return (
    <Card
      style={[styles.card, {borderLeftColor: tones[statusTones[status]].dot}]}
      onPress={() => onOpen(service.id)}>
      <Row>
        <Column isFlexible>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="meta">{subtitle}</Text>
          {needsLocation(service, now) && (
            <Text variant="label" color="danger">
              Needs a location
            </Text>
          )}
          {timesheet?.status === 'submitted' && (
            <Text
              variant="label"
              color="accentText">{`${timesheet.hours} hours to approve`}</Text>
          )}
        </Column>
        <Pill status={status} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({card: {borderLeftWidth: 4}});

export default PlanningServiceCard;

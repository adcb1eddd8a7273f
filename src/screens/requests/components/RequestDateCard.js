import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Avatar from '~components/Common/Avatar';
import Button from '~components/Common/Button';
import IconButton from '~components/Common/IconButton';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import Pill from '~components/Common/Pill';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {useNow, useToday} from '~context/SessionContext';
import {ROLE_LABELS} from '~domain/labels';
import {isTransitionAllowed} from '~domain/serviceStatus';
import {spacing, TOUCH_TARGET} from '~theme';
import {formatCalendarDate} from '~utils/format';

function describePosition(service, now) {
  if (service.providerId ?? service.offeredToId) {
    const name = service.providerName || ROLE_LABELS.provider;
    return {title: name, leading: <Avatar name={name} />};
  }
  if (service.status === 'open' && Date.parse(service.endsAt) > now) {
    return {title: 'Nobody yet', icon: 'account-search-outline'};
  }
  return {
    title: 'Nobody',
    icon: 'account-off-outline',
    ...(service.status === 'open' && {trailing: <Pill status="unfilled" />}),
  };
}

/**
 * The services of a request on one date, with who is assigned to each.
 *
 * Props: date, services, onCancel (takes the target of a CancellationSheet; absent without permission).
 */
const RequestDateCard = ({date, services, onCancel}) => {
  const navigation = useNavigation();
  const now = useNow();
  const dateText = formatCalendarDate(date, useToday());
  // A service that has started is cancelled on its own page, which names what happens to its hours.
  const isCancellable = service =>
    Boolean(onCancel) &&
    isTransitionAllowed(service, 'cancel') &&
    Date.parse(service.startsAt) > now;
  return (
    <ListCard>
      <Row style={styles.header}>
        <Text variant="cardTitle" role="heading" aria-level={3} isFlexible>
          {dateText}
        </Text>
        {services.some(isCancellable) && (
          <Button
            variant="link"
            label="Cancel date"
            aria-label={`Cancel date ${dateText}`}
            onPress={() => onCancel({date})}
          />
        )}
      </Row>
      {services.map((service, index) => (
        <ListRow
          key={service.id}
          trailing={<Pill status={service.status} />}
          {...describePosition(service, now)}
          onPress={() => navigation.navigate('ServiceDetail', {id: service.id})}
          action={
            isCancellable(service) &&
            services.length > 1 && (
              <IconButton
                icon="close-circle-outline"
                color="textSecondary"
                label={`Cancel service ${index + 1} on ${dateText}`}
                style={styles.cancelButton}
                onPress={() => onCancel({service})}
              />
            )
          }
        />
      ))}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  header: {minHeight: TOUCH_TARGET},
  cancelButton: {marginLeft: -spacing.sm, marginRight: -spacing.md},
});

export default RequestDateCard;

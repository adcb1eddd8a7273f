import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Card from '~components/Common/Card';
import Column from '~components/Common/Column';
import Pill from '~components/Common/Pill';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {formatUnitPath} from '~domain/labels';
import {formatTimeRange} from '~domain/time';
import DateTile from './DateTile';

/**
 * A service in a list: date, time and unit. It opens Service detail unless `onPress` is given.
 *
 * Props:
 * - service
 * - pill: replaces the status pill
 * - subtitle: replaces the unit path
 * - tags: Tags and Pills in a row below
 * - children, footer: as Card takes them
 */
const ServiceCard = ({
  service,
  pill = <Pill status={service.status} />,
  subtitle = formatUnitPath(service),
  tags,
  children,
  ...props
}) => {
  const navigation = useNavigation();
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('ServiceDetail', {id: service.id})}
      {...props}>
      <Row gap="md">
        <DateTile date={service.date} />
        <Column isFlexible>
          <Row justify="space-between" gap="xs" isWrapping>
            <Text variant="cardTitle">{formatTimeRange(service)}</Text>
            {pill}
          </Row>
          <Text>{subtitle}</Text>
        </Column>
      </Row>
      {tags ? (
        <Row isWrapping style={styles.tags}>
          {tags}
        </Row>
      ) : null}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({card: {flexGrow: 1}, tags: {gap: 6}});

export default ServiceCard;

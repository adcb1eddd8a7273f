import Card from '~components/Common/Card';
import Column from '~components/Common/Column';
import IconTile from '~components/Common/IconTile';
import Pill from '~components/Common/Pill';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {useToday} from '~context/SessionContext';
import {formatDateTime} from '~utils/format';
import {CATEGORIES} from '../categories';

/**
 * One notification in the inbox.
 *
 * Props: notification, onPress.
 */
const NotificationCard = ({
  notification: {category, title, body, createdAt, isRead},
  onPress,
}) => (
  <Card onPress={onPress}>
    <Row gap="md" align="flex-start">
      <IconTile
        icon={CATEGORIES[category].icon}
        tone={isRead ? undefined : 'info'}
      />
      <Column isFlexible gap="xs">
        <Row align="flex-start">
          <Text variant={isRead ? 'bodyMedium' : 'bodyStrong'} isFlexible>
            {title}
          </Text>
          {!isRead && <Pill tone="info" label="New" />}
        </Row>
        <Text color="textSecondary">{body}</Text>
        <Text variant="meta">{formatDateTime(createdAt, useToday())}</Text>
      </Column>
    </Row>
  </Card>
);

export default NotificationCard;

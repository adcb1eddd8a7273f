import Button from '~components/Common/Button';
import Row from '~components/Common/Row';
import PagedList from '~components/Layout/PagedList';
import Screen from '~components/Layout/Screen';
import {useBadgeCounts} from '~hooks/useBadgeCounts';
import {
  useMarkNotificationsRead,
  useNotifications,
  useOpenNotification,
} from '~hooks/useNotifications';
import NotificationCard from './components/NotificationCard';

function describeUnread(unreadCount) {
  return unreadCount
    ? `${unreadCount > 99 ? '99+' : unreadCount} unread`
    : 'You are up to date';
}

/** The inbox behind the bell. */
const NotificationsScreen = ({navigation}) => {
  const {unreadCount} = useBadgeCounts();
  const markRead = useMarkNotificationsRead();
  const openNotification = useOpenNotification();
  return (
    <Screen title="Notifications" subtitle={describeUnread(unreadCount)}>
      <PagedList
        query={useNotifications()}
        header={
          <Row justify="space-between" isWrapping>
            <Button
              variant="link"
              icon="cog-outline"
              label="Settings"
              onPress={() => navigation.navigate('NotificationSettings')}
            />
            {unreadCount > 0 && (
              <Button
                variant="link"
                icon="check-all"
                label="Mark all as read"
                requiresConnection
                isLoading={markRead.isPending}
                onPress={() => markRead.submit({})}
              />
            )}
          </Row>
        }
        renderItem={notification => (
          <NotificationCard
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={{
          icon: 'bell-outline',
          title: 'No notifications yet',
          message: 'News about your services, hours and invoices appears here.',
        }}
      />
    </Screen>
  );
};

export default NotificationsScreen;

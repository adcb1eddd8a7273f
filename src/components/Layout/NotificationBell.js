import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import IconButton from '~components/Common/IconButton';
import {useBadgeCounts} from '~hooks/useBadgeCounts';
import {colors, radii} from '~theme';
import {useIsWide} from '~utils/useIsWide';

/** Opens the inbox; has a dot while a notification is unread. */
const NotificationBell = () => {
  const navigation = useNavigation();
  const {unreadCount} = useBadgeCounts();
  return (
    <IconButton
      icon="bell-outline"
      label={
        unreadCount ? `Notifications, ${unreadCount} unread` : 'Notifications'
      }
      color={useIsWide() ? 'textPrimary' : 'textOnPrimary'}
      style={styles.bell}
      onPress={() => navigation.navigate('Notifications')}>
      {unreadCount > 0 && <View style={styles.dot} />}
    </IconButton>
  );
};

const styles = StyleSheet.create({
  bell: {
    borderWidth: 1,
    borderColor: colors.primaryOutline,
    borderRadius: radii.pill,
  },
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});

export default NotificationBell;

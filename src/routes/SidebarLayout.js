import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Column from '~components/Common/Column';
import Logo from '~components/Common/Logo';
import Text from '~components/Common/Text';
import {useUser} from '~context/SessionContext';
import {ROLE_LABELS} from '~domain/labels';
import {useOpenTab} from '~hooks/useAppNavigation';
import {colors, spacing} from '~theme';
import {useIsWide} from '~utils/useIsWide';
import TabList from './TabList';

/**
 * On a wide screen, keeps the tabs in a sidebar beside every signed-in screen.
 *
 * Props: state (of the root stack).
 */
const SidebarLayout = ({state, children}) => {
  const user = useUser();
  const isWide = useIsWide();
  const openTab = useOpenTab();
  const {top} = useSafeAreaInsets();
  return (
    <View style={styles.layout}>
      {isWide && user && (
        <View
          role="navigation"
          style={[styles.sidebar, {paddingTop: top + spacing.xxl}]}>
          <View style={styles.inset}>
            <Logo />
          </View>
          <Column isFlexible>
            <TabList
              isSidebar
              activeName={getFocusedRouteNameFromRoute(state.routes[0])}
              onSelect={openTab}
            />
          </Column>
          <View style={styles.inset}>
            <Text variant="control" color="textOnPrimary" numberOfLines={1}>
              {user.name || user.email}
            </Text>
            <Text variant="meta" color="textOnPrimaryMuted" numberOfLines={2}>
              {user.institutionName ?? ROLE_LABELS[user.role]}
            </Text>
          </View>
        </View>
      )}
      <Column isFlexible>{children}</Column>
    </View>
  );
};

const styles = StyleSheet.create({
  layout: {flex: 1, flexDirection: 'row'},
  sidebar: {
    width: 220,
    gap: spacing.xxl,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xl,
    backgroundColor: colors.primary,
  },
  inset: {paddingHorizontal: 10},
});

export default SidebarLayout;

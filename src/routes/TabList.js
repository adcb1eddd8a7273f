import {StyleSheet, View} from 'react-native';
import Badge from '~components/Common/Badge';
import Icon from '~components/Common/Icon';
import Text from '~components/Common/Text';
import Touchable from '~components/Common/Touchable';
import {useUser} from '~context/SessionContext';
import {useBadgeCounts} from '~hooks/useBadgeCounts';
import {colors, radii, spacing} from '~theme';
import {listTabs} from './tabs';

const BarTab = ({title, icon, count, isActive, ...props}) => {
  const color = isActive ? 'textPrimary' : 'textSecondary';
  return (
    <Touchable style={styles.barTab} {...props}>
      <View style={[styles.indicator, isActive && styles.activeIndicator]} />
      <Icon name={icon} size={24} color={color} />
      <Text
        variant={isActive ? 'pill' : 'tab'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      {count > 0 && <Badge count={count} style={styles.barBadge} />}
    </Touchable>
  );
};

const SidebarTab = ({title, icon, count, isActive, ...props}) => (
  <Touchable
    style={[styles.sidebarTab, isActive && styles.activeSidebarTab]}
    {...props}>
    <Icon name={icon} size={22} color="textOnPrimary" />
    <Text
      variant="bodyMedium"
      color="textOnPrimary"
      isFlexible
      numberOfLines={1}>
      {title}
    </Text>
    {count > 0 && <Badge count={count} />}
  </Touchable>
);

/**
 * The user's tabs, each with the count of what waits there.
 *
 * Props: activeName, onSelect(name), isSidebar.
 */
const TabList = ({activeName, onSelect, isSidebar}) => {
  const tabs = listTabs(useUser());
  const counts = useBadgeCounts();
  const Tab = isSidebar ? SidebarTab : BarTab;
  const activeTab = tabs.find(tab => tab.name === activeName) ?? tabs[0];
  return (
    <View role="tablist" style={isSidebar ? styles.sidebar : styles.bar}>
      {tabs.map(tab => (
        <Tab
          key={tab.name}
          role="tab"
          aria-selected={tab === activeTab}
          title={tab.title}
          icon={tab === activeTab ? tab.activeIcon : tab.icon}
          count={counts[tab.badge]}
          isActive={tab === activeTab}
          onPress={() => onSelect(tab.name)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row'},
  barTab: {
    flexGrow: 1,
    minWidth: 72,
    alignItems: 'center',
    gap: 2,
    paddingBottom: 10,
  },
  indicator: {width: 58, height: 3, marginBottom: 6, borderRadius: radii.pill},
  activeIndicator: {backgroundColor: colors.accent},
  barBadge: {position: 'absolute', top: 5, left: '56%'},
  sidebar: {gap: spacing.xs},
  sidebarTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 46,
    paddingHorizontal: 10,
    borderLeftWidth: 3,
    borderColor: colors.transparent,
    borderRadius: radii.control,
  },
  activeSidebarTab: {
    borderColor: colors.accent,
    backgroundColor: colors.primaryHighlight,
  },
});

export default TabList;

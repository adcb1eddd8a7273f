import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import {useUser} from '~context/SessionContext';
import {colors} from '~theme';
import {useIsWide} from '~utils/useIsWide';
import TabList from './TabList';
import {listTabs} from './tabs';

const Tabs = createBottomTabNavigator();

const renderTabBar = ({state, navigation, insets}) => (
  <View
    role="navigation"
    style={[styles.tabBar, {paddingBottom: insets.bottom}]}>
    <TabList
      activeName={state.routes[state.index].name}
      onSelect={navigation.navigate}
    />
  </View>
);

/** The tabs of the user's role. On a wide screen SidebarLayout replaces the tab bar. */
const TabNavigator = () => {
  const user = useUser();
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={isWide ? () => null : renderTabBar}
      screenOptions={{headerShown: false}}>
      {listTabs(user).map(({name, title, component}) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{title}}
        />
      ))}
    </Tabs.Navigator>
  );
};

const styles = StyleSheet.create({
  tabBar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});

export default TabNavigator;

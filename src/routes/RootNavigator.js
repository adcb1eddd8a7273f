import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import ErrorBoundary from '~components/Layout/ErrorBoundary';
import {useUser} from '~context/SessionContext';
import {colors} from '~theme';
import {joinParts} from '~utils/format';
import BackgroundSync from './BackgroundSync';
import {createLinking} from './linking';
import {listStackScreens} from './screens';
import SidebarLayout from './SidebarLayout';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.background,
  },
};
const DOCUMENT_TITLE = {
  formatter: options => joinParts(options?.title, 'Curashift'),
};

const renderLayout = ({state, children}) => (
  <SidebarLayout state={state}>{children}</SidebarLayout>
);

const renderErrorBoundary = ({children}) => (
  <ErrorBoundary>{children}</ErrorBoundary>
);

/** The stack of screens that the current user can open. */
const RootNavigator = () => {
  const user = useUser();
  return (
    <NavigationContainer
      theme={THEME}
      linking={createLinking(Boolean(user))}
      documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator
        layout={renderLayout}
        screenLayout={renderErrorBoundary}
        screenOptions={{headerShown: false}}>
        {user && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {listStackScreens(user).map(({name, title, component}) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{title}}
          />
        ))}
      </Stack.Navigator>
      {user && <BackgroundSync />}
    </NavigationContainer>
  );
};

export default RootNavigator;

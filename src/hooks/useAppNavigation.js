import {useNavigation} from '@react-navigation/native';

/** Returns a function that goes back, or to the tabs when a link opened this screen first. */
export function useGoBack() {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.replace(navigation.getState().routeNames[0]);
}

/** Returns `openTab(name, params)`, which also closes the screens above the tabs. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (screen, params) =>
    navigation.navigate('Tabs', {screen, params}, {pop: true});
}

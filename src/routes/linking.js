import {SCREENS} from './screens';

const mapPaths = screens =>
  Object.fromEntries(screens.map(({name, path}) => [name, path]));

/** Gives every screen a URL under /app/ in a browser. A linked screen opens above the tabs. */
export const linking = {
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {screens: mapPaths(SCREENS.filter(screen => screen.isTab))},
      ...mapPaths(SCREENS.filter(screen => !screen.isTab)),
    },
  },
};

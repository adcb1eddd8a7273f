import {getStateFromPath} from '@react-navigation/native';
import {SCREENS} from './screens';

const mapPaths = screens =>
  Object.fromEntries(screens.map(({name, path}) => [name, path]));

const CONFIG = {
  path: 'app',
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {screens: mapPaths(SCREENS.filter(screen => screen.isTab))},
    ...mapPaths(SCREENS.filter(screen => !screen.isTab)),
  },
};

let isFirstPath = true;
let deferredPath = null;

function isPrivatePath(path) {
  const name = getStateFromPath(path, CONFIG)?.routes.at(-1).name;
  return (
    Boolean(name) &&
    !SCREENS.some(screen => screen.name === name && screen.isPublic)
  );
}

/** A link that the app was opened with while signed out, such as one in mail, is followed after sign-in. */
function resolvePath(path, isSignedIn) {
  const resolvedPath = (isSignedIn && deferredPath) || path;
  if (isSignedIn) {
    deferredPath = null;
  } else if (isFirstPath && isPrivatePath(path)) {
    deferredPath = path;
  }
  isFirstPath = false;
  return resolvedPath;
}

/** Gives every screen a URL under /app/ in a browser. A linked screen opens above the tabs. */
export const createLinking = isSignedIn => ({
  prefixes: [],
  config: CONFIG,
  getStateFromPath: path =>
    getStateFromPath(resolvePath(path, isSignedIn), CONFIG),
});

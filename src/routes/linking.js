import {findFocusedRoute, getStateFromPath} from '@react-navigation/native';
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

const ID_NAME_PATTERN = /^id$|Id$/;
// At least one UUID long, so an id cannot equal a fixed segment of an API path, such as `summary`.
const ID_PATTERN = /^[\w-]{36,200}$/;
const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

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

/** Returns one string per param. A malformed id becomes UNKNOWN_ID, for which the API answers 404. */
function normalizeParam([name, rawValue]) {
  const value = [rawValue].flat()[0] ?? '';
  const isMalformedId = ID_NAME_PATTERN.test(name) && !ID_PATTERN.test(value);
  return [name, isMalformedId ? UNKNOWN_ID : value];
}

function parsePath(path) {
  const state = getStateFromPath(path, CONFIG);
  const route = state && findFocusedRoute(state);
  if (route?.params) {
    route.params = Object.fromEntries(
      Object.entries(route.params).map(normalizeParam),
    );
  }
  return state;
}

/** Gives every screen a URL under /app/ in a browser. A linked screen opens above the tabs. */
export const createLinking = isSignedIn => ({
  prefixes: [],
  config: CONFIG,
  getStateFromPath: path => parsePath(resolvePath(path, isSignedIn)),
});

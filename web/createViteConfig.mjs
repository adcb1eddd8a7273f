import react from '@vitejs/plugin-react';
import {transformWithOxc} from 'vite';
import aliases from '../aliases.js';

export const BASE_PATH = '/app/';

// The .web.js extension selects the browser implementation that a library ships.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.json'];
const MODULE_TYPES = {'.js': 'jsx'};

/** React Native keeps JSX in .js files, which Vite parses as plain JavaScript. */
const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: /node_modules/}},
    handler: (code, id) => transformWithOxc(code, id, {lang: 'jsx'}),
  },
};

/** Returns the Vite settings that render the app in `root` through react-native-web. */
export function createViteConfig({
  command,
  root,
  outputDirectory,
  plugins = [],
}) {
  const define = {
    __DEV__: JSON.stringify(command === 'serve'),
    global: 'globalThis',
  };
  return {
    root,
    base: BASE_PATH,
    publicDir: `${import.meta.dirname}/public`,
    define,
    plugins: [jsxPlugin, react(), ...plugins],
    resolve: {
      alias: {...aliases, 'react-native': 'react-native-web'},
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: {extensions: EXTENSIONS},
        transform: {define},
      },
    },
    build: {
      outDir: outputDirectory,
      emptyOutDir: true,
      chunkSizeWarningLimit: 2000,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        // react-native-calendars has no sideEffects flag, so its unused components would be bundled.
        treeshake: {
          moduleSideEffects: [
            {test: /react-native-calendars/, sideEffects: false},
          ],
        },
      },
    },
  };
}

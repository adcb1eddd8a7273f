const {join} = require('node:path');

const APP_DIRECTORIES = [
  'api',
  'assets',
  'components',
  'context',
  'hooks',
  'native',
  'routes',
  'screens',
  'theme',
  'utils',
];

/** Import prefixes of the app, for Babel, Vite and ESLint. */
module.exports = {
  '~domain': join(__dirname, 'domain'),
  ...Object.fromEntries(
    APP_DIRECTORIES.map(name => [`~${name}`, join(__dirname, 'src', name)]),
  ),
};

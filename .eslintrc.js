const restrictImports = (target, from) => ({target, from});

module.exports = {
  root: true,
  extends: [
    'eslint:recommended',
    '@react-native',
    'plugin:react/recommended',
    'plugin:react/jsx-runtime',
  ],
  plugins: ['import'],
  env: {es2022: true, node: true},
  ignorePatterns: ['android/', 'ios/', '!.*.js'],
  settings: {
    'import/resolver': {'babel-module': {}},
    'import/ignore': ['node_modules'],
  },
  rules: {
    curly: 'error',
    'react/prop-types': 'off',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    'react-native/no-unused-styles': 'error',
    'react-native/no-color-literals': 'error',
    'import/named': 'error',
    'import/default': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          restrictImports(
            ['index.js', 'src', 'web', 'server', 'domain'],
            ['dev', 'test', 'e2e', 'bench'],
          ),
          restrictImports('domain', ['src', 'web', 'server']),
          restrictImports('server', ['src', 'web']),
          restrictImports('src', ['server', 'web']),
          restrictImports(
            ['src/routes', 'src/screens', 'src/components'],
            ['src/api', 'src/native'],
          ),
          restrictImports(
            ['src/components', 'src/hooks'],
            ['src/routes', 'src/screens'],
          ),
          restrictImports('src/components/Common', 'src/hooks'),
        ],
      },
    ],
  },
  overrides: [
    {files: ['*.mjs'], parserOptions: {ecmaVersion: 'latest'}},
    {
      files: ['web/**', 'dev/app/**', 'e2e/**', 'bench/**', 'scripts/**'],
      env: {browser: true},
    },
  ],
};

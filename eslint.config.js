const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** The project paths that each layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  contract: [],
  'src/domain': [],
  'src/ports': ['src/domain'],
  'src/database': ['src/ports', 'src/domain'],
  'src/services': ['src/database', 'src/ports', 'src/domain'],
  'src/platform': ['src/ports', 'src/domain', 'contract', 'assets'],
  'src/hooks': ['src/services', 'src/ports', 'src/domain'],
  'src/components': ['src/domain', 'src/hooks/use-formatter.ts', 'src/hooks/use-native-views.ts'],
  'src/screens': ['src/components', 'src/hooks', 'src/domain', 'src/services'],
  'src/app': ['src/screens', 'src/components', 'src/hooks'],
  'src/start-app.tsx': ['src/screens', 'src/components', 'src/hooks', 'src/services', 'src/ports'],
  'index.ts': ['src/platform', 'src/start-app.tsx'],
  'server/src': ['contract', 'src/domain', 'server/node_modules'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedPaths]) => ({
  target: layer,
  from: '.',
  except: [layer, 'node_modules', ...allowedPaths],
  message: 'See the import rules in docs/architecture.md.',
}));

/** Also covers a new file or directory that `ALLOWED_IMPORTS` does not list. */
const PRODUCTION_ZONE = {
  target: 'src',
  from: ['dev', 'test', 'scripts', 'server'],
  message: 'The app must not import development or server code.',
};

const screenZones = readdirSync(`${__dirname}/src/screens`).map((screen) => ({
  target: `src/screens/${screen}`,
  from: 'src/screens',
  except: [screen],
  message: 'A screen must not import another screen. Move the shared view to src/components.',
}));

const HARDWARE_PACKAGES = {
  group: [
    'expo-*',
    '!expo-router',
    '!expo-splash-screen',
    '!expo-status-bar',
    '@bugsnag/*',
    '@maplibre/*',
    '@react-native-community/*',
    '@react-native-ml-kit/*',
    'react-native-ble-plx',
    'react-native-notify-kit',
    'ky',
    'node:*',
  ],
  message: 'Only src/platform may import hardware and network packages. Use a port.',
};

const REACT_NATIVE_HARDWARE = {
  group: ['react-native'],
  importNames: ['Linking', 'NativeModules', 'PermissionsAndroid', 'Share', 'TurboModuleRegistry'],
  message: HARDWARE_PACKAGES.message,
};

/** Matches every package except the listed pure libraries. */
const IMPURE_PACKAGES = {
  regex: String.raw`^(?!\.|(big\.js|date-fns|drizzle-orm|fflate|papaparse|zod)(/|$))`,
  message:
    'This layer imports only pure libraries: it runs with no React tree and reaches hardware through ports.',
};

const SERVICE_VALUES = {
  group: ['**/services/**'],
  allowTypeImports: true,
  message: 'A screen gets services from useServices().',
};

const DEV_GLOBAL = { name: '__DEV__', message: 'The entry selects implementations.' };

const NETWORK_GLOBALS = ['fetch', 'WebSocket', 'XMLHttpRequest'].map((name) => ({
  name,
  message: 'Only src/platform may use the network. Use a port.',
}));

// Node, Jest and the browser preview have all of these, so no test would notice one.
const HERMES_MESSAGE = 'Hermes, the JavaScript engine on the phone, cannot be relied on to have this.';
const NON_HERMES_GLOBALS = ['Buffer', 'process', 'crypto', 'Iterator', 'Temporal', 'WebAssembly'].map(
  (name) => ({ name, message: HERMES_MESSAGE }),
);
const NON_HERMES_PROPERTIES = [
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Promise', property: 'try' },
  { object: 'RegExp', property: 'escape' },
  { property: 'union', allowObjects: ['z'] },
  ...[
    ...['toSorted', 'toReversed', 'toSpliced'],
    ...['intersection', 'difference', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom'],
    ...['formatRange', 'formatToParts'],
    ...['fromBase64', 'toBase64'],
  ].map((property) => ({ property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));
const ITERATOR_HELPER_SYNTAX = {
  selector:
    'MemberExpression[property.name!="next"]:matches([object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0], [object.callee.property.name="matchAll"])',
  message: `${HERMES_MESSAGE} Spread the iterator into an array.`,
};

function restrictImports(files, patterns) {
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '.cache',
    'android',
    'ios',
    'dist',
    'test-results',
    'src/domain/vehicles/catalog-data',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [PRODUCTION_ZONE, ...layerZones, ...screenZones] },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', '{src,contract,server/src}/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': ['error', DEV_GLOBAL],
    },
  },
  // For each rule, the last block that matches a file replaces the earlier ones.
  {
    ...restrictImports(['src/**'], [HARDWARE_PACKAGES, REACT_NATIVE_HARDWARE]),
    ignores: ['src/platform/**'],
  },
  restrictImports(['src/screens/**'], [HARDWARE_PACKAGES, REACT_NATIVE_HARDWARE, SERVICE_VALUES]),
  restrictImports(['src/{domain,database,services}/**', 'contract/**'], [IMPURE_PACKAGES]),
  {
    files: ['{src,contract}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', DEV_GLOBAL, ...NON_HERMES_GLOBALS],
      'no-restricted-properties': ['error', ...NON_HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_SYNTAX],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/platform/**'],
    rules: {
      'no-restricted-globals': ['error', DEV_GLOBAL, ...NON_HERMES_GLOBALS, ...NETWORK_GLOBALS],
      'no-restricted-syntax': [
        'error',
        ITERATOR_HELPER_SYNTAX,
        { selector: 'ImportExpression', message: 'Use a static import, which the import rules can check.' },
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Read the time from the clock port.',
        },
      ],
    },
  },
]);

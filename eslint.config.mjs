import reactNative from '@react-native/eslint-config/flat';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@rnmapbox/maps',
  '@sayem314/react-native-keep-awake',
  'react-native-config',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-modal-datetime-picker',
  'react-native-permissions',
  'react-native-sound',
  'react-native-tts',
];

/** Each directory may import only those before it. */
const DOMAIN_DIRECTORIES = ['roads', 'restrictions', 'routing', 'directions', 'planning'];

function forbidDirectories(...names) {
  return {
    regex: `^(\\.\\.?/)+(${names.join('|')})(/|$)`,
    message: 'See the import directions in docs/architecture.md.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [forbidDirectories('dev', 'test', 'bench'), ...patterns] },
      ],
    },
  };
}

const serverOnly = {
  group: ['node:*', '@spanwise/backend'],
  message: 'This code runs on the phone.',
};
const appOnly = { group: ['react', 'react-native*'], message: 'This code runs on the server.' };
const deviceOnly = {
  group: DEVICE_LIBRARIES,
  message: 'Only src/native/ imports device libraries.',
};
const transportOnly = {
  group: ['hono*', '@hono/*', 'drizzle-orm*', 'pg'],
  message: 'Domain code does not use HTTP or SQL.',
};

const importDirections = [
  restrictImports(['core/src/**'], forbidDirectories('src', 'backend'), serverOnly, appOnly),
  restrictImports(
    ['App.tsx', 'src/**'],
    forbidDirectories('backend', 'native', 'src/native'),
    serverOnly,
    deviceOnly,
  ),
  restrictImports(['index.js', 'src/native/**'], forbidDirectories('backend'), serverOnly),
  restrictImports(['backend/src/**'], forbidDirectories('src'), appOnly),
  ...DOMAIN_DIRECTORIES.map((name, index) =>
    restrictImports(
      [`backend/src/${name}/**`],
      forbidDirectories(
        'src',
        'routes',
        'db',
        'mail',
        'cli',
        'workers',
        ...DOMAIN_DIRECTORIES.slice(index + 1),
      ),
      transportOnly,
    ),
  ),
];

// Node has these, so tests would pass, but Hermes lacks them or has only partial polyfills.
const HERMES_MESSAGE = 'Missing or incomplete in Hermes.';
const hermesLimits = {
  files: ['App.tsx', 'index.js', 'src/**', 'core/src/**'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...['structuredClone', 'crypto', 'URL', 'Buffer', 'window', 'document'].map(name => ({
        name,
        message: HERMES_MESSAGE,
      })),
    ],
    'no-restricted-properties': [
      'error',
      ...[
        { property: 'toSorted' },
        { object: 'AbortSignal', property: 'timeout' },
        { object: 'AbortSignal', property: 'any' },
        { property: 'throwIfAborted' },
        { object: 'Intl', property: 'ListFormat' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
      ].map(entry => ({ ...entry, message: HERMES_MESSAGE })),
    ],
  },
};

export default defineConfig(
  { ignores: ['android', 'ios', 'out', 'data', '.cache', '{backend,bench}/dist', '**/*.json'] },
  {
    files: ['App.tsx', '*.js', 'src/**/*.{ts,tsx}', '{dev,test}/**/*.{js,tsx}'],
    extends: [reactNative],
    rules: { 'no-void': 'off' },
  },
  {
    files: ['**/*.{ts,tsx,mts,mjs}'],
    extends: [typescript.configs.recommended],
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['App.tsx', '{src,dev,bench,core/src,backend/src}/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
  },
  importDirections,
  hermesLimits,
);

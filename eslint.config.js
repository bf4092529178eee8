const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** The layers that each layer may import, besides itself. */
const ALLOWED_LAYERS = {
  core: [],
  adapters: ['core'],
  data: ['core', 'adapters'],
  state: ['core', 'adapters', 'data'],
  ui: ['core'],
  features: ['core', 'adapters', 'data', 'state', 'ui'],
  device: ['core', 'adapters', 'ui'],
};

const REACT_FREE_LAYERS = ['core', 'data', 'state'];
const REACT_PACKAGES = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-native*'];

/** Modules that exist only on a phone. Every other layer reaches them through an adapter. */
const NATIVE_PACKAGES = [
  'expo-*',
  '!expo-router',
  '!expo-font',
  '!expo-image',
  '!expo-status-bar',
  '@bugsnag/*',
  '@maplibre/maplibre-react-native',
  '@react-native-async-storage/*',
  '@react-native-community/*',
];

const TOOLING_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|e2e)/',
  message: 'Released code must not import tooling.',
};

function createLayerConfig(layer) {
  const forbiddenLayers = Object.keys(ALLOWED_LAYERS).filter(
    (other) => other !== layer && !ALLOWED_LAYERS[layer].includes(other),
  );
  const patterns = [
    {
      regex: `^(@|(\\.\\./)+)(${forbiddenLayers.join('|')})/`,
      message: `src/${layer} may import only these layers: ${ALLOWED_LAYERS[layer].join(', ')}.`,
    },
    TOOLING_IMPORTS,
  ];
  if (REACT_FREE_LAYERS.includes(layer)) {
    patterns.push({ group: REACT_PACKAGES, message: `src/${layer} must run without React.` });
  } else if (layer !== 'device') {
    patterns.push({ group: NATIVE_PACKAGES, message: 'Only src/device imports native modules.' });
  }
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'build/',
    'server/',
    'android/',
    'ios/',
    '**/.expo/',
    'dev/browser/public/vendor/',
    '**/*.generated.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    // tsc and Jest resolve every import; these rules would parse each dependency again.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  ...Object.keys(ALLOWED_LAYERS).map(createLayerConfig),
  {
    files: ['index.ts', 'app.config.ts', 'plugins/**', 'src/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS] }] },
  },
  {
    files: ['web/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            TOOLING_IMPORTS,
            { group: REACT_PACKAGES, message: 'web/ must run without React.' },
            {
              regex:
                '^(@(adapters|data|state|features|device)/|@ui/(?!tokens$|.*\\.json$)|(\\.\\./)+src/)',
              allowTypeImports: true,
              message: 'web/ may import only @core, the tokens and data files of @ui, and types.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!@features/|expo-router|react$)',
              message: 'A route file reads its parameters and renders a screen from @features.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['src/ui/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colour literals belong in src/ui.',
        },
      ],
    },
  },
]);

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
  name,
  message: 'The app makes no network calls.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const UNSUPPORTED_GLOBALS = [
  { name: 'structuredClone', message: HERMES_MESSAGE },
  { name: 'TextDecoder', message: HERMES_MESSAGE },
  { name: 'window', message: 'Phones have no DOM.' },
  { name: 'document', message: 'Phones have no DOM.' },
];

const UNSUPPORTED_PROPERTIES = [
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Object', property: 'groupBy' },
  { property: 'toSorted' },
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['artifacts/', 'android/', 'ios/'],
  rules: {
    // Styles that depend on the theme or on props are written inline.
    'react-native/no-inline-styles': 'off',
    '@typescript-eslint/no-explicit-any': 'error',
  },
  overrides: [
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
    },
    {
      files: ['*.test.ts', '*.test.tsx'],
      rules: {
        'jest/expect-expect': [
          'error',
          { assertFunctionNames: ['expect*', 'fc.assert'] },
        ],
      },
    },
    {
      files: ['src/**', 'index.js'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        // An error message can quote diary text, so nothing is logged.
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS,
          ...UNSUPPORTED_GLOBALS,
        ],
        'no-restricted-properties': ['error', ...UNSUPPORTED_PROPERTIES],
        'no-restricted-imports': [
          'error',
          {
            name: 'lucide-react-native',
            message:
              'Import each icon from lucide-react-native/icons/<name>. The root module adds 1.9 MB.',
          },
          {
            name: 'react-native',
            importNames: [
              'Text',
              'Pressable',
              'Switch',
              'Alert',
              'TouchableOpacity',
            ],
            message:
              'Use AppText, Touchable, SwitchRow or ConfirmSheet from src/components.',
          },
        ],
      },
    },
    {
      files: ['src/components/AppText.tsx', 'src/components/Touchable.tsx'],
      rules: { 'no-restricted-imports': 'off' },
    },
  ],
};

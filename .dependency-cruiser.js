/** Directories of src/, from the top layer down. A layer imports only from itself and later ones. */
const LAYERS = [
  'App\\.tsx',
  'navigation/(?!routes\\.ts)',
  'screens/',
  'components/',
  'hooks/',
  'store/',
  'services/',
  '(database|platform)/',
  '(theme|i18n)/',
  'domain/',
];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `no-upward-import-from-layer-${index + 1}`,
  from: { path: `^src/${layer}` },
  to: {
    path: LAYERS.slice(0, index + 1).map(upperLayer => `^src/${upperLayer}`),
  },
}));

const rules = [
  ...layerRules,
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'no-development-code-in-the-app',
    from: { path: '^(src/|index\\.js)' },
    to: { path: '^(dev|test|benchmarks|scripts)/' },
  },
  {
    name: 'native-adapters-only-from-the-phone-entry',
    from: { path: '^src/', pathNot: '^src/platform/native/' },
    to: { path: '^src/platform/native/' },
  },
  {
    name: 'widget-uses-services-and-below',
    from: { path: '^src/widget/' },
    to: { path: '^src/(App|navigation|screens|components|hooks|store)' },
  },
  {
    name: 'domain-has-no-react',
    from: { path: '^src/domain/' },
    to: { path: 'node_modules/(react|@react)' },
  },
];

module.exports = {
  forbidden: rules.map(rule => ({ severity: 'error', ...rule })),
  options: {
    exclude: { path: '\\.test\\.tsx?$' },
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
  },
};

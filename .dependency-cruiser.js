// A layer may import only the layers after it.
const LAYERS = [
  'app',
  'services',
  'features',
  'rules',
  'alerts',
  'band',
  'scheduler',
  'storage',
  'platform',
];
const TEST_FILE = '\\.test\\.tsx?$';

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-lower-layers-only`,
  from: { path: `^src/${layer}/`, pathNot: TEST_FILE },
  to: { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
}));

const rules = [
  ...layerRules,
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'production-imports-no-dev-or-test-code',
    from: { path: '^(src/|modules/|index\\.ts)', pathNot: TEST_FILE },
    to: { path: '^(dev|test|bench)/' },
  },
  {
    name: 'only-the-entry-imports-android-adapters',
    from: { pathNot: '^(index\\.ts|src/platform/android/|modules/)' },
    to: { path: '^(src/platform/android|modules)/' },
  },
  {
    name: 'only-android-adapters-import-device-libraries',
    from: { path: '^(src|dev)/', pathNot: '^src/platform/android/' },
    to: {
      path: '^node_modules/(@bugsnag/|react-native-(ble-plx|mmkv|notify-kit|android-widget)/|expo-)',
      pathNot: '^node_modules/expo-(router|font|status-bar)/',
    },
  },
  {
    name: 'ui-and-i18n-import-no-feature',
    from: { path: '^src/(ui|i18n)/', pathNot: TEST_FILE },
    to: { path: '^src/(app|services|features)/' },
  },
  {
    name: 'domain-code-imports-no-user-interface',
    from: { path: '^src/(rules|alerts|band|scheduler|storage)/' },
    to: { path: '^(src/ui/|node_modules/(react|expo))' },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};

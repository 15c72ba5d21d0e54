// Without this variable, jest-expo replaces fetch with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** These contain Flow types or rely on babel-preset-expo. */
const BABEL_PACKAGES = ['(jest-)?react-native', '@react-native', '(jest-)?expo', '@expo'];
/** These need only their ES modules converted, which SWC does many times faster than Babel. */
const SWC_PACKAGES = [
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  'firebase/',
  '@firebase',
  'gifted-charts-core',
  '@shopify/flash-list',
  '@kingstinct',
  'lucide-react-native',
  'uuid',
];

const SWC_TRANSFORM = [
  '@swc/jest',
  { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
];
const SWC_JSX_TRANSFORM = [
  '@swc/jest',
  { jsc: { ...SWC_TRANSFORM[1].jsc, parser: { syntax: 'ecmascript', jsx: true } } },
];

const SERVER_SETUP = ['failOnUnindexedQuery', 'retryClosedTransactions'];
const PHONE_SETUP = [...SERVER_SETUP, 'runCallablesInProcess', 'setupPhones'];

function createProject(displayName, testPatterns, setupNames = []) {
  return {
    displayName,
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
    transform: { '\\.tsx?$': SWC_TRANSFORM, '\\.m?js$': SWC_JSX_TRANSFORM },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...BABEL_PACKAGES, ...SWC_PACKAGES].join('|')})`,
    ],
    setupFilesAfterEnv: [...setupNames, 'failOnConsole'].map(
      (name) => `<rootDir>/tests/support/setup/${name}.ts`,
    ),
  };
}

function createNativeProject(platform, displayName, testPatterns, setupNames = []) {
  const project = createProject(displayName, testPatterns, ['setupNative', ...setupNames]);
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...project,
    preset: `jest-expo/${platform}`,
    testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test\\.' : '\\.ios\\.test\\.'],
    transform: {
      [`/node_modules/(${BABEL_PACKAGES.join('|')}).*\\.[jt]sx?$`]: transform['\\.[jt]sx?$'],
      ...project.transform,
    },
  };
}

function createAcceptanceProject(platform) {
  const testPatterns = ['tests/acceptance/**/*.test.tsx'];
  return {
    ...createNativeProject(platform, `acceptance-${platform}`, testPatterns, ['setupPhones']),
    globals: { PLATFORM: platform, USES_FUNCTIONS_EMULATOR: true },
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('unit', [
      '{src/domain,src/i18n,src/services,functions/src,staff,tests/config}/**/*.test.ts',
    ]),
    createNativeProject('ios', 'native-ios', [
      'src/{components,hooks,platform}/**/*.test.{ts,tsx}',
    ]),
    createNativeProject('android', 'native-android', ['src/**/*.android.test.{ts,tsx}']),
    createProject('rules', ['tests/rules/**/*.test.ts']),
    createProject(
      'functions',
      ['tests/{functions,staff}/**/*.test.ts'],
      [...SERVER_SETUP, 'runCallablesInProcess'],
    ),
    {
      ...createProject('services', ['tests/services/**/*.test.ts'], PHONE_SETUP),
      // Selects the builds of the Firebase SDK that a phone runs.
      testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    },
    createNativeProject('android', 'screens', ['tests/screens/**/*.test.tsx'], PHONE_SETUP),
    createAcceptanceProject('ios'),
    createAcceptanceProject('android'),
    {
      ...createProject('http', ['tests/http/**/*.test.ts']),
      globals: { USES_FUNCTIONS_EMULATOR: true },
    },
    createProject('browser', ['tests/browser/**/*.test.ts']),
    createNativeProject('android', 'benchmark', ['benchmarks/**/*.test.{ts,tsx}'], PHONE_SETUP),
  ],
};

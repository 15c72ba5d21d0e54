// Without this variable, jest-expo replaces fetch with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '(jest-)?expo',
  '@expo',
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

/** Reading a global through Jest's sandbox is slow, and React reads these for every element. */
const INJECTED_GLOBALS = ['Array', 'Error', 'JSON', 'Math', 'Object', 'Reflect'];

/** Without these, every project indexes all of node_modules. */
const SOURCE_DIRECTORIES = ['benchmarks', 'dev', 'functions/src', 'src', 'staff', 'tests'];

const SERVER_SETUP = ['failOnUnindexedQuery', 'retryClosedTransactions'];
const PHONE_SETUP = [...SERVER_SETUP, 'runCallablesInProcess', 'setupPhones'];

/** SWC converts React Native's Flow source in a second; Babel needs half a minute per project. */
function createTransform(platform) {
  const transform = {
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
    // babel-preset-expo inlines this variable.
    optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
  };
  const createOptions = (parser) => ['@swc/jest', { jsc: { target: 'es2022', parser, transform } }];
  return {
    // This package declares a top-level `module`, which only Babel renames.
    '/expo-notifications/.*\\.js$': 'babel-jest',
    '\\.tsx?$': createOptions({ syntax: 'typescript' }),
    '\\.m?js$': createOptions({ syntax: 'flow', jsx: true, enums: true, components: true }),
  };
}

function createProject(displayName, testPatterns, setupNames = []) {
  return {
    displayName,
    roots: SOURCE_DIRECTORIES.map((directory) => `<rootDir>/${directory}`),
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
    transform: createTransform('node'),
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: [...setupNames, 'limitStackTraces', 'failOnConsole'].map(
      (name) => `<rootDir>/tests/support/setup/${name}.ts`,
    ),
  };
}

function createNativeProject(platform, displayName, testPatterns, setupNames = []) {
  return {
    ...createProject(displayName, testPatterns, ['setupNative', ...setupNames]),
    preset: `jest-expo/${platform}`,
    testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test\\.' : '\\.ios\\.test\\.'],
    transform: createTransform(platform),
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
    {
      ...createNativeProject('android', 'screens', ['tests/screens/**/*.test.tsx'], PHONE_SETUP),
      moduleNameMapper: {
        '^lucide-react-native/icons/': '<rootDir>/tests/support/setup/mockIcon.ts',
      },
    },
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

// Without this variable, jest-expo replaces fetch with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  'firebase',
  '@firebase',
  'gifted-charts-core',
  '@shopify/flash-list',
  '@kingstinct',
  'lucide-react-native',
  'uuid',
];

const FAIL_ON_CONSOLE = '<rootDir>/tests/support/failOnConsole.ts';

function createNodeProject(displayName, directories, setupFiles = []) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
    transform: { '\\.ts$': '@swc/jest' },
    setupFilesAfterEnv: [FAIL_ON_CONSOLE, ...setupFiles],
  };
}

function createNativeProject(platform, testPatterns) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
    testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test\\.' : '\\.ios\\.test\\.'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/firebase-(admin|functions)/',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupNative.ts', FAIL_ON_CONSOLE],
  };
}

module.exports = {
  testTimeout: 120_000,
  // The Firestore emulator's locks are coarse: transactions of different users abort each other.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('unit', ['src/domain', 'functions/src', 'plugins', 'tests/config']),
    createNodeProject(
      'backend',
      ['tests/rules', 'tests/functions'],
      [
        '<rootDir>/tests/support/failOnUnindexedQuery.ts',
        '<rootDir>/tests/support/retryClosedTransactions.ts',
      ],
    ),
    createNodeProject('browser', ['tests/browser']),
    createNativeProject('ios', [
      'src/!(domain)/**/*.test.{ts,tsx}',
      'tests/{acceptance,screens,services}/**/*.test.{ts,tsx}',
    ]),
    { ...createNativeProject('ios', ['benchmarks/**/*.test.{ts,tsx}']), displayName: 'benchmark' },
    createNativeProject('android', [
      'src/**/*.android.test.{ts,tsx}',
      'tests/acceptance/**/*.test.tsx',
    ]),
  ],
};

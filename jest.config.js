import { readdirSync, readFileSync } from 'node:fs';

const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'superjson',
  'copy-anything',
  'is-what',
  'p-',
];

/** The files with a test titled `acceptance N`. `npm test` repeats those tests on the iOS preset. */
const ACCEPTANCE_CHECK_FILES = readdirSync('test/acceptance')
  .map((fileName) => `test/acceptance/${fileName}`)
  .filter((path) => path.includes('.test.') && /acceptance \d/.test(readFileSync(path, 'utf8')));

function createProject(displayName, platform, pathPatterns) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: pathPatterns.map((pattern) => `<rootDir>/${pattern}`),
    testEnvironment: '<rootDir>/test/jest/environment.cjs',
    resolver: '<rootDir>/test/jest/resolver.cjs',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jest/setup.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

export default {
  // The Firestore emulator can fail one file's commit while another file closes a listener.
  maxWorkers: 1,
  // Runs the files in a worker that is replaced before leaked module registries exhaust its heap.
  workerIdleMemoryLimit: '1500MB',
  // With an empty cache, the first test of each preset also compiles the app.
  testTimeout: 300_000,
  projects: [
    createProject('android', 'android', ['apps/**/*.test.{ts,tsx}', 'test/acceptance/*.test.ts']),
    createProject('ios', 'ios', ['apps/**/*.test.{ts,tsx}', 'test/acceptance/ios/*.test.ts']),
    createProject('ios-acceptance', 'ios', ACCEPTANCE_CHECK_FILES),
  ],
};

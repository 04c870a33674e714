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

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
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
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: [createProject('android', ['<rootDir>/{apps,test/acceptance}/**/*.test.{ts,tsx}'])],
};

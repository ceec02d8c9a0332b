const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// A zone with daylight saving, so that date tests give the same result on every machine.
process.env.TZ = 'Europe/London';

// These ship ES modules or worklets, which Babel must compile.
const COMPILED_PACKAGES = 'p-limit|yocto-queue|@gorhom';

function createPhoneProject(platform) {
  const [packagePattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/{navigation,screens,components,hooks,services}/**/*.test.js'],
    // Metro builds these packages from source; the worklets in their CommonJS builds do not run.
    moduleNameMapper: { '^(@gorhom/bottom-sheet|react-native-reorderable-list)$': '$1/src' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpPhoneTests.js'],
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${COMPILED_PACKAGES}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/src/{theme,actions,store,storage,lib,domain}/**/*.test.js',
        '<rootDir>/{dev,plugins}/**/*.test.js',
      ],
      transformIgnorePatterns: [`/node_modules/(?!(${COMPILED_PACKAGES}|expo/virtual))`],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};

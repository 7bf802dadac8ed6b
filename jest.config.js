// These packages publish ES modules, Flow or TypeScript, so Babel must transform them.
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  'fast-check',
  'immer',
  'phosphor-react-native',
  'pure-rand',
  'react-redux',
  'standard-navigation',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  '/node_modules/@react-native/babel-preset/',
];

/** Returns the project that runs the `*.test.tsx` files under the preset of `platform`. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPlatform.ts'],
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  // Each app test file leaves about 200 MB of garbage that V8 is slow to collect. A worker needs
  // about 0.5 s for each gigabyte to exit, and Jest kills it after 0.5 s by default.
  workerIdleMemoryLimit: '1GB',
  workerGracefulExitTimeout: 5000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{dev,plugins,scripts,src,test}/**/*.test.ts'],
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

const ESM_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@shopify',
  '@tanstack',
  'kdbush',
  'lucide-react-native',
  'sonner-native',
  'standard-navigation',
  'supercluster',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { '\\.[jt]sx?$': babelTransform } = preset.transform;

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // React Native requires its modules lazily, so the first test of a cold run pays for transforming them.
  testTimeout: 120_000,
};

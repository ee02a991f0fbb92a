const path = require('node:path');

const UNCOMPILED_PACKAGES = [
  '@exodus',
  '@react-native',
  '@react-navigation',
  '@rn-primitives',
  '@shopify',
  'd3-',
  'internmap',
  'lucide-react-native',
  'nativewind',
  'react-native',
  'standard-navigation',
  'uuid',
  'victory-native',
];

const createProject = (platform, testPattern) => ({
  displayName: platform,
  rootDir: path.resolve(__dirname, '../..'),
  roots: ['<rootDir>/platform', '<rootDir>/test'],
  testMatch: [testPattern],
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: '<rootDir>/test/setup/jestEnvironment.cjs',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup/jest.ts'],
  transform: {
    '\\.[cm]?[jt]sx?$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
});

process.env.TZ = 'UTC';

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject(
      'ios',
      '<rootDir>/(platform/mobile|test/acceptance)/**/*.test.ts?(x)',
    ),
    createProject('android', '<rootDir>/test/acceptance/**/*.test.ts?(x)'),
  ],
};

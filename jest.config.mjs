import reactNative from '@react-native/jest-preset';

const presets = [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'];
const babelForPhones = [
  'babel-jest',
  { presets: ['module:@react-native/babel-preset'], plugins: ['@babel/plugin-transform-dynamic-import'] },
];
const phoneSetup = (file) => `<rootDir>/app/src/testing/jest/${file}`;

/** The real app on React Native's preset, against a real server. Only the phone's native side is faked. */
const phone = (platform) => ({
  ...reactNative,
  displayName: platform,
  roots: ['<rootDir>/app/src'],
  testMatch: ['**/*.test.tsx'],
  haste: { ...reactNative.haste, defaultPlatform: platform },
  transform: { ...reactNative.transform, '^.+\\.(js|ts|tsx)$': babelForPhones, '\\.mjs$': babelForPhones },
  // These ship ES modules, JSX or TypeScript, and leave them to Metro.
  transformIgnorePatterns: [
    'node_modules/(?!.*(react-native|@react-navigation/|@tanstack/|uuid/|@noble/|@scure/|saxen/|gifted-charts))',
  ],
  testEnvironment: phoneSetup('environment.cjs'),
  globalSetup: phoneSetup('global-setup.cjs'),
  globalTeardown: phoneSetup('global-teardown.cjs'),
  setupFilesAfterEnv: [phoneSetup('each-test.ts')],
});

export default {
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/core', '<rootDir>/cli', '<rootDir>/app/src/data', '<rootDir>/app/src/platform'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.(ts|m?js)$': ['babel-jest', { presets }] },
      // These ship only as ES modules.
      transformIgnorePatterns: ['node_modules/(?!d3-random/|@noble/|@scure/|saxen/)'],
    },
    phone('android'),
    // Key handling is the same on both, and its tests are slow.
    { ...phone('ios'), testPathIgnorePatterns: ['/data/keys/'] },
    {
      displayName: 'hosts',
      roots: ['<rootDir>/app/hosts'],
      transform: { '\\.ts$': ['babel-jest', { presets }] },
    },
  ],
};

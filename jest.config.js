const { adoptRunningBackend } = require('./test/runningBackend');

adoptRunningBackend();

const shared = {
  moduleNameMapper: { '^@domain/(.*)$': '<rootDir>/domain/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(\\.run|dist)/'],
};

const onNode = {
  ...shared,
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

module.exports = {
  testTimeout: 120_000,
  // Firestore's client keeps its gRPC channels open after the app is deleted.
  forceExit: true,
  projects: [
    {
      ...onNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,scripts}/**/*.test.ts'],
    },
    {
      ...onNode,
      displayName: 'server',
      testMatch: ['<rootDir>/{functions,operator,rules}/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/ownProject.ts'],
    },
    {
      ...shared,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
      resolver: '<rootDir>/test/native/resolver.js',
      // Jest applies every file in `test/native/__mocks__` to the package of that name.
      roots: ['<rootDir>/src', '<rootDir>/test/native'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@shopify|@notifee|@sentry/react-native|standard-navigation))',
      ],
    },
  ],
};

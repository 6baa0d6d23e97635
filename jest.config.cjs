module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app'],
  testMatch: ['**/*.test.js?(x)'],
  cacheDirectory: '<rootDir>/.cache/jest',
  resolver: '<rootDir>/test/app/support/resolver.cjs',
  transform: { '\\.(jsx|mjs)$': 'babel-jest' },
  // These packages publish ES modules or JSX to React Native.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@reduxjs|react-redux|immer|@gorhom|@shopify|@notifee|@dr.pogodin|make-plural|autolinker))',
    // Large, and already plain JavaScript.
    'react-native/Libraries/Renderer/implementations/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/app/support/setup.js'],
  // In a cold run, each worker would transform all of React Native again.
  maxWorkers: 1,
  // The first test in a cold run waits for React Native to be transformed.
  testTimeout: 300_000,
};

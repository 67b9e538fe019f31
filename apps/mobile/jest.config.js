const preset = require('jest-expo/jest-preset');

// West of UTC, a calendar date that is read as an instant falls on the day before, so the tests see the slip.
process.env.TZ = 'America/Los_Angeles';

const UNCOMPILED = ['uniwind', 'lucide-react-native', '@shopify/flash-list', '@gorhom', 'marked'];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src'],
  testTimeout: 30_000,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^#push-gateway$': require('./push-gateway.config') },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNCOMPILED.join('|')}|`),
  ),
};

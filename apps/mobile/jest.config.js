// West of UTC, a calendar date that is read as an instant falls on the day before, so the tests see the slip.
process.env.TZ = 'America/Los_Angeles';

const UNCOMPILED = ['uniwind', '@shopify/flash-list', '@gorhom', 'marked'];

function projectFor(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  // The engine is named as Metro names it, so that Babel leaves alone what Hermes can run.
  const caller = { name: 'metro', bundler: 'jest', platform, engine: 'hermes' };
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: [testMatch],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/test/setup.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/src/test/no-styles.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^#push-gateway$': require('./push-gateway.config'),
      '^lucide-react-native/icons/': '<rootDir>/src/test/icon.ts',
    },
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', `(?!(${UNCOMPILED.join('|')}|`)),
      '/lib/commonjs/.*\\.js$',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Jest would leave one of two cores idle.
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  // Each platform compiles everything anew, so Android runs only what is named for both.
  projects: [projectFor('ios', '**/*.test.ts?(x)'), projectFor('android', '**/*.phones.test.tsx')],
};

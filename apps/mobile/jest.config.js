const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');

const projectFor = (platform) => ({
  displayName: platform,
  rootDir,
  roots: ['<rootDir>/tests/native', '<rootDir>/apps/mobile', '<rootDir>/packages'],
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/native/*.test.*'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: path.join(__dirname, 'babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform },
        // Jest cannot run `import()` without experimental flags.
        overrides: [
          {
            test: path.join(__dirname, 'src/services'),
            plugins: [
              '@babel/plugin-transform-dynamic-import',
              '@babel/plugin-transform-modules-commonjs',
            ],
          },
        ],
      },
    ],
  },
  setupFilesAfterEnv: ['<rootDir>/tests/native/setup.ts'],
});

// The phone's zone; workers inherit it.
process.env.TZ = 'Europe/Amsterdam';

module.exports = { rootDir, projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };

const transform = {
  '\\.m?[jt]sx?$': ['babel-jest', { configFile: './mobile/babel.config.js' }],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{packages,mobile,backend}/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/unit/setUpProperties.ts'],
      transform,
    },
  ],
};

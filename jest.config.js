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
    {
      displayName: 'screens',
      testMatch: ['<rootDir>/mobile/**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/mobile/jest.setup.js'],
      transform,
      // These libraries publish untranspiled code.
      transformIgnorePatterns: [
        'node_modules/(?!.*(react-native|@react-navigation|@gorhom|gifted-charts|standard-navigation|uuid))',
      ],
    },
  ],
};

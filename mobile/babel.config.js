module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`. The worklets plugin must be the last plugin.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};

const commonJsPlugin = require('@babel/plugin-transform-modules-commonjs');
const { createTransformer } = require('babel-jest');
const { inlineRequiresPlugin } = require('metro-transform-plugins');

// Metro evaluates a module on first use, so code that relies on import order fails on a phone.
module.exports = createTransformer({
  configFile: './mobile/babel.config.js',
  plugins: [commonJsPlugin, inlineRequiresPlugin],
});

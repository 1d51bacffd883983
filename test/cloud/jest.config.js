const { projects } = require('../../jest.config');

const { transform, setupFiles } = projects.find(({ displayName }) => displayName === 'logic');

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/cloud'],
  testTimeout: 60_000,
  transform,
  setupFiles,
};

const appConfig = require('../../jest.config');

const [unitProject] = appConfig.projects;

module.exports = {
  ...unitProject,
  displayName: 'native',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/native/*.spec.ts'],
  // Each file runs compilers that use every core.
  maxWorkers: 1,
  testTimeout: 900_000,
};

const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find(project => project.displayName === 'e2e'),
  displayName: 'screenshots',
  rootDir: '../..',
  testMatch: ['<rootDir>/e2e/screenshots/*.test.js'],
  maxConcurrency: 3,
  testTimeout: 300000,
};

const path = require('node:path');
const { projects, testTimeout } = require('../../jest.config');

/** Production modules under both React Native presets, against the real server. */
module.exports = {
  testTimeout,
  globalSetup: '<rootDir>/startServer.ts',
  globalTeardown: '<rootDir>/stopServer.ts',
  projects: projects.map((project) => ({
    ...project,
    rootDir: path.dirname(require.resolve('../../package.json')),
    roots: ['<rootDir>/e2e/native'],
    setupFilesAfterEnv: [],
  })),
};

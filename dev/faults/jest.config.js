const { projects } = require('../../jest.config');

const { displayName, ...nodeProject } = projects.find(
  (project) => project.testEnvironment === 'node',
);
const isFullScale = process.env.FAULT_SCALE === 'full';

module.exports = {
  ...nodeProject,
  rootDir: '../..',
  globalSetup: '<rootDir>/dev/faults/globalSetup.ts',
  // Each file starts servers of its own.
  maxWorkers: 1,
  testMatch: ['<rootDir>/dev/faults/**/*.test.ts'],
  testPathIgnorePatterns: isFullScale ? [] : ['<rootDir>/dev/faults/limits/'],
  testTimeout: isFullScale ? 1_800_000 : 300_000,
};

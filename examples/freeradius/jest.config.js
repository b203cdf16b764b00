const { projects, ...common } = require('../../jest.config');

// In the emulators' own project, where the functions answer over HTTP.
module.exports = {
  ...common,
  ...projects.find(({ displayName }) => displayName === 'unit'),
  displayName: 'radius',
  rootDir: '../..',
  testMatch: ['<rootDir>/examples/freeradius/*.test.ts'],
};

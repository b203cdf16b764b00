const { existsSync } = require('node:fs');

/** Lets a test runner use the emulators that `npm run backend` keeps up in another terminal. */
exports.adoptRunningBackend = () => {
  if (existsSync('.run/backend.env')) {
    process.loadEnvFile('.run/backend.env');
  }
};

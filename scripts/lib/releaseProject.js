// Plain JavaScript, because Metro loads it.
const { readFileSync } = require('node:fs');

/** The release checks name a stand-in, so that they run before a project exists and never reach it after. */
const releaseProjectFile =
  process.env.STAND_IN_PROJECT ??
  require.resolve('../../src/config/project.json');

/** Why the settings cannot make a working release, or null if they can. */
function releaseProjectFault() {
  const { firebase } = JSON.parse(readFileSync(releaseProjectFile, 'utf8'));
  const empty = ['apiKey', 'authDomain', 'projectId', 'appId'].filter(
    name => !firebase?.[name],
  );
  return empty.length > 0
    ? `A release needs a Firebase project: fill in ${empty.join(', ')} in src/config/project.json (see docs/deploy.md).`
    : null;
}

module.exports = { releaseProjectFile, releaseProjectFault };

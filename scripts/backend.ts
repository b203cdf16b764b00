// Keeps empty emulators up on free ports, for running tests one at a time from another terminal.
import { rmSync, writeFileSync } from 'node:fs';
import { startEmulators } from './lib/emulators';
import { claimPorts } from './lib/ports';
import { beforeExit, script, untilInterrupted } from './lib/programs';

const ENV_FILE = '.run/backend.env';

script(async () => {
  const env = await startEmulators({
    folder: '.run/backend',
    ports: await claimPorts(),
  });
  beforeExit(() => rmSync(ENV_FILE, { force: true }));
  writeFileSync(
    ENV_FILE,
    Object.entries(env)
      .map(([name, value]) => `${name}='${value}'\n`)
      .join(''),
  );
  console.log('Ready for `npx jest …` and `npx playwright test …`.');
  await untilInterrupted();
});

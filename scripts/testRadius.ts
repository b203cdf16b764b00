import { startEmulators } from './lib/emulators';
import { claimPorts } from './lib/ports';
import { findOnPath, run, script, SetupError } from './lib/programs';

script(async () => {
  // Debian keeps the server in sbin, which only root has on its path.
  process.env.PATH += ':/usr/sbin';
  if (!findOnPath('freeradius') || !findOnPath('radclient')) {
    throw new SetupError(
      "These tests need Debian's freeradius, freeradius-rest and freeradius-utils.",
    );
  }
  const env = await startEmulators({
    folder: '.run/radius',
    ports: await claimPorts(),
  });
  await run(['jest', '--config', 'examples/freeradius/jest.config.js'], env);
});

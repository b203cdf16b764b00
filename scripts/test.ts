import { browserOptions } from './lib/browser';
import { startEmulators } from './lib/emulators';
import { claimPorts } from './lib/ports';
import { run, script } from './lib/programs';

script(async () => {
  // Says at once if there is no browser, and not after every other step.
  browserOptions();
  const [env] = await Promise.all([
    startEmulators({ folder: '.run/test', ports: await claimPorts() }),
    run(['npm', 'run', 'lint']),
    run(['npm', 'run', 'types']),
  ]);
  await run(['jest'], env);
  await run(['playwright', 'test'], env);
});

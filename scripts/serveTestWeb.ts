import { script, untilInterrupted } from './lib/programs';
import { serveWeb } from './lib/web';

script(async () => {
  const { WEB_URL, EMULATOR_PORTS } = process.env;
  await serveWeb('.run/test-web', { WEB_URL, EMULATOR_PORTS });
  await untilInterrupted();
});

import { script, SetupError } from './lib/programs';
import { releaseProjectFault } from './lib/releaseProject';
import { buildWeb } from './lib/web';

script(async () => {
  const fault = releaseProjectFault();
  if (fault) {
    throw new SetupError(fault);
  }
  // A build for the stand-in project must not be left where it could be uploaded.
  const folder = process.env.STAND_IN_PROJECT ? '.run/release/web' : 'dist/web';
  await buildWeb(folder);
  console.log(`The app is in ${folder}, and the console in ${folder}/console.`);
});

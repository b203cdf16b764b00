// Carries src/config/brand.ts into the files that cannot import it: npm run brand
import { script } from '../lib/programs';
import { drawIcons } from './drawIcons';
import { writeNames } from './writeNames';

script(async () => {
  writeNames();
  await drawIcons();
});

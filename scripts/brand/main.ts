// Carries src/config/brand.ts into the files that cannot import it: npm run brand
import { chromium } from '@playwright/test';
import { brand } from '../../src/config/brand';
import { browserOptions } from '../lib/browser';
import { beforeExit, script } from '../lib/programs';
import { drawIcons } from './drawIcons';
import { writeNames } from './writeNames';

script(async () => {
  const browser = await chromium.launch(browserOptions());
  beforeExit(() => browser.close());
  await drawIcons(await browser.newPage(), brand.logo, '.');
  writeNames();
});

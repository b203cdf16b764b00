import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import glyphs from '@react-native-vector-icons/feather/glyphmaps/Feather.json';
import { brand } from '../../src/config/brand';
import { browserOptions } from '../lib/browser';

const FONT =
  'node_modules/@react-native-vector-icons/feather/fonts/Feather.ttf';
const ANDROID = 'android/app/src/main/res';

interface Icon {
  sidePx: number;
  /** The logo's share of the side. */
  logo: number;
  ground?: 'square' | 'round';
}

// Each platform scales its largest size down.
const ICONS: Record<string, Icon> = {
  'ios/MiLinea/Images.xcassets/AppIcon.appiconset/icon.png': {
    sidePx: 1024,
    logo: 0.62,
    ground: 'square',
  },
  'web/icon.png': { sidePx: 96, logo: 0.66, ground: 'round' },
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`]: {
    sidePx: 192,
    logo: 0.6,
    ground: 'round',
  },
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher_background.png`]: {
    sidePx: 432,
    logo: 0,
    ground: 'square',
  },
  // A launcher shows only the middle two thirds of these two.
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher_foreground.png`]: {
    sidePx: 432,
    logo: 0.4,
  },
  [`${ANDROID}/drawable-xxxhdpi/ic_notice.png`]: { sidePx: 96, logo: 1 },
};

const pageOf = ({ sidePx, logo, ground }: Icon) => `<!doctype html>
<style>
  @font-face {
    font-family: Feather;
    src: url(data:font/ttf;base64,${readFileSync(FONT, 'base64')});
  }
  div {
    position: fixed;
    inset: 0;
    display: grid;
    place-content: center;
    font: ${sidePx * logo}px/1 Feather;
    color: ${brand.colors.onGradient};
    background: ${ground ? `linear-gradient(135deg, ${brand.colors.gradient.join()})` : 'none'};
    border-radius: ${ground === 'round' ? '50%' : 0};
  }
</style>
<div>&#${glyphs[brand.logo]};</div>`;

export async function drawIcons() {
  const browser = await chromium.launch(browserOptions());
  const page = await browser.newPage();
  for (const [path, icon] of Object.entries(ICONS)) {
    await page.setViewportSize({ width: icon.sidePx, height: icon.sidePx });
    await page.setContent(pageOf(icon));
    // The App Store refuses an icon that has an alpha channel.
    await page.screenshot({ path, omitBackground: icon.ground !== 'square' });
  }
  await browser.close();
}

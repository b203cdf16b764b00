import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { brand } from '../../src/config/brand';
import { readLogo, type Logo } from './readLogo';

const FONT =
  'node_modules/@react-native-vector-icons/feather/fonts/Feather.ttf';
const ANDROID = 'android/app/src/main/res';
/** The top bar's logo on the densest screen. */
const IN_APP_HEIGHT_PX = 112;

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

const groundFor = (logo: Logo) =>
  'glyph' in logo
    ? `linear-gradient(135deg, ${brand.colors.gradient.join()})`
    : brand.colors.behindLogo;

const pageOf = (
  logo: Logo,
  { logo: share, ground }: Omit<Icon, 'sidePx'>,
) => `<!doctype html>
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
    font: ${100 * share}vh/1 Feather;
    color: ${brand.colors.onGradient};
    background: ${ground ? groundFor(logo) : 'none'};
    border-radius: ${ground === 'round' ? '50%' : 0};
  }
  img {
    width: ${100 * share}vw;
    height: ${100 * share}vh;
    object-fit: contain;
  }
</style>
<div>${'glyph' in logo ? `&#${logo.glyph};` : `<img src="${logo.uri}">`}</div>`;

/** Small enough to ship inside the script. The app draws a Feather icon by itself. */
async function drawnForApp(page: Page, logo: Logo) {
  if ('glyph' in logo) {
    return { uri: '', aspectRatio: 1 };
  }
  const { aspectRatio } = logo;
  await page.setViewportSize({
    width: Math.ceil(IN_APP_HEIGHT_PX * aspectRatio),
    height: IN_APP_HEIGHT_PX,
  });
  await page.setContent(pageOf(logo, { logo: 1 }));
  const png = await page.screenshot({ omitBackground: true });
  return {
    uri: `data:image/png;base64,${png.toString('base64')}`,
    aspectRatio,
  };
}

/** Writes the launchers' icons and the app's copy of the logo, in the project at `root`. */
export async function drawIcons(page: Page, logoName: string, root: string) {
  const logo = await readLogo(page, logoName);
  for (const [path, icon] of Object.entries(ICONS)) {
    await page.setViewportSize({ width: icon.sidePx, height: icon.sidePx });
    await page.setContent(pageOf(logo, icon));
    await page.screenshot({
      path: `${root}/${path}`,
      // The App Store refuses an icon that has an alpha channel.
      omitBackground: icon.ground !== 'square',
    });
  }
  mkdirSync(`${root}/src/assets`, { recursive: true });
  writeFileSync(
    `${root}/src/assets/logo.json`,
    `${JSON.stringify(await drawnForApp(page, logo), null, 2)}\n`,
  );
}

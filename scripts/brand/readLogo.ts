import { readFileSync, statSync } from 'node:fs';
import { extname, resolve } from 'node:path';
import type { Page } from '@playwright/test';
import glyphs from '@react-native-vector-icons/feather/glyphmaps/Feather.json';
import { SetupError } from '../lib/programs';

export type Logo = { glyph: number } | { uri: string; aspectRatio: number };

/** A Feather icon's name, or the path of an image from src/config. */
export async function readLogo(page: Page, name: string): Promise<Logo> {
  if (Object.hasOwn(glyphs, name)) {
    return { glyph: glyphs[name as keyof typeof glyphs] };
  }
  const file = resolve('src/config', name);
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
    throw new SetupError(
      `The brand's logo, "${name}", is not a Feather icon, and there is no file ${file}.`,
    );
  }
  // A browser tells every format but SVG by its bytes.
  const type = extname(file).toLowerCase() === '.svg' ? 'svg+xml' : 'png';
  const uri = `data:image/${type};base64,${readFileSync(file, 'base64')}`;
  await page.setContent(`<img src="${uri}" height="1000">`);
  const aspectRatio = await page
    .locator('img')
    .evaluate(
      (image: HTMLImageElement) =>
        image.naturalWidth && image.width / image.height,
    );
  if (!aspectRatio) {
    throw new SetupError(`${file} is not an SVG, PNG, JPEG or WebP image.`);
  }
  return { uri, aspectRatio };
}

import { readFileSync, writeFileSync } from 'node:fs';
import { brand } from '../../src/config/brand';
import { palettes } from '../../src/theme/palettes';

const name = brand.name.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** Replaces the text that follows `opening` in a markup file. */
function setText(file: string, opening: RegExp, text: string) {
  const place = new RegExp(`(?<=${opening.source})[^<]*`);
  const markup = readFileSync(file, 'utf8');
  if (!place.test(markup)) {
    throw new Error(`${file} has no ${opening}`);
  }
  writeFileSync(
    file,
    markup.replace(place, () => text),
  );
}

const androidColors = (scheme: keyof typeof palettes) =>
  (['page', 'brand'] as const).map(
    role => `<color name="${role}">${palettes[scheme][role]}</color>`,
  );

const writeAndroidValues = (folder: string, values: string[]) =>
  writeFileSync(
    `android/app/src/main/res/${folder}/brand.xml`,
    `<!-- Written by "npm run brand". -->\n<resources>\n    ${values.join('\n    ')}\n</resources>\n`,
  );

export function writeNames() {
  writeAndroidValues('values', [
    // The quotes let a name hold an apostrophe.
    `<string name="app_name">"${name}"</string>`,
    `<string name="link_scheme">${brand.linkScheme}</string>`,
    ...androidColors('light'),
  ]);
  writeAndroidValues('values-night', androidColors('dark'));

  const plist = 'ios/MiLinea/Info.plist';
  setText(plist, /CFBundleDisplayName<\/key>\s*<string>/, name);
  setText(
    plist,
    /CFBundleURLSchemes<\/key>\s*<array>\s*<string>/,
    brand.linkScheme,
  );

  setText('web/index.html', /<title>/, name);
  setText('console/index.html', /<title>/, name);
}

import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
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

/** Android and iOS fetch these from the web app's host before they let the app open its links. */
function writeLinkProofs() {
  const { android, ios } = brand.appLinks;
  const proofs = {
    'assetlinks.json': [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: android.id,
          sha256_cert_fingerprints: [android.certificateSha256],
        },
      },
    ],
    'apple-app-site-association': {
      applinks: {
        details: [{ appIDs: [ios], components: [{ '/': '/share/*' }] }],
      },
    },
  };
  const folder = 'web/public/.well-known';
  mkdirSync(folder, { recursive: true });
  for (const [file, proof] of Object.entries(proofs)) {
    writeFileSync(`${folder}/${file}`, `${JSON.stringify(proof, null, 2)}\n`);
  }
}

export function writeNames() {
  writeAndroidValues('values', [
    // The quotes let a name hold an apostrophe.
    `<string name="app_name">"${name}"</string>`,
    `<string name="link_scheme">${brand.linkScheme}</string>`,
    `<string name="link_host">${brand.appLinks.host}</string>`,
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
  setText(
    'ios/MiLinea/MiLinea.entitlements',
    /<string>applinks:/,
    brand.appLinks.host,
  );
  writeLinkProofs();

  setText('web/index.html', /<title>/, name);
  setText('console/index.html', /<title>/, name);
}

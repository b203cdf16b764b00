import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { dependencies } from '../package.json';
import { outputOf } from '../test/release/outputOf';

const nativeLibraries = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
);

const read = (file: string) => readFileSync(file, 'utf8');

test('autolinking finds every native library, on both platforms', async () => {
  const config = JSON.parse(await outputOf(['npx', 'react-native', 'config']));
  const linked = Object.values(config.dependencies)
    .filter(({ platforms }) => platforms.android && platforms.ios)
    .map(({ name }) => name);

  expect(linked.sort()).toEqual(nativeLibraries.sort());
});

test("codegen writes every library's interface, for both platforms", async () => {
  const folder = test.info().outputPath();
  await outputOf([
    ...[
      'node',
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ],
    ...['--path', '.', '--targetPlatform', 'all', '--outputPath', folder],
  ]);

  const written = readdirSync(folder, { recursive: true }).join('\n');
  const specs = nativeLibraries
    .map(name => JSON.parse(read(`node_modules/${name}/package.json`)))
    .flatMap(({ codegenConfig }) => codegenConfig ?? [])
    .filter(config => !config.includesGeneratedCode)
    .map(config => config.name);
  for (const spec of specs) {
    expect(written).toMatch(new RegExp(`^android/.*/${spec}\\b`, 'm'));
    expect(written).toMatch(new RegExp(`/ios/.*\\b${spec}\\b`));
  }
});

test('no linked library asks Gradle for jcenter() or com.android.support', () => {
  const outdated = nativeLibraries
    .map(name => `node_modules/${name}/android`)
    .flatMap(folder =>
      readdirSync(folder, { recursive: true }).map(file => `${folder}/${file}`),
    )
    .filter(file => /\w\.gradle(\.kts)?$/.test(file))
    .filter(file => /jcenter\(\)|com\.android\.support/.test(read(file)));

  expect(outdated).toEqual([]);
});

test('the voice module registers on Android under the name that its JavaScript reads', () => {
  const voice = 'node_modules/@react-native-voice/voice';
  const [, name] = read(`${voice}/dist/index.js`).match(/NativeModules\.(\w+)/);

  expect(
    read(`${voice}/android/src/main/java/com/wenkesj/voice/VoiceModule.java`),
  ).toMatch(new RegExp(`getName\\(\\) {\\s*return "${name}";`));
});

test('the picker scales any picture into a JPEG, where quality counts', () => {
  const picker = 'node_modules/react-native-image-picker';

  expect(read(`${picker}/ios/ImagePickerManager.mm`)).toContain(
    'NSString *fileType = @"jpg";',
  );
  expect(
    read(`${picker}/android/src/main/java/com/imagepicker/Utils.java`),
  ).toMatch(/mimeType = "image\/jpeg";\s*targetQuality = options\.quality;/);
});

import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { demoTraces } from '../test/release/demoTraces';
import { outputOf } from '../test/release/outputOf';
import { returningCustomer } from '../test/release/returningCustomer';
import { startBundle } from '../test/release/startBundle';

const FOLDER = '.run/release/phones';
const MAX_BYTECODE_BYTES = 7_000_000;
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const LOADED_ON_USE = [
  'react-native-maps',
  'react-native-pdf',
  'react-native-blob-util',
  '@react-native-voice/voice',
];

const STARTS = [
  { screen: 'Welcome', text: "I'm a customer", stored: {} },
  { screen: 'Home', text: 'Stored plan', stored: returningCustomer },
];

for (const platform of ['android', 'ios']) {
  test.describe(`the ${platform} bundle`, () => {
    const bundle = `${FOLDER}/${platform}.js`;

    // The options here and for Hermes are those that Gradle and Xcode pass.
    test.beforeAll(async () => {
      mkdirSync(FOLDER, { recursive: true });
      await outputOf([
        ...['npx', 'react-native', 'bundle', '--entry-file', 'index.js'],
        ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
        ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
        ...['--max-workers', '1'],
      ]);
    });

    test('compiles to at most 7.0 MB of Hermes bytecode', async () => {
      test.skip(
        process.platform === 'linux' && process.arch !== 'x64',
        "Hermes's compiler for Linux is published for x64 only.",
      );
      await outputOf([
        ...[HERMESC, '-O', '-w', '-emit-binary', '-output-source-map'],
        ...['-out', `${bundle}.hbc`, bundle],
      ]);
      const { size } = statSync(`${bundle}.hbc`);
      console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode`);
      expect(size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
    });

    test('holds nothing of the demo', () => {
      expect(demoTraces(readFileSync(bundle, 'utf8'))).toEqual([]);
    });

    for (const { screen, text, stored } of STARTS) {
      test(`draws ${screen} without evaluating maps, PDF or voice`, async () => {
        const app = startBundle(bundle, stored);
        await expect
          .poll(() => app.errors.length > 0 || app.texts.includes(text))
          .toBe(true);
        app.stop();

        expect(app.errors).toEqual([]);
        expect(app.evaluatedPackages).toContain('@sentry/react-native');
        for (const library of LOADED_ON_USE) {
          expect(app.evaluatedPackages).not.toContain(library);
        }
      });
    }
  });
}

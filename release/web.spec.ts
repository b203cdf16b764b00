import { readdirSync, readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { expect, test } from '@playwright/test';
import { preview, type PreviewServer } from 'vite';
import { version } from '../package.json';
import { HOST } from '../scripts/lib/ports';
import { demoTraces } from '../test/release/demoTraces';
import { outputOf } from '../test/release/outputOf';

const FOLDER = '.run/release/web';
const MAX_SIGN_IN_SCRIPT_BYTES = 500_000;

let server: PreviewServer;
const address = (path: string) => server.resolvedUrls.local[0] + path;

test.beforeAll(async () => {
  await outputOf(['npm', 'run', 'build:web']);
  server = await preview({
    configFile: false,
    build: { outDir: FOLDER },
    preview: { host: HOST, port: 0 },
  });
});

test.afterAll(() => server?.close());

test('the app and the console hold nothing of the demo', () => {
  const scripts = readdirSync(FOLDER, { recursive: true })
    .map(file => `${FOLDER}/${file}`)
    .filter(file => file.endsWith('.js'));

  expect(scripts).toContainEqual(expect.stringContaining('/console/'));
  for (const file of scripts) {
    expect(demoTraces(readFileSync(file, 'utf8')), file).toEqual([]);
  }
});

test('at most 500 kB of gzipped script comes before the sign-in screen', async ({
  page,
}) => {
  const scripts: Promise<Buffer>[] = [];
  page.on('response', response => {
    if (response.request().resourceType() === 'script') {
      scripts.push(response.body());
    }
  });

  await page.goto(address(''));
  await page.getByRole('button', { name: "I'm a customer" }).click();
  await expect(page.getByLabel('DNI or mobile number')).toBeVisible();

  const bytes = (await Promise.all(scripts)).reduce(
    (sum, script) => sum + gzipSync(script).length,
    0,
  );
  console.log(`web: ${Math.round(bytes / 1000)} kB of script before sign-in`);
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(MAX_SIGN_IN_SCRIPT_BYTES);
});

test('an uncaught error is reported with its release, and nothing personal', async ({
  page,
}) => {
  const reports: string[] = [];
  await page.route('https://sentry.invalid/**', route => {
    reports.push(route.request().postData());
    return route.fulfill({ json: {} });
  });
  await page.goto(address('sign-in?to=1155550101&name=Lucia'));

  await page.addScriptTag({
    content: `Promise.reject(new Error(
      'No bill: DNI 30.123.456 or 11 5555-0101 or lucia@example.com or 4242 4242 4242 4242'))`,
  });

  await expect.poll(() => reports).toHaveLength(1);
  expect(reports[0]).toContain('No bill: DNI [removed]');
  expect(reports[0]).toContain(`"release":"mi-linea-web-app@${version}"`);
  expect(reports[0]).toContain('"infer_ip":"never"');
  expect(reports[0]).not.toMatch(/30\.123|5555-?0101|lucia|4242 4242/i);
});

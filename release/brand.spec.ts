import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { drawIcons } from '../scripts/brand/drawIcons';

const RED = [255, 0, 0, 255];
const STORE_ICON = 'ios/MiLinea/Images.xcassets/AppIcon.appiconset/icon.png';
const SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 30 10"><rect width="30" height="10" fill="red"/></svg>';

function saved(name: string, content: string | Buffer) {
  const file = test.info().outputPath(name);
  writeFileSync(file, content);
  return file;
}

const colourAtCentre = (page, uri: string) =>
  page.evaluate(async src => {
    const image = await createImageBitmap(await (await fetch(src)).blob());
    const brush = new OffscreenCanvas(1, 1).getContext('2d');
    brush.drawImage(image, -image.width / 2, -image.height / 2);
    return [...brush.getImageData(0, 0, 1, 1).data];
  }, uri);

for (const name of ['logo.SVG', 'logo.png']) {
  test(`the icons and the app show a carrier's ${name}`, async ({ page }) => {
    await page.setContent(SVG);
    const content = name.endsWith('png')
      ? await page.locator('svg').screenshot()
      : SVG;
    const root = test.info().outputPath();
    await drawIcons(page, saved(name, content), root);

    const icon = readFileSync(`${root}/${STORE_ICON}`, 'base64');
    const inApp = require(`${root}/src/assets/logo.json`);
    expect(await colourAtCentre(page, `data:;base64,${icon}`)).toEqual(RED);
    expect(await colourAtCentre(page, inApp.uri)).toEqual(RED);
    expect(inApp.aspectRatio).toBeCloseTo(3, 1);
  });
}

test('a logo that is missing, or no image, is named and nothing is drawn', async ({
  page,
}) => {
  const root = test.info().outputPath();
  await expect(drawIcons(page, 'logo.png', root)).rejects.toThrow(
    /"logo.png", is not a Feather icon, and there is no file/,
  );
  await expect(
    drawIcons(page, saved('logo.pdf', '%PDF-1.7'), root),
  ).rejects.toThrow(/logo.pdf is not an SVG, PNG/);
  expect(readdirSync(root)).toEqual(['logo.pdf']);
});

import type { Page } from '@playwright/test';
import { stores } from '@domain/places/collections';
import { transact } from '../functions/src/core/transact';
import bundledStores from '../src/assets/places/stores.json';
import { newId } from '../test/customers';
import {
  button,
  expect,
  expectAccessible,
  field,
  test,
  text,
} from '../test/browser/app';

const IN_ROSARIO = {
  permissions: ['geolocation'],
  geolocation: { latitude: -32.95, longitude: -60.66 },
};

/** The list recycles its rows, so only their places on the screen give their order. */
const firstRows = (page: Page, count: number) =>
  expect.poll(async () => {
    const rows = await button(page, /,/).evaluateAll(cards =>
      cards
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map(card => card.innerText.split('\n')[1]),
    );
    return rows.slice(0, count);
  });

const expectMap = (page: Page) =>
  expect(
    page.locator('.leaflet-tile-loaded[src*=".png"]:visible').first(),
  ).toBeVisible();

test('acceptance 10: without location, Stores has a search box and goes by name', async ({
  page,
}) => {
  await page.goto('/stores');
  await expect(text(page, "we don't have your location")).toBeVisible();
  await expect(text(page, 'Sample stores')).toBeVisible();
  await firstRows(page, 3).toEqual([
    'Bahía Blanca',
    'Bariloche',
    'Buenos Aires Caballito',
  ]);

  await field(page, 'Search for a store').fill('cordoba');
  await firstRows(page, 3).toEqual(['Córdoba Centro']);

  await field(page, 'Search for a store').fill('Quilmes');
  await expect(text(page, 'Nearest to Quilmes, Buenos Aires')).toBeVisible();
  await firstRows(page, 1).toEqual([expect.stringMatching(/^Buenos Aires/)]);

  // Other tests expect the bundled stores, so the carrier's list keeps them.
  const word = newId().slice(0, 8);
  const opened = { ...bundledStores[0], id: 'new', name: `Zárate ${word}` };
  await field(page, 'Search for a store').fill(word);
  await expect(text(page, "We couldn't find that place")).toBeVisible();
  await transact(async tx =>
    [...bundledStores, opened].forEach(store =>
      tx.put(stores().doc(store.id), store),
    ),
  );
  await firstRows(page, 3).toEqual([opened.name]);
});

test('the nearest store comes first, with its hours and directions', async ({
  newDevice,
}) => {
  const page = await newDevice(IN_ROSARIO);
  const opened: string[] = [];
  await page.exposeFunction('open', url => opened.push(url));
  await page.goto('/stores');
  await expectMap(page);
  await firstRows(page, 2).toEqual(['Rosario', 'Buenos Aires Palermo']);

  await button(page, /Rosario.*2\.2\skm/).click();
  await expect(text(page, 'Lun a vie 9 a 18 h')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Directions').click();
  await expect
    .poll(() => opened)
    .toEqual([expect.stringContaining('destination=-32.9472,-60.6365')]);
});

test('Coverage draws the overlay, and "cordoba" finds Córdoba', async ({
  page,
}) => {
  await page.goto('/join');
  await button(page, 'Coverage').click();
  await expectMap(page);
  await expect(text(page, 'Sample coverage')).toBeVisible();

  await field(page, 'Search for a place').fill('la quiaca');
  await expect(button(page, /La Quiaca/)).toContainText('No 4G');
  await field(page, 'Search for a place').fill('Guaymallén');
  await expect(button(page, /Villa Nueva Guaymallén, Mendoza/)).toBeVisible();
  await field(page, 'Search for a place').fill('cordoba');
  await button(page, /Córdoba/)
    .first()
    .click();

  await expect(page).toHaveURL(/C%C3%B3rdoba.*C%C3%B3rdoba/);
  await page.reload();
  await expectMap(page);
  await expect(text(page, 'Has 4G')).toHaveCount(2);
  await expect(
    page.locator('.leaflet-overlay-pane path:visible').first(),
  ).toBeVisible();
});

test('a map first opened offline says so, and loads on reconnecting', async ({
  page,
}) => {
  await page.goto('/join');
  await button(page, 'Stores').waitFor();
  await page.context().setOffline(true);
  await button(page, 'Stores').click();
  await expect(text(page, 'Offline')).toBeVisible();

  await page.context().setOffline(false);
  await expectMap(page);
});

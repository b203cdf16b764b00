import { readFileSync } from 'node:fs';
import { firestore } from '../../functions/src/core/admin';
import bundledStores from '../../src/assets/places/stores.json';
import { readAll } from '../../test/customers';
import { captureNotes } from '../../test/operatorIo';
import { importCatalogue } from './importCatalogue';
import { readCatalogue } from './readCatalogue';
import sample from './sample.json';
import { SECTIONS } from './sections';

const WHOLE = { ...sample, stores: bundledStores };
const [PACK] = sample.packages;
const [STORE] = bundledStores;
const [DEVICE] = sample.devices;

const load = (file: unknown) => importCatalogue(JSON.stringify(file));
const itemsOf = (file: unknown) =>
  readCatalogue(JSON.stringify(file)).flatMap(list => list.items);

/** Every stored item, with the time of its last write. */
const snapshot = () =>
  Promise.all(
    SECTIONS.map(async ({ collection }) => {
      const { docs } = await firestore().collection(collection.path).get();
      return docs.map(doc => [doc.data(), doc.updateTime]);
    }),
  );

beforeEach(() => load(WHOLE));

test('stores what the app reads, and a second import changes nothing', async () => {
  const before = await snapshot();
  const report = await load(WHOLE);

  expect(await snapshot()).toEqual(before);
  for (const { collection } of SECTIONS) {
    const stored = await readAll(collection);
    expect(stored.map(item => collection.schema.parse(item))).toEqual(stored);
    expect(report[collection.path]).toEqual({
      added: 0,
      changed: 0,
      unchanged: WHOLE[collection.path].length,
      removed: [],
    });
  }
});

test('a list replaces the stored one, and the lists left out stay', async () => {
  const [, ...others] = await snapshot();
  const report = await load({
    packages: [
      { ...PACK, priceARS: 1024.1 },
      { ...PACK, id: 'nuevo' },
    ],
  });

  expect(report).toEqual({
    packages: {
      added: 1,
      changed: 1,
      unchanged: 0,
      removed: sample.packages
        .slice(1)
        .map(({ id }) => id)
        .sort(),
    },
  });
  const [packages, ...othersAfter] = await snapshot();
  expect(packages.map(([pack]) => pack.priceCents)).toEqual([102_410, 70_000]);
  expect(othersAfter).toEqual(others);
});

test('a dry run reports the same changes, and makes none', async () => {
  const before = await snapshot();
  const file = { packages: [{ ...PACK, id: 'nuevo' }] };
  const notes = captureNotes();
  const report = await importCatalogue(JSON.stringify(file), { dryRun: true });

  expect(notes()).toContain('packages: nuevo: added');
  expect(await snapshot()).toEqual(before);
  expect(await load(file)).toEqual(report);
});

test('the longest list allowed goes in one commit', async () => {
  const stores = Array.from({ length: 2000 }, (_, id) => ({ ...STORE, id }));
  expect((await load({ stores })).stores.added).toBe(2000);
  await expect(load({ stores: [...stores, STORE] })).rejects.toThrow(
    'the file, field stores: has over 2000 items',
  );
});

test('a bad file writes nothing, and names each item, field and cause', async () => {
  const before = await snapshot();
  const failure = await load({
    packages: [
      { ...PACK, name: 'A good change' },
      { ...PACK, priceARS: 1.5, lineTypes: ['fibre'] },
      { ...PACK, id: 'a/b', name: ' ', validityDays: 0 },
      'pack',
    ],
    stores: [{ ...STORE, id: 'centro', lat: 34.6 }],
    devices: [{ ...DEVICE, id: 'x', priceARS: 899.999, specs: { sim: [] } }],
    benefits: [
      { id: 'cine', title: 'Cine', validUntil: '30/02/2027' },
      { id: 'cafe', title: 'Café', validTill: '2027-02-01' },
    ],
  }).catch(error => error);

  expect(failure.message.split('\n')).toEqual([
    'packages, item 2 (dia-1gb), field id: repeats item 1',
    'packages, item 2 (dia-1gb), field priceARS: is under ARS 100: write 1500, not 1.500, which JSON reads as 1.5',
    'packages, item 2 (dia-1gb), field lineTypes: "fibre" is not one of mobile_prepaid, mobile_postpaid',
    'packages, item 3, field id: must be up to 64 letters, digits, hyphens and underscores',
    'packages, item 3, field name: is missing',
    'packages, item 3, field validityDays: is under 1',
    'packages, item 4: must be an object',
    'stores, item 1 (centro), field lat: 34.6 is not in Argentina: it must be from -56 to -21',
    'devices, item 1 (x), field specs.sim: must be text or a number',
    'devices, item 1 (x), field priceARS: has more than two decimals: write 1500, not 1.500, which JSON reads as 1.5',
    expect.stringContaining(
      'benefits, item 1 (cine), field validUntil: "30/02/2027" is not a date',
    ),
    'benefits, item 2 (cafe), field validTill: is not one of id, title, description, code, validUntil',
    'Nothing was imported.',
  ]);
  expect(await snapshot()).toEqual(before);
});

test.each([
  ['{\n"packages": []\n"stores": []}', /is not JSON: .* on line 3/],
  ['', 'is not JSON'],
  ['[]', 'the file: must be an object'],
  ['{}', 'has no list to import'],
  ['{"packs": []}', 'field packs: is not one of packages, stores'],
  ['{"packages": null}', 'field packages: must be a list'],
])('the file %j is refused', (text, cause) => {
  expect(() => readCatalogue(text)).toThrow(cause);
});

test('a huge object or list gets one short message', () => {
  const list = Array(200_000).fill('x');
  const keys = { ...list };
  for (const file of [
    keys,
    { packages: [{ ...PACK, ...keys }] },
    { packages: [{ ...PACK, lineTypes: list }] },
    { devices: [{ ...DEVICE, specs: keys }] },
  ]) {
    expect(() => itemsOf(file)).toThrow(
      /^.{0,60}: has over 50 entries\nNothing was imported.$/,
    );
  }
});

test('values from a spreadsheet read like clean ones', () => {
  const benefit = { id: '7', title: 'Café', validUntil: '2027-03-01' };
  expect(
    itemsOf({
      Packages: [
        {
          ID: ` ${PACK.id} `,
          Name: PACK.name.normalize('NFD'),
          data_mb: '1 GB',
          'Validity days': '1',
          price_ars: '$ 1.700,50',
          line_types: ['Mobile Prepaid'],
        },
      ],
      stores: [{ ...STORE, lat: String(STORE.lat).replace('.', ',') }],
      benefits: [{ ...benefit, id: 7, code: '', validUntil: '1/3/2027' }],
    }),
  ).toEqual(
    itemsOf({
      packages: [{ ...PACK, priceARS: 1700.5 }],
      stores: [STORE],
      benefits: [benefit],
    }),
  );
});

test("the manual's example is a good file", () => {
  const [, example] = /```json\n([^`]+)```/.exec(
    readFileSync('docs/plans.md', 'utf8'),
  );
  expect(readCatalogue(example)).toHaveLength(SECTIONS.length);
});

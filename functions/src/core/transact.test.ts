import { z } from 'zod';
import { collection } from '@domain/collection';
import { refuse, succeed } from '@domain/result';
import { newId, readDoc } from '../../../test/customers';
import { transact, Tx } from './transact';

const newDoc = () => collection('things', z.any()).doc(newId());
const write = (value, ...docs) =>
  transact(async tx => docs.forEach(doc => tx.put(doc, value)));

test('racing increments lose no update', async () => {
  const doc = newDoc();
  const increment = () =>
    transact(async tx => {
      const [stored] = await tx.read(doc);
      tx.put(doc, { count: (stored?.count ?? 0) + 1 });
    });
  await Promise.all(Array.from({ length: 10 }, increment));
  expect(await readDoc(doc)).toEqual({ count: 10 });
});

test('a put replaces the whole document', async () => {
  const doc = newDoc();
  await write({ old: 1, map: { old: 1 } }, doc);
  await transact(async tx => {
    await tx.read(doc);
    tx.put(doc, { map: { fresh: 1 } });
  });
  expect(await readDoc(doc)).toEqual({ map: { fresh: 1 } });
});

test('a refusal is never based on reads from both sides of another commit', async () => {
  const [first, second] = [newDoc(), newDoc()];
  await write({ version: 1 }, first, second);
  const reply = await transact(async tx => {
    const [a] = await tx.read(first);
    if (a.version === 1) {
      await write({ version: 2 }, first, second);
    }
    const [b] = await tx.read(second);
    return a.version === b.version ? succeed(a) : refuse('torn');
  });
  expect(reply).toEqual({ ok: true, version: 2 });
});

test('a put that changes nothing still fails if the document has changed', async () => {
  const doc = newDoc();
  await write({ version: 1 }, doc);
  const tx = new Tx();
  tx.put(doc, ...(await tx.read(doc)));
  await write({ version: 2 }, doc);
  expect(await tx.commit()).toBe(false);
});

test('a put stores a change that was made in place, however deep', async () => {
  const doc = newDoc();
  await write({ kept: [1], map: { list: [1] } }, doc);
  await transact(async tx => {
    const [stored] = await tx.read(doc);
    stored.map.list.push(2);
    tx.put(doc, stored);
  });
  expect(await readDoc(doc)).toEqual({ kept: [1], map: { list: [1, 2] } });
});

import { newId } from '../../../test/customers';
import { firestore } from './admin';
import { defineJob } from './job';

/** A job over new documents `0`, `1`…, due at these times. Its visit marks one done. */
async function jobOver(dueTimes, { before = () => {}, ...spec } = {}) {
  const things = firestore().collection(newId());
  await Promise.all(
    dueTimes.map((dueAtMs, id) => things.doc(`${id}`).set({ dueAtMs })),
  );
  const job = defineJob({
    among: () => things,
    dueFrom: 'dueAtMs',
    sliceSize: 2,
    async visit(ref) {
      await before(ref.id);
      await ref.update({ dueAtMs: null });
    },
    ...spec,
  });
  const left = async () =>
    (await things.where('dueAtMs', '>', 0).get()).docs.map(({ id }) => id);
  return { job, left };
}

test('slices cover each due document once, also where times are equal', async () => {
  const { job, left } = await jobOver([5, 5, 5, 1, 5, 10, 11]);
  expect(await job(10)).toBe(6);
  expect(await left()).toEqual(['6']);
});

test('documents that fail or hang stay due, and stop no other', async () => {
  const faults = {
    0: () => Promise.reject(new Error('Broken')),
    1: () => new Promise(() => {}),
  };
  const { job, left } = await jobOver([1, 2, 3, 4, 5], {
    concurrency: 1,
    visitLimitMs: 3000,
    before: id => faults[id]?.(),
  });
  await expect(job(10)).rejects.toThrow('Broken');
  expect(await left()).toEqual(['0', '1']);
});

test('a full slice hands on before it is worked, and stops at its budget', async () => {
  const { job, left } = await jobOver([1, 2, 3]);
  const handOn = jest.fn();
  await job.workSlice(10, { after: null, untilMs: 0, handOn });
  expect(await left()).toEqual(['0', '1', '2']);

  await job.workSlice(10, { after: handOn.mock.lastCall[0], handOn });
  expect(await left()).toEqual(['0', '1']);
  expect(handOn).toHaveBeenCalledTimes(1);
});

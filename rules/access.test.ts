import { existsSync, readdirSync } from 'node:fs';
import { CALLERS, OPERATIONS, type AccessTable } from '../test/rules/access';
import {
  isAllowed,
  SIGNED_IN_AT_MS,
  withRules,
} from '../test/rules/environment';

const { clients, seed } = withRules();

const table: AccessTable = Object.assign(
  {},
  ...readdirSync('rules/tables').map(file => require(`./tables/${file}`).table),
);

const declared = readdirSync('domain')
  .filter(feature => existsSync(`domain/${feature}/collections.ts`))
  .flatMap(feature =>
    Object.values(require(`../domain/${feature}/collections`)),
  )
  .filter(declaration => typeof declaration === 'function')
  .map(declaration => declaration('owner', 'owner').path);

test('the table lists exactly the collections that the code declares', () => {
  expect(Object.keys(table).sort()).toEqual([...new Set(declared)].sort());
});

/** The operations that succeed for a caller, on a document that exists. */
async function allowedTo(caller, path: string, access, uid = 'owner') {
  const sample = (id: string) => access.sample?.(id, uid) ?? { any: 'field' };
  await seed(`${path}/owner`, sample('owner'));
  const collection = clients[caller].collection(path);
  const fresh = `new-${CALLERS.indexOf(caller)}`;
  const attempts = {
    get: () => collection.doc('owner').get(),
    list: () => collection.get(),
    create: () => collection.doc(fresh).set(sample(fresh)),
    update: () => collection.doc('owner').update(sample('owner')),
    delete: () => collection.doc('owner').delete(),
  };
  const allowed = await Promise.all(
    OPERATIONS.map(operation => isAllowed(attempts[operation]())),
  );
  return OPERATIONS.filter((_, at) => allowed[at]);
}

describe.each(Object.entries(table))('%s', (path, access) => {
  test.each(CALLERS.map(caller => [caller, access.allowed[caller] ?? []]))(
    '%s may only %j',
    async (caller, allowed) =>
      expect(await allowedTo(caller, path, access)).toEqual(allowed),
  );
});

test.each(Object.entries(table).filter(([path]) => path.startsWith('users/')))(
  "a member's own %s is theirs alone, if they have one",
  async (path, access) => {
    const under = (caller, uid: string) =>
      allowedTo(caller, path.replace('owner', uid), access, uid);
    expect({
      own: await under("the owner's member", 'owner_child'),
      "a sibling's": await under("the owner's member", 'owner_sibling'),
      'for the holder': await under('owner', 'owner_child'),
      'once ended': await under('an ended member', 'owner_former'),
    }).toEqual({
      own: access.membersToo ? access.allowed.owner : [],
      "a sibling's": [],
      'for the holder': [],
      'once ended': [],
    });
  },
);

test("a member reads their own person, and not a sibling's", async () => {
  const read = (caller, uid) =>
    isAllowed(clients[caller].doc(`users/${uid}`).get());
  expect(await read("the owner's member", 'owner_child')).toBe(true);
  expect(await read("the owner's member", 'owner_sibling')).toBe(false);
  expect(await read('an ended member', 'owner_former')).toBe(false);
});

test('a missing document of the owner is not a denial', async () => {
  const missing = clients.owner.doc('users/owner/transfers/missing');
  expect((await missing.get()).exists).toBe(false);
});

test('a session that the server ended can read nothing that is not public', async () => {
  await seed('users/owner', { sessionsFromMs: SIGNED_IN_AT_MS + 1 });
  for (const path of Object.keys(table).filter(
    name => !table[name].allowed['signed out'],
  )) {
    const allowed = await isAllowed(clients.owner.doc(`${path}/owner`).get());
    expect([path, allowed]).toEqual([path, false]);
  }
});

test.each(['transfers', 'products', 'bills', 'contacts'])(
  "nobody can query everybody's %s",
  async name => {
    for (const caller of CALLERS) {
      const query = clients[caller].collectionGroup(name);
      expect(await isAllowed(query.get())).toBe(false);
    }
  },
);

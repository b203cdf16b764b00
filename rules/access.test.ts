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

describe.each(Object.entries(table))('%s', (path, access) => {
  const sample = access.sample ?? (() => ({ any: 'field' }));

  test.each(CALLERS.map(caller => [caller, access.allowed[caller] ?? []]))(
    '%s may only %j',
    async (caller, allowed) => {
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
      const succeeded = [];
      for (const operation of OPERATIONS) {
        if (await isAllowed(attempts[operation]())) {
          succeeded.push(operation);
        }
      }
      expect(succeeded).toEqual(allowed);
    },
  );
});

test('a missing document of the owner is not a denial', async () => {
  const missing = clients.owner.doc('users/owner/transfers/missing');
  expect((await missing.get()).exists).toBe(false);
});

test('a session that the server ended can read nothing of its account', async () => {
  await seed('users/owner', { sessionsFromMs: SIGNED_IN_AT_MS + 1 });
  for (const path of declared.filter(name => name.startsWith('users'))) {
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

import { CALLERS } from '../test/rules/access';
import { isAllowed, withRules } from '../test/rules/environment';
import { firestore } from '../functions/src/core/admin';

const { clients, seed } = withRules();

const queuesOf = client => [
  client.collectionGroup('cases'),
  client.collectionGroup('chats').where('handedOff', '==', true),
];

test.each(CALLERS)('the queues are for agents alone: %s', async caller => {
  for (const queue of queuesOf(clients[caller])) {
    expect(await isAllowed(queue.get())).toBe(caller === 'agent');
  }
});

test.each(['chats', 'messages', 'photos'])(
  "an agent cannot query everybody's %s",
  async name =>
    expect(await isAllowed(clients.agent.collectionGroup(name).get())).toBe(
      false,
    ),
);

test.each([true, false])(
  'agents read a chat only if it was handed off: %s',
  async handedOff => {
    const path = `users/owner/chats/${handedOff}`;
    await seed(path, { handedOff });
    for (const caller of CALLERS) {
      const chat = clients[caller].doc(path);
      const expected = caller === 'owner' || (caller === 'agent' && handedOff);
      expect(await isAllowed(chat.get())).toBe(expected);
      expect(await isAllowed(chat.collection('messages').get())).toBe(expected);
    }
  },
);

test('a deleted chat is missing to an agent, and not a denial', async () => {
  const chat = clients.agent.doc('users/owner/chats/deleted');
  expect((await chat.get()).exists).toBe(false);
  expect((await chat.collection('messages').get()).empty).toBe(true);
});

test('a revoked agent reads nothing, and cannot restore the grant', async () => {
  const { agent } = clients;
  await seed('users/owner/chats/open', { handedOff: true });
  await firestore().doc('agents/agent').delete();
  for (const source of [
    ...queuesOf(agent),
    agent.collection('users/owner/cases/one/messages'),
    agent.collection('users/owner/cases/one/photos'),
    agent.collection('users/owner/chats/open/messages'),
    agent.collection('simOrders'),
  ]) {
    expect(await isAllowed(source.get())).toBe(false);
  }
  expect((await agent.doc('agents/agent').get()).exists).toBe(false);
  expect(await isAllowed(agent.doc('agents/agent').set({}))).toBe(false);
});

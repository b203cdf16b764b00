import { people } from '@domain/account/collections';
import { HOUR_MS } from '@domain/time';
import { seedBill, topUpOrder } from '../../../test/bills';
import {
  newId,
  readDoc,
  readLine,
  seedCustomer,
} from '../../../test/customers';
import { seedMember } from '../../../test/family';
import { GB } from '../../../test/lines';
import { answer, ask, historyOf, send } from '../../../test/sharing';
import { spendData } from '../../../test/usage';
import {
  askAssistant,
  pay,
  previewGbSend,
  requestAccountDeletion,
  setGbLimits,
  setLineAccess,
  setStandingGift,
} from '..';
import { endAccountSessions } from '../account/endSessions';
import { firestore } from '../core/admin';
import { transact, Tx } from '../core/transact';
import { leaveHolder } from '../line/leaveHolder';

let holder, member, friend;
beforeEach(async () => {
  [holder, friend] = await Promise.all([
    seedCustomer({ products: [{ gb: 77 }, {}] }),
    seedCustomer(),
  ]);
  member = await seedMember(holder, { name: 'Emma Paz' });
});
afterEach(() => jest.restoreAllMocks());

const limits = (by, edit) =>
  setGbLimits.invoke({ line: member.number, ...edit }, by.at());
const access = (edit, atMs?) =>
  setLineAccess.invoke({ line: member.number, ...edit }, holder.at(atMs));

async function allThatIsTheirs(
  ref = firestore().doc(people().doc(member.uid).path),
) {
  const children = await Promise.all(
    (await ref.listCollections()).map(one => one.listDocuments()),
  );
  return [
    JSON.stringify((await ref.get()).data()),
    ...(await Promise.all(children.flat().map(allThatIsTheirs))),
  ].join();
}

test("a member cannot approve their own request, and the line's name gives the initials", async () => {
  const { transfer } = await ask(member, holder);
  expect((await answer(member, transfer)).reason).toBe('not_your_line');
  expect((await answer(holder, transfer)).ok).toBe(true);
  expect(
    (
      await previewGbSend.invoke(
        { line: friend.number, to: member.number, gb: 1 },
        friend.at(),
      )
    ).initials,
  ).toBe('EP');
});

test('sendsTo covers sends, accepted requests and standing gifts', async () => {
  await limits(holder, { sendsTo: 'account' });
  const standing = {
    id: newId(),
    line: member.number,
    to: friend.number,
    gb: 1,
    when: 'each_cycle',
  };
  const replies = [
    await send(member, friend),
    await answer(member, (await ask(friend, member)).transfer),
    await setStandingGift.invoke(standing, holder.at()),
    await send(member, holder),
  ];
  expect(replies.map(({ reason }) => reason)).toEqual([
    'own_limit',
    'own_limit',
    'own_limit',
    undefined,
  ]);
  await limits(holder, { sendsTo: 'nobody' });
  expect((await send(member, holder)).reason).toBe('own_limit');
});

test("a member blocks and unblocks, but not the account's lines or the holder's blocks", async () => {
  const reasonOf = async (...args) => (await limits(...args)).reason;
  const [block, unblock] = [
    { block: friend.number },
    { unblock: friend.number },
  ];
  expect(
    await reasonOf(member, { takesRequests: false, ...block }),
  ).toBeUndefined();
  expect(await reasonOf(member, unblock)).toBeUndefined();
  expect(await reasonOf(member, { block: holder.number })).toBe('holder_only');
  expect(await reasonOf(member, { sendsTo: 'anyone' })).toBe('holder_only');
  await limits(holder, block);
  await limits(member, block);
  expect(await reasonOf(member, unblock)).toBe('holder_only');
});

test('a move within the account counts for the cap, and is marked off in the totals', async () => {
  await send(holder, member, { gb: 2 });
  await send(holder, friend);
  expect((await readLine(holder.number)).cycle).toMatchObject({
    sentMB: 3 * GB,
    sentWithinMB: 2 * GB,
  });
  expect((await readLine(member.number)).cycle).toMatchObject({
    receivedMB: 2 * GB,
    receivedWithinMB: 2 * GB,
  });
});

test("nothing that a member can read or ask has the bills, the DNI or another line's data", async () => {
  const bill = await seedBill(holder, {
    number: member.number,
    amountCents: 7_654_321,
    dueOn: '2020-01-01',
  });
  await pay.invoke(
    topUpOrder(holder.number, 123_400, { kind: 'next_bill' }),
    holder.at(),
  );
  await send(holder, member);
  await spendData(member.number, 5);
  const questions = [
    'cuánto debo',
    'mi saldo',
    'cuánto me van a cobrar',
    'qué plan tengo',
    `cuántos datos le quedan a la línea ${holder.number}`,
  ];
  const kinds = [];
  for (const text of questions) {
    const asked = { id: newId(), chatId: newId(), line: member.number, text };
    kinds.push((await askAssistant.invoke(asked, member.at())).answer.kind);
  }

  expect(kinds).toEqual([
    'holderOnly',
    'balance',
    'holderOnly',
    'plan',
    'whichProduct',
  ]);
  const secrets = [
    holder.dni,
    bill.id,
    7_654_321,
    123_400,
    1_845_000,
    77 * GB,
    76 * GB,
  ];
  expect(await allThatIsTheirs()).not.toMatch(
    new RegExp(`\\b(${secrets.join('|')})\\b`),
  );
});

test("a member's send is one read and one commit", async () => {
  const reads = jest.spyOn(firestore(), 'getAll');
  const commits = jest.spyOn(Tx.prototype, 'commit');
  expect((await send(member, friend)).ok).toBe(true);
  expect([reads.mock.calls.length, commits.mock.calls.length]).toEqual([1, 1]);
});

test.each([
  ['its sign-in is turned off', () => access({ ownSignIn: false })],
  [
    'the line leaves its holder',
    () => transact(tx => leaveHolder(tx, member.number, Date.now())),
  ],
  [
    'the account is deleted',
    () => requestAccountDeletion.invoke({}, holder.at()),
  ],
  [
    "the account's sessions are ended",
    () => endAccountSessions(holder.uid, Date.now()),
  ],
])("a member's session ends when %s", async (_, end) => {
  await end();
  expect((await send(member, friend)).reason).toBe('not_signed_in');
});

test('each grant is a new person who sees nothing earlier, unless the holder says that it is the same', async () => {
  const laterMs = Date.now() + HOUR_MS;
  await send(member, friend);
  await limits(member, { block: friend.number });
  await access({ ownSignIn: false }, laterMs);
  const same = await seedMember(holder, { samePerson: true, nowMs: laterMs });
  expect([same.uid, (await historyOf(same)).length]).toEqual([member.uid, 1]);

  await access({ ownSignIn: false }, laterMs + 1);
  const next = await seedMember(holder, { nowMs: laterMs + 2 });
  expect([next.uid === member.uid, await historyOf(next)]).toEqual([false, []]);
  expect((await readLine(member.number)).sharing.settings.blocked).toEqual([]);
  expect((await readDoc(people().doc(member.uid))).name).toBe('');
});

test("an account's sign-in mobile cannot have a member", async () => {
  expect((await access({ line: holder.number, ownSignIn: true })).reason).toBe(
    'is_sign_in_mobile',
  );
});

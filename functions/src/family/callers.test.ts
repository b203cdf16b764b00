import { existsSync, readdirSync } from 'node:fs';
import { WriteBatch } from 'firebase-admin/firestore';
import { isCustomers } from '@domain/contract';
import { CALL_INPUTS } from '../../../bench/calls/callInputs';
import { topUpOrder } from '../../../test/bills';
import { seedCustomer } from '../../../test/customers';
import { seedMember } from '../../../test/family';
import * as functions from '..';
import { endSessions } from '../account/endSessions';
import { revokeAgent } from '../support/agentAccounts';

const contracts = readdirSync('domain')
  .filter(feature => existsSync(`domain/${feature}/calls.ts`))
  .flatMap(feature =>
    Object.values(require(`../../../domain/${feature}/calls`)),
  )
  .filter(declared => declared.access);
const namesOf = (is): string[] => contracts.filter(is).map(({ name }) => name);

afterEach(() => jest.restoreAllMocks());

const FUNDED = { type: 'mobile_prepaid', balanceCents: 500_000 };

async function seedFamily() {
  const [holder, friend] = await Promise.all([
    seedCustomer({ products: [{}, FUNDED, FUNDED] }),
    seedCustomer(),
  ]);
  return { ...holder, prepaid: holder.numbers[1], friend };
}

test.each(namesOf(isCustomers))(
  '%s refuses a session that has ended, and writes nothing',
  async name => {
    const account = await seedFamily();
    const { as = account, ...input } = await CALL_INPUTS[name](account);
    await endSessions(as.uid, Date.now());
    const commits = jest.spyOn(WriteBatch.prototype, 'commit');
    expect(await functions[name].invoke(input, as.at())).toEqual({
      ok: false,
      reason: 'not_signed_in',
    });
    expect(commits).not.toHaveBeenCalled();
  },
);

test.each(namesOf(({ access }) => access === 'agent'))(
  '%s refuses a revoked agent, and a customer',
  async name => {
    const account = await seedFamily();
    const { as, ...input } = await CALL_INPUTS[name](account);
    await revokeAgent(as.email);
    for (const caller of [as, account]) {
      expect(await functions[name].invoke(input, caller.at())).toEqual({
        ok: false,
        reason: 'not_signed_in',
      });
    }
  },
);

/** For each customer's call, what a member gets: on their own line, and with the same input on the holder's. */
const MEMBER_GETS = {
  previewGbSend: ['ok', 'not_your_line'],
  sendGb: ['ok', 'not_your_line'],
  previewGbRequest: ['ok', 'not_your_line'],
  requestGb: ['ok', 'not_your_line'],
  answerGbRequest: ['ok', 'not_your_line'],
  cancelGbRequest: ['ok', 'not_your_line'],
  undoGbSend: ['ok', 'not_your_line'],
  returnGbGift: ['ok', 'not_your_line'],
  setGbLimits: ['holder_only', 'holder_only'],
  setStandingGift: ['holder_only', 'holder_only'],
  endStandingGift: ['holder_only', 'holder_only'],
  setLineAccess: ['holder_only', 'holder_only'],
  settleCall: ['ok', 'id_conflict'],
  pay: ['holder_only', 'holder_only'],
  checkPayment: ['ok', 'not_found'],
  billPdfLink: ['holder_only', 'holder_only'],
  activatePackage: ['ok', 'not_your_line'],
  activateTrial: ['ok', 'not_your_line'],
  renewPlan: ['ok', 'not_your_line'],
  redeemBenefit: ['holder_only', 'holder_only'],
  openCase: ['ok', 'not_your_line'],
  replyToCase: ['ok', 'not_found'],
  markThreadRead: ['ok', 'not_found'],
  askAssistant: ['ok', 'not_your_line'],
  leaveChat: ['ok', 'not_found'],
  setPassword: ['ok', 'ok'],
  signOutEverywhere: ['ok', 'ok'],
  requestAccountDeletion: ['holder_only', 'holder_only'],
};

test('the table has every call', () => {
  expect(Object.keys(MEMBER_GETS).sort()).toEqual(namesOf(isCustomers).sort());
});

test.each(Object.entries(MEMBER_GETS))(
  '%s gives a member %j',
  async (name, expected) => {
    const got = [];
    for (const whose of ['member', 'holder']) {
      const holder = await seedFamily();
      const member = await seedMember(holder, { line: holder.numbers[2] });
      const subject =
        whose === 'member'
          ? { ...holder, ...member, prepaid: member.number }
          : holder;
      // In these the subject is the other party.
      const isAsked = name === 'answerGbRequest' || name === 'returnGbGift';
      const input = await CALL_INPUTS[name](
        isAsked ? { ...holder.friend, friend: subject } : subject,
      );
      got.push(
        (
          await functions[name].invoke(
            { ...input, as: null },
            member.at(Date.now()),
          )
        ).reason ?? 'ok',
      );
    }
    expect(got).toEqual(expected);
  },
);

test('a member tops up their own line by card, and never on the bill', async () => {
  const holder = await seedCustomer({ products: [{}, {}] });
  const member = await seedMember(holder);
  const reasonOf = async (line, method?) =>
    (await functions.pay.invoke(topUpOrder(line, 50_000, method), member.at()))
      .reason;
  expect(await reasonOf(member.number)).toBeUndefined();
  expect(await reasonOf(holder.number)).toBe('not_your_line');
  expect(await reasonOf(member.number, { kind: 'next_bill' })).toBe(
    'holder_only',
  );
});

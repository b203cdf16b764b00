import { DAY_MS, dayOf } from '@domain/time';
import { NOW } from '../lines';
import { Auditor } from './Auditor';
import { midnight } from './calendar';
import { ensure, ensureSame } from './ensure';
import { Referee } from './Referee';
import { seededSteps } from './steps';

/** The first three are one family's. Plans are small, so that lines run out. */
const LINES = [
  { account: 0, anchorDay: 18, gb: 15, priceCents: 1_845_000 },
  { account: 0, anchorDay: 31, gb: 3, priceCents: 200_000, isPrepaid: true },
  { account: 0, anchorDay: 11, gb: 2, priceCents: 999_999 },
  { account: 1, anchorDay: 1, gb: 8, priceCents: 500_000, isPrepaid: true },
  { account: 2, anchorDay: 29, gb: 25, priceCents: 2_500_050 },
].map((terms, at) => ({
  ...terms,
  number: `115555010${at}`,
  balanceCents: terms.isPrepaid ? 300_000 : 0,
}));

const NUMBERS = LINES.map(({ number }) => number);
const lately = (list, pick: number, reach: number) =>
  list.at(-1 - (pick % Math.min(reach, list.length)));

/**
 * Plays a seeded history on a world (`pureWorld`, or `serverWorld` on the
 * emulator), and after each step checks the lines that it touched.
 */
export async function simulate(world, options, outcomes = {}) {
  const auditor = new Auditor();
  const referee = new Referee(auditor);
  const made = { send: [], request: [], given: [], done: [] };
  const touched = new Set<string>();
  let nowMs = NOW;
  let accounts = 3;

  const note = (outcome: string) =>
    (outcomes[outcome] = (outcomes[outcome] ?? 0) + 1);

  async function open(terms) {
    auditor.open({ ...terms, uid: await world.open(terms, nowMs) }, nowMs);
  }

  async function see({ id, giver, receiver }) {
    const [copy, twin] = await world.copies(id);
    ensureSame(
      [twin?.status, twin?.amountGB],
      [copy?.status, copy?.amountGB],
      "the receiver's copy",
    );
    touched.add(giver).add(receiver);
    if (copy) {
      referee.see(copy, nowMs);
    }
  }

  async function transferStep(
    name: string,
    role: string,
    transfer,
    input = {},
  ) {
    if (!transfer) {
      return;
    }
    const again = async () => {
      const reply = await world.call(
        name,
        transfer[role],
        { id: transfer.id, ...input },
        nowMs,
      );
      note(
        reply.reason ??
          (reply.transfer.returned ? 'returned' : reply.transfer.status),
      );
      await see(transfer);
      return reply.ok;
    };
    made.done.push(again);
    return again();
  }

  /** Does something to a line and, if the world took it, the same in the auditor's books. */
  async function onLine(
    name: string,
    number: string,
    input,
    alsoDo: (holder) => unknown,
  ) {
    const reply = await world.call(name, number, input, nowMs);
    note(reply.ok ? name : reply.reason);
    touched.add(number);
    if (reply.ok) {
      alsoDo(auditor.holder(number));
    }
    return reply.ok;
  }

  const PLAYS = {
    async send({ id, line, other, gb }) {
      const transfer = { id, giver: line, receiver: other };
      if (
        await transferStep('sendGb', 'giver', transfer, { line, to: other, gb })
      ) {
        made.send.push(transfer);
        made.given.push(transfer);
      }
    },
    async request({ id, line, other, gb }) {
      const transfer = { id, giver: other, receiver: line };
      if (
        await transferStep('requestGb', 'receiver', transfer, {
          line,
          from: other,
          gb,
        })
      ) {
        made.request.push(transfer);
      }
    },
    async accept({ pick, gb }) {
      const request = lately(made.request, pick, 4);
      if (
        await transferStep('answerGbRequest', 'giver', request, {
          answer: 'accept',
          gb,
        })
      ) {
        made.given.push(request);
      }
    },
    decline: ({ pick }) =>
      transferStep('answerGbRequest', 'giver', lately(made.request, pick, 4), {
        answer: 'decline',
      }),
    cancel: ({ pick }) =>
      transferStep(
        'cancelGbRequest',
        'receiver',
        lately(made.request, pick, 4),
      ),
    undo: ({ pick }) =>
      transferStep('undoGbSend', 'giver', lately(made.send, pick, 3)),
    giveBack: ({ pick }) =>
      transferStep('returnGbGift', 'receiver', lately(made.given, pick, 8)),
    repeat: ({ pick }) => lately(made.done, pick, 10)?.(),
    limits: ({ line, edit }) =>
      onLine(
        'setGbLimits',
        line,
        { line, ...edit },
        holder => (holder.limits = edit),
      ),
    member: ({ pick, ownSignIn }) => {
      const line = NUMBERS[1 + (pick % 2)];
      return onLine('setLineAccess', line, { line, ownSignIn }, () => {});
    },
    standing: ({ id, line, other, gb, when, timesACycle }) =>
      onLine(
        'setStandingGift',
        line,
        { id, line, to: other, gb, when, timesACycle },
        holder =>
          holder.standingGifts.set(`${when} ${auditor.holder(other).name}`, {
            timesACycle,
            setAtMs: nowMs,
          }),
      ),
    async total({ line, daysAgo, dataMB }) {
      const dayMs = midnight(nowMs) - daysAgo * DAY_MS;
      const report = () =>
        onLine('total', line, { date: dayOf(dayMs), dataMB }, () =>
          auditor.meters.get(line).total({ dayMs, dataMB }, nowMs),
        );
      made.done.push(report);
      await report();
    },
    session({ id, line, endedMsAgo, lastedMs, bytes }) {
      const session = {
        id,
        fromMs: nowMs - endedMsAgo - lastedMs,
        toMs: nowMs - endedMsAgo,
        bytes,
      };
      return onLine('session', line, session, () =>
        auditor.meters.get(line).session(session, nowMs),
      );
    },
    package: ({ id, line, dataMB, validityDays, priceCents }) =>
      onLine(
        'package',
        line,
        { id, name: 'Pack', dataMB, validityDays, priceCents },
        holder => {
          holder.balanceCents -= holder.terms.isPrepaid ? priceCents : 0;
          holder.add(dataMB, nowMs, nowMs + validityDays * DAY_MS);
          ensure(
            !holder.terms.isPrepaid || holder.balanceCents >= 0,
            'a short balance buys nothing',
          );
        },
      ),
    trial: ({ id, line }) =>
      onLine('activateTrial', line, { id, line }, holder => {
        ensure(holder.trialMonthsLeft === null, 'a holder has one trial');
        holder.trialMonthsLeft = 3;
        holder.startTrialMonth(nowMs);
      }),
    topUp({ id, line, pesos, onBill }) {
      const topUp = {
        id,
        amountCents: pesos * 100,
        onBill: onBill && !auditor.holder(line).terms.isPrepaid,
      };
      return onLine('topUp', line, topUp, holder => {
        holder.balanceCents += topUp.amountCents;
        holder.unpaidTopUpsCents += topUp.onBill ? topUp.amountCents : 0;
      });
    },
    renewPlan: ({ id, line }) =>
      onLine('renewPlan', line, { id, line }, holder =>
        ensure(
          holder.isUnpaid && holder.startPlan(nowMs),
          'only an unpaid plan is renewed, from a balance that covers it',
        ),
      ),
    adjust({ id, line, daysAgo, lastsDays = 0, amountCents, dataMB }) {
      const dayMs = midnight(nowMs) - daysAgo * DAY_MS;
      const lastDayMs = dayMs + lastsDays * DAY_MS;
      const record = {
        id,
        number: line,
        date: dayOf(dayMs),
        amountCents,
        dataMB,
        ...(dataMB > 0 && { expires: dayOf(lastDayMs) }),
      };
      return onLine('adjust', line, record, holder =>
        holder.adjust(
          { dayMs, amountCents, dataMB, untilMs: lastDayMs + DAY_MS },
          nowMs,
        ),
      );
    },
    async bill({ line, pick, status }) {
      const holder = lately(auditor.meters.get(line).tenures, pick, 2);
      const [fromMs, service] = lately([...holder.services], pick, 3) ?? [];
      if (service) {
        const bill = {
          uid: holder.terms.uid,
          periodStart: dayOf(fromMs),
          amountCents: service.cents,
          status,
        };
        await onLine('bill', line, bill, () => {
          if (service.state !== 'void' && status !== 'unpaid') {
            service.state = status === 'reversed' ? 'owed' : status;
          }
        });
      }
    },
    async handover({ pick, balanceCents }) {
      const terms = LINES[2 + (pick % 3)];
      await open({
        ...terms,
        account: accounts++,
        balanceCents: terms.isPrepaid ? balanceCents : 0,
      });
      note('handover');
      NUMBERS.forEach(number => touched.add(number));
      for (const request of made.request.slice(-10)) {
        await see(request);
      }
    },
    wait({ ms }) {
      nowMs += ms;
      auditor.passTo(nowMs);
      if (ms > DAY_MS / 24) {
        NUMBERS.forEach(number => touched.add(number));
      }
    },
  };

  async function play({ kind, picks: [a, b, pick], ...fields }, id: string) {
    await PLAYS[kind]({
      ...fields,
      id,
      pick,
      line: NUMBERS[a % NUMBERS.length],
      other: NUMBERS[b % NUMBERS.length],
    });
    // A report moves its line's time on by a millisecond.
    PLAYS.wait({ ms: 5 });
    for (const run of await world.runDue(nowMs)) {
      note(run.when);
      made.given.push(run);
      await see(run);
    }
    for (const number of touched) {
      auditor.check(await world.read(number, nowMs), nowMs);
    }
    touched.clear();
    PLAYS.wait({ ms: 5 });
  }

  for (const terms of LINES) {
    await open(terms);
  }
  PLAYS.wait({ ms: 5 });
  for (const [index, step] of seededSteps(options).entries()) {
    await play(
      step,
      `step-${options.seed}-${String(index).padStart(12, '0')}`,
    ).catch(error => {
      error.message = `Seed ${options.seed}, step ${index} ${JSON.stringify(step)}: ${error.message}`;
      throw error;
    });
  }
  outcomes.renewals = (outcomes.renewals ?? 0) + auditor.renewals;
  return outcomes;
}

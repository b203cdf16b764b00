import { lineAt } from '@domain/line/lineAt';
import type { Line } from '@domain/line/product';
import { NO_USAGE, withUsage } from '@domain/line/usage';
import { withPackage } from '@domain/plan/packages';
import { startTrial } from '@domain/plan/trial';
import type { Transfer } from '@domain/share/transfer';
import { dayOf } from '@domain/time';
import { NOW } from '../lines';
import { Auditor } from './Auditor';
import { seededSteps } from './steps';

/** Where a simulation runs: on the pure rules, or through the handlers. */
export interface World {
  /** Makes a Share GB call as the owner of `line`. */
  call(name: string, line: string, input: any, nowMs: number): Promise<any>;
  edit(line: string, edit: (stored: Line) => Line): Promise<unknown>;
  lines(): Promise<Line[]>;
  /** The giver's and the receiver's. */
  copies(id: string, giver: string, receiver: string): Promise<Transfer[]>;
}

/** Runs mixed steps under an auditor, and gives how often each outcome came up. */
export async function simulate(world: World, options) {
  let nowMs = NOW;
  const linesNow = async () =>
    (await world.lines()).map(line => lineAt(line, nowMs));
  const auditor = new Auditor(await linesNow());
  const numbers = auditor.lines.map(line => line.number);
  const made = { send: [], request: [] };
  const calls = [];
  const outcomes = {};

  const lately = (list, pick, reach) =>
    list.at(-1 - (pick % Math.min(reach, list.length)));

  function callFor({ kind, picks: [a, b, c], gb, edit }, id) {
    // The lower of two picks, so that some lines are much busier than others.
    const line = numbers[Math.min(a % numbers.length, b % numbers.length)];
    const other = numbers[c % numbers.length];
    const on = (transfer, name, role, input = {}) =>
      transfer && {
        ...transfer,
        name,
        line: transfer[role],
        input: { id: transfer.id, ...input },
      };
    const request = lately(made.request, a, 12);
    switch (kind) {
      case 'send':
        return on({ id, giver: line, receiver: other }, 'sendGb', 'giver', {
          line,
          to: other,
          gb,
        });
      case 'request':
        return on(
          { id, giver: other, receiver: line },
          'requestGb',
          'receiver',
          { line, from: other, gb },
        );
      case 'accept':
      case 'decline':
        return on(request, 'answerGbRequest', 'giver', { answer: kind, gb });
      case 'cancel':
        return on(request, 'cancelGbRequest', 'receiver');
      case 'undo':
        return on(lately(made.send, a, 4), 'undoGbSend', 'giver');
      case 'limits':
        return { name: 'setGbLimits', line, input: { line, ...edit } };
      case 'repeat':
        return lately(calls, a, 10);
    }
  }

  const EDITS = {
    use: (line, { mb }) =>
      withUsage(
        line,
        {
          day: dayOf(nowMs),
          totals: { ...NO_USAGE, dataMB: mb },
          peak: NO_USAGE,
        },
        nowMs,
      ),
    package: (line, pack) => withPackage(line, pack, nowMs),
    trial: line => startTrial(line, nowMs).line ?? line,
  };

  async function play(step, id) {
    const call = callFor(step, id);
    if (call) {
      calls.push(call);
      const reply = await world.call(call.name, call.line, call.input, nowMs);
      const copies =
        call.id && (await world.copies(call.id, call.giver, call.receiver));
      auditor.called({ ...call, reply, copies }, await linesNow(), nowMs);
      if (reply.ok) {
        made[step.kind]?.push(call);
      }
      const outcome = reply.reason ?? reply.transfer?.status ?? 'saved';
      outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
    } else if (step.kind in EDITS) {
      const line = numbers[step.picks[0] % numbers.length];
      await world.edit(line, stored =>
        EDITS[step.kind](lineAt(stored, nowMs), step),
      );
      auditor.edited(line, step, await linesNow(), nowMs);
    } else if (step.kind === 'wait') {
      nowMs += step.ms;
      auditor.waited(await linesNow(), nowMs);
    }
  }

  for (const [index, step] of seededSteps(options).entries()) {
    await play(step, `step-${String(index).padStart(12, '0')}`).catch(error => {
      error.message = `Step ${index} ${JSON.stringify(step)}: ${error.message}`;
      throw error;
    });
  }
  return { outcomes, ledger: auditor.ledger };
}

import { NOW } from '../lines';
import { Auditor } from './Auditor';
import { ensureSame } from './ensure';
import { Referee } from './Referee';

/** What the steps of one history share. */
export function stageOf(world, outcomes) {
  const auditor = new Auditor();
  const referee = new Referee(auditor);
  const made = { send: [], request: [], given: [], done: [] };
  const touched = new Set<string>();
  const clock = { nowMs: NOW };

  const note = (outcome: string) =>
    (outcomes[outcome] = (outcomes[outcome] ?? 0) + 1);

  async function open(terms) {
    auditor.open(
      { ...terms, uid: await world.open(terms, clock.nowMs) },
      clock.nowMs,
    );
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
      referee.see(copy, clock.nowMs);
    }
  }

  /** Does something to a line and, if the world took it, the same in the auditor's books. */
  async function onLine(
    name: string,
    number: string,
    input,
    alsoDo: (holder) => unknown,
  ) {
    const reply = await world.call(name, number, input, clock.nowMs);
    note(reply.ok ? name : reply.reason);
    touched.add(number);
    if (reply.ok) {
      alsoDo(auditor.holder(number));
    }
    return reply.ok;
  }

  return { world, auditor, made, touched, clock, note, open, see, onLine };
}

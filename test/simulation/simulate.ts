import { DAY_MS } from '@domain/time';
import { carrierSteps } from './carrierSteps';
import { LINES, NUMBERS } from './cast';
import { purchaseSteps } from './purchaseSteps';
import { sharingSteps } from './sharingSteps';
import { stageOf } from './stage';
import { seededSteps } from './steps';

/**
 * Plays a seeded history on a world (`pureWorld`, or `serverWorld` on the
 * emulator), and after each step checks the lines that it touched.
 */
export async function simulate(world, options, outcomes = {}) {
  const stage = stageOf(world, outcomes);
  const { auditor, made, touched, clock, note, open, see } = stage;
  const PLAYS = {
    ...sharingSteps(stage),
    ...carrierSteps(stage),
    ...purchaseSteps(stage),
    wait({ ms }) {
      clock.nowMs += ms;
      auditor.passTo(clock.nowMs);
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
    for (const run of await world.runDue(clock.nowMs)) {
      note(run.when);
      made.given.push(run);
      await see(run);
    }
    for (const number of touched) {
      auditor.check(await world.read(number, clock.nowMs), clock.nowMs);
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

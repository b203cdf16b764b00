import { differences } from '../../../test/audit';
import { serverWorld } from '../../../test/simulation/serverWorld';
import { simulate } from '../../../test/simulation/simulate';

test('300 mixed steps through the handlers and imports agree with a naive replay, and pass the audit', async () => {
  const outcomes = await simulate(serverWorld(), {
    seed: 39,
    steps: 300,
    longWaits: 70,
  });

  expect(Object.keys(outcomes)).toEqual(
    expect.arrayContaining(
      'done undone accepted returned each_cycle when_low handover total session package topUp adjust bill setLineAccess'.split(
        ' ',
      ),
    ),
  );
  expect(await differences()).toEqual([]);
}, 300_000);

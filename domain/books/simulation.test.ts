import { pureWorld } from '../../test/simulation/pureWorld';
import { simulate } from '../../test/simulation/simulate';

test('100,000 mixed steps agree with a naive replay, to the MB and the centavo', async () => {
  const outcomes = {};
  for (let seed = 1; seed <= 320; seed++) {
    const longWaits = [1, 30, 90, 150][seed % 4];
    await simulate(
      pureWorld(),
      { seed, steps: longWaits === 1 ? 500 : 250, longWaits },
      outcomes,
    );
  }

  const wanted = `done undone accepted declined cancelled returned each_cycle when_low renewals handover
      total session package topUp renewPlan adjust bill activateTrial setLineAccess
      not_enough_data own_limit daily_limit undo_unavailable request_expired not_enough_balance sender_gone`;
  expect(wanted.split(/\s+/).filter(name => !(outcomes[name] >= 10))).toEqual(
    [],
  );
}, 300_000);

import { aLine } from '../../test/lines';
import { simulate, type World } from '../../test/simulation/simulate';
import { lineAt } from '../line/lineAt';
import { accept, dismiss, request } from './request';
import { send, undo } from './send';
import { editSettings } from './settings';
import { transferAt } from './transfer';

function inMemory(initial): World {
  const lines = new Map(initial.map(line => [line.number, line]));
  const copies = new Map();

  function decide(name, line, input, nowMs) {
    const stored = copies.get(input.id)?.[0];
    const transfer = stored && transferAt(stored, nowMs);
    const pair = {
      giver: lineAt(lines.get(stored?.line ?? input.from ?? line), nowMs),
      receiver: lineAt(
        lines.get(stored?.otherNumber ?? input.to ?? line),
        nowMs,
      ),
    };
    switch (input.answer ?? name) {
      case 'sendGb':
        return stored ? { ok: true } : send(pair, input, nowMs);
      case 'requestGb':
        return stored ? { ok: true } : request(pair, input, nowMs);
      case 'accept':
        return accept(pair, transfer, input.gb, nowMs);
      case 'decline':
        return dismiss(pair, transfer, 'declined', nowMs);
      case 'cancelGbRequest':
        return dismiss(pair, transfer, 'cancelled', nowMs);
      case 'undoGbSend':
        return undo(pair, transfer, nowMs);
      case 'setGbLimits':
        return editSettings(pair.giver, input);
    }
  }

  return {
    async call(name, line, input, nowMs) {
      const decision = decide(name, line, input, nowMs);
      const sides = decision.change ? Object.values(decision.change) : [];
      for (const side of decision.line ? [decision] : sides) {
        lines.set(side.line.number, side.line);
      }
      if (decision.change) {
        copies.set(
          input.id,
          sides.map(side => side.transfer),
        );
      }
      return { ...decision, transfer: copies.get(input.id)?.[0] };
    },
    edit: async (line, edit) => lines.set(line, edit(lines.get(line))),
    lines: async () => [...lines.values()],
    copies: async id => copies.get(id),
  };
}

test('100,000 mixed steps on the pure rules break none', async () => {
  const lines = [1, 5, 11, 15, 20, 28, 30, 31].map((anchorDay, n) =>
    aLine(`115555010${n}`, { anchorDay, gb: 40 - 5 * n }),
  );
  const { outcomes, ledger } = await simulate(inMemory(lines), {
    seed: 2027,
    steps: 100_000,
  });

  const common = Object.keys(outcomes).filter(name => outcomes[name] >= 20);
  expect(common).toEqual(
    expect.arrayContaining([
      ...['done', 'undone', 'pending', 'accepted', 'declined', 'cancelled'],
      ...['not_enough_data', 'own_limit', 'daily_limit', 'same_line'],
      ...['too_many_open_requests', 'already_requested', 'already_settled'],
      ...['requests_not_accepted', 'request_expired', 'undo_unavailable'],
    ]),
  );
  expect(ledger.renewals).toBeGreaterThan(50);
  expect(ledger.expiredMB).toBeGreaterThan(0);
});

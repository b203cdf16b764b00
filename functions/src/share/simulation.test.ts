import { transfers } from '@domain/share/collections';
import { lines } from '@domain/line/collections';
import { editLine, seedCustomer } from '../../../test/customers';
import { NOW } from '../../../test/lines';
import { simulate } from '../../../test/simulation/simulate';
import { Tx } from '../core/transact';
import * as handlers from '.';

test('600 mixed steps through the handlers break no rule', async () => {
  const customers = await Promise.all(
    [11, 12, 14, 17].map(anchorDay =>
      seedCustomer({ products: [{ anchorDay }], nowMs: NOW }),
    ),
  );
  const ownerOf = line => customers.find(({ number }) => number === line);

  const { outcomes, ledger } = await simulate(
    {
      call: (name, line, input, nowMs) =>
        handlers[name].invoke(input, ownerOf(line).at(nowMs)),
      edit: editLine,
      lines: () => new Tx().read(...customers.map(c => lines().doc(c.number))),
      copies: (id, giver, receiver) =>
        new Tx().read(
          transfers(ownerOf(giver).uid).copy(id, 'giver'),
          transfers(ownerOf(receiver).uid).copy(id, 'receiver'),
        ),
    },
    { seed: 7, steps: 600, longWaits: 20 },
  );

  expect(Object.keys(outcomes)).toEqual(
    expect.arrayContaining([
      'done',
      'undone',
      'accepted',
      'declined',
      'cancelled',
      'request_expired',
    ]),
  );
  expect(ledger.renewals).toBeGreaterThan(0);
});

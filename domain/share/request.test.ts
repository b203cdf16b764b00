import { aLine, NOW, RULES } from '../../test/lines';
import { accept, dismiss, request } from './request';
import { editSettings } from './settings';

const asker = aLine('1155550101');
const asked = aLine('1155550102', { gb: 3 });
const someone = n => aLine(String(1155560000 + n));

const ask = (receiver, giver, gb = 2) =>
  request(
    { giver, receiver },
    { id: receiver.number + giver.number, gb },
    RULES,
  );
const edit = (line, fields) =>
  editSettings(line, fields, { byMember: false }, RULES);
const linesOf = ({ giver, receiver }) => ({
  giver: giver.line,
  receiver: receiver.line,
});
const answer = (change, gb?) =>
  accept(linesOf(change), change.giver.transfer, gb, RULES);

test('a request reserves nothing, and may ask for more than the other line has', () => {
  const { change } = ask(asker, asked, 100);
  expect(change.giver.line.parts).toEqual(asked.parts);
  expect(answer(change).reason).toBe('not_enough_data');
  expect(answer(change, 3).change.receiver.transfer).toMatchObject({
    status: 'accepted',
    amountGB: 3,
    requestedGB: 100,
    undoUntilMs: null,
    filters: ['requests', 'received'],
  });
});

test('an answer cannot give more than was asked for', () => {
  expect(answer(ask(asker, asked).change, 3).reason).toBe('invalid_input');
});

test('a block looks the same as taking no requests, and stops only that number', () => {
  const blocking = edit(asked, { block: '011 15 5555-0101' }).line;
  const closed = edit(asked, { takesRequests: false }).line;
  expect(ask(asker, blocking)).toEqual({
    ok: false,
    reason: 'requests_not_accepted',
  });
  expect(ask(asker, closed)).toEqual(ask(asker, blocking));
  expect(ask(someone(1), blocking).ok).toBe(true);
  expect(ask(asker, edit(blocking, { unblock: asker.number }).line).ok).toBe(
    true,
  );
});

test('one request can be open to the same number', () => {
  const { giver, receiver } = linesOf(ask(asker, asked).change);
  expect(ask(receiver, giver).reason).toBe('already_requested');
  expect(ask(giver, receiver).ok).toBe(true);
});

test('ten requests a day, cancelled ones included', () => {
  let line = asker;
  for (let n = 0; n < 10; n++) {
    const { change } = ask(line, someone(n));
    line = dismiss(linesOf(change), change.receiver.transfer, 'cancelled', NOW)
      .change.receiver.line;
  }
  expect(ask(line, asked).reason).toBe('daily_limit');
});

test('a line takes 20 open requests', () => {
  let line = asked;
  for (let n = 0; n < 20; n++) {
    line = ask(someone(n), line).change.giver.line;
  }
  expect(ask(asker, line).reason).toBe('recipient_full');
});

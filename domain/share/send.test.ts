import { afterUsing, aLine, at, GB, NOW, RULES } from '../../test/lines';
import { lineAt } from '../line/lineAt';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { parseWholeGB } from './amount';
import { pairAt } from './change';
import { previewGiving } from './gift';
import { headroomOf } from './limits';
import { send, undo } from './send';
import { editSettings } from './settings';

const RENEWAL = at('2027-01-18 00:00');
const ana = aLine('1155550101');
const beto = aLine('1155550102', { gb: 0 });

const holding = (...parts) =>
  aLine(ana.number, {
    parts: parts.map(([kind, remainingMB, expiresAtMs]) => ({
      kind,
      remainingMB,
      expiresAtMs,
    })),
  });
const give = (giver, gb, { to = beto, nowMs = NOW, id = 'a' } = {}) =>
  send(pairAt({ giver, receiver: to }, nowMs), { id, gb }, RULES);
const edit = (line, fields) =>
  editSettings(line, fields, { byMember: false }, RULES);
const takeBack = ({ giver, receiver }, nowMs) =>
  undo(
    pairAt({ giver: giver.line, receiver: receiver.line }, nowMs),
    giver.transfer,
  );

describe('the amount', () => {
  test('2,047 MB left allows 1 GB', () => {
    const giver = holding(['plan', 2047, RENEWAL]);
    expect(give(giver, 2).reason).toBe('not_enough_data');
    expect(give(giver, 1).change.giver.line.parts[0].remainingMB).toBe(1023);
  });

  test.each([
    ['2', 2],
    [' 02 ', 2],
    ['2 GB', 2],
    ['2gigas', 2],
    ['2,0', 2],
    ['1,5', null],
    ['1.000', null],
    ['0', null],
    ['-1', null],
    ['', null],
    ['1e3', null],
  ])('typed as %j is %s', (text, gb) => {
    expect(parseWholeGB(text)).toBe(gb);
  });
});

describe('shared data', () => {
  const expiring = holding(
    ['package', GB, NOW + HOUR_MS],
    ['plan', GB, RENEWAL],
  );
  const extendedTo = at('2027-01-12 13:00');

  test('keeps its expiry, but lasts at least 48 hours, rounded up to the hour', () => {
    expect(give(expiring, 2).change.receiver.transfer.gift).toEqual([
      { dataMB: GB, expiresAtMs: extendedTo },
      { dataMB: GB, expiresAtMs: RENEWAL },
    ]);
  });

  test('gains nothing by being passed back', () => {
    const { giver, receiver } = give(expiring, 1).change;
    const nowMs = NOW + 47 * HOUR_MS;
    const back = give(receiver.line, 1, { to: giver.line, nowMs });
    expect(back.change.receiver.transfer.gift).toEqual([
      { dataMB: GB, expiresAtMs: extendedTo },
    ]);
    expect(
      previewGiving(lineAt(receiver.line, nowMs), 1, RULES).giftExpiresSoon,
    ).toBe(true);
  });
});

describe('undo', () => {
  const sent = give(ana, 2).change;

  test('returns the data as it was, and the send still counts toward the day', () => {
    const { giver, receiver } = takeBack(sent, NOW + 5 * MINUTE_MS - 1).change;
    expect(giver.line).toMatchObject({ parts: ana.parts, cycle: ana.cycle });
    expect(receiver.line).toMatchObject({ parts: [], cycle: beto.cycle });
    expect(headroomOf(giver.line, RULES).sends).toBe(9);
  });

  test('closes after 5 minutes', () => {
    expect(takeBack(sent, NOW + 5 * MINUTE_MS).reason).toBe('undo_unavailable');
  });

  test("closes early at the data's original expiry", () => {
    const { change } = give(holding(['package', GB, NOW + MINUTE_MS]), 1);
    expect(takeBack(change, NOW + MINUTE_MS - 1).ok).toBe(true);
    expect(takeBack(change, NOW + MINUTE_MS).reason).toBe('undo_unavailable');
  });

  test('is refused once 1 MB of the gift is spent', () => {
    const receiver = { line: afterUsing(sent.receiver.line, 1) };
    expect(takeBack({ ...sent, receiver }, NOW).reason).toBe(
      'undo_unavailable',
    );
  });
});

describe('limits', () => {
  test('ten sends a day, counted afresh at midnight in Buenos Aires', () => {
    let giver = ana;
    for (let count = 0; count < 10; count++) {
      giver = give(giver, 1, { id: `send ${count}` }).change.giver.line;
    }
    const midnight = at('2027-01-11 00:00');
    expect(give(giver, 1, { nowMs: midnight - 1 }).reason).toBe('daily_limit');
    expect(give(giver, 1, { nowMs: midnight }).ok).toBe(true);
  });

  test("the owner's reserve is kept", () => {
    const { line } = edit(ana, { reserveGB: 12 });
    expect(give(line, 3).ok).toBe(true);
    expect(give(line, 4).reason).toBe('own_limit');
  });

  test("the owner's cap counts the cycle's sends", () => {
    const { line } = give(edit(ana, { cycleCapGB: 3 }).line, 2).change.giver;
    expect(give(line, 1).ok).toBe(true);
    expect(give(line, 2).reason).toBe('own_limit');
    expect(give(line, 3, { nowMs: RENEWAL }).ok).toBe(true);
  });

  test('a line holds at most 100 gifts', () => {
    const withGifts = count => ({
      ...holding(
        ...[...Array(count).keys()].map(n => ['gift', 1, NOW + DAY_MS + n]),
      ),
      number: beto.number,
      owner: beto.owner,
    });
    expect(give(ana, 1, { to: withGifts(99) }).ok).toBe(true);
    expect(give(ana, 1, { to: withGifts(100) }).reason).toBe('recipient_full');
  });
});

test.each([
  [7, { keptMB: 8 * GB, daysOfDataLeft: 8, runsOut: false }],
  [8, { keptMB: 7 * GB, daysOfDataLeft: 7, runsOut: true }],
])(
  'at 1 GB a day and 8 days from renewal, giving %i of 15 GB previews %j',
  (gb, preview) => {
    const giver = { ...ana, recentMB: { '2027-01-09': GB } };
    expect(previewGiving(giver, gb, RULES)).toMatchObject({
      ...preview,
      daysToRenewal: 8,
    });
  },
);

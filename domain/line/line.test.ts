import { aLine, at, GB, NOW } from '../../test/lines';
import { addDays, DAY_MS } from '../time';
import { partsAt, totalMB } from './allowance';
import { daysOfDataLeft } from './forecast';
import { lineAt, withParts } from './lineAt';
import { metersOf } from './meters';
import { NO_USAGE, withUsage } from './usage';

const RENEWAL = at('2027-01-18 00:00');
const line = aLine('1155550101', { gb: 5 });
const part = (kind, gb, expiresAtMs) => ({
  kind,
  remainingMB: gb * GB,
  expiresAtMs,
});
const report = (day, dataMB, peakMB = 0) => ({
  day,
  totals: { ...NO_USAGE, dataMB },
  peak: { ...NO_USAGE, dataMB: peakMB },
});

describe('the allowance', () => {
  test("is spent soonest expiry first, the line's own before gifts", () => {
    const parts = [part('gift', 1, RENEWAL), part('package', 1, NOW + DAY_MS)];
    const used = withUsage(
      withParts(line, parts, NOW),
      report('2027-01-10', 2 * GB),
      NOW,
    );
    expect(used.parts).toEqual([
      part('plan', 4, RENEWAL),
      part('gift', 1, RENEWAL),
    ]);
  });

  test('merges gifts of one expiry once they can no longer be undone', () => {
    const gifts = ['a', 'b'].map(id => ({
      ...part('gift', 1, RENEWAL),
      undo: { id, untilMs: NOW + 1 },
    }));
    expect(partsAt(gifts, NOW)).toEqual(gifts);
    expect(partsAt(gifts, NOW + 1)).toEqual([part('gift', 2, RENEWAL)]);
  });

  test('renews at midnight in Buenos Aires, keeping gifts that outlive the cycle', () => {
    const gift = part('gift', 1, RENEWAL + DAY_MS);
    const stored = withParts(
      withUsage(line, report('2027-01-10', 4 * GB), NOW),
      [gift],
      NOW,
    );
    expect(totalMB(lineAt(stored, RENEWAL - 1).parts)).toBe(2 * GB);
    expect(lineAt(stored, RENEWAL).parts).toEqual([
      gift,
      part('plan', 5, at('2027-02-18 00:00')),
    ]);
  });

  test('is the same after three missed months as if each day had been written', () => {
    let daily = line;
    for (let days = 1; days <= 95; days++) {
      daily = lineAt(daily, NOW + days * DAY_MS);
    }
    expect(lineAt(line, NOW + 95 * DAY_MS)).toEqual(daily);
    expect(daily.unbilled).toHaveLength(3);
  });
});

describe('usage', () => {
  test.each([
    [
      "only what is above the day's highest total",
      report('2027-01-10', 300, 200),
      100,
      0,
    ],
    ['nothing for a lower total', report('2027-01-10', 100, 200), 0, 0],
    ['nothing for a day of a closed cycle', report('2026-12-17', 300), 0, 0],
    ['the rest as overage', report('2027-01-10', 6 * GB), 5 * GB, GB],
  ])('charges %s', (_, reported, usedMB, overageMB) => {
    const after = withUsage(line, reported, NOW);
    expect(after.cycle).toMatchObject({ usedMB, overageMB });
    expect(totalMB(after.parts)).toBe(5 * GB - usedMB);
  });
});

describe('the forecast', () => {
  const week = (lastDay, mb) => ({
    recentMB: Object.fromEntries(
      [...Array(7).keys()].map(back => [addDays(lastDay, -back), mb]),
    ),
  });

  test.each([
    [week('2027-01-10', 200), 1400, 7],
    [week('2027-01-09', 200), 1400, 7],
    [week('2027-01-10', 200), 1399, 6],
    [week('2027-01-10', 0), 1400, null],
    [week('2026-12-31', 200), 1400, null],
  ])(
    'case %#: what is left over the daily average, rounded down',
    (usage, remainingMB, days) => {
      expect(daysOfDataLeft(usage, remainingMB, NOW)).toBe(days);
    },
  );
});

test.each([
  ['mobile_prepaid', ['data', 'minutes', 'sms']],
  ['landline', ['minutes']],
  ['fibre', ['data']],
])('a %s product measures %j', (type, kinds) => {
  expect(metersOf({ ...line, type }).map(meter => meter.kind)).toEqual(kinds);
});

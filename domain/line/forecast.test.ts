import { aLine, at, GB, NOW } from '../../test/lines';
import { addDays, DAY_MS } from '../time';
import { daysOfDataLeft, forecastOf } from './forecast';

const RENEWAL = at('2027-01-18 00:00');

const daily = (lastDay, mb, days = 7) => ({
  recentMB: Object.fromEntries(
    [...Array(days).keys()].map(back => [addDays(lastDay, -back), mb]),
  ),
});

test.each([
  [daily('2027-01-10', 200), 1400, 7],
  [daily('2027-01-09', 200), 1400, 7],
  [daily('2027-01-09', 200, 2), 1400, 7],
  [daily('2027-01-10', 200), 1399, 6],
  [daily('2027-01-10', 0), 1400, null],
  [daily('2026-12-31', 200), 1400, null],
])(
  'case %#: what is left over the average of the days that have history, rounded down',
  (usage, remainingMB, days) => {
    expect(daysOfDataLeft(usage, remainingMB, NOW)).toBe(days);
  },
);

const forecastWith = (usage, ...parts) =>
  forecastOf(
    aLine('1155550101', {
      ...usage,
      parts: parts.map(([remainingMB, expiresAtMs]) => ({
        kind: 'package',
        remainingMB,
        expiresAtMs,
      })),
    }),
    parts.reduce((sum, [mb]) => sum + mb, 0),
    NOW,
  );

test('says what will expire before it is used, and that the line then runs out', () => {
  const soon = NOW + 2 * DAY_MS;
  expect(
    forecastWith(daily('2027-01-09', 200), [5 * GB, soon], [400, RENEWAL]),
  ).toMatchObject({
    daysOfDataLeft: 27,
    expiresUnused: { dataMB: 5 * GB - 400, expiresAtMs: soon },
    runsOut: true,
  });
});

test('says nothing of expiry when all will be used in time, or there is no pace', () => {
  expect(
    forecastWith(daily('2027-01-09', 200), [1000, RENEWAL]).expiresUnused,
  ).toBeNull();
  expect(forecastWith({}, [1000, RENEWAL])).toMatchObject({
    expiresUnused: null,
    runsOut: false,
  });
});

import { monthlyAverage, monthTotals } from './history';

const month = (name: string, ...dailyMB: number[]) => ({
  number: '1155550101',
  month: name,
  days: Object.fromEntries(
    dailyMB.map((dataMB, index) => [
      `${name}-0${index + 1}`,
      { dataMB, minutes: 2, sms: 1 },
    ]),
  ),
  peaks: { [`${name}-01`]: { dataMB: 9999, minutes: 99, sms: 99 } },
});

const REPORTED = [
  month('2026-09', 7),
  month('2026-11', 100, 200),
  month('2027-01', 0),
  month('2027-03', 40),
];

// Still 31 March in Buenos Aires.
const NOW_MS = Date.parse('2027-04-01T02:59Z');

test('sums six calendar months, and tells no usage from no record', () => {
  expect(monthTotals(REPORTED, 'data', NOW_MS)).toEqual([
    { startsOn: '2026-10-01', total: null },
    { startsOn: '2026-11-01', total: 300 },
    { startsOn: '2026-12-01', total: null },
    { startsOn: '2027-01-01', total: 0 },
    { startsOn: '2027-02-01', total: null },
    { startsOn: '2027-03-01', total: 40 },
  ]);
  expect(monthTotals(REPORTED, 'minutes', NOW_MS)[1].total).toBe(4);
});

test('the average counts only finished months with a record', () => {
  expect(monthlyAverage(monthTotals(REPORTED, 'data', NOW_MS))).toBe(150);
  const justJoined = REPORTED.slice(-1);
  expect(monthlyAverage(monthTotals(justJoined, 'data', NOW_MS))).toBeNull();
});

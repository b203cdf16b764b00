import fc from 'fast-check';
import { addMonths, dayOf, startOfDayMs } from './time';

test("days agree with the time-zone database's for Buenos Aires", () => {
  const zone = new Intl.DateTimeFormat('en-CA', {
    timeZone: 'America/Argentina/Buenos_Aires',
  });
  const instant = fc.integer({
    min: Date.UTC(2020, 0),
    max: Date.UTC(2040, 0),
  });
  fc.assert(
    fc.property(instant, atMs => {
      const day = dayOf(atMs);
      expect(day).toBe(zone.format(atMs));
      expect(zone.format(startOfDayMs(day))).toBe(day);
      expect(zone.format(startOfDayMs(day) - 1)).not.toBe(day);
    }),
    { seed: 1 },
  );
});

test('the 31st falls on the last day of shorter months, and then returns', () => {
  expect(addMonths('2027-01-31', 1, 31)).toBe('2027-02-28');
  expect(addMonths('2027-02-28', 1, 31)).toBe('2027-03-31');
  expect(addMonths('2028-01-31', 1, 31)).toBe('2028-02-29');
});

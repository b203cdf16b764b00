import { asArgument } from '../csv/cells';
import { momentCell } from '../csv/cells';

const read = asArgument(momentCell);

test.each([
  ['2027-03-15', '2027-03-15T03:00Z'],
  ['15/3/2027 22:30', '2027-03-16T01:30Z'],
  ['2027-03-15T09:30:15.250Z', '2027-03-15T09:30:15.250Z'],
  ['2027-03-15T09:30+02:00', '2027-03-15T07:30Z'],
])('--now reads %j', (typed, instant) => {
  expect(read(typed)).toBe(Date.parse(instant));
});

test.each(['tomorrow', '2027-02-30', '2027-03-15T25:00', ''])(
  '--now refuses %j',
  typed => {
    expect(() => read(typed)).toThrow('is not a time');
  },
);

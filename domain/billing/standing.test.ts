import { DAY_MS } from '../time';
import { standingFailures, suspensionOf } from './standing';

const NOW_MS = Date.parse('2030-03-10T12:00:00-03:00');
const LINE = '1155550101';
const LATE = { number: LINE, dueOn: '2030-03-09', status: 'unpaid' };

const payment = (
  status,
  { billId = 'A', dueOn = LATE.dueOn, ...rest } = {},
) => ({
  status,
  target: { kind: 'bill', line: LINE, billId, dates: { dueOn } },
  createdAtMs: NOW_MS,
  changedAtMs: NOW_MS,
  ...rest,
});

test.each([
  ['alone', [payment('failed')], 1],
  ['twice', [payment('failed'), payment('failed')], 1],
  ['and was made again', [payment('created'), payment('failed')], 0],
  [
    "before another bill's",
    [payment('succeeded', { billId: 'B' }), payment('failed')],
    1,
  ],
  ['long ago', [payment('failed', { changedAtMs: NOW_MS - 60 * DAY_MS })], 0],
])('a payment that failed %s', (_, payments, told) => {
  expect(standingFailures(payments, NOW_MS)).toHaveLength(told);
});

test.each([
  ['owed', [LATE], [payment('succeeded')]],
  ['pending', [{ ...LATE, status: 'pending' }], []],
  ['paid', [], [payment('succeeded')]],
  ['none', [], [payment('succeeded', { dueOn: '2030-03-10' })]],
  ['none', [{ ...LATE, number: 'FIBRE' }], []],
])("a suspended line's debt is %s", (debt, openBills, payments) => {
  expect(suspensionOf(LINE, { openBills, payments }, NOW_MS).debt).toBe(debt);
});

import { afterUsing, aLine, at, GB, NOW } from '../../test/lines';
import { checkBalanceSale } from '../plan/packages';
import { withAdjustment } from './adjustment';
import { totalMB } from './allowance';
import { closeLine, handedOverOn } from './closeLine';
import { planStateOf } from './cycle';
import { withTopUp } from './holdings';
import { lineAt } from './lineAt';
import { metersOf } from './meters';
import { newLine } from './newLine';
import { payPlan } from './renewal';
import { reviseLine } from './reviseLine';

const RENEWAL = at('2027-01-18 00:00');
// Cycles from 18 December and 18 January have 31 days.
const plan = {
  name: 'Plan',
  priceCents: 310_000,
  dataMB: 3100,
  minutes: 310,
  sms: 31,
};
const postpaid = aLine('1155550101', { plan });
const prepaid = balanceCents =>
  aLine('1155550101', { type: 'mobile_prepaid', plan, balanceCents });
const terms = { ...postpaid, cycleStart: '2026-12-18' };

const holdings = line => [totalMB(line.parts), line.balanceCents];
const billed = ({ unbilled }) =>
  unbilled.map(one => [one.startsOn, one.renewsOn, one.plan.priceCents]);
const adjusted = (line, fields) =>
  withAdjustment(line, { id: 'a', ...fields }).line;

describe('a prepaid plan', () => {
  test('takes its price from the balance at each renewal, while that lasts', () => {
    expect(holdings(lineAt(prepaid(400_000), RENEWAL))).toEqual([3100, 90_000]);
    const short = lineAt(prepaid(400_000), at('2027-02-18 00:00'));
    expect(holdings(short)).toEqual([0, 90_000]);
    expect(planStateOf(short)).toBe('unpaid');
    expect(metersOf(short).map(meter => meter.limit.total)).toEqual([0, 0, 0]);
  });

  test('with no price renews on any balance', () => {
    const free = aLine('1155550101', {
      type: 'mobile_prepaid',
      plan: { ...plan, priceCents: 0 },
      balanceCents: -5,
    });
    expect(holdings(lineAt(free, RENEWAL))).toEqual([3100, -5]);
  });

  test('paid late costs and gives the share of the days left, once', () => {
    const unpaid = lineAt(prepaid(0), at('2027-02-08 15:00'));
    expect(payPlan(withTopUp(unpaid, 'p', 99_999), 'r').reason).toBe(
      'not_enough_balance',
    );
    const { line } = payPlan(withTopUp(unpaid, 'p', 100_000), 'r');
    expect(holdings(line)).toEqual([1000, 0]);
    expect(metersOf(line).map(meter => meter.limit.total)).toEqual([
      1000, 100, 10,
    ]);
    expect(payPlan(line, 'r2').reason).toBe('plan_not_due');
  });

  test('is neither renewed nor reversed by a late adjustment', () => {
    const late = (cents, amountCents) =>
      adjusted(lineAt(prepaid(cents), RENEWAL), {
        day: '2027-01-17',
        amountCents,
      });
    expect(holdings(late(0, 310_000))).toEqual([0, 310_000]);
    const overdrawn = late(310_000, -100);
    expect(holdings(overdrawn)).toEqual([3100, -100]);
    expect(
      checkBalanceSale(overdrawn, {
        lineTypes: ['mobile_prepaid'],
        priceCents: 1,
      }),
    ).toBe('not_enough_balance');
  });
});

describe('a data adjustment', () => {
  test('that is a credit covers the usage since its date', () => {
    const over = lineAt(afterUsing(postpaid, 4000), at('2027-01-12 10:00'));
    const line = adjusted(over, {
      day: '2027-01-10',
      dataMB: GB,
      expiresAtMs: RENEWAL,
    });
    expect([totalMB(line.parts), line.cycle.overageMB]).toEqual([GB - 900, 0]);
  });

  test.each([undefined, '2027-01-10', '2026-01-01'])(
    'that is a debit, dated %s, takes what there is and is not usage',
    day => {
      const line = adjusted(postpaid, { day, dataMB: -9000 });
      expect(line.books.unwritten.slice(1)).toMatchObject([
        { kind: 'adjustment', dataMB: -3100 },
      ]);
      expect(line).toMatchObject({
        parts: [],
        owedMB: 0,
        cycle: { usedMB: 0, overageMB: 0 },
      });
    },
  );
});

describe('what is billed', () => {
  test('is nothing before a first cycle that is yet to come', () => {
    const waiting = newLine({ ...terms, cycleStart: '2027-03-01' }, NOW);
    expect([
      planStateOf(waiting),
      afterUsing(waiting, GB).cycle.overageMB,
      waiting.parts,
    ]).toEqual(['upcoming', 0, []]);
    expect(holdings(lineAt(waiting, at('2027-03-01 00:00')))).toEqual([
      3100, 0,
    ]);
    expect(billed(lineAt(waiting, at('2027-04-01 00:00')))).toEqual([
      ['2027-03-01', '2027-04-01', 310_000],
    ]);
  });

  test('follows a start that is corrected to the past', () => {
    const line = reviseLine(
      newLine({ ...terms, cycleStart: '2072-12-18' }, NOW),
      terms,
    );
    expect(holdings(line)).toEqual([3100, 0]);
    expect(billed(lineAt(line, RENEWAL))).toEqual([
      ['2026-12-18', '2027-01-18', 310_000],
    ]);
  });

  test('is each day of a handed-over cycle, once', () => {
    const closed = closeLine(withTopUp(postpaid, 'p', 700));
    const next = newLine({ ...terms, owner: { uid: 'next' } }, NOW, closed);
    expect(closed.books.unwritten.at(-1)).toMatchObject({
      kind: 'closing',
      dataMB: -3100,
      balanceCents: -700,
    });
    expect(billed(lineAt(closed, at('2028-01-01 00:00')))).toEqual([
      ['2026-12-18', '2027-01-11', 240_000],
    ]);
    expect(billed(lineAt(next, RENEWAL))).toEqual([
      ['2027-01-11', '2027-01-18', 70_000],
    ]);
    expect([handedOverOn(closed), handedOverOn(next)]).toEqual([
      null,
      '2027-01-10',
    ]);
    expect(
      withAdjustment(next, { id: 'a', day: '2027-01-09', amountCents: 5 })
        .reason,
    ).toBe('before_handover');
  });

  test('is the days so far when a line turns prepaid, and no paid day when it turns postpaid', () => {
    const turned = reviseLine(postpaid, { ...terms, type: 'mobile_prepaid' });
    expect(billed(turned)).toEqual([['2026-12-18', '2027-01-11', 240_000]]);
    expect(billed(lineAt(reviseLine(prepaid(0), terms), RENEWAL))).toEqual([]);
  });
});

import { afterUsing, aLine, at, GB, NOW } from '../../test/lines';
import { DAY_MS } from '../time';
import { totalMB } from './allowance';
import { addData } from './holdings';
import { lineAt, productAt } from './lineAt';
import { metersOf } from './meters';
import { productSchema } from './product';

const RENEWAL = at('2027-01-18 00:00');
const line = aLine('1155550101', { gb: 5 });
const part = (kind, gb, expiresAtMs) => ({
  kind,
  remainingMB: gb * GB,
  expiresAtMs,
});
const given = (to, ...parts) => addData(to, { kind: 'package' }, parts);

describe('the allowance', () => {
  test("is spent soonest expiry first, the line's own before gifts", () => {
    const full = given(
      line,
      part('gift', 1, RENEWAL),
      part('package', 1, NOW + DAY_MS),
    );
    expect(afterUsing(full, 2 * GB).parts).toEqual([
      part('plan', 4, RENEWAL),
      part('gift', 1, RENEWAL),
    ]);
  });

  test('renews at midnight in Buenos Aires, keeping gifts that outlive the cycle', () => {
    const gift = part('gift', 1, RENEWAL + DAY_MS);
    const stored = given(afterUsing(line, 4 * GB), gift);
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

  test("is the same in the owner's copy as on the server, at any later time", () => {
    const stored = afterUsing(
      given(line, part('gift', 2, RENEWAL + DAY_MS)),
      GB,
    );
    for (const days of [0, 8, 9, 40]) {
      const atMs = NOW + days * DAY_MS;
      expect(productAt(productSchema.parse(stored), atMs)).toEqual(
        productSchema.parse(lineAt(stored, atMs)),
      );
    }
  });

  test('never goes back to an earlier time', () => {
    const renewed = lineAt(line, RENEWAL);
    expect(lineAt(renewed, NOW)).toEqual(renewed);
  });
});

test.each([
  ['mobile_prepaid', ['data', 'minutes', 'sms']],
  ['landline', ['minutes']],
  ['fibre', ['data']],
])('a %s product measures %j', (type, kinds) => {
  expect(metersOf({ ...line, type }).map(meter => meter.kind)).toEqual(kinds);
});

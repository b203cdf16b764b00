import fc from 'fast-check';
import { aLine, at, GB, NOW, RULES } from '../../test/lines';
import { pairAt } from '../share/change';
import { send, undo } from '../share/send';
import { sumOf } from '../sum';
import { DAY_MS, dayOf, HOUR_MS, MINUTE_MS } from '../time';
import { BYTES_PER_MB } from '../units';
import { totalMB } from './allowance';
import { closeLine } from './closeLine';
import { addData } from './holdings';
import { lineAt, productAt } from './lineAt';
import { newLine } from './newLine';
import { productSchema } from './product';
import { lineForReports, withUsage } from './usage';

const jan = (time: string) => at(`2027-01-${time}`);

/** One line's story, told in January 2027. It opens on the 10th at 12:30, and renews on the 18th. */
class Story {
  book;
  outcome;
  change;

  constructor(fields) {
    this.book = { line: aLine('1155550101', fields), months: {}, late: [] };
  }

  get line() {
    return this.book.line;
  }

  at(time, edit) {
    this.book.line = edit(
      lineAt(this.line, typeof time === 'string' ? jan(time) : time),
    );
    return this;
  }

  gets(time, kind, gb, until) {
    const part = { kind, remainingMB: gb * GB, expiresAtMs: jan(until) };
    return this.at(time, line => addData(line, { kind: 'package' }, [part]));
  }

  sends(time, gb) {
    return this.at(time, giver => {
      const pair = pairAt(
        { giver, receiver: aLine('1155550102', { gb: 0 }) },
        giver.asOfMs,
      );
      this.change = send(pair, { id: `${time}`, gb }, RULES).change;
      return this.change.giver.line;
    });
  }

  hears(nowMs, report) {
    const line = lineForReports(this.line, nowMs);
    return Object.assign(this, withUsage({ ...this.book, line }, report));
  }

  total(time, day, dataMB) {
    return this.hears(jan(time), { day: `2027-01-${day}`, dataMB });
  }

  session(time, from, to, mb) {
    return this.hears(jan(time), {
      id: 's',
      fromMs: jan(from),
      toMs: jan(to),
      bytes: mb * BYTES_PER_MB,
    });
  }

  entries(kind?) {
    return this.line.books.unwritten.filter(
      entry => !kind || entry.kind === kind,
    );
  }

  get result() {
    const mbOf = kind => sumOf(this.entries(kind), entry => entry.dataMB);
    expect(mbOf(null)).toBe(totalMB(this.line.parts));
    return {
      leftMB: mbOf(null),
      overageMB: mbOf('overage'),
      owedMB: this.line.owedMB,
    };
  }
}

const plan = (gb, fields = {}) => new Story({ gb, ...fields });
const left = (leftMB, overageMB = 0, owedMB = 0) => ({
  leftMB,
  overageMB,
  owedMB,
});

describe('late usage', () => {
  test('is charged to a gift that has expired since', () => {
    const story = plan(8)
      .gets('10 13:00', 'gift', 3, '13 00:00')
      .total('14 02:00', '11', 2 * GB);
    expect(story.result).toEqual(left(8 * GB));
    expect(story.entries().slice(-3)).toMatchObject([
      { kind: 'expiry', dataMB: -3 * GB },
      { kind: 'usage', dataMB: -2 * GB },
      { kind: 'expiry', dataMB: 2 * GB },
    ]);
  });

  test("of a package's last day is charged to the package", () => {
    const story = plan(10)
      .gets('10 13:00', 'package', 5, '12 13:00')
      .total('13 02:00', '12', 5 * GB);
    expect(story.result).toEqual(left(10 * GB));
  });

  test('that was also shared is owed, and the renewal pays it', () => {
    const story = plan(6)
      .sends('17 23:00', 6)
      .total('18 02:00', '17', 6 * GB);
    expect(story.result).toEqual(left(0));
    expect(story.entries('owed')).toMatchObject([
      { dataMB: 6 * GB, debt: 'incurred' },
      { dataMB: -6 * GB, debt: 'settled' },
    ]);
    expect(totalMB(story.change.receiver.line.parts)).toBe(6 * GB);
  });

  test('is never charged to data that came after it', () => {
    const story = plan(1)
      .gets('12 10:00', 'package', 5, '30 00:00')
      .total('13 02:00', '11', 4 * GB);
    expect(story.result).toEqual(left(5 * GB, 3 * GB));
    expect(story.line.cycle).toMatchObject({ usedMB: GB, overageMB: 3 * GB });
  });

  test('gives the same result in any order', () => {
    const story = plan(1).gets('14 00:00', 'package', 1, '30 00:00');
    story.total('16 02:00', '15', GB).total('16 03:00', '13', GB);
    expect(story.result).toEqual(left(0));
  });

  test("of a closed cycle is that cycle's overage, and its minutes do not count in this one", () => {
    const story = plan(1).hears(jan('18 02:00'), {
      day: '2027-01-17',
      dataMB: 2 * GB,
      minutes: 30,
    });
    expect(story.result).toEqual(left(GB, GB));
    expect(story.entries('overage')).toMatchObject([
      { cycleStartsOn: '2026-12-18' },
    ]);
    expect(story.line.cycle).toMatchObject({
      overageMB: 0,
      usedMB: 0,
      usedMinutes: 0,
    });
  });

  test.each([
    [35, GB, []],
    [36, 0, [{ day: '2027-01-11', dataMB: 2 * GB }]],
  ])(
    '%i days old leaves %i MB of overage, and %j for the carrier',
    (days, overageMB, late) => {
      const story = plan(1).hears(jan('11 12:00') + days * DAY_MS, {
        day: '2027-01-11',
        dataMB: 2 * GB,
      });
      expect(story.result).toEqual(left(GB, overageMB));
      expect(story.book.late).toMatchObject(late);
    },
  );

  test('before the first cycle is only history, however old', () => {
    const story = plan(1);
    for (const day of ['2026-12-17', '2026-08-01']) {
      story.hears(NOW, { day, dataMB: 2 * GB });
    }
    expect(story.result).toEqual(left(GB));
    expect(story.book.late).toEqual([]);
    expect(Object.keys(story.book.months)).toHaveLength(2);
  });
});

describe("a day's total", () => {
  test('gives the data back when it is corrected', () => {
    const story = plan(15)
      .total('12 02:00', '11', 15_000)
      .total('12 09:00', '11', 150);
    expect(story.result).toEqual(left(15_210));
    expect(story.outcome).toBe('corrected');
    expect(story.line.cycle.usedMB).toBe(150);
  });

  test('charges only its excess to what came since the last one', () => {
    const story = plan(0)
      .total('11 10:00', '11', 2 * GB)
      .gets('11 12:00', 'gift', 2, '20 00:00');
    expect(story.total('11 13:00', '11', 2 * GB + 1).result).toEqual(
      left(2047, 2 * GB),
    );
    expect(story.total('11 14:00', '11', GB).result).toEqual(left(2 * GB, GB));
  });

  test('and the sessions in it are charged once, whichever comes first', () => {
    const story = plan(1)
      .session('11 10:00', '11 09:00', '11 10:00', 100)
      .total('11 12:00', '11', 300);
    story.session('11 13:00', '11 10:00', '11 11:00', 200);
    expect(story.result).toEqual(left(GB - 300));
    expect(
      story.session('11 13:00', '11 11:00', '11 13:00', 40).result,
    ).toEqual(left(GB - 320));
  });

  test("does not move the morning's overage onto the afternoon's gift", () => {
    const story = plan(0)
      .session('11 10:00', '11 09:00', '11 10:00', GB)
      .gets('11 12:00', 'gift', 1, '20 00:00');
    expect(story.total('12 02:00', '11', GB).result).toEqual(left(GB, GB));
  });
});

describe('owed data', () => {
  test('is each shared MB at most once, and the rest is overage', () => {
    const story = plan(2)
      .sends('13 10:00', 2)
      .total('13 11:00', '11', 2 * GB)
      .total('13 11:00', '12', GB);
    expect(story.result).toEqual(left(0, GB, 2 * GB));
  });

  test('is not what was shared before the usage began', () => {
    expect(
      plan(2).sends('11 10:00', 2).total('13 02:00', '12', GB).result,
    ).toEqual(left(0, GB));
  });

  test("comes out of the next data, in the owner's copy too", () => {
    const story = plan(4)
      .sends('11 23:00', 4)
      .total('12 02:00', '11', 3 * GB);
    const copy = productAt(productSchema.parse(story.line), jan('18 00:00'));
    expect([totalMB(copy.parts), copy.owedMB]).toEqual([GB, 0]);
    expect(story.gets('12 10:00', 'gift', 1, '20 00:00').result).toEqual(
      left(0, 0, 2 * GB),
    );
  });

  test('that the next renewal cannot pay is overage of its own cycle', () => {
    const story = plan(1)
      .gets('11 00:00', 'package', 4, '30 00:00')
      .sends('11 23:00', 5);
    story
      .total('12 02:00', '11', 5 * GB)
      .gets('19 00:00', 'gift', 1, '30 00:00');
    expect(story.result).toEqual(left(GB, 4 * GB));
    expect(story.entries('overage')).toMatchObject([
      { cycleStartsOn: '2026-12-18' },
    ]);
  });

  test('falls on the recipient of a gift that they used before it was undone', () => {
    const { giver, receiver } = plan(5).sends('11 10:00', 1).change;
    const { change } = undo(
      pairAt({ giver: giver.line, receiver: receiver.line }, jan('11 10:04')),
      giver.transfer,
    );
    const story = plan(0).at(NOW, () => change.receiver.line);
    expect(
      story.session('11 10:05', '11 10:01', '11 10:03', 300).result,
    ).toEqual(left(0, 0, 300));
    expect(totalMB(change.giver.line.parts)).toBe(5 * GB);
  });
});

describe('after a handover', () => {
  const handedOver = (story, time) =>
    story.at(time, line =>
      newLine(
        {
          ...line,
          owner: { ...line.owner, uid: 'next' },
          cycleStart: '2026-12-18',
        },
        line.asOfMs,
        closeLine(line),
      ),
    );

  test("late usage and what was owed are the earlier holder's overage", () => {
    const story = handedOver(
      plan(2)
        .sends('11 23:00', 1)
        .total('12 02:00', '11', 2 * GB),
      '13 10:00',
    );
    expect(story.total('13 11:00', '12', GB).result).toEqual(
      left(2 * GB, 2 * GB),
    );
    expect(story.entries().filter(({ uid }) => uid === 'next')).toMatchObject([
      { kind: 'opening' },
    ]);
    expect(story.line).toMatchObject({
      recentMB: {},
      cycle: { usedMB: 0, overageMB: 0 },
    });
  });

  test("that day's total is split by the hours that each had the line", () => {
    const story = handedOver(plan(2), '13 18:00').total('14 02:00', '13', 400);
    expect(story.result).toEqual(left(2 * GB - 100));
    expect(story.total('14 03:00', '13', 250).result).toEqual(left(2 * GB));
    expect(story.total('14 04:00', '13', 250).outcome).toBe('unchanged');
  });
});

test('an unlimited plan has no overage', () => {
  const story = plan(0, { type: 'fibre' }).total('12 02:00', '11', 9000);
  expect(story.result).toEqual(left(0));
  expect(story.line.cycle).toMatchObject({ usedMB: 9000, overageMB: 0 });
});

describe('sessions', () => {
  test('split at a renewal in proportion', () => {
    expect(
      plan(1).session('18 03:00', '17 23:00', '18 03:00', 400).result,
    ).toEqual(left(GB - 300));
  });

  test('add up to the byte across days, and keep the books small', () => {
    const story = plan(1);
    for (let count = 1; count <= 3072; count++) {
      const toMs = NOW + count * 2 * MINUTE_MS;
      story.hears(toMs, {
        id: 's',
        fromMs: toMs - MINUTE_MS,
        toMs,
        bytes: 1024,
      });
    }
    expect(story.result).toEqual(left(GB - 3));
    expect(story.line.books.ledgers[0].reports.length).toBeLessThan(130);
  });

  test('leave the same books in any order, also when there are enough to be joined', () => {
    const sessions = fc
      .sample(fc.nat(40 * BYTES_PER_MB), {
        seed: 1,
        numRuns: 400,
        unbiased: true,
      })
      .map((bytes, n) => {
        const fromMs = jan('11 00:00') + n * HOUR_MS * 0.5;
        return { id: 's', fromMs, toMs: fromMs + HOUR_MS * 0.5, bytes };
      });
    const resultOf = order =>
      order.reduce(
        (story, session) => story.hears(jan('20 00:00'), session),
        plan(4).gets('12 10:10', 'gift', 2, '13 10:10').sends('16 12:10', 2),
      ).result;
    const inOrder = resultOf(sessions);
    expect(inOrder.overageMB).toBeGreaterThan(0);
    for (const order of fc.sample(
      fc.shuffledSubarray(sessions, { minLength: 400 }),
      { seed: 2, numRuns: 3 },
    )) {
      expect(resultOf(order)).toEqual(inOrder);
    }
  });
});

test('a year of daily usage and gifts leaves books no larger than two months do', () => {
  const story = plan(40);
  const sizes = Array.from({ length: 365 }, (_, days) => {
    const nowMs = NOW + (days + 1) * DAY_MS;
    story
      .sends(nowMs, 1)
      .hears(nowMs, { day: dayOf(nowMs - DAY_MS), dataMB: 200 });
    return JSON.stringify(story.line.books.ledgers).length;
  });
  expect(sizes[364]).toBeLessThan(1.1 * sizes[60]);
});

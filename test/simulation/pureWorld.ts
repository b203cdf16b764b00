import { totalCents } from '@domain/billing/bill';
import { withCycleBill } from '@domain/billing/billBook';
import { DEFAULT_SETTINGS } from '@domain/carrier/settings';
import { editAccess } from '@domain/family/lineAccess';
import { decideAdjustment } from '@domain/imports/importedAdjustment';
import { decideImportedBill } from '@domain/imports/importedBill';
import { openedBy } from '@domain/imports/importedProduct';
import { closeLine } from '@domain/line/closeLine';
import { withTopUp } from '@domain/line/holdings';
import { lineAt, nextChangeMs } from '@domain/line/lineAt';
import { isPrepaid } from '@domain/line/product';
import { payPlan } from '@domain/line/renewal';
import { lineForReports, withUsage } from '@domain/line/usage';
import { checkBalanceSale, withPackage } from '@domain/plan/packages';
import { startTrial } from '@domain/plan/trial';
import { refuse, succeed } from '@domain/result';
import { pairAt } from '@domain/share/change';
import { giveBack } from '@domain/share/giveBack';
import { accept, dismiss, request } from '@domain/share/request';
import { send, undo } from '@domain/share/send';
import { editSettings } from '@domain/share/settings';
import {
  setStanding,
  standingFrom,
  withoutStandingGift,
} from '@domain/share/standingGifts';
import {
  dueGiftOf,
  nextRunMs,
  runNameOf,
  runStanding,
} from '@domain/share/standingRuns';
import { transferAt } from '@domain/share/transfer';
import { isBillFor, newsOf, productRecordOf } from './productRecordOf';

const rules = DEFAULT_SETTINGS.sharing;

/** The pure rules, with maps where the handlers have Firestore. */
export function pureWorld() {
  const lines = new Map();
  const journals = new Map();
  const copies = new Map();
  /** By holder and number. */
  const billBooks = new Map();
  let months = {};

  const billBookOf = (uid, number) =>
    billBooks.get(`${uid} ${number}`) ?? {
      uid,
      bills: [],
      waiting: [],
      billedElsewhere: [],
    };
  const saveBills = (uid, number, book) =>
    billBooks.set(`${uid} ${number}`, { ...book, uid });

  function save(line) {
    const { number, type: productType, owner, books } = line;
    journals.set(number, [...(journals.get(number) ?? []), ...books.unwritten]);
    for (const cycle of line.unbilled) {
      const heading = {
        id: `${number}-${cycle.startsOn}`,
        number,
        productType,
      };
      saveBills(
        owner.uid,
        number,
        withCycleBill(billBookOf(owner.uid, number), heading, cycle, {
          isLast: false,
        }),
      );
    }
    lines.set(number, {
      ...line,
      unbilled: [],
      books: { ...books, unwritten: [] },
    });
    return lines.get(number);
  }

  function commit(decision) {
    const sides = Object.values(decision.change ?? {});
    [
      ...sides.map(side => side.line),
      ...Object.values(decision.pair ?? {}),
      decision.line,
    ]
      .filter(Boolean)
      .forEach(save);
    if (decision.change) {
      copies.set(
        sides[0].transfer.id,
        sides.map(side => ({ ...side.transfer, uid: side.line.owner.uid })),
      );
    }
    return decision;
  }

  const pairOf = (giver, receiver, nowMs) =>
    pairAt({ giver: lines.get(giver), receiver: lines.get(receiver) }, nowMs);

  const start = decide => (line, input, nowMs) =>
    copies.has(input.id)
      ? succeed({})
      : decide(
          pairOf(input.from ?? line.number, input.to ?? line.number, nowMs),
          input,
          rules,
        );

  const end = (side, decide) => (line, input, nowMs) => {
    const [given] = copies.get(input.id);
    const copy = copies.get(input.id)[side];
    const pair = pairOf(given.line, given.otherNumber, nowMs);
    const { uid, ...transfer } = transferAt(copy, nowMs);
    return uid === line.owner.uid
      ? decide(
          pair,
          transfer,
          { ...input, giverIsSame: given.uid === pair.giver.owner.uid },
          nowMs,
        )
      : refuse('not_found');
  };

  function report(line, usage, nowMs) {
    const { book } = withUsage(
      { line: lineForReports(lines.get(line.number), nowMs), months, late: [] },
      usage,
    );
    months = book.months;
    return succeed({ line: book.line });
  }

  const CALLS = {
    sendGb: start(send),
    requestGb: start(request),
    answerGbRequest: end(0, (pair, transfer, { answer, gb }, nowMs) =>
      answer === 'accept'
        ? accept(pair, transfer, gb, rules)
        : dismiss(pair, transfer, 'declined', nowMs),
    ),
    cancelGbRequest: end(1, (pair, transfer, _, nowMs) =>
      dismiss(pair, transfer, 'cancelled', nowMs),
    ),
    undoGbSend: end(0, undo),
    returnGbGift: end(1, (pair, transfer, input) =>
      giveBack(pair, transfer, input, rules),
    ),
    setGbLimits: (line, { line: _, ...edit }) =>
      editSettings(line, edit, { byMember: false }, rules),
    setLineAccess: (line, edit, nowMs) =>
      editAccess(line, edit, {
        isSignInMobile: false,
        newUid: `member${nowMs}`,
      }),
    setStandingGift: (line, { to, line: _, ...terms }, nowMs) =>
      setStanding(pairOf(line.number, to, nowMs), terms, rules),
    total: (line, { date, dataMB }, nowMs) =>
      report(line, { day: date, dataMB }, nowMs),
    session: report,
    package(line, item) {
      const pack = { ...item, lineTypes: [line.type] };
      const reason = isPrepaid(line) && checkBalanceSale(line, pack);
      const paidWith = isPrepaid(line) ? 'balance' : 'payment';
      return reason
        ? refuse(reason)
        : succeed({ line: withPackage(line, { id: pack.id, pack, paidWith }) });
    },
    activateTrial: (line, { id }) => startTrial(line, id, DEFAULT_SETTINGS),
    renewPlan: (line, { id }) => payPlan(line, id),
    topUp(line, { id, amountCents, onBill }, atMs) {
      const { number, owner } = line;
      const book = billBookOf(owner.uid, number);
      const charged = onBill
        ? [{ paymentId: id, line: number, amountCents, atMs }]
        : [];
      saveBills(owner.uid, number, {
        ...book,
        waiting: [...book.waiting, ...charged],
      });
      return succeed({ line: withTopUp(line, id, amountCents) });
    },
    adjust(current, record) {
      const { verdict, line } = decideAdjustment(current, record);
      return verdict.reason ? refuse(verdict.reason) : succeed({ line });
    },
    bill({ number, type }, news) {
      const before = billBookOf(news.uid, number);
      const record = newsOf(
        before.bills.find(isBillFor(number, news.periodStart)),
        news,
      );
      saveBills(
        news.uid,
        number,
        decideImportedBill(before, record, type).book ?? before,
      );
      return succeed({});
    },
  };

  function leave(number, nowMs) {
    for (const { id } of lines.get(number).sharing.openRequests) {
      const [copy] = copies.get(id);
      commit(
        dismiss(
          pairOf(copy.line, copy.otherNumber, nowMs),
          copy,
          'cancelled',
          nowMs,
        ),
      );
    }
    for (const gift of lines.get(number).sharing.standingGifts) {
      [gift.line, gift.to].forEach(one =>
        save(withoutStandingGift(lines.get(one), gift)),
      );
    }
    return save(closeLine(lineAt(lines.get(number), nowMs)));
  }

  function runGiftsOf(number, nowMs) {
    const due = dueGiftOf(save(lineAt(lines.get(number), nowMs)));
    if (!due) {
      return [];
    }
    const pair = pairOf(due.line, due.to, nowMs);
    const gift = standingFrom(pair.giver).find(({ id }) => id === due.id);
    const id = runNameOf(pair, gift);
    const { ok } = commit(runStanding(pair, gift, id, rules));
    return [
      ...(ok
        ? [{ id, giver: due.line, receiver: due.to, when: due.when }]
        : []),
      ...runGiftsOf(number, nowMs),
    ];
  }

  return {
    open(terms, nowMs) {
      const owner = { uid: `account${terms.account}`, initials: 'LF' };
      const closed = lines.has(terms.number)
        ? leave(terms.number, nowMs)
        : undefined;
      save(openedBy(productRecordOf(terms), owner, nowMs, closed));
      return owner.uid;
    },
    call(name, number, input, nowMs) {
      const reply = commit(
        CALLS[name](lineAt(lines.get(number), nowMs), input, nowMs),
      );
      return { ...reply, transfer: copies.get(input.id)?.[0] };
    },
    copies: id => copies.get(id) ?? [],
    runDue(nowMs) {
      [...lines.values()]
        .filter(line => nextChangeMs(line) <= nowMs)
        .forEach(line => save(lineAt(line, nowMs)));
      return [...lines.keys()].flatMap(number =>
        (nextRunMs(lines.get(number)) ?? Infinity) <= nowMs
          ? runGiftsOf(number, nowMs)
          : [],
      );
    },
    read(number, nowMs) {
      const debtCents = {};
      for (const { uid, waiting, bills } of billBooks.values()) {
        debtCents[uid] =
          (debtCents[uid] ?? 0) +
          totalCents([
            ...waiting,
            ...bills.filter(bill => bill.status === 'unpaid'),
          ]);
      }
      return {
        line: lineAt(lines.get(number), nowMs),
        journal: journals.get(number),
        debtCents,
      };
    },
  };
}

import { succeed } from '@domain/result';
import * as calls from '@domain/share/calls';
import { checkOwnSide } from '@domain/share/limits';
import { setStanding, standingFrom } from '@domain/share/standingGifts';
import { handle } from '../core/handle';
import { transact } from '../core/transact';
import { putLine, readOwnedLines } from '../line/lineStore';
import { endStandingGifts } from './cutTies';
import { lookUpTyped } from './lookUpLines';

export const setStandingGift = handle(
  calls.setStandingGift,
  ({ line, to, timesACycle, ...terms }, context) =>
    transact(async tx => {
      const found = await lookUpTyped(
        tx,
        { role: 'giver', line, typed: to },
        context,
        (own, other) => checkOwnSide(own, other, tx.settings.sharing),
      );
      if (!found.ok) {
        return found;
      }
      const set = setStanding(
        found.pair,
        { ...terms, timesACycle: timesACycle ?? 1 },
        tx.settings.sharing,
      );
      if (!set.ok) {
        return set;
      }
      Object.values(set.pair).forEach(one => putLine(tx, one));
      return succeed({ standingGift: set.standingGift });
    }),
);

export const endStandingGift = handle(
  calls.endStandingGift,
  ({ id }, { caller }) =>
    transact(async tx => {
      const gifts = (await readOwnedLines(tx, caller.uid)).flatMap(
        standingFrom,
      );
      await endStandingGifts(
        tx,
        gifts.filter(gift => gift.id === id),
      );
      return succeed({});
    }),
);

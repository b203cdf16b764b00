import { initialsOfLine } from '@domain/account/access';
import { succeed } from '@domain/result';
import * as calls from '@domain/share/calls';
import { previewGiving } from '@domain/share/gift';
import { checkAsking, checkGiving } from '@domain/share/limits';
import { request } from '@domain/share/request';
import { send } from '@domain/share/send';
import { handle } from '../core/handle';
import { transact } from '../core/transact';
import { lookUpTyped } from './lookUpLines';

// Each rehearses its call, so that it refuses whatever that would.
const id = 'preview';

export const previewGbSend = handle(
  calls.previewGbSend,
  ({ line, to, gb }, context) =>
    transact(async tx => {
      const found = await lookUpTyped(
        tx,
        { role: 'giver', line, typed: to },
        context,
        (own, other) => checkGiving(own, other, gb, tx.settings.sharing),
      );
      if (!found.ok) {
        return found;
      }
      const { giver, receiver } = found.pair;
      const rehearsal = send(found.pair, { id, gb }, tx.settings.sharing);
      return rehearsal.ok
        ? succeed({
            to: receiver.number,
            initials: initialsOfLine(receiver),
            ...previewGiving(giver, gb, tx.settings.sharing),
          })
        : rehearsal;
    }),
);

export const previewGbRequest = handle(
  calls.previewGbRequest,
  ({ line, from, gb }, context) =>
    transact(async tx => {
      const found = await lookUpTyped(
        tx,
        { role: 'receiver', line, typed: from },
        context,
        (own, other) => checkAsking(own, other, gb, tx.settings.sharing),
      );
      if (!found.ok) {
        return found;
      }
      const { giver } = found.pair;
      const rehearsal = request(found.pair, { id, gb }, tx.settings.sharing);
      return rehearsal.ok
        ? succeed({ from: giver.number, initials: initialsOfLine(giver) })
        : rehearsal;
    }),
);

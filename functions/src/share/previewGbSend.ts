import { initialsOfLine } from '@domain/account/access';
import { parsePhone } from '@domain/identity/phone';
import { succeed } from '@domain/result';
import * as calls from '@domain/share/calls';
import { previewGiving } from '@domain/share/gift';
import { checkGiving } from '@domain/share/limits';
import { moveData } from '@domain/share/moveData';
import { handle } from '../core/handle';
import { transact } from '../core/transact';
import { lookUpLines } from './lookUpLines';

export const previewGbSend = handle(
  calls.previewGbSend,
  ({ line, to, gb }, context) =>
    transact(async tx => {
      const phone = parsePhone(to);
      if (!phone.ok) {
        return phone;
      }
      const found = await lookUpLines(
        tx,
        'giver',
        line,
        phone.number,
        context,
        own => checkGiving(own, phone.number, gb),
      );
      if (!found.ok) {
        return found;
      }
      const { giver, receiver } = found.pair;
      const rehearsal = moveData(found.pair, { id: 'preview', gb });
      if (!rehearsal.ok) {
        return rehearsal;
      }
      return succeed({
        to: receiver.number,
        initials: initialsOfLine(receiver),
        ...previewGiving(giver, gb, giver.asOfMs),
      });
    }),
);

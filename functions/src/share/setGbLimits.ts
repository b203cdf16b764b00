import { lines } from '@domain/line/collections';
import { refuse, succeed } from '@domain/result';
import * as calls from '@domain/share/calls';
import { editSettings } from '@domain/share/settings';
import { handle } from '../core/handle';
import { transact } from '../core/transact';
import { ownLine, putLine } from '../line/lineStore';

export const setGbLimits = handle(
  calls.setGbLimits,
  ({ line: number, ...edit }, context) =>
    transact(async tx => {
      const [stored] = await tx.read(lines().doc(number));
      const line = ownLine(stored, context);
      const edited = line ? editSettings(line, edit) : refuse('not_your_line');
      if (!edited.ok) {
        return edited;
      }
      putLine(tx, edited.line);
      return succeed({});
    }),
);

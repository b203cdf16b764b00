import { refuse, succeed } from '@domain/result';
import * as calls from '@domain/support/calls';
import { caseMessages, cases } from '@domain/support/collections';
import { moveCase, writeInCase } from '@domain/support/supportCase';
import { handle, type Context } from '../core/handle';
import { transact } from '../core/transact';
import { postMessage } from './postMessage';
import { readAsAgent } from './readAsAgent';

const postInCase = (
  { uid, caseId, ...draft }: calls.Draft & { uid: string; caseId: string },
  context: Context,
) =>
  postMessage(
    draft,
    {
      threadDoc: cases(uid).doc(caseId),
      messageDoc: caseMessages(uid, caseId).doc(draft.id),
      write: writeInCase,
    },
    context,
  );

export const replyToCase = handle(calls.replyToCase, (input, context) =>
  postInCase({ ...input, uid: context.caller.uid }, context),
);

export const answerCase = handle(calls.answerCase, postInCase);

export const setCaseStatus = handle(
  calls.setCaseStatus,
  ({ uid, caseId, status }, context) =>
    transact(async tx => {
      const doc = cases(uid).doc(caseId);
      const found = await readAsAgent(tx, context, doc);
      if (!found.ok) {
        return found;
      }
      const [stored] = found.docs;
      const moved = stored
        ? moveCase(stored, status, context.nowMs)
        : refuse('not_found');
      if (!moved.ok) {
        return moved;
      }
      tx.put(doc, { ...moved.thread, agentUid: context.caller.uid });
      return succeed({});
    }),
);

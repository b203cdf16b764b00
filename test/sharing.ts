import { totalMB } from '@domain/line/allowance';
import { transfers } from '@domain/share/collections';
import * as share from '../functions/src/share';
import { newId, readAll, readLine, type Customer } from './customers';
import { GB } from './lines';

type Someone = { number: string };

// Each takes any of the call's own fields, and `atMs` for when it is made.

export const send = (
  from: Customer,
  to: Someone,
  { atMs, ...input }: any = {},
) =>
  share.sendGb.invoke(
    { id: newId(), line: from.number, to: to.number, gb: 1, ...input },
    from.at(atMs),
  );

export const ask = (
  asker: Customer,
  asked: Someone,
  { atMs, ...input }: any = {},
) =>
  share.requestGb.invoke(
    { id: newId(), line: asker.number, from: asked.number, gb: 2, ...input },
    asker.at(atMs),
  );

export const answer = (
  by: Customer,
  { id }: { id: string },
  { atMs, ...input }: any = {},
) =>
  share.answerGbRequest.invoke({ id, answer: 'accept', ...input }, by.at(atMs));

export const cancel = (
  by: Customer,
  { id }: { id: string },
  { atMs }: any = {},
) => share.cancelGbRequest.invoke({ id }, by.at(atMs));

export const undo = (
  by: Customer,
  { id }: { id: string },
  { atMs }: any = {},
) => share.undoGbSend.invoke({ id }, by.at(atMs));

export const heldGB = (...lines: Someone[]) =>
  Promise.all(
    lines.map(
      async ({ number }) => totalMB((await readLine(number)).parts) / GB,
    ),
  );

export const historyOf = ({ uid }: Customer) => readAll(transfers(uid));

/** The statuses of all the copies that these customers hold. */
export const statusesOf = async (...customers: Customer[]) =>
  (await Promise.all(customers.map(historyOf))).flat().map(copy => copy.status);

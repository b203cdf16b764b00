import { lines } from '@domain/line/collections';
import type { StandingGift } from '@domain/line/sharing';
import { transfers } from '@domain/share/collections';
import { openRequestsAs } from '@domain/share/limits';
import { standingTo, withoutStandingGift } from '@domain/share/standingGifts';
import type { Tx } from '../core/transact';
import { putLine } from '../line/lineStore';
import { closeRequest } from './closeRequests';

// Read the line from `tx` again after any of these.

export async function endStandingGifts(tx: Tx, gifts: StandingGift[]) {
  const docsOf = ({ line, to }: StandingGift) => [line, to].map(lines().doc);
  await tx.read(...gifts.flatMap(docsOf));
  for (const gift of gifts) {
    docsOf(gift).forEach(doc =>
      putLine(tx, withoutStandingGift(tx.known(doc)!, gift)),
    );
  }
}

/** Ends a line's open requests and standing gifts, both ways, when it leaves its holder or the account is deleted. */
export async function cutAllTies(tx: Tx, number: string, nowMs: number) {
  const [line] = await tx.read(lines().doc(number));
  if (line) {
    for (const { id, role } of line.sharing.openRequests) {
      await closeRequest(tx, transfers(line.owner.uid).copy(id, role), nowMs);
    }
    await endStandingGifts(tx, line.sharing.standingGifts);
  }
}

/** Declines the request, and ends the standing gifts, of a number that the line has blocked. */
export async function cutTiesWith(
  tx: Tx,
  number: string,
  blocked: string,
  nowMs: number,
) {
  const line = tx.known(lines().doc(number))!;
  for (const { id, role, otherNumber } of openRequestsAs(line, 'giver')) {
    if (otherNumber === blocked) {
      const copy = transfers(line.owner.uid).copy(id, role);
      await closeRequest(tx, copy, nowMs, 'declined');
    }
  }
  await endStandingGifts(
    tx,
    standingTo(line).filter(gift => gift.line === blocked),
  );
}

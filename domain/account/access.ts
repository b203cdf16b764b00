import type { Line, Product } from '../line/product';
import { initialsOf } from '../text';

// An account is known by its holder's uid. A member's uid starts with it, so
// that calls, rules and the app all tell account and role with no read.
const MEMBER_MARK = '_';

export const memberUidOf = (account: string, id: string) =>
  account + MEMBER_MARK + id;

export const accountOf = (uid: string) => uid.split(MEMBER_MARK)[0]!;

export const isMember = (uid: string) => uid.includes(MEMBER_MARK);

/** The line's member, unless it has none now. */
export const memberOf = (line: Pick<Product, 'member'> | undefined) =>
  line?.member?.endedAtMs === null ? line.member : null;

/** The line's latest member, if they were so at that time. */
export const memberAt = ({ member }: Pick<Product, 'member'>, atMs: number) =>
  member && member.sinceMs <= atMs && atMs < (member.endedAtMs ?? Infinity)
    ? member
    : null;

/** Who may see a line, or what happened to it at `atMs`. Each has a copy of their own. */
export function viewersOf(line: Line, atMs = line.asOfMs) {
  const member = memberAt(line, atMs);
  return member ? [line.owner.uid, member.uid] : [line.owner.uid];
}

/** All that other customers learn of who is behind a number. */
export const initialsOfLine = ({ name, owner }: Line) =>
  initialsOf(name ?? '') || owner.initials;

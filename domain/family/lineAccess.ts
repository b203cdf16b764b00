import { memberOf } from '../account/access';
import type { InputOf } from '../contract';
import { isMobile, type Line } from '../line/product';
import { refuse, succeed } from '../result';
import { withoutMembersBlocks } from '../share/settings';
import { tidy } from '../text';
import type { setLineAccess } from './calls';
import { familyPolicy } from './policy';

export function parseLineName(typed: string | null) {
  const name = tidy(typed ?? '');
  return [...name].length > familyPolicy.longestName
    ? refuse('line_name_too_long')
    : succeed({ name: name || null });
}

type AccessEdit = Omit<InputOf<typeof setLineAccess>, 'line'>;

function memberAfter(
  line: Line,
  { ownSignIn, samePerson }: AccessEdit,
  newUid: string,
): Line['member'] {
  const present = memberOf(line);
  if (present && ownSignIn === false) {
    return { ...present, endedAtMs: line.asOfMs };
  }
  if (present || !ownSignIn) {
    return line.member;
  }
  return samePerson && line.member
    ? { ...line.member, endedAtMs: null }
    : { uid: newUid, sinceMs: line.asOfMs, endedAtMs: null };
}

/** Firebase gives a phone number to one user, so a line that gets a holder's codes cannot have a member. */
export function editAccess(
  line: Line,
  edit: AccessEdit,
  { isSignInMobile, newUid }: { isSignInMobile: boolean; newUid: string },
) {
  if (!isMobile(line)) {
    return refuse('not_a_mobile_line');
  }
  if (edit.ownSignIn && isSignInMobile) {
    return refuse('is_sign_in_mobile');
  }
  const named = parseLineName(edit.name === undefined ? line.name : edit.name);
  if (!named.ok) {
    return named;
  }
  const member = memberAfter(line, edit, newUid);
  const handedOn = member?.uid === newUid ? withoutMembersBlocks(line) : line;
  return succeed({ line: { ...handedOn, name: named.name, member } });
}

import type { SharingRules } from '../carrier/settings';
import { presentLedger } from '../line/post';
import { isUnlimited, type Line } from '../line/product';
import { openRequestsAs, type Other } from './limits';
import { sharePolicy } from './policy';

// Whether a line lets another's gift or request in. No reason tells of its data, or of a block.

/** A ledger remembers each gift while late usage can still be charged to it, and must fit one document. */
export const MOST_RECENT_GRANTS = 600;

/** How many times a limit each may fill, so that strangers cannot crowd out those who are closer. */
const ROOM = { stranger: 1, partner: 2, account: 3 };

export const seenFrom = (own: Line, other: Line): Other => ({
  number: other.number,
  isInAccount: own.owner.uid === other.owner.uid,
});

function roomFor(other: Other, isPartner: boolean) {
  return ROOM[
    other.isInAccount ? 'account' : isPartner ? 'partner' : 'stranger'
  ];
}

export const blocks = ({ sharing }: Line, { number }: Pick<Line, 'number'>) =>
  sharing.settings.blocked.includes(number);

/** @param filled The receiver with the gift. */
export function checkGiftFits(
  filled: Line,
  giver: Other,
  { wasAskedFor }: { wasAskedFor: boolean },
  rules: SharingRules,
) {
  // Having sent a gift does not count here, or every stranger's second would.
  const room = roomFor(
    giver,
    wasAskedFor || filled.partners.gaveTo.includes(giver.number),
  );
  const held = filled.parts.filter(part => part.kind === 'gift').length;
  const fits =
    (wasAskedFor || !blocks(filled, giver)) &&
    !isUnlimited(filled, 'dataMB') &&
    held <= room * rules.heldGifts &&
    presentLedger(filled).grants.length <= room * MOST_RECENT_GRANTS;
  return fits ? null : 'recipient_full';
}

export function checkInbox(asked: Line, asker: Other, rules: SharingRules) {
  if (!asked.sharing.settings.takesRequests || blocks(asked, asker)) {
    return 'requests_not_accepted';
  }
  const { gaveTo, gotFrom } = asked.partners;
  const room = roomFor(asker, [...gaveTo, ...gotFrom].includes(asker.number));
  const open = openRequestsAs(asked, 'giver').length;
  return open < room * rules.openIncomingRequests ? null : 'recipient_full';
}

type Partners = keyof Line['partners'];

export const withoutPartner = (
  line: Line,
  list: Partners,
  number: string,
): Line => ({
  ...line,
  partners: {
    ...line.partners,
    [list]: line.partners[list].filter(other => other !== number),
  },
});

export function withPartner(line: Line, list: Partners, number: string): Line {
  const latest = [...new Set([number, ...line.partners[list]])];
  return {
    ...line,
    partners: {
      ...line.partners,
      [list]: latest.slice(0, sharePolicy.partnersKept),
    },
  };
}

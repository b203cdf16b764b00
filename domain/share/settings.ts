import type { SharingRules } from '../carrier/settings';
import type { InputOf } from '../contract';
import { parsePhone } from '../identity/phone';
import { isMobile, type Line } from '../line/product';
import type { Sharing } from '../line/sharing';
import { refuse, succeed } from '../result';
import type { setGbLimits } from './calls';
import { withSharing } from './change';

export type SettingsEdit = Omit<InputOf<typeof setGbLimits>, 'line'>;

type Settings = Sharing['settings'];

export const isHoldersBlock = (settings: Settings, number: string) =>
  settings.blocked.includes(number) &&
  !settings.blockedByMember.includes(number);

const unblocking = (settings: Settings, numbers: string[]): Settings => ({
  ...settings,
  blocked: settings.blocked.filter(one => !numbers.includes(one)),
  blockedByMember: settings.blockedByMember.filter(
    one => !numbers.includes(one),
  ),
});

function blocking(settings: Settings, number: string, byMember: boolean) {
  const { blocked, blockedByMember } = unblocking(settings, [number]);
  const isMembers = byMember && !isHoldersBlock(settings, number);
  return {
    ...settings,
    blocked: [...blocked, number],
    blockedByMember: isMembers ? [...blockedByMember, number] : blockedByMember,
  };
}

/** For a line's next member, who must not see whom the last one blocked. */
export function withoutMembersBlocks(line: Line) {
  const { settings } = line.sharing;
  return withSharing(line, {
    settings: unblocking(settings, settings.blockedByMember),
  });
}

export function editSettings(
  line: Line,
  { block, unblock, ...fields }: SettingsEdit,
  { byMember }: { byMember: boolean },
  rules: SharingRules,
) {
  if (!isMobile(line)) {
    return refuse('not_a_mobile_line');
  }
  let settings = { ...line.sharing.settings, ...fields };
  if (block !== undefined) {
    const phone = parsePhone(block);
    if (!phone.ok) {
      return phone;
    }
    settings = blocking(settings, phone.number, byMember);
    if (settings.blocked.length > rules.blockedNumbers) {
      return refuse('too_many_blocked');
    }
  }
  if (unblock !== undefined) {
    const phone = parsePhone(unblock);
    if (!phone.ok) {
      return phone;
    }
    if (byMember && isHoldersBlock(settings, phone.number)) {
      return refuse('holder_only');
    }
    settings = unblocking(settings, [phone.number]);
  }
  return succeed({ line: withSharing(line, { settings }) });
}

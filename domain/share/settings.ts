import type { InputOf } from '../contract';
import { parsePhone } from '../identity/phone';
import { isMobile, type Line } from '../line/product';
import { refuse, succeed } from '../result';
import type { setGbLimits } from './calls';
import { withSharing } from './change';
import { sharePolicy } from './policy';

export type SettingsEdit = Omit<InputOf<typeof setGbLimits>, 'line'>;

export function editSettings(
  line: Line,
  { block, unblock, ...fields }: SettingsEdit,
) {
  if (!isMobile(line)) {
    return refuse('not_a_mobile_line');
  }
  const blocked = new Set(line.sharing.settings.blocked);
  for (const [typed, action] of [
    [block, 'add'],
    [unblock, 'delete'],
  ] as const) {
    if (typed !== undefined) {
      const phone = parsePhone(typed);
      if (!phone.ok) {
        return phone;
      }
      blocked[action](phone.number);
    }
  }
  if (blocked.size > sharePolicy.blockedNumbers) {
    return refuse('too_many_blocked');
  }
  const settings = {
    ...line.sharing.settings,
    ...fields,
    blocked: [...blocked],
  };
  return succeed({ line: withSharing(line, { settings }) });
}

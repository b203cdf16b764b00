import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { MB_PER_GB } from '@domain/units';
import { formatData } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';

export const formatGB = (gb: number) => formatData(gb * MB_PER_GB);

/** "today 9:41 · asked for 4 GB", leaving out the notes that do not apply. */
export const joinNotes = (...notes: (string | false | null | undefined)[]) =>
  notes.filter(Boolean).join(' · ');

/** "Expires in 31 h", with minutes once they matter. */
export function formatExpiry(expiresAtMs: number, nowMs: number) {
  const minutes = Math.max(1, Math.ceil((expiresAtMs - nowMs) / MINUTE_MS));
  const hours = Math.floor(minutes / 60);
  const left = [
    hours > 0 && `${hours}\u00a0h`,
    hours < 3 && minutes % 60 > 0 && `${minutes % 60}\u00a0min`,
  ];
  return i18n.t('share:expiresIn', { left: left.filter(Boolean).join(' ') });
}

/** "4:59" */
export function formatCountdown(leftMs: number) {
  const seconds = Math.floor(leftMs / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

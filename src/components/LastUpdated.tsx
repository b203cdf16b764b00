import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '@domain/time';
import { useHeld } from '../hooks/useHeld';
import type { Live } from '../hooks/useLive';
import { formatMoment } from '../i18n/format';
import { useBackendAnswers, useOnline } from '../stores/connection';
import { Banner } from './Banner';

const SLOW_MS = 3 * SECOND_MS;

/** Says how old the data on screen is, when offline or when the server is slow. */
export function LastUpdated({
  live,
}: {
  live: Pick<Live<unknown>, 'live' | 'updatedAtMs'>;
}) {
  const { t } = useTranslation();
  const online = useOnline();
  const answers = useBackendAnswers();
  const slow = useHeld(!live.live, SLOW_MS);
  if (live.updatedAtMs === null || (online && answers && !slow)) {
    return null;
  }
  const when = formatMoment(live.updatedAtMs);
  return (
    <Banner
      tone="caution"
      icon={online ? 'refresh-cw' : 'wifi-off'}
      text={t(online ? 'slowSince' : 'offlineSince', { when })}
    />
  );
}

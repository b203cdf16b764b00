import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { StandingGift } from '@domain/line/sharing';
import { standingFrom } from '@domain/share/standingGifts';
import { dayOf } from '@domain/time';
import { useLastChanged } from '../../../hooks/useLastChanged';
import { formatMoment } from '../../../i18n/format';
import { standing } from '../../../i18n/messages/standing';
import { createStored } from '../../../stores/storedState';
import { formatGB, joinNotes } from '../formatShare';
import { useOwnLines } from '../useOwnLines';
import { usePeople } from '../usePeople';

const MOST_REMEMBERED = 100;

const useSeen = createStored(
  'copy',
  'share/stops',
  z.object({ keys: z.array(z.string()) }),
  { keys: [] },
);

export const markStopSeen = (key: string) =>
  useSeen.save(({ keys }) => ({
    keys: [key, ...keys].slice(0, MOST_REMEMBERED),
  }));

const isExplained = (
  reason: string,
): reason is keyof typeof standing.es.stops => reason in standing.es.stops;

/** Gives the function that says why a standing gift's latest run did not happen, if it did not. */
export function useStopText() {
  const { t } = useTranslation('standing');
  return ({ stopped }: StandingGift) =>
    stopped &&
    t(`stops.${isExplained(stopped.reason) ? stopped.reason : 'other'}`);
}

/** The runs that a limit stopped. One that stops again for the same reason in a cycle keeps its key. */
export function useStops() {
  const { t } = useTranslation('standing');
  const { live, lines, noteOf } = useOwnLines();
  const personOf = usePeople();
  const whyOf = useStopText();
  const stops = lines.flatMap(line =>
    standingFrom(line).flatMap(gift =>
      gift.stopped
        ? {
            key: `${gift.id} ${line.cycle.startsOn} ${gift.stopped.reason}`,
            isOfThisCycle: dayOf(gift.stopped.atMs) >= line.cycle.startsOn,
            title: t('notSent', {
              amount: formatGB(gift.gb),
              name: personOf({ otherNumber: gift.to }).label,
            }),
            body: joinNotes(
              whyOf(gift),
              formatMoment(gift.stopped.atMs),
              noteOf(line.number),
            ),
          }
        : [],
    ),
  );
  return useLastChanged(live.data && stops.filter(stop => stop.isOfThisCycle));
}
export type Stop = NonNullable<ReturnType<typeof useStops>>[number];

export function useUnseenStops() {
  const seen = useSeen(({ keys }) => keys);
  return useStops()?.filter(({ key }) => !seen.includes(key)) ?? [];
}

import type { Movement } from '@domain/books/movement';
import { storyOf, type Story } from '@domain/books/story';
import { MB_PER_GB } from '@domain/units';
import {
  formatData,
  formatLastMoment,
  formatMoney,
  formatNumber,
} from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import { movements } from '../../i18n/messages/movements';
import type { Tone } from '../../theme/palettes';
import type { IconName } from '../Icon';

const LOOKS: Record<Story | 'unknown', [IconName, Tone]> = {
  opening: ['flag', 'quiet'],
  renewal: ['refresh-cw', 'good'],
  unpaid: ['alert-triangle', 'caution'],
  expiry: ['clock', 'quiet'],
  expiredLess: ['clock', 'quiet'],
  expiredMore: ['clock', 'quiet'],
  usage: ['bar-chart-2', 'brand'],
  correction: ['edit-3', 'good'],
  gift_sent: ['arrow-up-right', 'brand'],
  gift_received: ['arrow-down-left', 'good'],
  givenBack: ['corner-up-left', 'brand'],
  gotBack: ['corner-down-left', 'good'],
  takenBack: ['rotate-ccw', 'good'],
  withdrawn: ['rotate-ccw', 'brand'],
  package: ['package', 'good'],
  trial: ['zap', 'good'],
  topup: ['plus-circle', 'good'],
  goodwill: ['gift', 'good'],
  balanceCredit: ['plus-circle', 'good'],
  balanceDebit: ['minus-circle', 'brand'],
  dataCredit: ['plus-circle', 'good'],
  dataDebit: ['minus-circle', 'brand'],
  debitLapsed: ['slash', 'quiet'],
  overage: ['trending-up', 'caution'],
  overageLess: ['trending-down', 'quiet'],
  owed: ['alert-circle', 'caution'],
  owedLess: ['trending-down', 'quiet'],
  repaid: ['check-circle', 'brand'],
  repaidLess: ['rotate-ccw', 'good'],
  closing: ['power', 'quiet'],
  unknown: ['help-circle', 'quiet'],
};

const isExplained = (story: string): story is keyof typeof movements.es.why =>
  story in movements.es.why;

/** Finer than `formatData`, so that the rows add up. */
function formatMoved(mb: number) {
  const hundredths = Math.round((mb * 100) / MB_PER_GB);
  const decimals = hundredths % 10 ? 2 : Math.sign(hundredths % 100);
  return mb < MB_PER_GB
    ? formatData(mb)
    : `${formatNumber(hundredths / 100, decimals)}\u00a0GB`;
}

const signed = (amount: number, format: (size: number) => string) =>
  amount === 0 ? [] : [`${amount > 0 ? '+' : '−'}${format(Math.abs(amount))}`];

/** A movement in words. `name` is what to call the other line of a gift. */
export function describeMovement(movement: Movement, name: string) {
  const { dataMB, balanceCents, note, parts = [] } = movement;
  const told = storyOf(movement);
  const story = told in LOOKS ? told : 'unknown';
  const [icon, tone] = LOOKS[story];
  const until =
    dataMB > 0 &&
    parts.length === 1 &&
    i18n.t('movements:until', {
      when: formatLastMoment(parts[0]!.expiresAtMs),
    });
  return {
    icon,
    tone,
    title: i18n.t(`movements:titles.${story}`, { name }),
    amounts: [
      ...signed(dataMB, formatMoved),
      ...signed(balanceCents, formatMoney),
    ],
    notes: [note, until].filter(Boolean).join(' · '),
    why: isExplained(story) ? i18n.t(`movements:why.${story}`, { name }) : '',
  };
}

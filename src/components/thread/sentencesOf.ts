import type { TFunction } from 'i18next';
import type { Answer } from '@domain/assistant/answer';
import { FORECAST_DAYS } from '@domain/line/forecast';
import type { Meter } from '@domain/line/meters';
import {
  formatData,
  formatDay,
  formatMoney,
  formatNumber,
} from '../../i18n/format';

type Translate = TFunction<'assistant'>;

function meterSentence({ kind, used, limit }: Meter, t: Translate) {
  const format = kind === 'data' ? formatData : formatNumber;
  const values = { name: t(`meters.${kind}`), used: format(used) };
  return limit
    ? t('answers.meter', { ...values, left: format(limit.remaining) })
    : t('answers.unlimited', values);
}

function forecastSentences(
  answer: Answer & { kind: 'forecast' },
  t: Translate,
) {
  const { remainingMB, days, runsOutFirst } = answer;
  const values = {
    left: formatData(remainingMB),
    day: formatDay(answer.renewsOn),
    window: FORECAST_DAYS,
  };
  if (remainingMB === 0) {
    return [t('answers.noData'), t('answers.renews', values)];
  }
  if (days === null) {
    return [t('answers.noEstimate', values)];
  }
  const span =
    days === 0
      ? t('span.hours')
      : t(days === 1 ? 'span.oneDay' : 'span.days', {
          days: formatNumber(days),
        });
  return [
    t('answers.lasts', { ...values, span }),
    t(runsOutFirst ? 'answers.runsOut' : 'answers.enough', values),
  ];
}

/** An answer in words, one paragraph an entry. */
export function sentencesOf(answer: Answer, t: Translate): string[] {
  switch (answer.kind) {
    case 'usage':
      return [
        ...answer.meters.map(meter => meterSentence(meter, t)),
        t('answers.renews', { day: formatDay(answer.renewsOn) }),
      ];
    case 'forecast':
      return forecastSentences(answer, t);
    case 'balance':
      return [
        t('answers.balance', { amount: formatMoney(answer.balanceCents) }),
      ];
    case 'bill': {
      const values = {
        bills: answer.count,
        amount: formatMoney(answer.amountCents),
        day: formatDay(answer.first.dueOn),
      };
      const many = answer.count > 1 ? 'bills' : 'bill';
      const state = answer.first.overdue ? 'overdue' : 'due';
      return [t(`answers.${many}.${state}`, values)];
    }
    default:
      return [t(`answers.${answer.kind}`)];
  }
}

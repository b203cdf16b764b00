import type { TFunction } from 'i18next';
import type { Answer } from '@domain/assistant/answer';
import type { Days } from '@domain/assistant/question';
import { FORECAST_DAYS } from '@domain/line/forecast';
import type { Meter } from '@domain/line/meters';
import { daysBetween } from '@domain/time';
import {
  formatData,
  formatDay,
  formatMoment,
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

const overdueSentence = (
  { overdueCents }: { overdueCents?: number },
  t: Translate,
) =>
  overdueCents
    ? [t('answers.overdue', { amount: formatMoney(overdueCents) })]
    : [];

const daysText = ({ from, to }: Days, t: Translate) =>
  t(from === to ? 'days.one' : 'days.range', {
    from: formatDay(from),
    to: formatDay(to),
  });

function usedSentences(
  { days, used, reportedDays }: Answer & { kind: 'usedIn' },
  t: Translate,
) {
  const period = { days: daysText(days, t), count: reportedDays };
  if (reportedDays === 0) {
    return [t('answers.notReported', period)];
  }
  const isPartial = reportedDays <= daysBetween(days.from, days.to);
  return [
    t('answers.usedIn', period),
    ...used.map(
      ({ kind, used: amount }) =>
        `${t(`meters.${kind}`)}: ${(kind === 'data' ? formatData : formatNumber)(amount)}.`,
    ),
    ...(isPartial ? [t('answers.partly', period)] : []),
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
        ...overdueSentence(answer, t),
      ];
    case 'suspended':
      return [
        t('answers.suspended'),
        ...overdueSentence(answer, t),
        t(answer.overdueCents > 0 ? 'answers.payToRestore' : 'answers.newCase'),
      ];
    case 'outOfData':
      return [
        answer.remainingMB > 0
          ? t('answers.stillLeft', { left: formatData(answer.remainingMB) })
          : t('answers.noData'),
        t('answers.waysOut'),
      ];
    case 'usedIn':
      return usedSentences(answer, t);
    case 'plan':
      return [
        t('answers.plan', { name: answer.name }),
        ...(answer.dataMB
          ? [t('answers.planData', { amount: formatData(answer.dataMB) })]
          : []),
        ...(answer.priceCents
          ? [t('answers.planPrice', { amount: formatMoney(answer.priceCents) })]
          : []),
        t('answers.renews', { day: formatDay(answer.renewsOn) }),
      ];
    case 'paid': {
      const { days, lastAtMs, amountCents } = answer;
      return [
        t(
          `answers.paid.${days ? 'within' : 'latest'}.${lastAtMs ? 'some' : 'none'}`,
          {
            days: days && daysText(days, t),
            amount: formatMoney(amountCents),
            when: lastAtMs && formatMoment(lastAtMs),
          },
        ),
        t('answers.paid.elsewhere'),
      ];
    }
    case 'nextBill':
      return [
        t('answers.nextBill', {
          amount: formatMoney(answer.amountCents),
          day: formatDay(answer.closesOn),
        }),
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

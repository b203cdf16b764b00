import { useTranslation } from 'react-i18next';
import { totalMB } from '@domain/line/allowance';
import { forecastOf } from '@domain/line/forecast';
import { isUnlimited, type Product } from '@domain/line/product';
import { Banner } from '../../components/Banner';
import { formatData, formatLastMoment } from '../../i18n/format';

/** How long the data lasts at the line's pace, and what would expire first. */
export function Forecast({ product }: { product: Product }) {
  const { t } = useTranslation('plan');
  const remainingMB = totalMB(product.parts);
  if (remainingMB === 0 || isUnlimited(product, 'dataMB')) {
    return null;
  }
  const { daysOfDataLeft, daysOfHistory, expiresUnused, runsOut } = forecastOf(
    product,
    remainingMB,
    product.asOfMs,
  );
  if (daysOfDataLeft === null) {
    return <Banner tone="quiet" text={t('forecast.unknown')} />;
  }
  const sentences = [
    t('forecast.lasts', {
      count: daysOfDataLeft,
      pace: t('forecast.pace', { count: daysOfHistory }),
    }),
    expiresUnused &&
      t('forecast.expires', {
        amount: formatData(expiresUnused.dataMB),
        when: formatLastMoment(expiresUnused.expiresAtMs),
      }),
    t(runsOut ? 'forecast.runsOut' : 'forecast.enough'),
  ];
  return (
    <Banner
      tone={runsOut ? 'caution' : 'good'}
      text={sentences.filter(Boolean).join(' ')}
    />
  );
}

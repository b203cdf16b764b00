import { useTranslation } from 'react-i18next';
import { totalMB } from '@domain/line/allowance';
import type { Product } from '@domain/line/product';
import { previewGiving, type GivingPreview } from '@domain/share/gift';
import { Banner } from '../../components/Banner';
import { Bar } from '../../components/Bar';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatData, formatLine } from '../../i18n/format';
import { GiftFacts } from './GiftFacts';
import { useSharing } from './useSharing';

function Forecast({ preview }: { preview: GivingPreview }) {
  const { t } = useTranslation('share');
  const { keptMB, daysOfDataLeft: count, daysToRenewal, runsOut } = preview;
  const pace =
    count === null ? t('forecast.unknown') : t('forecast.lasts', { count });
  return (
    <Banner
      tone={runsOut ? 'caution' : count === null ? 'brand' : 'good'}
      text={[
        keptMB === 0 ? t('forecast.nothing') : pace,
        t('forecast.renews', { count: daysToRenewal }),
      ].join(' ')}
    />
  );
}

/** What giving `gb` would mean. It follows the line, so it cannot go stale. */
export function GivingCards({ line, gb }: { line: Product; gb: number }) {
  const { t } = useTranslation('share');
  const preview = previewGiving(line, gb, useSharing().rules);
  const heldMB = totalMB(line.parts);
  const kept = formatData(preview.keptMB);
  const keptShare = preview.keptMB / (heldMB || 1);
  return (
    <>
      <Card>
        <Fact label={t('ownLine.giver')} value={formatLine(line)} />
        <GiftFacts gift={preview.gift} role="giver" />
        <Fact label={t('review.cost')} value={t('review.free')} />
        <Fact
          label={t('limits.sendsLeft')}
          value={String(preview.sendsLeftToday)}
        />
        {preview.giftExpiresSoon && (
          <Banner tone="caution" text={t('review.expiresSoon')} />
        )}
      </Card>
      <Card>
        <Row accessible wrap justify="space-between">
          <Text variant="title">{t('review.youKeep')}</Text>
          <Text variant="title">{kept}</Text>
        </Row>
        <Bar
          share={keptShare}
          fadedShare={1 - keptShare}
          spokenValue={t('review.keptOf', { kept, held: formatData(heldMB) })}
        />
        <Forecast preview={preview} />
      </Card>
    </>
  );
}

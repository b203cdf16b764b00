import { useTranslation } from 'react-i18next';
import { formatPhone } from '@domain/identity/phone';
import { Awaiting } from '../../components/Awaiting';
import { Card } from '../../components/Card';
import { CardRow } from '../../components/CardRow';
import { EmptyState } from '../../components/EmptyState';
import { NeedsConnection } from '../../components/NeedsConnection';
import { Screen } from '../../components/Screen';
import { formatLine } from '../../i18n/format';
import { go } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/params';
import { StandingGiftCard } from '../share/standing/StandingGiftCard';
import { useStandingGifts } from '../share/standing/useStandingGifts';
import { useOwnLines } from '../share/useOwnLines';
import { LineName } from './LineName';
import { OwnSignIn } from './OwnSignIn';

/** All that a holder decides about one line. */
export function FamilyLineScreen({ route }: ScreenProps<'FamilyLine'>) {
  const { t } = useTranslation(['family', 'share', 'movements', 'common']);
  const { live, lineOf } = useOwnLines();
  const line = lineOf(route.params.line);
  const gifts = useStandingGifts().filter(({ to }) => to === line?.number);
  if (!line) {
    return (
      <Screen title={t('title')}>
        {live.data ? (
          <EmptyState icon="search" title={t('common:reasons.not_your_line')} />
        ) : (
          <Awaiting live={live} />
        )}
      </Screen>
    );
  }
  const { number } = line;
  return (
    <Screen title={formatLine(line)}>
      <NeedsConnection />
      <Card title={formatPhone(number)}>
        <LineName key={number} line={line} />
        <OwnSignIn line={line} />
      </Card>
      {gifts.map(gift => (
        <StandingGiftCard key={`${gift.line} ${gift.id}`} gift={gift} />
      ))}
      <Card compact>
        <CardRow
          icon="calendar"
          title={t('addStanding')}
          subtitle={t('addStandingHint')}
          onPress={() => go('StandingGift', { to: number })}
        />
        <CardRow
          icon="sliders"
          title={t('share:limits.title')}
          subtitle={t('limitsHint')}
          onPress={() => go('ShareLimits', { line: number })}
        />
        <CardRow
          icon="list"
          title={t('movements:title')}
          onPress={() => go('Movements', { line: number })}
        />
      </Card>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { standingFrom } from '@domain/share/standingGifts';
import { Card } from '../../../components/Card';
import { Toggle } from '../../../components/Toggle';
import { useIsHolder } from '../../../hooks/useAccount';
import { formatDay } from '../../../i18n/format';
import { monthlyTo } from '../standing/useStandingGifts';
import { useSharing } from '../useSharing';

interface Props {
  line: Product;
  to: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function RepeatOffer({ line, to, ...toggle }: Props) {
  const { t } = useTranslation('standing');
  const { rules } = useSharing();
  const hasRoom = standingFrom(line).length < rules.standingGifts;
  return (
    useIsHolder() &&
    hasRoom &&
    !monthlyTo(line, to) && (
      <Card compact>
        <Toggle
          {...toggle}
          label={t('repeat')}
          hint={t('about.each_cycle', { day: formatDay(line.cycle.renewsOn) })}
        />
      </Card>
    )
  );
}

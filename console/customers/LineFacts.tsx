import { useTranslation } from 'react-i18next';
import { memberOf } from '@domain/account/access';
import { totalMB } from '@domain/line/allowance';
import { isMobile, isUnlimited, type Product } from '@domain/line/product';
import { Badge } from '../../src/components/Badge';
import { Card } from '../../src/components/Card';
import { Fact } from '../../src/components/Fact';
import { Row, Stack } from '../../src/components/Stack';
import { productName } from '../../src/components/thread/caseLooks';
import { formatData, formatDay, formatMoney } from '../../src/i18n/format';

export function LineFacts({ line }: { line: Product }) {
  const { t } = useTranslation('desk');
  const { plan, cycle, owedMB, sharing } = line;
  const marks = [
    line.status === 'suspended' && (['suspended', 'bad'] as const),
    sharing.barred && (['barred', 'bad'] as const),
    memberOf(line) && (['member', 'brand'] as const),
  ].filter(mark => !!mark);
  return (
    <Card compact>
      {marks.length > 0 && (
        <Row wrap gap="sm">
          {marks.map(([name, tone]) => (
            <Badge key={name} tone={tone} label={t(`marks.${name}`)} />
          ))}
        </Row>
      )}
      <Stack gap="none">
        <Fact
          label={productName(line)}
          value={t('line.plan', {
            name: plan.name,
            day: formatDay(cycle.renewsOn),
          })}
        />
        <Fact
          label={t('line.left')}
          value={
            isUnlimited(line, 'dataMB')
              ? t('line.unlimited')
              : formatData(totalMB(line.parts))
          }
        />
        {owedMB > 0 && (
          <Fact label={t('line.owed')} value={formatData(owedMB)} />
        )}
        {cycle.overageMB > 0 && (
          <Fact label={t('line.overage')} value={formatData(cycle.overageMB)} />
        )}
        {isMobile(line) && (
          <Fact
            label={t('line.balance')}
            value={formatMoney(line.balanceCents)}
          />
        )}
      </Stack>
    </Card>
  );
}

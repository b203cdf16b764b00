import { useTranslation } from 'react-i18next';
import { formatPhone } from '@domain/identity/phone';
import type { SupportCase } from '@domain/support/supportCase';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Fact } from '../Fact';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { formatMoment, formatReference } from '../../i18n/format';
import type { Reader } from './Bubble';
import { productName, statusBadge } from './caseLooks';
import { CasePhoto } from './CasePhoto';

interface Props {
  supportCase: SupportCase;
  reader: Reader;
}

export function CaseSummary({ supportCase: item, reader }: Props) {
  const { t } = useTranslation('support');
  return (
    <Card>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="title" role="heading">
          {t(`categories.${item.category}`)}
        </Text>
        <Badge {...statusBadge(item.status, reader)} />
      </Row>
      <Text selectable>{item.description}</Text>
      {item.hasPhoto && <CasePhoto uid={item.uid} id={item.id} />}
      <Stack gap="none">
        <Fact label={t('reference')} value={item.reference} />
        <Fact label={t('form.product')} value={productName(item.product)} />
        {item.transfer && (
          <Fact
            label={t('transfer.label', {
              reference: formatReference(item.transfer.id),
            })}
            value={t(`transfer.${item.transfer.role}`, {
              gb: item.transfer.amountGB,
              number: formatPhone(item.transfer.otherNumber),
              when: formatMoment(item.transfer.createdAtMs),
            })}
          />
        )}
        <Fact label={t('opened')} value={formatMoment(item.createdAtMs)} />
      </Stack>
    </Card>
  );
}

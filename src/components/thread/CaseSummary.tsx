import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { casePhotos } from '@domain/support/collections';
import type { SupportCase } from '@domain/support/supportCase';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Fact } from '../Fact';
import { Sheet } from '../Sheet';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useLiveDoc } from '../../hooks/useLive';
import { formatMoment } from '../../i18n/format';
import type { Reader } from './Bubble';
import { productName, statusBadge } from './caseLooks';
import { Photo } from './Photo';

function CasePhoto({ uid, id }: Pick<SupportCase, 'uid' | 'id'>) {
  const { t } = useTranslation(['support', 'common']);
  const [enlarged, setEnlarged] = useState(false);
  const uri = useLiveDoc(casePhotos(uid, id).doc(id)).data?.uri;
  return (
    <>
      <Touchable
        aria-label={t('photo.enlarge')}
        onPress={() => setEnlarged(true)}
      >
        <Photo uri={uri} />
      </Touchable>
      {enlarged && (
        <Sheet
          title={t('photo.attached')}
          closeLabel={t('common:close')}
          onClose={() => setEnlarged(false)}
        >
          <Photo large uri={uri} />
        </Sheet>
      )}
    </>
  );
}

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
        <Fact label={t('opened')} value={formatMoment(item.createdAtMs)} />
      </Stack>
    </Card>
  );
}

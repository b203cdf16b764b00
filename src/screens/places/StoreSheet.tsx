import { useTranslation } from 'react-i18next';
import type { Store } from '@domain/places/collections';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Circle } from '../../components/Circle';
import { Sheet } from '../../components/Sheet';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useDirections } from './useDirections';

interface Props {
  store: Store;
  onClose(): void;
}

export function StoreSheet({ store, onClose }: Props) {
  const { t } = useTranslation(['places', 'common']);
  const directions = useDirections();
  return (
    <Sheet title={store.name} closeLabel={t('common:close')} onClose={onClose}>
      {store.address !== '' && <Text color="quiet">{store.address}</Text>}
      <Row accessible>
        <Circle icon="clock" />
        <Stack fill gap="none">
          <Text variant="caption" color="quiet">
            {t('stores.hours')}
          </Text>
          <Text>{store.hours}</Text>
        </Stack>
      </Row>
      {store.sample && <Banner tone="caution" text={t('stores.oneSample')} />}
      {directions.reason && <Banner tone="bad" text={t('stores.noMapsApp')} />}
      <Button
        icon="navigation"
        label={t('stores.directions')}
        onPress={() => directions.run(store)}
      />
    </Sheet>
  );
}

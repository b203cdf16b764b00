import { useTranslation } from 'react-i18next';
import { devices, deviceSchema } from '@domain/prospect/collections';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { Circle } from '../../components/Circle';
import { EmptyState } from '../../components/EmptyState';
import { LastUpdated } from '../../components/LastUpdated';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLinkedDoc } from '../../hooks/useLinkedDoc';
import { formatMoney } from '../../i18n/format';
import { go } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/params';
import { DeviceSpecs } from './DeviceSpecs';
import { useDevices } from './useDevices';

/** From the list when it is there, so that it shows at once and offline. Null if there is none. */
function useDevice(id: string | undefined) {
  const list = useDevices();
  const listed = list.data?.find(device => device.id === id);
  const single = useLinkedDoc(
    listed ? null : devices(),
    deviceSchema.shape.id,
    id,
  );
  return listed
    ? { live: list, device: listed }
    : { live: single, device: single.data };
}

export function DeviceDetailScreen({ route }: ScreenProps<'DeviceDetail'>) {
  const { t } = useTranslation('prospect');
  const { live, device } = useDevice(route.params?.id);
  return (
    <Screen
      title={t('devices.one')}
      footer={
        device && (
          <Button label={t('devices.findStore')} onPress={() => go('Stores')} />
        )
      }
    >
      <LastUpdated live={live} />
      {device === undefined && <Awaiting live={live} />}
      {device === null && (
        <EmptyState
          icon="smartphone"
          title={t('devices.gone')}
          hint={t('devices.goneHint')}
        />
      )}
      {device && (
        <>
          <Stack align="center" gap="sm">
            <Circle icon="smartphone" size={96} />
            <Text variant="heading" align="center">
              {device.model}
            </Text>
            <Text variant="title" color="brand">
              {formatMoney(device.priceCents)}
            </Text>
          </Stack>
          <DeviceSpecs specs={device.specs} />
        </>
      )}
    </Screen>
  );
}

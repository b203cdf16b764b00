import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { LiveList } from '../../components/LiveList';
import { Screen } from '../../components/Screen';
import { formatMoney } from '../../i18n/format';
import { go } from '../../navigation/go';
import { useDevices } from './useDevices';

export function DevicesScreen() {
  const { t } = useTranslation('prospect');
  return (
    <Screen title={t('devices.title')} scroll={false}>
      <LiveList
        live={useDevices()}
        keyOf={device => device.id}
        renderItem={({ id, model, specs, priceCents }) => (
          <ListCard
            icon="smartphone"
            title={model}
            subtitle={[specs.screen, specs.storage].filter(Boolean).join(' · ')}
            value={formatMoney(priceCents)}
            onPress={() => go('DeviceDetail', { id })}
          />
        )}
        empty={
          <EmptyState
            icon="smartphone"
            title={t('devices.empty')}
            hint={t('devices.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

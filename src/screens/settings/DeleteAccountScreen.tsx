import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { NeedsConnection } from '../../components/NeedsConnection';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { brand } from '../../config/brand';
import { useAction } from '../../hooks/useAction';
import { useOnline } from '../../stores/connection';
import { deleteAccount } from '../../stores/deleteAccount';

function Point({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} color="quiet" />
      <Text variant="small">{text}</Text>
    </Row>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const { run, busy, reason } = useAction(deleteAccount);
  const help = brand.helpNumbers.fromAnywhere;

  function confirm() {
    setAsking(false);
    run();
  }

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <>
          <NeedsConnection />
          {online && reason && (
            <Banner tone="bad" text={t(`reasons.${reason}`)} />
          )}
          <Button
            variant="danger"
            label={t('deletion.request')}
            busy={busy}
            disabled={!online}
            onPress={() => setAsking(true)}
          />
        </>
      }
    >
      <Banner tone="caution" text={t('deletion.serviceGoesOn', { help })} />
      <Card title={t('deletion.goes.title')}>
        <Point icon="log-out" text={t('deletion.goes.signIn')} />
        <Point icon="users" text={t('deletion.goes.data')} />
        <Point icon="repeat" text={t('deletion.goes.sharing')} />
      </Card>
      <Card title={t('deletion.stays.title')}>
        <Point icon="smartphone" text={t('deletion.stays.lines')} />
        <Point icon="file-text" text={t('deletion.stays.records')} />
      </Card>
      <Text variant="small" color="quiet">
        {t('deletion.freshStart')}
      </Text>
      {asking && (
        <Sheet title={t('deletion.ask')} onClose={() => setAsking(false)}>
          <Text color="quiet">{t('deletion.final')}</Text>
          <Button
            variant="danger"
            label={t('deletion.confirm')}
            onPress={confirm}
          />
        </Sheet>
      )}
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signOutEverywhere } from '@domain/account/calls';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { NeedsConnection } from '../../components/NeedsConnection';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showDone } from '../../components/Toasts';
import { brand } from '../../config/brand';
import { useCall } from '../../hooks/useAction';
import { useOnline } from '../../stores/connection';
import { expireSession } from '../../stores/session';

export function SignOutEverywhere() {
  const { t } = useTranslation('settings');
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const { run, busy, reason } = useCall(signOutEverywhere);

  async function confirm() {
    if ((await run({}))?.ok) {
      await expireSession();
      showDone(t('everywhere.done'));
    }
  }

  return (
    <>
      <ListCard
        icon="shield"
        title={t('everywhere.title')}
        subtitle={t('everywhere.hint')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet title={t('everywhere.ask')} onClose={() => setAsking(false)}>
          <Text color="quiet">
            {t('everywhere.explain', { help: brand.helpNumbers.fromAnywhere })}
          </Text>
          <NeedsConnection />
          {online && reason && (
            <Banner tone="bad" text={t(`reasons.${reason}`)} />
          )}
          <Button
            variant="danger"
            label={t('everywhere.confirm')}
            busy={busy}
            disabled={!online}
            onPress={confirm}
          />
        </Sheet>
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { activateTrial } from '@domain/plan/calls';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { NeedsConnection } from '../../components/NeedsConnection';
import { useCallOnce } from '../../hooks/useAction';
import { useOnline } from '../../stores/connection';

export function ActivateTrial({ line }: { line: string }) {
  const { t } = useTranslation(['plan', 'common']);
  const online = useOnline();
  const { run, busy, reason, unsure } = useCallOnce(activateTrial);
  return (
    <>
      {reason && <Banner tone="bad" text={t(`reasons.${reason}`)} />}
      {unsure && <Banner tone="caution" text={t('common:pending.unsure')} />}
      <NeedsConnection />
      <Button
        label={t('trial.activate')}
        busy={busy}
        disabled={!online}
        onPress={() => run({ line })}
      />
    </>
  );
}

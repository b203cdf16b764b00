import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Standstill } from '../../components/Standstill';
import { brand } from '../../config/brand';
import { expireSession, useUid } from '../../stores/session';

export function CrashScreen({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation('crash');
  const uid = useUid();
  return (
    <Standstill
      icon="alert-triangle"
      tone="caution"
      title={t('title')}
      hint={t('hint', { help: brand.helpNumbers.fromAnywhere })}
    >
      <Button label={t('restart')} onPress={onRestart} />
      {!!uid && (
        <Button
          variant="link"
          label={t('signInAgain')}
          // Drops the stored copy, which may be the cause, and keeps unsent work.
          onPress={expireSession}
        />
      )}
    </Standstill>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useContactOutbox } from '../../stores/contacts/contactOutbox';
import { signOut } from '../../stores/session';

/** Asks first only if signing out would lose something. */
export function SignOutButton() {
  const { t } = useTranslation('settings');
  const count = useContactOutbox(({ edits }) => edits.length);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="log-out"
        label={t('signOut.label')}
        onPress={count > 0 ? () => setAsking(true) : signOut}
      />
      {asking && (
        <Sheet title={t('signOut.ask')} onClose={() => setAsking(false)}>
          <Text color="quiet" aria-live="polite">
            {count > 0 ? t('signOut.unsent', { count }) : t('signOut.allSent')}
          </Text>
          <Button
            variant={count > 0 ? 'danger' : 'primary'}
            label={t(count > 0 ? 'signOut.anyway' : 'signOut.label')}
            onPress={signOut}
          />
        </Sheet>
      )}
    </>
  );
}

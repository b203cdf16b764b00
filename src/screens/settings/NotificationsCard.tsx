import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Toggle } from '../../components/Toggle';
import { announce, askToNotify } from '../../hooks/useNotices';
import { targetOf } from '../../navigation/go';
import { usePreferences } from '../../stores/preferences';

export function NotificationsCard() {
  const { t } = useTranslation('settings');
  const enabled = usePreferences(preferences => preferences.notifications);
  const [blocked, setBlocked] = useState(false);
  const askPermission = async () => setBlocked(!(await askToNotify()));

  function turn(notifications: boolean) {
    usePreferences.save({ notifications });
    if (notifications) {
      askPermission();
    }
  }

  async function sendTest() {
    await askPermission();
    announce({
      id: 'test',
      title: t('notifications.testTitle'),
      body: t('notifications.testBody'),
      target: targetOf('Settings'),
    });
  }

  return (
    <Card compact>
      <Toggle
        label={t('notifications.label')}
        hint={t('notifications.hint')}
        value={enabled}
        onChange={turn}
      />
      {enabled && blocked && (
        <>
          <Banner tone="caution" text={t('notifications.blocked')} />
          <Button
            variant="link"
            label={t('notifications.allow')}
            onPress={() => Linking.openSettings()}
          />
        </>
      )}
      {enabled && (
        <Button
          variant="link"
          icon="bell"
          label={t('notifications.test')}
          onPress={sendTest}
        />
      )}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { initialsOf } from '@domain/text';
import { LanguageChips, ThemeChips } from '../../components/AppearanceChips';
import { Card } from '../../components/Card';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsHolder, useUser } from '../../hooks/useAccount';
import { go } from '../../navigation/go';
import { NotificationsCard } from './NotificationsCard';
import { SignOutButton } from './SignOutButton';
import { SignOutEverywhere } from './SignOutEverywhere';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common', 'family']);
  const user = useUser().data;
  const isHolder = useIsHolder();
  return (
    <Screen title={t('title')}>
      {user && (
        <ListCard
          initials={initialsOf(user.name)}
          title={user.name}
          subtitle={
            'dni' in user
              ? t('dni', { dni: user.dni })
              : t('family:memberOf', { holder: user.holderName })
          }
        />
      )}
      <Card compact>
        <Text variant="strong" role="heading">
          {t('common:language')}
        </Text>
        <LanguageChips />
        <Text variant="strong" role="heading">
          {t('common:theme')}
        </Text>
        <ThemeChips />
      </Card>
      <NotificationsCard />
      <ListCard
        icon="lock"
        title={t('password')}
        subtitle={t('passwordHint')}
        onPress={() => go('SetPassword')}
      />
      <SignOutEverywhere />
      {isHolder && (
        <ListCard
          icon="trash-2"
          tone="bad"
          title={t('deletion.title')}
          subtitle={t('deletion.hint')}
          onPress={() => go('DeleteAccount')}
        />
      )}
      <SignOutButton />
    </Screen>
  );
}

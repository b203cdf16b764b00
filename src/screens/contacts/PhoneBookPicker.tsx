import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Linking,
  ScrollView,
  StyleSheet,
} from 'react-native';
import type { Person } from '@domain/contacts/contact';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { PhoneBookList } from './PhoneBookList';
import { usePhoneBook } from './usePhoneBook';

/** Picks one number from the phone's own contacts, or says why it cannot. */
export function PhoneBookPicker({ onPick }: { onPick(person: Person): void }) {
  const { t } = useTranslation(['contacts', 'common']);
  const { brand } = useColors();
  const { reply, retry } = usePhoneBook();

  if (reply?.ok) {
    return <PhoneBookList entries={reply.entries} onPick={onPick} />;
  }
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.inset}>
      {reply ? (
        <EmptyState
          icon={reply.reason === 'permission_refused' ? 'lock' : 'smartphone'}
          tone="caution"
          title={t(`phoneBook.${reply.reason}.title`)}
          hint={t(`phoneBook.${reply.reason}.hint`)}
        >
          {reply.reason === 'permission_refused' && (
            <Button
              variant="secondary"
              label={t('phoneBook.openSettings')}
              onPress={() => Linking.openSettings()}
            />
          )}
          {reply.reason === 'unreadable' && (
            <Button
              variant="secondary"
              label={t('common:retry')}
              onPress={retry}
            />
          )}
        </EmptyState>
      ) : (
        <ActivityIndicator
          aria-label={t('common:loading')}
          size="large"
          color={brand}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ inset: { padding: space.xl } });

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { useContacts } from '../../hooks/useContacts';
import { go } from '../../navigation/go';
import { CloudContactList } from './CloudContactList';
import { ContactSheet } from './ContactSheet';
import { hasPhoneBook } from './usePhoneBook';

export function ContactsScreen() {
  const { t } = useTranslation('contacts');
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = useContacts().contacts.find(({ id }) => id === openId);

  return (
    <Screen
      title={t('title')}
      scroll={false}
      action={
        <RoundButton
          icon="plus"
          label={t('add')}
          onPress={() => go('EditContact')}
        />
      }
      footer={
        hasPhoneBook && (
          <Button
            variant="secondary"
            icon="smartphone"
            label={t('phoneBook.add')}
            onPress={() => go('ImportContact')}
          />
        )
      }
    >
      <CloudContactList
        onPick={({ id }) => {
          Keyboard.dismiss();
          setOpenId(id);
        }}
      />
      {opened && (
        <ContactSheet contact={opened} onClose={() => setOpenId(null)} />
      )}
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useContacts } from '../../hooks/useContacts';
import type { ScreenProps } from '../../navigation/params';
import { useLeave } from '../../navigation/useLeave';
import {
  retryContactSync,
  useContactSync,
} from '../../stores/contacts/receiveContacts';
import { ContactForm } from './ContactForm';

function SavedContact({ id }: { id: string }) {
  const { t } = useTranslation('contacts');
  const leave = useLeave();
  const failed = useContactSync(sync => sync.failed);
  const { contacts, isWhole } = useContacts();
  const current = contacts.find(contact => contact.id === id);
  // The form keeps what is being typed, even if another device deletes the contact.
  const [opened, setOpened] = useState(current);
  if (current && !opened) {
    setOpened(current);
  }

  return opened ? (
    <ContactForm savedId={id} person={opened} />
  ) : (
    <Screen title={t('form.editTitle')}>
      {isWhole ? (
        <EmptyState icon="user-x" tone="quiet" title={t('form.gone')}>
          <Button
            variant="secondary"
            label={t('form.seeAll')}
            onPress={() => leave.replace('Contacts')}
          />
        </EmptyState>
      ) : (
        <Awaiting live={{ failed, retry: retryContactSync }} />
      )}
    </Screen>
  );
}

export function EditContactScreen({ route }: ScreenProps<'EditContact'>) {
  const { id, name, phone } = route.params ?? {};
  return id ? (
    <SavedContact key={id} id={id} />
  ) : (
    <ContactForm person={{ name: name ?? '', phone: phone ?? '' }} />
  );
}

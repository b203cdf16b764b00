import { useTranslation } from 'react-i18next';
import type { Contact } from '@domain/contacts/contact';
import { formatPhone } from '@domain/identity/phone';
import { isMobile } from '@domain/line/product';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useProducts } from '../../hooks/useAccount';
import { go } from '../../navigation/go';
import { shareWith } from './shareWith';

interface Props {
  contact: Contact;
  onClose(): void;
}

/** What can be done with one contact. */
export function ContactSheet({ contact, onClose }: Props) {
  const { t } = useTranslation(['contacts', 'common']);
  const canShare = useProducts().data?.some(isMobile);
  const closeAnd = (act: () => void) => () => {
    onClose();
    act();
  };

  return (
    <Sheet
      title={contact.name}
      closeLabel={t('common:close')}
      onClose={onClose}
    >
      <Text color="quiet" selectable>
        {formatPhone(contact.phone)}
      </Text>
      {canShare && (
        <>
          <Button
            icon="arrow-up-right"
            label={t('sendGb')}
            onPress={closeAnd(() => shareWith(contact, 'send'))}
          />
          <Button
            variant="secondary"
            icon="arrow-down-left"
            label={t('requestGb')}
            onPress={closeAnd(() => shareWith(contact, 'request'))}
          />
        </>
      )}
      <Button
        variant="secondary"
        icon="edit-2"
        label={t('editOrDelete')}
        onPress={closeAnd(() => go('EditContact', { id: contact.id }))}
      />
    </Sheet>
  );
}

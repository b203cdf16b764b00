import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contact } from '@domain/contacts/contact';
import { createIndexer, search } from '@domain/contacts/search';
import { formatPhone } from '@domain/identity/phone';
import { initialsOf } from '@domain/text';
import { Awaiting } from '../../components/Awaiting';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { ListCard } from '../../components/ListCard';
import { SearchBox } from '../../components/SearchBox';
import { Text } from '../../components/Text';
import { useContacts } from '../../hooks/useContacts';
import { formatNumber } from '../../i18n/format';
import { go } from '../../navigation/go';
import { useOnline } from '../../stores/connection';
import {
  retryContactSync,
  useContactSync,
} from '../../stores/contacts/receiveContacts';
import { NoMatches } from './NoMatches';

const indexContacts = createIndexer((contact: Contact) => [contact.phone]);

function NoContacts({ isWhole }: { isWhole: boolean }) {
  const { t } = useTranslation('contacts');
  const failed = useContactSync(sync => sync.failed);
  return isWhole ? (
    <EmptyState icon="users" title={t('none')} hint={t('noneHint')}>
      <Button
        icon="plus"
        label={t('addFirst')}
        onPress={() => go('EditContact')}
      />
    </EmptyState>
  ) : (
    <Awaiting live={{ failed, retry: retryContactSync }} />
  );
}

export function CloudContactList({
  onPick,
}: {
  onPick(contact: Contact): void;
}) {
  const { t } = useTranslation('contacts');
  const online = useOnline();
  const { contacts, isWhole, unsentIds } = useContacts();
  const [query, setQuery] = useState('');
  const index = useMemo(() => indexContacts(contacts), [contacts]);
  const found = useMemo(() => search(index, query), [index, query]);
  const count = found.length;
  const hasAny = contacts.length > 0;

  return (
    <>
      {hasAny && (
        <SearchBox
          label={t('search.label')}
          query={query}
          onChange={setQuery}
        />
      )}
      <List
        // Each search starts at the top of its results.
        key={query}
        items={found}
        keyOf={contact => contact.id}
        header={
          <>
            {!online && (isWhole || hasAny) && (
              <Banner tone="caution" icon="wifi-off" text={t('offline')} />
            )}
            {count > 0 && (
              <Text variant="label" color="quiet" aria-live="polite">
                {t('count', { count, amount: formatNumber(count) })}
              </Text>
            )}
          </>
        }
        empty={hasAny ? <NoMatches /> : <NoContacts isWhole={isWhole} />}
        renderItem={contact => (
          <ListCard
            initials={initialsOf(contact.name)}
            title={contact.name}
            subtitle={formatPhone(contact.phone)}
            badge={
              unsentIds.has(contact.id)
                ? { label: t('unsent'), tone: 'caution' }
                : undefined
            }
            onPress={() => onPick(contact)}
          />
        )}
      />
    </>
  );
}

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Person } from '@domain/contacts/contact';
import { createIndexer, search } from '@domain/contacts/search';
import { formatPhone } from '@domain/identity/phone';
import { initialsOf } from '@domain/text';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { ListCard } from '../../components/ListCard';
import { SearchBox } from '../../components/SearchBox';
import { Sheet } from '../../components/Sheet';
import { NoMatches } from './NoMatches';
import { distinctPhones, type PhoneBookEntry } from './usePhoneBook';

const indexEntries = createIndexer(({ phones }: PhoneBookEntry) =>
  phones.map(({ number }) => number),
);

interface Props {
  entries: readonly PhoneBookEntry[];
  onPick(person: Person): void;
}

export function PhoneBookList({ entries, onPick }: Props) {
  const { t } = useTranslation('contacts');
  const [query, setQuery] = useState('');
  const [undecided, setUndecided] = useState<PhoneBookEntry | null>(null);
  const index = useMemo(() => indexEntries(entries), [entries]);
  const found = useMemo(() => search(index, query), [index, query]);

  function pick(entry: PhoneBookEntry) {
    const [only, another] = distinctPhones(entry);
    Keyboard.dismiss();
    if (only && !another) {
      onPick({ name: entry.name, phone: only.phone });
    } else {
      setUndecided(entry);
    }
  }

  return (
    <>
      {entries.length > 0 && (
        <SearchBox
          label={t('search.label')}
          query={query}
          onChange={setQuery}
        />
      )}
      <List
        key={query}
        items={found}
        keyOf={entry => entry.id}
        empty={
          entries.length > 0 ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="smartphone"
              title={t('phoneBook.none')}
              hint={t('phoneBook.noneHint')}
            />
          )
        }
        renderItem={entry => (
          <ListCard
            initials={initialsOf(entry.name)}
            title={entry.name}
            subtitle={distinctPhones(entry)
              .map(({ phone }) => formatPhone(phone))
              .join(' · ')}
            onPress={() => pick(entry)}
          />
        )}
      />
      {undecided && (
        <Sheet
          title={t('phoneBook.whichNumber', { name: undecided.name })}
          onClose={() => setUndecided(null)}
        >
          {distinctPhones(undecided).map(({ label, phone }) => (
            <ListCard
              key={phone}
              icon="phone"
              title={formatPhone(phone)}
              subtitle={label || undefined}
              onPress={() => {
                setUndecided(null);
                onPick({ name: undecided.name, phone });
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

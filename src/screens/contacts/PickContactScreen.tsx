import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '@domain/contacts/contact';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { go } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/params';
import { CloudContactList } from './CloudContactList';
import { PhoneBookPicker } from './PhoneBookPicker';
import { shareWith } from './shareWith';
import { hasPhoneBook } from './usePhoneBook';

const SOURCES = ['cloud', 'phone'] as const;

export function PickContactScreen({ route }: ScreenProps<'PickContact'>) {
  const { t } = useTranslation('contacts');
  const [source, setSource] = useState<(typeof SOURCES)[number]>('cloud');
  const mode = route.params?.mode === 'request' ? 'request' : 'send';
  const pick = (person: Person) => shareWith(person, mode);

  return (
    <Screen
      title={t(`pick.${mode}`)}
      scroll={false}
      action={
        <RoundButton
          icon="plus"
          label={t('add')}
          onPress={() => go('EditContact')}
        />
      }
    >
      {hasPhoneBook && (
        <Tabs
          label={t('pick.source')}
          value={source}
          onChange={value => setSource(value)}
          options={SOURCES.map(value => ({ value, label: t(`pick.${value}`) }))}
        />
      )}
      {source === 'cloud' ? (
        <CloudContactList onPick={pick} />
      ) : (
        <PhoneBookPicker onPick={pick} />
      )}
    </Screen>
  );
}

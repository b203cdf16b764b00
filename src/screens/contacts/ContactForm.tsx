import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import type { Person } from '@domain/contacts/contact';
import { contactsPolicy } from '@domain/contacts/policy';
import { initialsOf } from '@domain/text';
import { Banner } from '../../components/Banner';
import { bindField } from '../../components/bindField';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Circle } from '../../components/Circle';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Field } from '../../components/Field';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatNumber } from '../../i18n/format';
import { useContactForm } from './useContactForm';

interface Props {
  person: Person;
  /** Absent for a new contact. */
  savedId?: string;
}

export function ContactForm({ person, savedId }: Props) {
  const { t } = useTranslation('contacts');
  const { form, hasUnsavedText, busy, reason, twin, remove } = useContactForm(
    person,
    savedId,
  );
  const [askingToDelete, setAskingToDelete] = useState(false);
  const phoneInput = useRef<TextInput>(null);
  const most = formatNumber(contactsPolicy.mostContacts);

  return (
    <Screen
      title={t(savedId ? 'form.editTitle' : 'form.newTitle')}
      action={
        !!savedId && (
          <RoundButton
            icon="trash-2"
            tone="bad"
            label={t('form.delete')}
            onPress={() => {
              Keyboard.dismiss();
              setAskingToDelete(true);
            }}
          />
        )
      }
      footer={
        <>
          {reason && (
            <Banner tone="bad" text={t(`reasons.${reason}`, { most })} />
          )}
          <Button
            label={t('form.save')}
            busy={busy}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Stack align="center">
        <Circle initials={initialsOf(form.values.name)} size={64} />
      </Stack>
      <Card>
        <Field
          label={t('form.name')}
          {...bindField(form, 'name')}
          autoFocus={!person.name}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => phoneInput.current?.focus()}
        />
        <Field
          ref={phoneInput}
          label={t('form.phone')}
          hint={
            twin ? t('form.twin', { name: twin.name }) : t('form.phoneHint')
          }
          {...bindField(form, 'phone')}
          autoComplete="off"
          inputMode="tel"
          onSubmitEditing={form.submitForm}
        />
      </Card>
      <DiscardGuard when={hasUnsavedText} />
      {askingToDelete && (
        <Sheet
          title={t('form.deleteTitle', { name: person.name })}
          onClose={() => setAskingToDelete(false)}
        >
          <Text color="quiet">{t('form.deleteHint')}</Text>
          <Button
            variant="danger"
            label={t('form.confirmDelete')}
            onPress={() => {
              setAskingToDelete(false);
              remove();
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
}

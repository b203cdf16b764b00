import { useFormik } from 'formik';
import { nanoid } from 'nanoid';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  parseContactName,
  parseContactPhone,
  PERSON_FIELDS,
  type Person,
} from '@domain/contacts/contact';
import { contactsPolicy } from '@domain/contacts/policy';
import { formatPhone } from '@domain/identity/phone';
import { showDone } from '../../components/Toasts';
import { useAction } from '../../hooks/useAction';
import { useClearOnEdit } from '../../hooks/useClearOnEdit';
import { useContacts } from '../../hooks/useContacts';
import { useLeave } from '../../navigation/useLeave';
import { deleteContact, saveContact } from '../../stores/contacts/contactBook';

type Write = () => ReturnType<typeof saveContact>;

export function useContactForm(person: Person, savedId?: string) {
  const { t } = useTranslation('contacts');
  const { contacts } = useContacts();
  const { back } = useLeave();
  const [id] = useState(() => savedId ?? nanoid());
  const [finished, setFinished] = useState(false);
  const writing = useAction((write: Write) => write());

  // Leaves a render later, when the discard guard has stood down.
  useEffect(() => {
    if (finished) {
      back();
    }
  }, [finished, back]);

  async function commit(write: Write, done: string) {
    if (!finished && (await writing.run(write))?.ok) {
      showDone(done);
      setFinished(true);
    }
  }

  const form = useFormik<Person>({
    initialValues: { name: person.name, phone: formatPhone(person.phone) },
    validate(values) {
      const name = parseContactName(values.name);
      const phone = parseContactPhone(values.phone);
      const most = contactsPolicy.nameLength;
      return {
        ...(!name.ok && { name: t(`reasons.${name.reason}`, { most }) }),
        ...(!phone.ok && { phone: t(`reasons.${phone.reason}`) }),
      };
    },
    async onSubmit(values) {
      const name = parseContactName(values.name);
      const phone = parseContactPhone(values.phone);
      if (!name.ok || !phone.ok) {
        return;
      }
      const edited = { name: name.name, phone: phone.phone };
      // What was left alone must not undo another device's edit.
      const untouched = PERSON_FIELDS.filter(
        field => savedId && edited[field] === person[field],
      );
      if (untouched.length === PERSON_FIELDS.length) {
        setFinished(true);
      } else {
        await commit(() => saveContact(id, edited, untouched), t('form.saved'));
      }
    },
  });
  useClearOnEdit(form, writing);

  const typed = parseContactPhone(form.values.phone);
  return {
    form,
    hasUnsavedText: form.dirty && !finished,
    busy: writing.busy,
    reason: writing.reason,
    /** Another contact with the number that is typed. */
    twin: typed.ok
      ? contacts.find(other => other.phone === typed.phone && other.id !== id)
      : undefined,
    remove: () => commit(() => deleteContact(id), t('form.deleted')),
  };
}

import { useTranslation } from 'react-i18next';
import {
  completeAreaCode,
  formatPhone,
  parsePhone,
} from '@domain/identity/phone';
import type { Product } from '@domain/line/product';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { FieldButton } from '../../../components/FieldButton';
import { useNames } from '../../../hooks/useFamily';
import { go } from '../../../navigation/go';
import type { Draft } from '../draft';
import { QuickPeople } from './QuickPeople';

interface Props {
  kind: Draft['kind'];
  line: Product;
  to: string;
  name: string | undefined;
  error: string | null;
  onChange(person: { to: string; name: string | undefined }): void;
}

/** The other party: a typed number, a contact, a recent person or one of the customer's lines. */
export function PersonField({ kind, line, to, name, error, onChange }: Props) {
  const { t } = useTranslation('share');
  const nameOf = useNames();
  const label = t(`person.${kind}`);
  const phone = parsePhone(to);
  const number = phone.ok ? phone.number : '';
  const suggestion = error && !phone.ok && completeAreaCode(to, line.number);
  const setNumber = (text: string) => onChange({ to: text, name: undefined });
  return (
    <>
      <Field
        label={`${label} ${nameOf(number) ?? name ?? ''}`}
        aria-label={label}
        placeholder={t('person.placeholder')}
        inputMode="tel"
        returnKeyType="done"
        autoComplete="off"
        maxLength={64}
        value={to}
        error={error}
        onChangeText={setNumber}
        end={
          <FieldButton
            icon="users"
            label={t('person.pick')}
            onPress={() => go('PickContact', { mode: kind })}
          />
        }
      />
      {!!suggestion && (
        <Button
          variant="secondary"
          label={t('person.use', { number: formatPhone(suggestion) })}
          onPress={() => onChange({ to: formatPhone(suggestion), name })}
        />
      )}
      <QuickPeople
        from={line.number}
        chosen={number}
        onChoose={chosen => setNumber(formatPhone(chosen))}
      />
    </>
  );
}

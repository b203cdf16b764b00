import type { useFormik } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import {
  CARD_FIELD_LENGTH,
  cardBrandOf,
  formatCardNumber,
  formatExpiry,
  securityCodeLength,
  type Card,
} from '@domain/billing/card';
import { bindField } from '../../components/bindField';
import { Field } from '../../components/Field';
import { Row, Stack } from '../../components/Stack';

const DIGITS = { inputMode: 'numeric', autoCorrect: false } as const;

type CardForm = ReturnType<typeof useFormik<Card>>;

/** A correction in the middle is formatted only afterwards, or the cursor would jump to the end. */
function bindFormatted(
  form: CardForm,
  name: keyof Card,
  format: (text: string) => string,
) {
  const { value, error, onChangeText } = bindField(form, name);
  const isAtEnd = (text: string) =>
    text.startsWith(value) || value.startsWith(text);
  return {
    value,
    error,
    onChangeText: (text: string) =>
      onChangeText(isAtEnd(text) ? format(text) : text),
    onBlur: () => onChangeText(format(value)),
  };
}

export function CardFields({ form }: { form: CardForm }) {
  const { t } = useTranslation('billing');
  const expiry = useRef<TextInput>(null);
  const cvv = useRef<TextInput>(null);
  const { number } = form.values;
  const anyCard = __DEV__
    ? t('card.test', { number: '4242 4242 4242 4242' })
    : t('card.any');

  return (
    <Stack>
      <Field
        {...bindFormatted(form, 'number', formatCardNumber)}
        {...DIGITS}
        label={t('card.number')}
        hint={cardBrandOf(number) ?? anyCard}
        autoComplete="cc-number"
        enterKeyHint="next"
        onSubmitEditing={() => expiry.current?.focus()}
      />
      <Row wrap align="flex-start">
        <View style={styles.half}>
          <Field
            {...bindFormatted(form, 'expiry', formatExpiry)}
            {...DIGITS}
            ref={expiry}
            label={t('card.expiry')}
            placeholder={t('card.expiryPattern')}
            autoComplete="cc-exp"
            enterKeyHint="next"
            onSubmitEditing={() => cvv.current?.focus()}
          />
        </View>
        <View style={styles.half}>
          <Field
            {...bindField(form, 'cvv')}
            {...DIGITS}
            ref={cvv}
            label={t('card.cvv')}
            placeholder={t('card.digits', {
              digits: securityCodeLength(number),
            })}
            autoComplete="cc-csc"
            maxLength={4}
          />
        </View>
      </Row>
      <Field
        {...bindField(form, 'holder')}
        label={t('card.holder')}
        autoComplete="cc-name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={CARD_FIELD_LENGTH}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: 150, maxWidth: '100%' },
});

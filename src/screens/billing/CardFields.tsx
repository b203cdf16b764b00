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

export function CardFields({
  form,
}: {
  form: ReturnType<typeof useFormik<Card>>;
}) {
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
        {...bindField(form, 'number')}
        {...DIGITS}
        label={t('card.number')}
        hint={cardBrandOf(number) ?? anyCard}
        autoComplete="cc-number"
        enterKeyHint="next"
        onChangeText={text =>
          form.setFieldValue('number', formatCardNumber(text))
        }
        onSubmitEditing={() => expiry.current?.focus()}
      />
      <Row wrap align="flex-start">
        <View style={styles.half}>
          <Field
            {...bindField(form, 'expiry')}
            {...DIGITS}
            ref={expiry}
            label={t('card.expiry')}
            placeholder={t('card.expiryPattern')}
            autoComplete="cc-exp"
            enterKeyHint="next"
            onChangeText={text =>
              form.setFieldValue('expiry', formatExpiry(text))
            }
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

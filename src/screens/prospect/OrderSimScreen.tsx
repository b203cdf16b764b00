import { useTranslation } from 'react-i18next';
import { prospectPolicy } from '@domain/prospect/policy';
import { Banner } from '../../components/Banner';
import { bindField } from '../../components/bindField';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Field } from '../../components/Field';
import { NeedsConnection } from '../../components/NeedsConnection';
import { Screen } from '../../components/Screen';
import { Toggle } from '../../components/Toggle';
import { go } from '../../navigation/go';
import { useOnline } from '../../stores/connection';
import { useOrderForm } from './useOrderForm';

const MAIN_CARRIERS = ['Claro', 'Movistar', 'Personal', 'Tuenti'].map(name => ({
  value: name,
  label: name,
}));

export function OrderSimScreen() {
  const { t } = useTranslation(['prospect', 'common']);
  const online = useOnline();
  const { form, busy, error, earlierId } = useOrderForm();
  const most = prospectPolicy.mostCharacters;
  const carrier = bindField(form, 'donorCarrier');

  return (
    <Screen
      title={t('order.title')}
      footer={
        <>
          <NeedsConnection />
          {online && error && (
            <Banner tone="bad" text={error}>
              {earlierId && (
                <Button
                  variant="link"
                  label={t('common:view')}
                  onPress={() => go('OrderStatus', { id: earlierId })}
                />
              )}
            </Banner>
          )}
          <Button
            label={t('order.submit')}
            busy={busy}
            disabled={!online}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Field
        {...bindField(form, 'fullName')}
        label={t('fields.fullName')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={most.fullName}
      />
      <Field
        {...bindField(form, 'dni')}
        label={t('fields.dni')}
        inputMode="numeric"
        maxLength={most.dni}
      />
      <Field
        {...bindField(form, 'address')}
        label={t('fields.address')}
        hint={t('order.addressHint')}
        autoComplete="street-address"
        maxLength={most.address}
      />
      <Card compact>
        <Toggle
          label={t('order.port')}
          hint={t('order.portHint')}
          value={form.values.port}
          onChange={port => form.setFieldValue('port', port)}
        />
        {form.values.port && (
          <>
            <Field
              {...bindField(form, 'portNumber')}
              label={t('fields.portNumber')}
              inputMode="tel"
              autoComplete="tel"
              maxLength={64}
            />
            <Field
              {...carrier}
              label={t('fields.donorCarrier')}
              maxLength={most.donorCarrier}
            />
            <Chips
              label={t('order.mainCarriers')}
              options={MAIN_CARRIERS}
              value={carrier.value}
              onChange={carrier.onChangeText}
            />
          </>
        )}
      </Card>
      <DiscardGuard when={form.dirty} />
    </Screen>
  );
}

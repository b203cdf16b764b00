import { useTranslation } from 'react-i18next';
import { CASE_CATEGORIES } from '@domain/support/supportCase';
import { Banner } from '../../components/Banner';
import { bindField } from '../../components/bindField';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Field } from '../../components/Field';
import { Labelled } from '../../components/Labelled';
import { NeedsConnection } from '../../components/NeedsConnection';
import { NoProduct } from '../../components/NoProduct';
import { ProductSwitcher } from '../../components/ProductSwitcher';
import { Screen } from '../../components/Screen';
import { useSelectedProduct } from '../../hooks/useAccount';
import { formatReference } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/params';
import { useOnline } from '../../stores/connection';
import { CATEGORY_ICONS } from '../../components/thread/caseLooks';
import { explain } from '../../components/thread/explain';
import { PhotoField } from './PhotoField';
import { useNewCase } from './useNewCase';

export function NewCaseScreen({ route }: ScreenProps<'NewCase'>) {
  const { transferId, line } = route.params ?? {};
  const { t } = useTranslation(['support', 'common']);
  const online = useOnline();
  const { live, choices, product } = useSelectedProduct(
    ({ number }) => !line || number === line,
  );
  const { form, photo, opening } = useNewCase(product, transferId);

  if (!product) {
    return (
      <Screen title={t('newCase')}>
        <NoProduct live={live} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('newCase')}
      footer={
        <>
          <NeedsConnection />
          {opening.unsure && (
            <Banner tone="caution" text={t('common:pending.unsure')} />
          )}
          {opening.reason && (
            <Banner tone="bad" text={explain(opening.reason)} />
          )}
          <Button
            label={t('form.submit')}
            busy={opening.busy}
            disabled={!online || photo.picking.busy}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {!!transferId && (
        <Banner
          tone="brand"
          icon="paperclip"
          text={t('transfer.attached', {
            reference: formatReference(transferId),
          })}
        />
      )}
      <Labelled label={t('form.product')}>
        <ProductSwitcher choices={choices} product={product} />
      </Labelled>
      <Labelled label={t('form.category')} {...bindField(form, 'category')}>
        <Chips
          label={t('form.category')}
          value={form.values.category}
          onChange={category => form.setFieldValue('category', category)}
          options={CASE_CATEGORIES.map(value => ({
            value,
            label: t(`categories.${value}`),
            icon: CATEGORY_ICONS[value],
          }))}
        />
      </Labelled>
      <Field
        multiline
        label={t('form.description')}
        placeholder={t('form.placeholder')}
        {...bindField(form, 'description')}
      />
      <PhotoField photo={photo} />
      <DiscardGuard when={!!form.values.description || !!photo.chosen} />
    </Screen>
  );
}

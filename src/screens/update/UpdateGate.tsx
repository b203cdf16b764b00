import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Standstill } from '../../components/Standstill';
import { brand } from '../../config/brand';
import { useUpdate } from './useUpdate';

/** Takes the place of a customer's screens while the carrier asks for a newer app. */
export function UpdateGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const update = useUpdate();
  if (!update.required) {
    return children;
  }
  const names = { brand: brand.name, help: brand.helpNumbers.fromAnywhere };
  return (
    <Standstill
      icon="download"
      title={t('update.title', names)}
      hint={t('update.hint', names)}
    >
      {!update.storeOpens && (
        <Banner tone="caution" text={t('update.noStore', names)} />
      )}
      <Button label={t('update.action')} onPress={update.start} />
    </Standstill>
  );
}

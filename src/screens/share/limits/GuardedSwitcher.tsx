import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { Button } from '../../../components/Button';
import { ProductSwitcher } from '../../../components/ProductSwitcher';
import { Sheet } from '../../../components/Sheet';
import { useOnline } from '../../../stores/connection';
import { useOwnLines } from '../useOwnLines';

interface Props {
  line: Product;
  unsaved: boolean;
  /** Gives whether it saved. */
  onSave(): Promise<boolean | undefined>;
  onChange(number: string): void;
}

/** Changes line, asking first what to do with limits that are not saved. */
export function GuardedSwitcher({ line, unsaved, onSave, onChange }: Props) {
  const { t } = useTranslation(['share', 'common']);
  const online = useOnline();
  const { lines } = useOwnLines();
  const [wanted, setWanted] = useState(line.number);
  const stay = () => setWanted(line.number);

  async function saveAndChange() {
    stay();
    if (await onSave()) {
      onChange(wanted);
    }
  }

  return (
    lines.length > 1 && (
      <>
        <ProductSwitcher
          choices={lines}
          product={line}
          onChange={unsaved ? setWanted : onChange}
        />
        {wanted !== line.number && (
          <Sheet
            title={t('limits.unsaved')}
            closeLabel={t('common:discard.keep')}
            onClose={stay}
          >
            <Button
              label={t('limits.saveAndChange')}
              disabled={!online}
              onPress={saveAndChange}
            />
            <Button
              variant="danger"
              label={t('common:discard.confirm')}
              onPress={() => onChange(wanted)}
            />
          </Sheet>
        )}
      </>
    )
  );
}

import { useTranslation } from 'react-i18next';
import type { Device } from '@domain/prospect/collections';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';

export function DeviceSpecs({ specs }: Pick<Device, 'specs'>) {
  const { t } = useTranslation('prospect');
  const labels: Record<string, string> = t('devices.specNames', {
    returnObjects: true,
  });
  // Firestore keeps no order of keys: the known ones come first, in the order of their labels.
  const facts = Object.keys({ ...labels, ...specs }).flatMap(key => {
    const value = specs[key];
    return value ? (
      <Fact key={key} label={labels[key] ?? key} value={value} />
    ) : (
      []
    );
  });
  return facts.length > 0 && <Card title={t('devices.specs')}>{facts}</Card>;
}

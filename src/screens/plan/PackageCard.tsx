import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Package } from '@domain/plan/collections';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatData, formatMoney } from '../../i18n/format';

interface Props {
  pack: Package;
  disabled: boolean;
  onActivate(): void;
}

export function PackageCard({ pack, disabled, onActivate }: Props) {
  const { t } = useTranslation('plan');
  return (
    <Card compact>
      <Row wrap>
        <Stack accessible gap="none" style={styles.terms}>
          <Text variant="caption" color="quiet">
            {pack.name}
          </Text>
          <Text variant="title">
            {t('packages.terms', {
              data: formatData(pack.dataMB),
              count: pack.validityDays,
            })}
          </Text>
          <Text variant="strong" color="brand">
            {formatMoney(pack.priceCents)}
          </Text>
        </Stack>
        <Button
          variant="secondary"
          label={t('activate')}
          spokenLabel={`${t('activate')} ${pack.name}`}
          disabled={disabled}
          onPress={onActivate}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ terms: { flexGrow: 1, flexBasis: '50%' } });

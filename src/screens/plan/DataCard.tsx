import { useTranslation } from 'react-i18next';
import type { Part } from '@domain/line/allowance';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Circle } from '../../components/Circle';
import type { IconName } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatData, formatLastMoment } from '../../i18n/format';
import { go } from '../../navigation/go';

const PART_ICONS: Record<Part['kind'], IconName> = {
  plan: 'smartphone',
  package: 'package',
  trial: 'zap',
  gift: 'gift',
};

/** The parts of a line's data, in the order in which they are spent. */
export function DataCard({ parts }: { parts: readonly Part[] }) {
  const { t } = useTranslation('plan');
  return (
    <Card title={t('parts.title')}>
      {parts.length !== 1 && (
        <Text variant="small" color="quiet">
          {t(parts.length > 0 ? 'parts.order' : 'parts.none')}
        </Text>
      )}
      {parts.map(({ kind, remainingMB, expiresAtMs, ref }) => (
        <Row accessible key={`${kind} ${expiresAtMs} ${ref}`}>
          <Circle icon={PART_ICONS[kind]} size={36} />
          <Stack fill gap="none">
            <Row wrap gap="xs" justify="space-between">
              <Text variant="label">{t(`parts.kinds.${kind}`)}</Text>
              <Text variant="label">{formatData(remainingMB)}</Text>
            </Row>
            <Text variant="caption" color="quiet">
              {t('parts.expires', { when: formatLastMoment(expiresAtMs) })}
            </Text>
          </Stack>
        </Row>
      ))}
      <Button
        variant="secondary"
        label={t('parts.add')}
        onPress={() => go('Packages')}
      />
    </Card>
  );
}

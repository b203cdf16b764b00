import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { Fact } from '../../../components/Fact';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatGB } from '../formatShare';
import { GB_LIMITS } from './useOwnLimits';

/** For a member: the limits that they cannot change, and who can. */
export function HoldersLimits({
  line,
  holder,
}: {
  line: Product;
  holder: string;
}) {
  const { t } = useTranslation('share');
  const { settings } = line.sharing;
  return (
    <Stack gap="xs">
      {GB_LIMITS.map(name => (
        <Fact
          key={name}
          label={t(`limits.${name}.label`)}
          value={
            settings[name] === null ? t('limits.off') : formatGB(settings[name])
          }
        />
      ))}
      <Fact
        label={t('limits.sendsTo.label')}
        value={t(`limits.sendsTo.${settings.sendsTo}`)}
      />
      <Text variant="caption" color="quiet">
        {t('limits.setBy', { holder })}
      </Text>
    </Stack>
  );
}

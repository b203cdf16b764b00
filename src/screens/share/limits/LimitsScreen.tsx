import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NeedsConnection } from '../../../components/NeedsConnection';
import { NoProduct } from '../../../components/NoProduct';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import type { ScreenProps } from '../../../navigation/params';
import { useOwnLines } from '../useOwnLines';
import { BlockedNumbers } from './BlockedNumbers';
import { CarrierLimits } from './CarrierLimits';
import { OwnLimits } from './OwnLimits';

export function LimitsScreen({ route }: ScreenProps<'ShareLimits'>) {
  const { t } = useTranslation('share');
  const { live, lineOf, selected } = useOwnLines();
  // It keeps a line of its own, so that choosing another on Home cannot drop an edit.
  const [number, setNumber] = useState(route.params?.line ?? selected?.number);
  const line = lineOf(number) ?? selected;
  return (
    <Screen title={t('limits.title')}>
      <NeedsConnection />
      {line ? (
        <Stack key={line.number} gap="lg">
          <OwnLimits line={line} onChangeLine={setNumber} />
          <BlockedNumbers line={line} />
          <CarrierLimits line={line} />
        </Stack>
      ) : (
        <NoProduct live={live} wanted="mobile" />
      )}
    </Screen>
  );
}

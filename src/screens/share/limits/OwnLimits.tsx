import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { sharePolicy } from '@domain/share/policy';
import { Banner } from '../../../components/Banner';
import { bindField } from '../../../components/bindField';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Stack } from '../../../components/Stack';
import { showDone } from '../../../components/Toasts';
import { Toggle } from '../../../components/Toggle';
import { formatData, formatDay } from '../../../i18n/format';
import { useOnline } from '../../../stores/connection';
import { GbStepper } from '../GbStepper';
import { GuardedSwitcher } from './GuardedSwitcher';
import { GB_LIMITS, useOwnLimits } from './useOwnLimits';

const FIRST_OFFERED = { reserveGB: '2', cycleCapGB: '5' };

interface Props {
  line: Product;
  onChangeLine(number: string): void;
}

export function OwnLimits({ line, onChangeLine }: Props) {
  const { t } = useTranslation(['share', 'common']);
  const online = useOnline();
  const { form, busy, reason } = useOwnLimits(line, () =>
    showDone(t('limits.saved')),
  );
  const cycle = {
    amount: formatData(line.cycle.sentMB),
    day: formatDay(line.cycle.renewsOn),
  };
  return (
    <>
      <GuardedSwitcher
        line={line}
        unsaved={form.dirty}
        onSave={form.submitForm}
        onChange={onChangeLine}
      />
      <Card title={t('limits.own')}>
        {GB_LIMITS.map(name => (
          <Stack key={name} gap="sm">
            <Toggle
              label={t(`limits.${name}.label`)}
              hint={t(`limits.${name}.hint`, cycle)}
              value={form.values[name] !== null}
              onChange={on =>
                form.setFieldValue(name, on ? FIRST_OFFERED[name] : null)
              }
            />
            {form.values[name] !== null && (
              <GbStepper
                {...bindField(form, name)}
                label={t(`limits.${name}.amount`)}
                mostGB={sharePolicy.largestOwnLimitGB}
              />
            )}
          </Stack>
        ))}
        <Toggle
          label={t('limits.takesRequests')}
          hint={t('limits.takesRequestsHint')}
          value={form.values.takesRequests}
          onChange={on => form.setFieldValue('takesRequests', on)}
        />
        {reason && <Banner tone="bad" text={t(`reasons.${reason}`)} />}
        <Button
          label={t('common:save')}
          busy={busy}
          disabled={!online || !form.dirty}
          onPress={form.submitForm}
        />
        <DiscardGuard when={form.dirty} />
      </Card>
    </>
  );
}

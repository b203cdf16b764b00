import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { SENDS_TO } from '@domain/line/sharing';
import { sharePolicy } from '@domain/share/policy';
import { Banner } from '../../../components/Banner';
import { bindField } from '../../../components/bindField';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { showDone } from '../../../components/Toasts';
import { Toggle } from '../../../components/Toggle';
import { useAccountLines, useMembership } from '../../../hooks/useFamily';
import { formatData, formatDay } from '../../../i18n/format';
import { useOnline } from '../../../stores/connection';
import { GbStepper } from '../GbStepper';
import { GuardedSwitcher } from './GuardedSwitcher';
import { HoldersLimits } from './HoldersLimits';
import { sentenceOf } from './sentenceOf';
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
  const member = useMembership();
  const hasFamily = useAccountLines().length > 1;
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
        {member && <HoldersLimits line={line} holder={member.holderName} />}
        {!member &&
          GB_LIMITS.map(name => (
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
        {!member &&
          (hasFamily || line.sharing.settings.sendsTo !== 'anyone') && (
            <Stack gap="sm">
              <Text variant="strong">{t('limits.sendsTo.label')}</Text>
              <Chips
                label={t('limits.sendsTo.label')}
                value={form.values.sendsTo}
                onChange={value => form.setFieldValue('sendsTo', value)}
                options={SENDS_TO.map(value => ({
                  value,
                  label: t(`limits.sendsTo.${value}`),
                }))}
              />
            </Stack>
          )}
        <Toggle
          label={t('limits.takesRequests')}
          hint={t('limits.takesRequestsHint')}
          value={form.values.takesRequests}
          onChange={on => form.setFieldValue('takesRequests', on)}
        />
        {reason && <Banner tone="bad" text={t(sentenceOf(reason))} />}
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

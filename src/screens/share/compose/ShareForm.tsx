import { useTranslation } from 'react-i18next';
import { parsePhone } from '@domain/identity/phone';
import type { Product } from '@domain/line/product';
import { parseWholeGB } from '@domain/share/amount';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { NeedsConnection } from '../../../components/NeedsConnection';
import { Row, Stack } from '../../../components/Stack';
import { Tabs } from '../../../components/Tabs';
import { go } from '../../../navigation/go';
import { useOnline } from '../../../stores/connection';
import { OwnLimitBanner } from '../OwnLimitBanner';
import type { ShareParams } from '../params';
import { GbStepper } from '../GbStepper';
import { useSharing } from '../useSharing';
import { LimitsNote } from './LimitsNote';
import { PersonField } from './PersonField';
import { useShareForm } from './useShareForm';

type Reason = NonNullable<ReturnType<typeof useShareForm>['reason']>;

const FIELD_AT_FAULT: Partial<Record<Reason, 'to' | 'gb'>> = {
  no_number: 'to',
  invalid_number: 'to',
  missing_area_code: 'to',
  not_a_customer: 'to',
  not_a_mobile_line: 'to',
  same_line: 'to',
  line_suspended: 'to',
  recipient_full: 'to',
  already_requested: 'to',
  recently_declined: 'to',
  requests_not_accepted: 'to',
  sharing_unavailable: 'to',
  whole_gb: 'gb',
  request_too_large: 'gb',
  not_enough_data: 'gb',
};

const KINDS = ['send', 'request'] as const;

interface Props {
  line: Product;
  prefill: ShareParams['Share'];
}

export function ShareForm({ line, prefill }: Props) {
  const { t } = useTranslation(['share', 'common']);
  const online = useOnline();
  const { values, change, submit, busy, reason } = useShareForm(line, prefill);
  const { rules, roomOf } = useSharing();
  const phone = parsePhone(values.to);
  const errorAt = (field?: 'to' | 'gb') =>
    reason && FIELD_AT_FAULT[reason] === field
      ? t(`reasons.${reason}`, { most: rules.largestRequestGB })
      : null;
  const formError = errorAt();
  const shortOfData =
    reason === 'not_enough_data' ||
    (values.kind === 'send' && roomOf(line).heldGB === 0);

  return (
    <Stack>
      <Tabs
        label={t('title')}
        options={KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))}
        value={values.kind}
        onChange={kind => change({ kind })}
      />
      <PersonField
        {...values}
        line={line}
        error={errorAt('to')}
        onChange={change}
      />
      <GbStepper
        label={t('amount.label')}
        value={values.gb}
        error={errorAt('gb')}
        mostGB={rules.largestRequestGB}
        onChangeText={gb => change({ gb })}
      />
      {shortOfData && (
        <Row wrap gap="sm">
          <Button
            grow
            variant="secondary"
            label={t('askInstead')}
            onPress={() => change({ kind: 'request' })}
          />
          <Button
            grow
            variant="secondary"
            label={t('seePackages')}
            onPress={() => go('Packages')}
          />
        </Row>
      )}
      {reason === 'own_limit' && phone.ok ? (
        <OwnLimitBanner
          line={line}
          to={phone.number}
          gb={parseWholeGB(values.gb) ?? 0}
        />
      ) : (
        formError && <Banner tone="bad" text={formError} />
      )}
      <NeedsConnection />
      <Button
        label={t('common:continue')}
        busy={busy}
        disabled={!online}
        onPress={submit}
      />
      <LimitsNote line={line} kind={values.kind} />
    </Stack>
  );
}

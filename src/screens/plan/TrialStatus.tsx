import { useTranslation } from 'react-i18next';
import { totalMB } from '@domain/line/allowance';
import { trialPolicy } from '@domain/line/cycle';
import type { Product } from '@domain/line/product';
import { checkTrial, trialEndMs } from '@domain/plan/trial';
import { dayOf, daysBetween } from '@domain/time';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Bar } from '../../components/Bar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCarrierSettings } from '../../hooks/useCarrierSettings';
import { useNow } from '../../hooks/useNow';
import { formatData, formatDay, formatLastMoment } from '../../i18n/format';
import { go } from '../../navigation/go';
import { trialFigures } from './trialFigures';

const SHORT_MONTH_DAYS = 7;

interface Props {
  line: Product;
}

function Eligible({ line }: Props) {
  const { t } = useTranslation('plan');
  const { renewsOn } = line.cycle;
  const count = daysBetween(dayOf(useNow()), renewsOn);
  const figures = { ...trialFigures(), day: formatDay(renewsOn) };
  return (
    <>
      <Text variant="small" color="quiet">
        {t('trial.howItRuns', figures)}
      </Text>
      <Fact
        label={t('trial.wouldEnd')}
        value={formatLastMoment(trialEndMs(line))}
      />
      {count <= SHORT_MONTH_DAYS && (
        <Banner
          tone="caution"
          text={t('trial.shortMonth', { ...figures, count })}
        />
      )}
    </>
  );
}

function Active({ line }: Props) {
  const { t } = useTranslation('plan');
  const used = line.trial?.monthsUsed ?? 0;
  const figures = { ...trialFigures(), used, month: used + 1 };
  const trialMB = totalMB(line.parts.filter(part => part.kind === 'trial'));
  return (
    <>
      <Text variant="heading" role="status" aria-live="polite">
        {t('trial.month', figures)}
      </Text>
      <Bar
        share={used / trialPolicy.months}
        fadedShare={1 / trialPolicy.months}
        spokenValue={t('trial.monthsUsed', figures)}
      />
      <Fact label={t('trial.dataLeft')} value={formatData(trialMB)} />
      {figures.month < trialPolicy.months && (
        <Fact
          label={t('trial.nextGrant', figures)}
          value={formatDay(line.cycle.renewsOn)}
        />
      )}
      <Fact
        label={t('trial.ends')}
        value={formatLastMoment(trialEndMs(line))}
      />
    </>
  );
}

function Ended() {
  const { t } = useTranslation('plan');
  return (
    <>
      <Text variant="small" color="quiet">
        {t('trial.over', trialFigures())}
      </Text>
      <Button
        variant="secondary"
        label={t('parts.add')}
        onPress={() => go('Packages')}
      />
    </>
  );
}

function Unavailable({ line }: Props) {
  const { t } = useTranslation('plan');
  const reason = checkTrial(line, useCarrierSettings());
  return reason && <Banner tone="caution" text={t(`reasons.${reason}`)} />;
}

const STATES = {
  eligible: { tone: 'brand', Details: Eligible },
  active: { tone: 'good', Details: Active },
  ended: { tone: 'quiet', Details: Ended },
  unavailable: { tone: 'caution', Details: Unavailable },
} as const;

const UNKNOWN_STATE = { tone: 'quiet', Details: () => null } as const;

export function TrialStatus({ line }: Props) {
  const { t } = useTranslation('plan');
  const refusal = checkTrial(line, useCarrierSettings());
  const status = line.trial?.status ?? (refusal ? 'unavailable' : 'eligible');
  const { tone, Details } = STATES[status] ?? UNKNOWN_STATE;
  return (
    <Card>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="title" role="heading">
          {t('trial.yours')}
        </Text>
        <Badge tone={tone} label={t(`trial.statuses.${status}`)} />
      </Row>
      <Details line={line} />
    </Card>
  );
}

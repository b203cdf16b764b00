import { useTranslation } from 'react-i18next';
import { totalMB } from '@domain/line/allowance';
import type { Product } from '@domain/line/product';
import { checkTrial } from '@domain/plan/trial';
import { openRequestsAs } from '@domain/share/limits';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardRow } from '../../../components/CardRow';
import { Row } from '../../../components/Stack';
import { useCarrierSettings } from '../../../hooks/useCarrierSettings';
import { formatData, formatDay } from '../../../i18n/format';
import { go } from '../../../navigation/go';
import { useOnline } from '../../../stores/connection';
import { joinNotes } from '../formatShare';
import { RequestRow } from '../inbox/RequestRow';
import { useOwnLines } from '../useOwnLines';
import { useFirstWayOut } from './useFirstWayOut';

/** The ways to more data, in one place. */
export function RunningLow({ line }: { line: Product }) {
  const { t } = useTranslation(['share', 'plan']);
  const online = useOnline();
  const { noteOf, lineOf } = useOwnLines();
  const way = useFirstWayOut(line);
  const hasTrial = !checkTrial(line, useCarrierSettings());
  const leftMB = totalMB(line.parts);
  const [waiting] = openRequestsAs(line, 'receiver');
  return (
    <Card compact>
      <CardRow
        icon="alert-triangle"
        tone={leftMB > 0 ? 'caution' : 'bad'}
        title={
          leftMB > 0
            ? t('low.left', { amount: formatData(leftMB) })
            : t('low.none')
        }
        subtitle={joinNotes(
          t('low.renews', { day: formatDay(line.cycle.renewsOn) }),
          noteOf(line.number),
        )}
      />
      {/* A request to the customer's own other line is in the inbox below. */}
      {waiting && !lineOf(waiting.otherNumber) && (
        <RequestRow request={{ ...waiting, line: line.number }} />
      )}
      {!waiting && way && (
        <Button
          variant="secondary"
          label={way.label}
          disabled={!online}
          onPress={way.take}
        />
      )}
      <Row wrap gap="sm" justify="space-evenly">
        <Button
          variant="link"
          label={t('seePackages')}
          onPress={() => go('Packages')}
        />
        {hasTrial && (
          <Button
            variant="link"
            label={t('plan:trial.title')}
            onPress={() => go('Trial')}
          />
        )}
      </Row>
    </Card>
  );
}

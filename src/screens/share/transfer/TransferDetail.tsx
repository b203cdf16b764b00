import { useTranslation } from 'react-i18next';
import { dataMoved } from '@domain/share/story';
import type { Transfer } from '@domain/share/transfer';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { Screen } from '../../../components/Screen';
import { useIsActivating } from '../../../hooks/useActivating';
import { formatReference } from '../../../i18n/format';
import { useLeave } from '../../../navigation/useLeave';
import { formatGB } from '../formatShare';
import { GiftFacts } from '../GiftFacts';
import { Headline } from '../Headline';
import { badgeOf } from '../transferLook';
import { usePeople } from '../usePeople';
import { GiveBack } from './GiveBack';
import { NextSteps } from './NextSteps';
import { Repeats } from './Repeats';
import { TakeBack } from './TakeBack';
import { Timeline } from './Timeline';

interface Props {
  transfer: Transfer;
  nowMs: number;
}

export function TransferDetail({ transfer, nowMs }: Props) {
  const { t } = useTranslation(['share', 'common']);
  const leave = useLeave();
  const personOf = usePeople();
  const person = personOf(transfer);
  const activating = useIsActivating()(transfer);
  const { id, kind, role, line, gift, amountGB } = transfer;
  return (
    <Screen
      title={t(`detail.${transfer.standing ? 'standing' : kind}`)}
      footer={<Button label={t('common:done')} onPress={leave.back} />}
    >
      <Headline person={person} title={formatGB(amountGB)} role={role}>
        <Badge {...badgeOf(transfer, activating)} />
      </Headline>
      <Card>
        <Timeline transfer={transfer} person={person} nowMs={nowMs} />
        <TakeBack transfer={transfer} nowMs={nowMs} />
        <GiveBack transfer={transfer} />
      </Card>
      <Card>
        <Fact
          label={t(`ownLine.${role}`)}
          value={personOf({ otherNumber: line }).label}
        />
        {dataMoved(transfer) && !transfer.returned && (
          <GiftFacts gift={gift} role={role} />
        )}
        <Fact label={t('detail.reference')} value={formatReference(id)} />
      </Card>
      {role === 'giver' && <Repeats line={line} to={transfer.otherNumber} />}
      <NextSteps transfer={transfer} person={person} />
    </Screen>
  );
}

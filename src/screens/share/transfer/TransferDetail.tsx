import { useTranslation } from 'react-i18next';
import { formatPhone } from '@domain/identity/phone';
import { dataMoved } from '@domain/share/story';
import type { Transfer } from '@domain/share/transfer';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { Screen } from '../../../components/Screen';
import { formatReference } from '../../../i18n/format';
import { useLeave } from '../../../navigation/useLeave';
import { formatGB } from '../formatShare';
import { GiftFacts } from '../GiftFacts';
import { Headline } from '../Headline';
import { badgeOf } from '../transferLook';
import { usePeople } from '../usePeople';
import { NextSteps } from './NextSteps';
import { TakeBack } from './TakeBack';
import { Timeline } from './Timeline';

interface Props {
  transfer: Transfer;
  nowMs: number;
}

export function TransferDetail({ transfer, nowMs }: Props) {
  const { t } = useTranslation(['share', 'common']);
  const leave = useLeave();
  const person = usePeople()(transfer);
  const { id, kind, role, line, gift, amountGB } = transfer;
  return (
    <Screen
      title={t(`detail.${kind}`)}
      footer={<Button label={t('common:done')} onPress={leave.back} />}
    >
      <Headline person={person} title={formatGB(amountGB)} role={role}>
        <Badge {...badgeOf(transfer)} />
      </Headline>
      <Card>
        <Timeline transfer={transfer} person={person} nowMs={nowMs} />
        <TakeBack transfer={transfer} nowMs={nowMs} />
      </Card>
      <Card>
        <Fact label={t(`ownLine.${role}`)} value={formatPhone(line)} />
        {dataMoved(transfer) && <GiftFacts gift={gift} role={role} />}
        <Fact label={t('detail.reference')} value={formatReference(id)} />
      </Card>
      <NextSteps transfer={transfer} person={person} />
    </Screen>
  );
}

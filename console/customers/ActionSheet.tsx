import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  endCustomerSessions,
  giveGoodwill,
  setSharingBar,
} from '@domain/desk/calls';
import { deskPolicy } from '@domain/desk/policy';
import { formatPhone } from '@domain/identity/phone';
import { refuse } from '@domain/result';
import { parseWholeGB } from '@domain/share/amount';
import { DAY_MS } from '@domain/time';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Field } from '../../src/components/Field';
import { Sheet } from '../../src/components/Sheet';
import { Text } from '../../src/components/Text';
import { showDone } from '../../src/components/Toasts';
import { useAction } from '../../src/hooks/useAction';
import { call } from '../../src/stores/connection';
import { newCallId } from '../../src/stores/pendingCalls';
import type { Customer } from './useCustomer';

export type Action = 'goodwill' | 'bar' | 'allow' | 'endSessions';

interface Props {
  action: Action;
  customer: Customer;
  onClose(): void;
  onDone(): void;
}

/** Asks for the reason, which goes in the audit log, and acts. */
export function ActionSheet({ action, customer, onClose, onDone }: Props) {
  const { t } = useTranslation('desk');
  // One id for every try, so that a lost reply gives nothing twice.
  const [id] = useState(newCallId);
  const [reason, setReason] = useState('');
  const [typedGB, setTypedGB] = useState('1');
  const { uid, goodwillLeftGB } = customer;
  const line = customer.line ?? '';

  const acting = useAction(async () => {
    const gb = parseWholeGB(typedGB);
    if (!reason.trim() || gb === null) {
      return refuse(gb === null ? 'whole_gb' : 'no_reason');
    }
    if (action === 'goodwill') {
      return call(giveGoodwill, { id, line, gb, reason });
    }
    return action === 'endSessions'
      ? call(endCustomerSessions, { uid, reason })
      : call(setSharingBar, { line, barred: action === 'bar', reason });
  });

  async function confirm() {
    if ((await acting.run())?.ok) {
      showDone(t(`actions.${action}.done`));
      onClose();
      onDone();
    }
  }

  return (
    <Sheet title={t(`actions.${action}.label`)} onClose={onClose}>
      <Text color="quiet">
        {t(`actions.${action}.about`, {
          number: formatPhone(line),
          days: deskPolicy.goodwillLifeMs / DAY_MS,
        })}
      </Text>
      {action === 'goodwill' && (
        <Field
          label="GB"
          hint={t('actions.left', { gb: goodwillLeftGB })}
          inputMode="numeric"
          maxLength={6}
          value={typedGB}
          onChangeText={setTypedGB}
        />
      )}
      <Field
        label={t('actions.reason')}
        hint={t('actions.reasonHint')}
        maxLength={deskPolicy.longestReason}
        value={reason}
        onChangeText={setReason}
        onSubmitEditing={confirm}
      />
      {acting.reason && (
        <Banner tone="bad" text={t(`reasons.${acting.reason}`)} />
      )}
      <Button
        label={t('actions.confirm')}
        busy={acting.busy}
        onPress={confirm}
      />
    </Sheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '@domain/identity/phone';
import type { Product } from '@domain/line/product';
import { setGbLimits } from '@domain/share/calls';
import { isHoldersBlock } from '@domain/share/settings';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCall } from '../../../hooks/useAction';
import { useContactNames } from '../../../hooks/useContacts';
import { useMembership } from '../../../hooks/useFamily';
import { useOnline } from '../../../stores/connection';
import { sentenceOf } from './sentenceOf';

export function BlockedNumbers({ line }: { line: Product }) {
  const { t } = useTranslation('share');
  const contactNameOf = useContactNames();
  const member = useMembership();
  const { settings } = line.sharing;
  const [typed, setTyped] = useState('');
  const { run, busy, reason } = useCall(setGbLimits);
  const waiting = !useOnline() || busy;

  async function block() {
    if ((await run({ line: line.number, block: typed }))?.ok) {
      setTyped('');
    }
  }

  return (
    <Card title={t('blocked.title')}>
      <Text variant="small" color="quiet">
        {t('blocked.hint')}
      </Text>
      {settings.blocked.map(number => {
        const who = [contactNameOf(number), formatPhone(number)]
          .filter(Boolean)
          .join(' · ');
        return (
          <Row key={number} wrap gap="none" justify="space-between">
            <Text>{who}</Text>
            {member && isHoldersBlock(settings, number) ? (
              <Text variant="small" color="quiet">
                {t('blocked.by', { holder: member.holderName })}
              </Text>
            ) : (
              <Button
                variant="link"
                label={t('blocked.unblock')}
                spokenLabel={`${t('blocked.unblock')} ${who}`}
                disabled={waiting}
                onPress={() => run({ line: line.number, unblock: number })}
              />
            )}
          </Row>
        );
      })}
      <Field
        label={t('blocked.number')}
        inputMode="tel"
        maxLength={64}
        value={typed}
        error={reason && t(sentenceOf(reason))}
        onChangeText={setTyped}
      />
      <Button
        variant="secondary"
        label={t('blocked.block')}
        disabled={waiting || !typed}
        onPress={block}
      />
    </Card>
  );
}

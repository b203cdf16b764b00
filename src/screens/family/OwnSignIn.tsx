import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { memberOf } from '@domain/account/access';
import { setLineAccess } from '@domain/family/calls';
import { formatPhone } from '@domain/identity/phone';
import type { Product } from '@domain/line/product';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { useUser } from '../../hooks/useAccount';
import { useCall } from '../../hooks/useAction';
import { useOnline } from '../../stores/connection';

/** Whether the person who carries a line signs in by themselves. */
export function OwnSignIn({ line }: { line: Product }) {
  const { t } = useTranslation('family');
  const online = useOnline();
  const { run, busy, reason } = useCall(setLineAccess);
  const [question, setQuestion] = useState<'off' | 'same' | null>(null);
  const isOn = Boolean(memberOf(line));
  const number = formatPhone(line.number);

  function set(edit: { ownSignIn: boolean; samePerson?: boolean }) {
    setQuestion(null);
    run({ line: line.number, ...edit });
  }
  const turnOn = () =>
    line.member ? setQuestion('same') : set({ ownSignIn: true });

  if (useUser().data?.mobile === line.number) {
    return <Banner tone="quiet" text={t('signIn.yours')} />;
  }
  return (
    <>
      <Toggle
        label={t('signIn.label')}
        hint={t('signIn.hint')}
        value={isOn}
        disabled={!online || busy}
        onChange={on => (on ? turnOn() : setQuestion('off'))}
      />
      {reason && <Banner tone="bad" text={t(`reasons.${reason}`)} />}
      {isOn && <Banner tone="good" text={t('signIn.how', { number })} />}
      {question && (
        <Sheet
          title={t(`signIn.${question}.title`)}
          onClose={() => setQuestion(null)}
        >
          <Text color="quiet">{t(`signIn.${question}.about`, { number })}</Text>
          {question === 'off' ? (
            <Button
              variant="danger"
              label={t('signIn.off.confirm')}
              onPress={() => set({ ownSignIn: false })}
            />
          ) : (
            <>
              <Button
                variant="secondary"
                label={t('signIn.same.yes')}
                onPress={() => set({ ownSignIn: true, samePerson: true })}
              />
              <Button
                variant="secondary"
                label={t('signIn.same.no')}
                onPress={() => set({ ownSignIn: true })}
              />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}

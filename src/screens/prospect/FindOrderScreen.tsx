import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseReference } from '@domain/prospect/reference';
import { refuse } from '@domain/result';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useLeave } from '../../navigation/useLeave';
import { refreshOrder } from '../../stores/simOrders';

export function FindOrderScreen() {
  const { t } = useTranslation('prospect');
  const leave = useLeave();
  const [typed, setTyped] = useState('');
  const search = useAction(async () => {
    const id = parseReference(typed);
    const reply = id ? await refreshOrder(id) : refuse('invalid_reference');
    if (reply.ok) {
      leave.replace('OrderStatus', { id: reply.order.id });
    }
    return reply;
  });

  return (
    <Screen title={t('find.title')}>
      <Field
        label={t('fields.reference')}
        hint={t('find.hint')}
        error={search.reason && t(`reasons.${search.reason}`)}
        value={typed}
        onChangeText={text => {
          setTyped(text);
          search.clear();
        }}
        onSubmitEditing={search.run}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={64}
        autoFocus
      />
      <Button
        label={t('find.submit')}
        busy={search.busy}
        onPress={search.run}
      />
    </Screen>
  );
}

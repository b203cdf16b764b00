import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Asks before Back throws away what was typed. Moving on with `replace` is never held up. */
export function DiscardGuard({ when }: { when: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data: { action } }) =>
    action.type === 'REPLACE'
      ? navigation.dispatch(action)
      : setLeaving(action),
  );
  return (
    leaving && (
      <Sheet
        title={t('discard.title')}
        closeLabel={t('discard.keep')}
        onClose={() => setLeaving(null)}
      >
        <Button
          variant="danger"
          label={t('discard.confirm')}
          onPress={() => navigation.dispatch(leaving)}
        />
      </Sheet>
    )
  );
}

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showDone } from '../../components/Toasts';
import { forgetDeletion, useDeletion } from '../../stores/deleteAccount';

/** Says that the account is deleted, whenever that becomes known. */
export function DeletionNotice() {
  const { t } = useTranslation('settings');
  const done = useDeletion(({ state }) => state === 'done');
  useEffect(() => {
    if (done) {
      showDone(t('deletion.done'));
      forgetDeletion();
    }
  }, [done, t]);
  return null;
}

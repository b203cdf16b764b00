import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useLeave } from '../../navigation/useLeave';
import { PhoneBookPicker } from './PhoneBookPicker';

export function ImportContactScreen() {
  const { t } = useTranslation('contacts');
  const leave = useLeave();
  return (
    <Screen title={t('phoneBook.title')} scroll={false}>
      <PhoneBookPicker
        onPick={person => leave.replace('EditContact', person)}
      />
    </Screen>
  );
}

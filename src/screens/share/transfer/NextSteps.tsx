import { useTranslation } from 'react-i18next';
import type { Transfer } from '@domain/share/transfer';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { go } from '../../../navigation/go';
import type { Person } from '../usePeople';
import { useNextSteps } from './useNextSteps';

interface Props {
  transfer: Transfer;
  person: Person;
}

export function NextSteps({ transfer, person }: Props) {
  const { t } = useTranslation('share');
  const { again, againLabel, letThemKnow } = useNextSteps(transfer);
  return (
    <Row wrap gap="sm" justify="space-evenly">
      {transfer.status === 'pending' ? (
        <Button
          variant="link"
          icon="share-2"
          label={t('request.letThemKnow')}
          onPress={letThemKnow}
        />
      ) : (
        <Button
          variant="link"
          icon="repeat"
          label={againLabel}
          onPress={again}
        />
      )}
      {!person.name && (
        <Button
          variant="link"
          icon="user-plus"
          label={t('detail.saveContact')}
          onPress={() => go('EditContact', { phone: person.number })}
        />
      )}
      <Button
        variant="link"
        icon="flag"
        label={t('detail.report')}
        onPress={() =>
          go('NewCase', { transferId: transfer.id, line: transfer.line })
        }
      />
    </Row>
  );
}

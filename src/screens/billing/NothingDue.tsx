import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useOpenBills, useWaitingTopUps } from './useBills';

/** In place of an amount due. It says "up to date" only when the whole account is. */
export function NothingDue() {
  const { t } = useTranslation('billing');
  const owesElsewhere = !!useOpenBills().data?.length;
  const when = useWaitingTopUps().length > 0 ? 'forNow' : 'atAll';
  return (
    <Row gap="sm">
      {!owesElsewhere && <Icon name="check-circle" color="good" />}
      <Stack fill>
        <Text variant="label">
          {t(`nothingDue.${owesElsewhere ? 'here' : when}`)}
        </Text>
      </Stack>
    </Row>
  );
}

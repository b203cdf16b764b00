import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardRow } from '../../../components/CardRow';
import { go } from '../../../navigation/go';
import { space } from '../../../theme/tokens';
import { RequestRow } from '../inbox/RequestRow';
import { useOpenRequests } from '../inbox/useOpenRequests';
import { usePeople } from '../usePeople';

// Measured once, because a browser's keyboard shortens the window.
const rowsAboveForm = () => (Dimensions.get('window').height >= 800 ? 3 : 1);

/** The requests to answer. They fold into one row before they would push the form out of sight. */
export function RequestsStrip() {
  const { t } = useTranslation('share');
  const [mostRows] = useState(rowsAboveForm);
  const personOf = usePeople();
  const requests = useOpenRequests('giver');
  const [first, ...others] = requests;
  return (
    first && (
      <Card compact style={styles.strip}>
        {requests.length > mostRows ? (
          <CardRow
            icon="inbox"
            tone="caution"
            title={t('inbox.toAnswer', { count: requests.length })}
            subtitle={t('inbox.from', {
              name: personOf(first).label,
              count: others.length,
            })}
          >
            <Button
              small
              variant="secondary"
              label={t('request.review')}
              onPress={() => go('ShareInbox')}
            />
          </CardRow>
        ) : (
          requests.map(request => (
            <RequestRow key={request.id} request={request} brief />
          ))
        )}
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingVertical: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    gap: space.sm,
  },
});

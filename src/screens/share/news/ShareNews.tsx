import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Circle } from '../../../components/Circle';
import { FieldButton } from '../../../components/FieldButton';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { go } from '../../../navigation/go';
import { OpenRequests } from '../OpenRequests';
import { handOver } from '../transfer/useTransfer';
import { badgeOf, iconOf } from '../transferLook';
import { useRecentTransfers } from '../useRecentTransfers';
import { markRead, useUnread } from './unread';
import { useNewsText } from './useNewsText';

/** Home's cards: requests to answer, and what others did since the customer last looked. */
export function ShareNews() {
  const { t } = useTranslation('share');
  const textOf = useNewsText();
  const ids = useUnread(unread => unread.ids);
  const news = useRecentTransfers().data?.filter(({ id }) => ids.includes(id));
  return (
    <>
      <OpenRequests as="giver" most={2} />
      {news?.map(transfer => {
        const { title, body } = textOf(transfer);
        return (
          <Card key={transfer.id} compact>
            <Row gap="none">
              <Touchable
                style={styles.story}
                onPress={() => go('Transfer', handOver(transfer))}
              >
                <Row>
                  <Circle
                    icon={iconOf(transfer)}
                    tone={badgeOf(transfer).tone}
                    size={40}
                  />
                  <Stack fill gap="none">
                    <Text variant="strong">{title}</Text>
                    <Text variant="caption" color="quiet">
                      {body}
                    </Text>
                  </Stack>
                </Row>
              </Touchable>
              <FieldButton
                icon="x"
                label={t('dismiss')}
                onPress={() => markRead(transfer.id)}
              />
            </Row>
          </Card>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ story: { flex: 1 } });

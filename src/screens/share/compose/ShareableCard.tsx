import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Product } from '@domain/line/product';
import { checkLine } from '@domain/share/limits';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { Sheet } from '../../../components/Sheet';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { selectProduct } from '../../../hooks/useAccount';
import { go } from '../../../navigation/go';
import { radius, space } from '../../../theme/tokens';
import { formatGB } from '../formatShare';
import { usePeople } from '../usePeople';
import { useSharing } from '../useSharing';

interface Props {
  line: Product;
  lines: readonly Product[];
}

/** What the chosen line can share. With several lines, a tap chooses another. */
export function ShareableCard({ line, lines }: Props) {
  const { t } = useTranslation('share');
  const personOf = usePeople();
  const [choosing, setChoosing] = useState(false);
  const labelOf = ({ number }: Product) =>
    personOf({ otherNumber: number }).label;
  const { rules, roomOf } = useSharing();
  const shareable = (one: Product) =>
    formatGB(checkLine(one, rules) ? 0 : roomOf(one).shareableGB);
  const several = lines.length > 1;
  const figure = (
    <>
      <Text variant="small" color="onGradient">
        {t('canShare')}
      </Text>
      <Row wrap gap="sm" align="baseline">
        <Text variant="display" color="onGradient">
          {shareable(line)}
        </Text>
        {several && (
          <Text variant="small" color="onGradient">
            {labelOf(line)}{' '}
            <Icon name="chevron-down" size={14} color="onGradient" />
          </Text>
        )}
      </Row>
    </>
  );

  return (
    <>
      <Gradient style={styles.card}>
        <Stack style={styles.figure}>
          {several ? (
            <Touchable
              accessibilityHint={t('chooseLine')}
              onPress={() => setChoosing(true)}
            >
              {figure}
            </Touchable>
          ) : (
            figure
          )}
        </Stack>
        <Touchable onPress={() => go('ShareHistory')} style={styles.history}>
          <Icon name="clock" color="onGradient" />
          <Text variant="small" color="onGradient">
            {t('history')}
          </Text>
        </Touchable>
      </Gradient>
      {choosing && (
        <Sheet title={t('chooseLine')} onClose={() => setChoosing(false)}>
          {lines.map(choice => (
            <ListCard
              key={choice.number}
              icon={choice.number === line.number ? 'check' : 'smartphone'}
              title={labelOf(choice)}
              subtitle={choice.plan.name}
              value={shareable(choice)}
              onPress={() => {
                selectProduct(choice.number);
                setChoosing(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  figure: { flexGrow: 1, flexBasis: '60%' },
  history: { alignItems: 'center', gap: space.xs },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatPhone } from '@domain/identity/phone';
import type { Product } from '@domain/line/product';
import { checkLine, headroomOf } from '@domain/share/limits';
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

interface Props {
  line: Product;
  lines: readonly Product[];
}

const shareable = (line: Product) =>
  formatGB(checkLine(line) ? 0 : headroomOf(line).shareableGB);

/** What the chosen line can share. With several lines, a tap chooses another. */
export function ShareableCard({ line, lines }: Props) {
  const { t } = useTranslation('share');
  const [choosing, setChoosing] = useState(false);
  const several = lines.length > 1;
  const figure = (
    <Stack gap="none">
      <Text variant="small" color="onGradient">
        {t('canShare')}
      </Text>
      <Text variant="display" color="onGradient">
        {shareable(line)}
      </Text>
      <Row gap="xs">
        <Text variant="small" color="onGradient">
          {formatPhone(line.number)}
        </Text>
        {several && <Icon name="chevron-down" size={16} color="onGradient" />}
      </Row>
    </Stack>
  );

  return (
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
          {t('history.title')}
        </Text>
      </Touchable>
      {choosing && (
        <Sheet title={t('chooseLine')} onClose={() => setChoosing(false)}>
          {lines.map(choice => (
            <ListCard
              key={choice.number}
              icon={choice.number === line.number ? 'check' : 'smartphone'}
              title={formatPhone(choice.number)}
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
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  figure: { flexGrow: 1, maxWidth: '100%' },
  history: { alignItems: 'center', gap: space.xs },
});

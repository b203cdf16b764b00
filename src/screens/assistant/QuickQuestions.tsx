import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { isMobile, isPrepaid, type Product } from '@domain/line/product';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsHolder } from '../../hooks/useAccount';
import { radius, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColors';

const any = () => true;

const QUESTIONS = [
  { name: 'usage', suits: any },
  { name: 'forecast', suits: isMobile },
  { name: 'balance', suits: isPrepaid },
  { name: 'bill', suits: (product: Product) => !isPrepaid(product) },
  { name: 'share', suits: isMobile },
  { name: 'agent', suits: any },
] as const;

interface Props {
  product: Product;
  disabled: boolean;
  /** Shows them all at once, in place of a strip that scrolls. */
  wrap: boolean;
  onAsk(text: string, handOff: boolean): void;
}

export function QuickQuestions({ product, disabled, wrap, onAsk }: Props) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const isHolder = useIsHolder();
  const chips = QUESTIONS.filter(
    ({ name, suits }) => suits(product) && (isHolder || name !== 'bill'),
  ).map(({ name }) => (
    <Touchable
      key={name}
      disabled={disabled}
      onPress={() => onAsk(t(`quick.${name}`), name === 'agent')}
      style={styles.chip}
    >
      <Text variant="label" color="brand">
        {t(`quick.${name}`)}
      </Text>
    </Touchable>
  ));
  return wrap ? (
    <Row wrap gap="sm" justify="center">
      {chips}
    </Row>
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  strip: { flexGrow: 0, marginHorizontal: -space.xl },
  row: { paddingHorizontal: space.xl, gap: space.sm },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.brandTint,
  },
}));

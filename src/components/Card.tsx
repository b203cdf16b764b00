import { View, type ViewProps } from 'react-native';
import { radius, space } from '../theme/tokens';
import { themedStyles } from '../theme/useColors';
import { Text } from './Text';

interface Props extends ViewProps {
  title?: string;
  /** The smaller card that lists use. */
  compact?: boolean;
}

export function Card({ title, compact, style, children, ...rest }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.card, compact && styles.compact, style]} {...rest}>
      {title !== undefined && (
        <Text variant="title" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: space.xl,
    gap: space.md,
    boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)',
  },
  compact: { borderRadius: radius.control, padding: space.lg },
}));

import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { radius, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColors';

export function BenefitCode({ label, code }: { label: string; code: string }) {
  const styles = useStyles();
  return (
    <Stack accessible gap="none" style={styles.coupon}>
      <Text variant="caption" color="quiet" align="center">
        {label}
      </Text>
      <Text variant="title" color="brand" align="center" selectable>
        {code}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  coupon: {
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brand,
  },
}));

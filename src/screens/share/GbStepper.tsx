import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions } from 'react-native';
import { parseWholeGB } from '@domain/share/amount';
import { RoundButton } from '../../components/RoundButton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TOUCH_SIZE, typeScale } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColors';

const DIGIT_WIDTH = 20;

interface Props {
  label: string;
  value: string;
  error?: string | null;
  /** Where the plus button stops. */
  mostGB: number;
  onChangeText(text: string): void;
}

/** Whole GB, stepped or typed. */
export function GbStepper({ label, value, error, ...props }: Props) {
  const { t } = useTranslation('share');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const gb = parseWholeGB(value) ?? 0;
  const width = Math.max(TOUCH_SIZE, value.length * DIGIT_WIDTH * fontScale);
  return (
    <Stack gap="xs">
      <Row role="group" gap="none" justify="space-between">
        <RoundButton
          repeats
          icon="minus"
          label={t('amount.less')}
          disabled={gb <= 1}
          onPress={() => props.onChangeText(String(gb - 1))}
        />
        <Row gap="sm">
          <TextInput
            aria-label={label}
            aria-invalid={!!error}
            inputMode="numeric"
            returnKeyType="done"
            maxLength={6}
            selectTextOnFocus
            value={value}
            onChangeText={props.onChangeText}
            style={[styles.input, { width }]}
          />
          <Text variant="display">GB</Text>
        </Row>
        <RoundButton
          repeats
          icon="plus"
          label={t('amount.more')}
          disabled={gb >= props.mostGB}
          onPress={() => props.onChangeText(String(gb + 1))}
        />
      </Row>
      {!!error && (
        <Text
          variant="small"
          color="bad"
          align="center"
          role="alert"
          aria-live="polite"
        >
          {error}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  input: {
    fontSize: typeScale.display.fontSize,
    fontWeight: typeScale.display.fontWeight,
    color: colors.text,
    minHeight: TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.line,
  },
}));

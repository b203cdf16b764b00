import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { COLUMN_WIDTH, radius, space } from '../theme/tokens';
import { themedStyles } from '../theme/useColors';
import { Circle, type CircleProps } from './Circle';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { TOP_BAR_HEIGHT } from './TopBar';
import { Touchable } from './Touchable';

/** Confirms that something was done. */
export const showDone = (text: string) =>
  Toast.show({ type: 'success', text1: text, onPress: () => Toast.hide() });

/** Tells of a failure after its screen has closed. It stays until it is tapped. */
export const showFailure = (text: string) =>
  Toast.show({
    type: 'error',
    text1: text,
    autoHide: false,
    onPress: () => Toast.hide(),
  });

const LOOKS: Record<string, CircleProps> = {
  success: { icon: 'check', tone: 'good' },
  error: { icon: 'alert-circle', tone: 'bad' },
  info: { icon: 'bell' },
};

function ToastCard({
  type,
  text1,
  text2,
  onPress,
}: ToastConfigParams<unknown>) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={[text1, text2].filter(Boolean).join('. ')}
      onPress={onPress}
      style={styles.toast}
    >
      <Row role="status" aria-live="polite">
        <Circle {...LOOKS[type]} size={36} />
        <Stack fill gap="none">
          <Text variant="label">{text1}</Text>
          {!!text2 && (
            <Text variant="caption" color="quiet">
              {text2}
            </Text>
          )}
        </Stack>
      </Row>
    </Touchable>
  );
}

// The library leaves a hidden toast mounted, where a screen reader would find it.
const render = (toast: ToastConfigParams<unknown>) =>
  toast.isVisible && <ToastCard {...toast} />;
const CONFIG = { success: render, error: render, info: render };

/** Toasts hang under the top bar, so that Back stays in reach. */
export function Toasts() {
  const { top } = useSafeAreaInsets();
  return <Toast config={CONFIG} topOffset={top + TOP_BAR_HEIGHT + space.xs} />;
}

const useStyles = themedStyles(colors => ({
  toast: {
    width: '92%',
    maxWidth: COLUMN_WIDTH,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.2)',
  },
}));

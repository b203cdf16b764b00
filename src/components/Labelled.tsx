import { use, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Text } from './Text';
import { RevealContext } from './useReveal';

export interface LabelProps {
  label: string;
  /** For a search box or a composer, whose placeholder says what it is for. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  /** How often its form was submitted. Each time brings the error back into sight. */
  attempt?: number;
}

/** A form's control, between its label and its hint or error. The screen scrolls to an error. */
export function Labelled({
  label,
  hideLabel,
  hint,
  error,
  attempt,
  children,
}: LabelProps & { children: ReactNode }) {
  const reveal = use(RevealContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (error && view.current) {
      reveal(view.current);
    }
  }, [error, attempt, reveal]);

  const note = error || hint;
  return (
    <View ref={view} collapsable={false} style={styles.stack}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {!!note && (
        <Text
          variant="small"
          color={error ? 'bad' : 'quiet'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.xs } });

import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { noteActivity } from '../stores/idle';
import { radius, space, typeScale } from '../theme/tokens';
import { themedStyles, useColors } from '../theme/useColors';
import { Labelled, type LabelProps } from './Labelled';
import { Row } from './Stack';

export interface FieldProps extends LabelProps, Omit<TextInputProps, 'style'> {
  /** A button or an icon inside the box, after the text. */
  end?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  attempt,
  end,
  ...input
}: FieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <Labelled {...{ label, hideLabel, hint, error, attempt }}>
      <Row
        gap="none"
        style={[styles.box, focused && styles.focused, !!error && styles.wrong]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.quiet}
          {...input}
          style={[
            styles.input,
            input.multiline && (hideLabel ? styles.growing : styles.tall),
          ]}
          onChangeText={text => {
            noteActivity();
            input.onChangeText?.(text);
          }}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {end}
      </Row>
    </Labelled>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1.5,
    borderRadius: radius.control,
    paddingRight: space.xs,
  },
  focused: { borderColor: colors.brand },
  wrong: { borderColor: colors.bad },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  growing: { maxHeight: 120, paddingVertical: space.lg },
  tall: { minHeight: 120, textAlignVertical: 'top' },
}));

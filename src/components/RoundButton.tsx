import { Circle, type CircleProps } from './Circle';
import { Touchable } from './Touchable';

interface Props extends CircleProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
  repeats?: boolean;
}

export function RoundButton({
  label,
  onPress,
  disabled,
  repeats,
  ...circle
}: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={() => onPress()}
    >
      <Circle {...circle} />
    </Touchable>
  );
}

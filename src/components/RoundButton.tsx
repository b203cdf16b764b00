import { Circle, type CircleProps } from './Circle';
import { Touchable } from './Touchable';

interface Props extends CircleProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export function RoundButton({ label, onPress, disabled, ...circle }: Props) {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()}>
      <Circle {...circle} />
    </Touchable>
  );
}

import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** A bare icon button, for the `end` of a field. */
export function FieldButton({ icon, label, onPress }: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });

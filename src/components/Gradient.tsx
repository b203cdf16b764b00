import type { ViewProps } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { brand } from '../config/brand';

/** The brand's gradient. Text on it is `onGradient`. */
export function Gradient(props: ViewProps) {
  return (
    <LinearGradient
      colors={[...brand.colors.gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...props}
    />
  );
}

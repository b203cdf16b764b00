import { StyleSheet, View, type ViewProps } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { brand } from '../config/brand';

/** The brand's gradient. Text on it is `onGradient`. */
export function Gradient({ style, children, ...props }: ViewProps) {
  return (
    <View {...props} style={[styles.clipped, style]}>
      {/* Behind the children: this view predates the New Architecture, and iOS crashes when a Modal in it closes. */}
      <LinearGradient
        colors={[...brand.colors.gradient]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });

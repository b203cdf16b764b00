import { View, type ViewProps } from 'react-native';
import { brand } from '../config/brand';

const [from, to] = brand.colors.gradient;
const ground = {
  backgroundColor: from,
  backgroundImage: `linear-gradient(to bottom right, ${from}, ${to})`,
};

export function Gradient({ style, ...rest }: ViewProps) {
  return <View style={[ground, style]} {...rest} />;
}

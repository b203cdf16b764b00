import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Tone } from '../theme/palettes';
import { useColors } from '../theme/useColors';
import { Text } from './Text';

const SIZE = 86;
const STROKE = 8;
const RADIUS = (SIZE - STROKE) / 2;
const ROUND = 2 * Math.PI * RADIUS;

interface Props {
  /** From 0 to 1. */
  share: number;
  text: string;
  tone?: Tone;
}

/** The drawing alone: whoever shows it gives the spoken value. */
export function Ring({ share, text, tone = 'brand' }: Props) {
  const colors = useColors();
  const circle = {
    cx: SIZE / 2,
    cy: SIZE / 2,
    r: RADIUS,
    strokeWidth: STROKE,
    fill: 'none',
  };
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.fromTop}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={colors[`${tone}Tint`]} />
          {share > 0 && (
            <Circle
              {...circle}
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={`${ROUND * share} ${ROUND}`}
            />
          )}
        </Svg>
      </View>
      <Text
        variant={text.length > 6 ? 'label' : 'strong'}
        allowFontScaling={false}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

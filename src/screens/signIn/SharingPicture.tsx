import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { brand } from '../../config/brand';

const INK = brand.colors.onGradient;
const RING_RADIUS = 24;
const ROUND = 2 * Math.PI * RING_RADIUS;

function Phone({ transform, share }: { transform: string; share: number }) {
  const ring = { r: RING_RADIUS, strokeWidth: 7 };
  return (
    <G transform={transform}>
      <Rect x={-44} y={-76} width={88} height={152} rx={16} fill={INK} />
      <Path d="M-8 -65h16" />
      <G transform="translate(0 -16) rotate(-90)">
        <Circle {...ring} strokeOpacity={0.25} />
        <Circle {...ring} strokeDasharray={`${ROUND * share} ${ROUND}`} />
      </G>
      <Path d="M-24 36h48M-14 52h28" strokeWidth={7} strokeOpacity={0.35} />
    </G>
  );
}

/** Data passing from one phone to another. It fills the room that is left. */
export function SharingPicture() {
  return (
    <View aria-hidden style={styles.frame}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 300 240">
          <G
            fill="none"
            fillOpacity={0.12}
            stroke={INK}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Phone transform="translate(68 154) rotate(-7)" share={0.75} />
            <Phone transform="translate(232 154) rotate(7)" share={0.3} />
            <Path
              d="M70 62q14-26 44-32M230 62q-14-26-44-32"
              strokeDasharray="0.1 9"
            />
            <Circle cx={150} cy={28} r={25} fill={INK} />
            <Path d="M139 28h22m-9-9l9 9l-9 9" />
          </G>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, minHeight: 96 } });

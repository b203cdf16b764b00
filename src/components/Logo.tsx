import { Image, StyleSheet, View } from 'react-native';
import drawn from '../assets/logo.json';
import { brand } from '../config/brand';
import { radius, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const HEIGHT = 28;

/** A logo this wide has the name in it. */
const isWordmark = drawn.aspectRatio >= 2;

function Mark() {
  return drawn.uri ? (
    <View aria-hidden style={styles.ground}>
      <Image
        source={{ uri: drawn.uri }}
        resizeMode="contain"
        style={styles.image}
      />
    </View>
  ) : (
    <Icon name={brand.logo as IconName} />
  );
}

export function Logo() {
  return isWordmark ? (
    <View accessible role="heading" aria-label={brand.name}>
      <Mark />
    </View>
  ) : (
    <Row gap="sm" justify="center">
      <Mark />
      <Text variant="title" color="brand" role="heading">
        {brand.name}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  ground: {
    alignSelf: 'center',
    maxWidth: '100%',
    padding: space.xs,
    borderRadius: radius.control / 2,
    backgroundColor: brand.colors.behindLogo,
  },
  image: {
    height: HEIGHT,
    width: HEIGHT * drawn.aspectRatio,
    maxWidth: '100%',
  },
});

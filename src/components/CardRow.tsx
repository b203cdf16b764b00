import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../theme/palettes';
import { Circle, type CircleProps } from './Circle';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Pick<CircleProps, 'icon' | 'initials' | 'tone'> {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorRole;
  onPress?(): void;
  /** A small button at the end. */
  children?: ReactNode;
}

/** One of several rows inside a card: a circle, two lines and an action. */
export function CardRow({
  title,
  subtitle,
  subtitleColor = 'quiet',
  onPress,
  children,
  ...circle
}: Props) {
  const story = (
    <Row>
      <Circle {...circle} size={36} />
      <Stack fill gap="none">
        <Text variant="label">{title}</Text>
        {!!subtitle && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {onPress && !children && <Icon name="chevron-right" color="quiet" />}
    </Row>
  );
  return (
    <Row wrap gap="sm" justify="flex-end">
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.story}>
          {story}
        </Touchable>
      ) : (
        <View accessible style={styles.story}>
          {story}
        </View>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ story: { flexGrow: 1, flexBasis: '58%' } });

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Circle, type CircleProps } from './Circle';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Pick<CircleProps, 'icon' | 'initials' | 'tone'> {
  title: string;
  subtitle?: string;
  value?: string;
  badge?: BadgeProps;
  onPress?(): void;
  /** Shown under the row. Buttons go here only when the card itself has no `onPress`. */
  children?: ReactNode;
}

/** One row of a list: a circle, two lines, and a value or badge. */
export function ListCard({ title, subtitle, value, badge, ...props }: Props) {
  const { icon, initials, tone, onPress } = props;
  const hasEnd = value !== undefined || badge !== undefined;
  const card = (
    <Card compact>
      <Row>
        <Circle icon={icon} initials={initials} tone={tone} size={40} />
        <Row fill wrap gap="xs">
          <Stack gap="none" style={styles.lines}>
            <Text variant="strong">{title}</Text>
            {subtitle !== undefined && (
              <Text variant="caption" color="quiet">
                {subtitle}
              </Text>
            )}
          </Stack>
          {hasEnd && (
            <Stack gap="none" align="flex-end" style={styles.end}>
              {value !== undefined && <Text variant="strong">{value}</Text>}
              {badge && <Badge {...badge} />}
            </Stack>
          )}
        </Row>
        {onPress && !hasEnd && <Icon name="chevron-right" color="quiet" />}
      </Row>
      {props.children}
    </Card>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

const styles = StyleSheet.create({
  lines: { flexGrow: 1, flexBasis: '55%' },
  end: { maxWidth: '100%' },
});

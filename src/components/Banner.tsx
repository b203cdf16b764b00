import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/palettes';
import { radius, space } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  brand: 'info',
  quiet: 'info',
  good: 'check-circle',
  caution: 'alert-triangle',
  bad: 'alert-circle',
};

interface Props {
  tone: Tone;
  text: string;
  icon?: IconName;
  /** A link button at the end. */
  children?: ReactNode;
}

export function Banner({ tone, text, icon, children }: Props) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Row gap="sm" style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon ?? ICONS[tone]} size={18} color={tone} />
      <Text
        variant="small"
        color={tone}
        role={tone === 'bad' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.text}
      >
        {text}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.control, padding: space.md },
  text: { flex: 1 },
});

import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, TOUCH_SIZE } from '../theme/tokens';
import { themedStyles } from '../theme/useColors';
import { Logo } from './Logo';
import { RoundButton } from './RoundButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export const TOP_BAR_HEIGHT = TOUCH_SIZE + 2 * space.sm;

export interface TopBarProps {
  /** Without one, the bar shows the logo. */
  title?: string;
  /** One `RoundButton`. */
  action?: ReactNode;
}

export function TopBar({ title, action }: TopBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(state => state.routes[0]?.key === key);
  return (
    <Row gap="sm" style={[styles.bar, { paddingTop: top + space.sm }]}>
      <View style={styles.side}>
        {!isFirst && (
          <RoundButton
            icon="chevron-left"
            tone="quiet"
            label={t('back')}
            onPress={navigation.goBack}
          />
        )}
      </View>
      <Stack fill>
        {title === undefined ? (
          <Logo />
        ) : (
          <Text variant="title" role="heading" align="center">
            {title}
          </Text>
        )}
      </Stack>
      <View style={styles.side}>{action}</View>
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    paddingHorizontal: space.xl,
    paddingBottom: space.sm,
    backgroundColor: colors.bar,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  side: { width: TOUCH_SIZE, height: TOUCH_SIZE },
}));

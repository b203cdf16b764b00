import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openRequestsAs } from '@domain/share/limits';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useProducts } from '../hooks/useAccount';
import { radius, space } from '../theme/tokens';
import { themedStyles } from '../theme/useColors';
import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lines = useProducts().data ?? [];
  const toAnswer = lines.flatMap(line => openRequestsAs(line, 'giver')).length;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const { root, icon } = TABS.find(tab => tab.name === name) ?? TABS[0];
        const chosen = index === state.index;
        const ink = chosen ? 'brand' : 'quiet';
        const tab = t(`tabs.${root}`);
        const badge = root === 'Share' ? toAnswer : 0;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={chosen}
            aria-label={badge ? t('tabWithBadge', { tab, badge }) : tab}
            style={styles.tab}
            onPress={() => {
              // On the open tab, this takes its stack back to the start.
              navigation.emit({
                type: 'tabPress',
                target: key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}
          >
            <Icon name={icon} size={22} color={ink} />
            <Text
              aria-hidden
              variant={chosen ? 'tag' : 'caption'}
              color={ink}
              allowFontScaling={false}
            >
              {tab}
            </Text>
            {badge > 0 && (
              <View aria-hidden style={styles.badge}>
                <Text variant="tag" color="onBrand" allowFontScaling={false}>
                  {badge}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.bar,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: 60 },
  badge: {
    position: 'absolute',
    top: space.xs,
    left: '54%',
    minWidth: 16,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.bad,
  },
}));

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountPill } from '../components/ui/Badge';
import { Icon } from '../components/ui/Icon';
import { Tap } from '../components/ui/Tap';
import { Text } from '../components/ui/Text';
import type { TabName } from '../destinations';
import { tick } from '../platform/haptics';
import { useStored } from '../store';
import { COLUMN_WIDTH, radius } from '../themes/scales';
import { themedStyles } from '../themes/theme';

const ICONS = { Wall: 'home', Chats: 'chatbubbles', Coupons: 'pricetags', Torah: 'book', More: 'grid' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const badges = useStored((stored) => stored.badges);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const selected = index === state.index;
          const color = selected ? 'accent' : 'muted';
          const open = () => {
            tick();
            navigation.navigate(name);
          };
          return (
            <Tap key={name} role="tab" aria-selected={selected} onPress={open} style={styles.tab}>
              <View style={[styles.pill, selected && styles.lit]} />
              <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} color={color} />
              <Text center size="tiny" weight="medium" maxScale={1.2} numberOfLines={1} color={color}>
                {t(`common.tab${name}`)}
              </Text>
              <View style={styles.badge}>
                <CountPill urgent count={badges[name] ?? 0} />
              </View>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { alignItems: 'center', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.sheet },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN_WIDTH },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', borderRadius: radius.sm },
  pill: { width: 20, height: 3, marginBottom: 5, borderRadius: 2 },
  lit: { backgroundColor: colors.accent },
  badge: { position: 'absolute', top: 3, start: '54%' },
}));

import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '../../themes/palettes';
import { radius, space } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface PillProps extends PropsWithChildren {
  icon?: IconName;
  iconColor?: ColorName;
  /** Read out in place of a bare number. */
  label?: string;
}

/** A figure or a short notice over the picture. */
export function Pill({ icon, iconColor = 'onMedia', label, children }: PillProps) {
  const styles = useStyles();
  return (
    <View accessible role={label ? 'img' : 'status'} aria-label={label} style={styles.pill}>
      {icon && <Icon name={icon} size={15} color={iconColor} />}
      <Text size="small" weight="medium" color="onMedia" maxScale={1.25} style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

export function OnAirBadge({ small }: { small?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.pill, styles.onAir, small && styles.small]}>
      {!small && <View style={styles.dot} />}
      <Text size={small ? 'tiny' : 'small'} weight="bold" color="onMedia" maxScale={small ? 1 : 1.25}>
        {t('live.onAir')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 5,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
    backgroundColor: colors.mediaScrim,
  },
  words: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  onAir: { backgroundColor: colors.dangerFill },
  small: { paddingHorizontal: 6, paddingVertical: 0 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.onMedia },
}));

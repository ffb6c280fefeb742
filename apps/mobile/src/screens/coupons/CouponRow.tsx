import type { Coupon } from '@kosher/types/coupons';
import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_ICONS, CouponFacts } from '../../components/coupons/CouponFacts';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Inline, Stack } from '../../components/ui/Layout';
import { Tap } from '../../components/ui/Tap';
import { useAppNavigation } from '../../destinations';
import { useMediaUrl } from '../../hooks/media/use-media-url';
import { radius, space } from '../../themes/scales';
import { themedStyles } from '../../themes/theme';

/** Its children are its owner's buttons. */
export function CouponRow({ coupon, children }: PropsWithChildren<{ coupon: Coupon }>) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const uri = useMediaUrl(coupon.media.find(({ kind }) => kind === 'image')?.key ?? null, { small: true });
  return (
    <Card flush role="article">
      <Tap role="link" onPress={() => navigation.navigate('Coupon', { id: coupon.id })} style={styles.row}>
        <View aria-hidden style={styles.picture}>
          <Icon name={CATEGORY_ICONS[coupon.category]} size={32} color="accent" />
          {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
        </View>
        <Stack grow>
          <CouponFacts coupon={coupon} own={Boolean(children)} />
        </Stack>
      </Tap>
      {children ? (
        <Inline wrap style={styles.buttons}>
          {children}
        </Inline>
      ) : null}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.lg },
  picture: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.accentTint,
    overflow: 'hidden',
  },
  buttons: { padding: space.md, paddingTop: 0 },
}));

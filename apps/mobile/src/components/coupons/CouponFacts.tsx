import { discountPercent } from '@kosher/rules/price';
import type { Coupon, CouponCategory } from '@kosher/types/coupons';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatMoment } from '../../i18n/format';
import { Tag, type Tone } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { Inline, Stack } from '../ui/Layout';
import { Text, UserText } from '../ui/Text';

export const CATEGORY_ICONS: Record<CouponCategory, IconName> = {
  product: 'pricetag-outline',
  foodBasket: 'basket-outline',
  donation: 'gift-outline',
};

const STATE_TONES: Record<Coupon['state'], Tone> = {
  draft: 'muted',
  pending: 'warning',
  active: 'success',
  paused: 'muted',
  expired: 'muted',
  removed: 'danger',
};

const shekels = (price: number) =>
  `₪${price.toLocaleString('en-US', { minimumFractionDigits: Number.isInteger(price) ? 0 : 2 })}`;

/** A date with no time of day reads the same in every time zone. */
export const dayText = (day: string) =>
  formatMoment(day, { day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' });

function Prices({ priceOriginal, priceDiscounted }: Coupon) {
  const { t } = useTranslation();
  const price = priceDiscounted ?? priceOriginal;
  if (price === null) return null;
  const before = priceDiscounted === null ? null : priceOriginal;
  const percent = before === null ? 0 : discountPercent(before, price);
  return (
    <Inline wrap>
      <Text size="title" weight="bold" color="accent">
        {shekels(price)}
      </Text>
      {before !== null && (
        <Text color="muted" aria-label={t('coupons.insteadOf', { price: shekels(before) })} style={styles.struck}>
          {shekels(before)}
        </Text>
      )}
      {percent > 0 && (
        <Stack>
          <Tag label={t('coupons.discount', { percent })} />
        </Stack>
      )}
    </Inline>
  );
}

/** What a list row and the detail screen both say. Its owner sees its state too. */
export function CouponFacts({ coupon, own, large }: { coupon: Coupon; own?: boolean; large?: boolean }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      {own && <Tag tone={STATE_TONES[coupon.state]} label={t(`coupons.state_${coupon.state}`)} />}
      <UserText inline size={large ? 'heading' : 'lead'} weight="bold">
        {coupon.title}
      </UserText>
      <UserText inline size="small" color="muted">
        {coupon.businessName}
      </UserText>
      <Prices {...coupon} />
      <Text size="tiny" color="muted">
        {`${t(`coupons.category_${coupon.category}`)} · ${t('coupons.validUntil', { date: dayText(coupon.expiresAt) })}`}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });

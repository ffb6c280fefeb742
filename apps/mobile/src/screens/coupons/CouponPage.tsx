import { phoneAsDialled } from '@kosher/rules/phone';
import { couponRoutes, type Coupon } from '@kosher/types/coupons';
import { useTranslation } from 'react-i18next';
import { CouponFacts } from '../../components/coupons/CouponFacts';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Stack } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Loaded, Note } from '../../components/ui/States';
import { UserText } from '../../components/ui/Text';
import { useAppNavigation, type ScreenProps } from '../../destinations';
import { useAccount } from '../../hooks/account';
import { useReply, useTask } from '../../hooks/api';
import { useChatActions } from '../../hooks/chat/messenger';
import { openOutside } from '../../platform/outside';
import { MediaGallery } from '../media/MediaGallery';
import { ItemOptions } from '../posts/ItemOptions';

interface WayOutProps {
  way: 'call' | 'website';
  url: string;
  /** In plain sight, for a phone with no dialer or browser. */
  address: string;
}

function WayOut({ way, url, address }: WayOutProps) {
  const { t } = useTranslation();
  const opening = useTask(() => openOutside(url), { onError: () => undefined });
  const look =
    way === 'call' ? ({ icon: 'call-outline' } as const) : ({ icon: 'globe-outline', kind: 'secondary' } as const);
  return (
    <Stack gap="xs">
      <Button {...look} label={t(`coupons.${way}`)} onPress={() => opening.mutate()} />
      <UserText center selectable size="small" color="muted" numberOfLines={2}>
        {address}
      </UserText>
      {opening.isError && <Note tone="danger" text={t('coupons.cannotOpen')} />}
    </Stack>
  );
}

function MessageBusiness({ coupon: { id, title, businessId } }: { coupon: Coupon }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const chat = useChatActions();
  const enquiry = useTask(
    () => chat.send(businessId, { kind: 'card', card: { type: 'coupon', id, title }, text: '' }),
    {
      onSuccess: () => navigation.navigate('Conversation', { userId: businessId }),
    },
  );
  return (
    <Button
      kind="secondary"
      icon="chatbubble-outline"
      label={t('coupons.message')}
      busy={enquiry.isPending}
      onPress={() => enquiry.mutate()}
    />
  );
}

export function CouponPage({ route }: ScreenProps<'Coupon'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useReply(couponRoutes.read, { id });
  const own = useAccount().id === query.data?.businessId;
  const options = query.data && !own && <ItemOptions target={{ targetType: 'coupon', targetId: id }} own={own} />;
  return (
    <Screen title={t('coupons.coupon')} actions={options}>
      <Loaded query={query}>
        {(coupon) => (
          <>
            <MediaGallery items={coupon.media} />
            <Card>
              <CouponFacts large coupon={coupon} own={own} />
              {coupon.description ? <UserText selectable>{coupon.description}</UserText> : null}
            </Card>
            {coupon.phone && <WayOut way="call" url={`tel:${coupon.phone}`} address={phoneAsDialled(coupon.phone)} />}
            {coupon.link && <WayOut way="website" url={coupon.link} address={coupon.link} />}
            {!own && <MessageBusiness coupon={coupon} />}
            <Note text={t('coupons.noPayment')} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

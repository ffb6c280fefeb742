import { couponRoutes, type Coupon } from '@kosher/types/coupons';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { askFirst } from '../../components/ui/Confirm';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useAppNavigation } from '../../destinations';
import { useAction, usePages } from '../../hooks/api';
import { COUPON_VIEWS } from '../../hooks/coupons/lists';
import { CreateCouponButton } from './CouponList';
import { CouponRow } from './CouponRow';

function OwnCoupon({ coupon }: { coupon: Coupon }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pausing = useAction(couponRoutes.setPaused, { refresh: COUPON_VIEWS });
  const deletion = useAction(couponRoutes.delete, { refresh: COUPON_VIEWS });
  const { id, state } = coupon;
  const running = state === 'active';

  async function confirmDeletion() {
    const question = { title: t('coupons.deleteTitle'), body: t('posts.deleteBody'), action: t('common.delete') };
    if (await askFirst({ ...question, danger: true })) deletion.mutate({ id });
  }

  return (
    <CouponRow coupon={coupon}>
      {state !== 'removed' && (
        <Button
          compact
          kind="secondary"
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('CouponEditor', { id })}
        />
      )}
      {(running || state === 'paused') && (
        <Button
          compact
          kind="secondary"
          icon={running ? 'pause-outline' : 'play-outline'}
          label={t(running ? 'coupons.pause' : 'coupons.resume')}
          busy={pausing.isPending}
          onPress={() => pausing.mutate({ id, paused: running })}
        />
      )}
      <Button
        compact
        kind="secondary"
        icon="trash-outline"
        label={t('common.delete')}
        busy={deletion.isPending}
        onPress={confirmDeletion}
      />
    </CouponRow>
  );
}

export function MyCoupons() {
  const { t } = useTranslation();
  return (
    <Screen title={t('coupons.mine')} scroll={false} actions={<CreateCouponButton />}>
      <PagedList
        pages={usePages(couponRoutes.mine, {})}
        renderItem={(coupon) => <OwnCoupon coupon={coupon} />}
        empty={{ icon: 'storefront-outline', title: t('coupons.noneOfMine'), body: t('coupons.noneOfMineBody') }}
      />
    </Screen>
  );
}

import { COUPON_CATEGORIES, couponRoutes, type CouponCategory } from '@kosher/types/coupons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { SearchBox } from '../../components/ui/Field';
import { PagedList } from '../../components/ui/PagedList';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useAppNavigation } from '../../destinations';
import { useAccount } from '../../hooks/account';
import { usePages } from '../../hooks/api';
import { useSettled } from '../../hooks/forms';
import { CouponRow } from './CouponRow';

export function CreateCouponButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (useAccount().type !== 'business') return null;
  return (
    <IconButton
      kind="primary"
      icon="add"
      label={t('coupons.create')}
      onPress={() => navigation.navigate('CouponEditor')}
    />
  );
}

export function CouponList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isBusiness = useAccount().type === 'business';
  const [typed, setTyped] = useState('');
  const [category, setCategory] = useState<CouponCategory>();
  const q = useSettled(typed.trim()) || undefined;
  const pages = usePages(couponRoutes.list, { q, category });
  const categories = [undefined, ...COUPON_CATEGORIES].map((value) => ({
    value,
    label: t(value ? `coupons.category_${value}` : 'coupons.all'),
  }));
  const why = q || category ? 'noMatch' : 'empty';

  const header = (
    <>
      {isBusiness && (
        <Card flush>
          <Row icon="storefront-outline" label={t('coupons.mine')} onPress={() => navigation.navigate('MyCoupons')} />
        </Card>
      )}
      <SearchBox label={t('coupons.search')} value={typed} onChangeText={setTyped} />
      <Chips label={t('coupons.category')} options={categories} value={category} onChange={setCategory} />
    </>
  );
  return (
    <Screen title={t('common.tabCoupons')} scroll={false} actions={<CreateCouponButton />}>
      <PagedList
        pages={pages}
        header={header}
        renderItem={(coupon) => <CouponRow coupon={coupon} />}
        empty={{ icon: 'pricetags-outline', title: t(`coupons.${why}`), body: t(`coupons.${why}Body`) }}
      />
    </Screen>
  );
}

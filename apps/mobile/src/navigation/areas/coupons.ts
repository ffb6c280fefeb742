import { later, type AppArea } from '../area';

declare module '../../destinations' {
  interface Destinations {
    Coupon: { id: string };
    MyCoupons: undefined;
    CouponEditor: { id?: string } | undefined;
  }
}

export const couponsArea: AppArea = {
  tabs: { Coupons: later(() => import('../../screens/coupons/CouponList'), 'CouponList') },
  screens: {
    Coupon: { path: 'coupons/:id', component: later(() => import('../../screens/coupons/CouponPage'), 'CouponPage') },
    MyCoupons: { path: 'my-coupons', component: later(() => import('../../screens/coupons/MyCoupons'), 'MyCoupons') },
    CouponEditor: {
      path: 'coupon-editor',
      component: later(() => import('../../screens/coupons/CouponEditor'), 'CouponEditor'),
    },
  },
  bellTargets: { coupon: (navigation, { targetId }) => navigation.navigate('Coupon', { id: targetId }) },
};

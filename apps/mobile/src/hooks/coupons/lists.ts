import { couponRoutes } from '@kosher/types/coupons';

/** The replies that a change to a coupon makes stale. */
export const COUPON_VIEWS = [couponRoutes.list, couponRoutes.mine, couponRoutes.read];

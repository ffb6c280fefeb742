import { couponEndpoints } from '../routes/coupons';
import { couponMedia, couponReview, expireCoupons, onBusinessRenamed } from '../services/coupons/coupons.service';
import { holdsMedia } from '../services/media/claims.service';
import { reviewable } from '../services/moderation/reviewable';
import { businessRenamed } from '../services/topics';
import type { Area } from './area';

export const couponsArea: Area = {
  endpoints: couponEndpoints,
  jobs: [{ name: 'expire-coupons', cron: '5 0 * * *', run: expireCoupons }],
  subscriptions: [
    reviewable('coupon', couponReview),
    holdsMedia('public', couponMedia),
    businessRenamed.subscribe(onBusinessRenamed),
  ],
};

import { couponRoutes as routes } from '@kosher/types/coupons';
import { createCoupon, deleteCoupon, editCoupon, setPaused } from '../services/coupons/coupons.service';
import { listOwnCoupons, readCoupon, searchCoupons } from '../services/coupons/listing.service';
import { endpoint } from './endpoint';

export const couponEndpoints = [
  endpoint(routes.list, ({ ctx, actor }, query) => searchCoupons(ctx, actor.userId, query)),
  endpoint(routes.mine, ({ ctx, actor }, page) => listOwnCoupons(ctx, actor.userId, page)),
  endpoint(routes.read, ({ ctx, actor }, { id }) => readCoupon(ctx, actor.userId, id)),
  endpoint(routes.create, ({ ctx, actor }, fields) => createCoupon(ctx, actor, fields)),
  endpoint(routes.edit, ({ ctx, actor }, { id, ...fields }) => editCoupon(ctx, actor, id, fields)),
  endpoint(routes.setPaused, ({ ctx, actor }, { id, paused }) => setPaused(ctx, actor.userId, id, paused)),
  endpoint(routes.delete, ({ ctx, actor }, { id }) => deleteCoupon(ctx, actor.userId, id)),
];

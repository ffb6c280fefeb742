import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { consents } from '../../db/schema/consents';
import { coupons } from '../../db/schema/coupons';
import { notify } from '../notifications.service';
import { friendIdsOf } from '../visibility';

/** The first time that a coupon is active, it rings for those friends of the business who agreed to promotions. */
export async function announceOnce(ctx: Context, id: string): Promise<void> {
  const [coupon] = await ctx.db
    .update(coupons)
    .set({ announcedAt: ctx.clock.now() })
    .where(and(eq(coupons.id, id), eq(coupons.state, 'active'), isNull(coupons.announcedAt)))
    .returning({ fromId: coupons.businessId });
  if (!coupon) return;
  const answers = await ctx.db
    .selectDistinctOn([consents.userId], { userId: consents.userId, granted: consents.granted })
    .from(consents)
    .where(and(eq(consents.kind, 'promotions'), inArray(consents.userId, friendIdsOf(coupon.fromId))))
    .orderBy(consents.userId, desc(consents.createdAt), desc(consents.id));
  const willing = answers.filter(({ granted }) => granted).map(({ userId }) => userId);
  await notify(ctx, willing, { kind: 'promotion', targetType: 'coupon', targetId: id, ...coupon });
}

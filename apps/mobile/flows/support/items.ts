import type { Member } from '@kosher/api/test/support/members';
import type { TestServer } from '@kosher/api/test/support/server';
import { addLesson } from '@kosher/api/services/lessons/library.service';
import { couponRoutes } from '@kosher/types/coupons';
import { lessonFields } from '@kosher/types/lessons';
import { liveRoutes } from '@kosher/types/live';
import { postRoutes } from '@kosher/types/posts';

const TITLE = 'סל שבת למשפחה ב-SuperDeal, עד גמר המלאי';
const BODY = 'המחיר 25 ₪ ב-SuperDeal! https://example.org/a-long-address-that-has-no-space-to-break-at';

/** Has a business publish one of everything, and gives the address of each. */
export async function publishItems(server: TestServer, author: Member): Promise<string[]> {
  const post = await author.call(postRoutes.create, { body: BODY });
  await author.call(postRoutes.comment, { id: post.id, body: BODY });
  const offer = { title: TITLE, description: BODY, priceOriginal: 180, priceDiscounted: 119.9, phone: '03-5551234' };
  const coupon = await author.call(couponRoutes.create, { ...offer, category: 'foodBasket', expiresAt: '2027-12-01' });
  const webinar = await author.call(liveRoutes.schedule, {
    title: TITLE,
    description: BODY,
    scheduledFor: '2027-11-10T18:00:00Z',
  });
  // The library refuses a second copy of a lesson.
  const lesson = await addLesson(
    server.ctx,
    lessonFields.parse({
      title: `${TITLE} ${author.username}`,
      text: `${BODY} ${author.username}`,
      series: 'פרשת השבוע',
      topic: 'שבת',
    }),
  );
  return [`posts/${post.id}`, `coupons/${coupon.id}`, `live/${webinar.id}`, `lessons/${lesson.id}`];
}

import { couponRoutes } from '@kosher/types/coupons';
import { moderationRoutes } from '@kosher/types/moderation';
import { notificationRoutes } from '@kosher/types/notifications';
import { peopleRoutes } from '@kosher/types/people';
import { postRoutes } from '@kosher/types/posts';
import { supportRoutes } from '@kosher/types/support';
import { couponInput, decideOn } from '../support/publishing';
import { about, once, type Fixtures } from './fixture';

export const publicFixtures: Fixtures = ({ owner, partner, moderator, friend }, server) => {
  const ownerId = async () => owner.id;
  const newPost = async (author = owner) => (await author.call(postRoutes.create, { body: 'דבר תורה' })).id;
  const post = once(newPost);
  const newComment = async () => (await owner.call(postRoutes.comment, { id: await post(), body: 'יישר כוח' })).id;
  const newCoupon = async () => (await owner.call(couponRoutes.create, couponInput(server))).id;
  const coupon = once(newCoupon);
  const emergency = once(async () => (await owner.call(supportRoutes.raiseEmergency, { description: 'בדיקה' })).id);
  const verdict = once(async () => {
    const targetId = await newPost();
    await partner.call(moderationRoutes.report, { targetType: 'post', targetId, reason: 'Unfit' });
    await decideOn(moderator, targetId, 'remove');
    const { items } = await owner.call(notificationRoutes.list, { limit: 100 });
    return items.find(({ targetType }) => targetType === 'verdict')?.targetId ?? '';
  });

  return {
    'GET /users/:id': about(ownerId),
    'GET /users/:id/posts': {
      ...about(async () => (await post()) && owner.id),
      reached: async (_who, { reply }) => JSON.parse(String(reply)).items.length > 0,
    },
    'PUT /friends/:id': {
      ...about(ownerId),
      except: { owner: 'NOT_YOURSELF' },
      tidy: async (who) => [owner, friend].includes(who) || who.call(peopleRoutes.unfriend, { id: owner.id }),
    },
    'GET /posts/:id': about(post),
    'DELETE /posts/:id': about(newPost),
    'GET /posts/:id/comments': about(post),
    'POST /posts/:id/comments': about(post, { body: 'אמן' }),
    'DELETE /comments/:id': about(newComment),
    'PUT /wise/:targetType/:targetId': about(post, { targetType: 'post', markedWise: true }, 'targetId'),
    'POST /reports': {
      ...about(newPost, { targetType: 'post', reason: 'Unfit' }, 'targetId'),
      except: { owner: 'NOT_YOURSELF' },
    },
    'GET /verdicts/:id': about(verdict),
    'GET /coupons/:id': about(coupon),
    'PUT /coupons/:id': about(coupon, couponInput(server)),
    'PUT /coupons/:id/paused': about(newCoupon, { paused: true }),
    'DELETE /coupons/:id': about(newCoupon),
    'POST /support/emergencies/:id/messages': about(emergency, { body: 'עוד פרט' }),
  };
};

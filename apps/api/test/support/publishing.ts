import { israeliDate } from '@kosher/rules/israeli-date';
import { mediaRoutes } from '@kosher/types/media';
import { moderationRoutes, type Decision } from '@kosher/types/moderation';
import sharp from 'sharp';
import { refusalOf, type Member } from './members';
import type { TestServer } from './server';

/** Uploads a small public picture, and gives its key. */
export async function uploadPicture({ client }: Member): Promise<string> {
  const picture = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const data = new FormData();
  data.append('file', new Blob([new Uint8Array(picture)]), 'picture.jpg');
  return (await client.api.send({ method: 'POST', url: mediaRoutes.upload.path, data })).data.key;
}

export const mayFetch = async ({ call }: Member, key: string) =>
  (await refusalOf(call(mediaRoutes.link, { key }))) === 'allowed';

export const caseAbout = async ({ call }: Member, targetId: string) =>
  (await call(moderationRoutes.queue, { limit: 100 })).items.find((item) => item.targetId === targetId);

export async function decideOn(moderator: Member, targetId: string, decision: Decision = 'approve', reason = 'Unfit') {
  const item = await caseAbout(moderator, targetId);
  if (!item) throw new Error('The item is not in the queue.');
  await moderator.call(moderationRoutes.decide, { id: item.id, decision, reason });
}

/** A valid coupon that holds today. */
export const couponInput = (server: Pick<TestServer, 'clock'>, change = {}) => ({
  title: 'סל שבת למשפחה',
  category: 'foodBasket' as const,
  phone: '02-6234567',
  expiresAt: israeliDate(server.clock.now()),
  ...change,
});

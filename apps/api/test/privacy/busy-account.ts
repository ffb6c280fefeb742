import { randomUUID } from 'node:crypto';
import { bytesSource } from '@kosher/sdk/media/sources';
import { callRequests } from '@kosher/types/calls';
import { consentRoutes } from '@kosher/types/consents';
import { couponRoutes } from '@kosher/types/coupons';
import { liveRoutes } from '@kosher/types/live';
import { liveEvents } from '@kosher/types/live-room';
import { moderationRoutes } from '@kosher/types/moderation';
import { peopleRoutes } from '@kosher/types/people';
import { postRoutes } from '@kosher/types/posts';
import { privacyRoutes } from '@kosher/types/privacy';
import { staffRoutes } from '@kosher/types/staff';
import { supportRoutes } from '@kosher/types/support';
import { newChatter } from '../support/chatters';
import { fixture } from '../support/fixtures';
import { makeFriends, newMember, newModerator } from '../support/members';
import { pdfOfSize } from '../support/pdf';

/** An account that has used every feature, with `marker` in all that it wrote. Its friend never writes the marker. */
export async function busyAccount(server, marker: string) {
  const business = { businessName: `${marker} shop`, category: 'food' };
  const [user, friend, stranger, staff] = await Promise.all([
    newChatter(server, { displayName: `${marker} name`, type: 'business', business }),
    newChatter(server, { cityId: 'eilat', sabbathObserving: true }),
    newMember(server),
    newModerator(server),
  ]);
  await makeFriends(user, friend);
  await user.call(peopleRoutes.block, { id: stranger.id });
  await stranger.call(peopleRoutes.block, { id: user.id });
  await user.call(consentRoutes.set, { kind: 'promotions', granted: true });

  const said = await user.say(friend, `${marker} <b>chat</b>`);
  const pdf = pdfOfSize(300_000);
  const sentFile = await user.queueFile(friend, pdf, { kind: 'file', type: 'application/pdf', name: 'שיעור.pdf' });
  await friend.sees(user, sentFile);
  await user.sees(friend, await friend.say(user, 'a reply'));

  const photo = await user.transfers.uploadPlain(bytesSource(fixture('geotagged-portrait.jpg')), {
    key: randomUUID(),
    name: `${marker}.jpg`,
    kind: 'image',
  });
  await user.call(postRoutes.create, { body: `${marker} waiting`, mediaKeys: [photo.key] });
  const post = await user.call(postRoutes.create, { body: `${marker} post` });
  await friend.call(postRoutes.comment, { id: post.id, body: 'a comment' });
  await friend.call(moderationRoutes.report, { targetType: 'post', targetId: post.id, reason: 'a reason' });
  const theirs = await friend.call(postRoutes.create, { body: 'a post' });
  await user.call(postRoutes.comment, { id: theirs.id, body: `${marker} comment` });
  await user.call(postRoutes.markWise, { targetType: 'post', targetId: theirs.id });
  await user.call(moderationRoutes.report, { targetType: 'post', targetId: theirs.id, reason: `${marker} reason` });
  await friend.call(moderationRoutes.report, { targetType: 'user', targetId: user.id, reason: 'a reason' });
  await user.call(couponRoutes.create, {
    title: `${marker} coupon`,
    description: marker,
    category: 'donation',
    phone: '*1234',
    expiresAt: '2028-01-01',
  });

  const { realtime } = user.client;
  await realtime.request(callRequests.invite, { calleeId: friend.id, video: false });
  await user.call(liveRoutes.schedule, {
    title: `${marker} webinar`,
    description: marker,
    scheduledFor: '2027-11-10T10:00:00Z',
  });
  const started = await friend.client.realtime.request(liveEvents.start, { title: 'a broadcast' });
  const { id } = started;
  await realtime.request(liveEvents.join, { id });
  await realtime.request(liveEvents.heart, { id, tallyId: randomUUID(), upTo: 3, count: 3 });
  await realtime.request(liveEvents.comment, { id, clientId: randomUUID(), body: `${marker} aloud` });
  await user.call(supportRoutes.write, { body: `${marker} ticket` });
  await user.call(privacyRoutes.askCorrection, { text: `${marker} correction` });
  await staff.call(staffRoutes.corrections, {});
  await staff.call(staffRoutes.recordIncident, {
    title: 'A drill',
    description: 'Nothing happened.',
    severe: true,
    affected: [user.username],
  });
  return { user, friend, stranger, staff, said, pdf, sentFile, photo, post, theirs };
}

/** The tables that hold any of these texts, in any column. */
export async function tablesHolding(server, needles: string[]) {
  const tables = await server.ctx.sql.query(
    `select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const found = [];
  for (const { name } of tables) {
    const rows = await server.ctx.sql.query(`select from "${name}" t where t::text ilike any($1) limit 1`, [
      needles.map((needle) => `%${needle}%`),
    ]);
    if (rows.length > 0) found.push(name);
  }
  return found;
}

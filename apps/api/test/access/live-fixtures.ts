import { randomUUID } from 'node:crypto';
import { liveRoutes } from '@kosher/types/live';
import { liveEvents } from '@kosher/types/live-room';
import { offeringPeer } from '../live/rtp-peers';
import { makeFriends, refusalOf } from '../support/members';
import type { Player } from './cast';
import { once, type Fixture, type Fixtures } from './fixture';

export const SDP = { 'content-type': 'application/sdp' };

/** An offer with no peer behind it, and no address in it. */
function offerOf(direction: 'SendOnly' | 'RecvOnly') {
  const peer = offeringPeer(direction);
  peer.close();
  return peer.offer.replace(/^a=candidate.*\r?\n/gm, '');
}

export const liveFixtures: Fixtures = ({ owner, partner, friend }) => {
  const mutualFriend = once(() => makeFriends(friend, partner));
  let running: string | null = null;

  /** A new broadcast, which the host has joined and `who` has tried to. */
  async function newLive(who: Player) {
    const host = await owner.connect();
    const { id } = await host.request(liveEvents.start, { title: 'שיעור' });
    running = id;
    for (const player of new Set([owner, who]))
      await refusalOf((await player.connect()).request(liveEvents.join, { id }));
    return id;
  }
  const tidy = async () => running && refusalOf(owner.call(liveRoutes.end, { id: running }));

  const during = (rest: (id: string) => object | Promise<object> = () => ({})): Fixture => ({
    tidy,
    async make(who) {
      const id = await newLive(who);
      return { input: { id, ...(await rest(id)) } };
    },
  });
  const comment = (id: string) => ({ id, clientId: randomUUID(), body: 'יישר כוח' });
  const hostsComment = async (id: string) => ({
    commentId: (await (await owner.connect()).request(liveEvents.comment, comment(id))).id,
  });
  async function publish(id: string) {
    const request = { method: 'POST', url: `/lives/${id}/whip`, headers: SDP, data: offerOf('SendOnly') };
    return String((await owner.client.api.send(request)).headers.location).slice(-36);
  }

  return {
    'GET /lives/:id': during(),
    'POST /lives/:id/end': during(),
    'GET /lives/:id/viewers': during(),
    'GET /lives/:id/invitees': during(),
    'POST /lives/:id/shares': during(async () => (await mutualFriend(), { userIds: [partner.id] })),
    'POST /lives/:id/whip': {
      tidy,
      make: async (who) => ({ input: { id: await newLive(who) }, headers: SDP, body: offerOf('SendOnly') }),
    },
    'POST /lives/:id/whep': {
      tidy,
      async make(who) {
        const id = await newLive(who);
        await publish(id);
        return { input: { id }, headers: SDP, body: offerOf('RecvOnly') };
      },
    },
    'DELETE /live-streams/:id': during(async (id) => ({ id: await publish(id) })),
    'live:join': during(),
    'live:pulse': during(),
    'live:heart': during(() => ({ tallyId: randomUUID(), upTo: 1, count: 1 })),
    'live:comment': during(comment),
    'live:wise': during(async (id) => ({ ...(await hostsComment(id)), wise: true })),
    'live:remove': during(hostsComment),
    'live:control': during(() => ({ commentsOn: false })),
    'live:restrict': during(() => ({ userId: partner.id, restriction: 'muted' })),
  };
};

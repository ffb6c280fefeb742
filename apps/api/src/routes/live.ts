import { promisify } from 'node:util';
import { API_PREFIX } from '@kosher/types/contract';
import { parseInput } from '@kosher/types/errors';
import { id as anId } from '@kosher/types/fields';
import { LIVE_LIMITS, liveRoutes } from '@kosher/types/live';
import { text } from 'express';
import { z } from 'zod';
import { readLive } from '../services/live/access';
import { endLive, listLives, scheduleWebinar } from '../services/live/broadcasts.service';
import { listAudience } from '../services/live/hosting.service';
import { listInvitees, share } from '../services/live/sharing.service';
import { closeStream, play, publish } from '../services/live/streams.service';
import { endpoint, type Call } from './endpoint';

const SDP = 'application/sdp';
const readSdp = promisify(text({ type: SDP, limit: LIVE_LIMITS.offerBytes }));
const whepQuery = z.object({ seat: anId.optional() });

async function negotiate(
  { request, response }: Pick<Call, 'request' | 'response'>,
  open: (offer: unknown) => Promise<{ id: string; answer: string }>,
) {
  await readSdp(request, response);
  const { id, answer } = await open(request.body);
  const location = API_PREFIX + liveRoutes.closeStream.path.replace(':id', id);
  response.status(201).location(location).type(SDP).send(Buffer.from(answer));
}

export const liveEndpoints = [
  endpoint(liveRoutes.list, ({ ctx, actor }) => listLives(ctx, actor.userId)),
  endpoint(liveRoutes.read, ({ ctx, actor }, { id }) => readLive(ctx, actor.userId, id)),
  endpoint(liveRoutes.schedule, ({ ctx, actor }, webinar) => scheduleWebinar(ctx, actor, webinar)),
  endpoint(liveRoutes.end, ({ ctx, actor }, { id }) => endLive(ctx, actor.userId, id)),
  endpoint(liveRoutes.audience, ({ ctx, actor }, { id, ...page }) => listAudience(ctx, actor.userId, id, page)),
  endpoint(liveRoutes.invitees, ({ ctx, actor }, { id, q, ...page }) => listInvitees(ctx, actor.userId, id, q, page)),
  endpoint(liveRoutes.share, ({ ctx, actor }, { id, userIds }) => share(ctx, actor.userId, id, userIds)),
  endpoint(liveRoutes.whip, (call, { id }) => negotiate(call, (offer) => publish(call.ctx, call.actor, id, offer))),
  endpoint(liveRoutes.whep, (call, { id }) => {
    const { seat } = parseInput(whepQuery, call.request.query);
    return negotiate(call, (offer) => play(call.ctx, call.actor, id, offer, seat));
  }),
  endpoint(liveRoutes.closeStream, ({ ctx, actor }, { id }) => closeStream(ctx, actor, id)),
];

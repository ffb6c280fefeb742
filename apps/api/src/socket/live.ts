import { liveEvents } from '@kosher/types/live-room';
import { isSeated } from '../services/live/audience';
import { sendComment, sendHearts } from '../services/live/beat';
import { startLive } from '../services/live/broadcasts.service';
import { markWise, removeComment } from '../services/live/comments.service';
import { control, pulse, restrict } from '../services/live/hosting.service';
import { join } from '../services/live/joining.service';
import { leave } from '../services/live/seats.service';
import { stopLive } from '../services/live/supervision.service';
import { onEvent, type SocketCall, type SocketDuties } from './handler';

const senderOf = ({ actor, connection }: SocketCall) => ({ userId: actor.userId, connectionId: connection.id });

export const liveDuties: SocketDuties = {
  events: [
    onEvent(liveEvents.start, ({ ctx, actor }, start) => startLive(ctx, actor.userId, start)),
    onEvent(liveEvents.join, ({ ctx, actor, connection }, entry) => join(ctx, actor, connection, entry)),
    onEvent(liveEvents.supervise, ({ ctx, actor, connection }, entry) => join(ctx, actor, connection, entry, true)),
    onEvent(liveEvents.stop, ({ ctx, actor }, { id }) => stopLive(ctx, actor.userId, id)),
    onEvent(liveEvents.leave, ({ ctx, connection }, { seatId }) => leave(ctx, connection, seatId)),
    onEvent(liveEvents.pulse, ({ ctx, actor, connection }, { id }) => pulse(ctx, actor.userId, connection, id)),
    onEvent(liveEvents.heart, (call, taps) => sendHearts(call.ctx, { ...taps, ...senderOf(call) })),
    onEvent(liveEvents.comment, (call, draft) => sendComment(call.ctx, { ...draft, ...senderOf(call) })),
    onEvent(liveEvents.markWise, ({ ctx, actor }, { id, commentId, wise }) =>
      markWise(ctx, actor.userId, id, commentId, wise),
    ),
    onEvent(liveEvents.removeComment, ({ ctx, actor }, { id, commentId }) =>
      removeComment(ctx, actor.userId, id, commentId),
    ),
    onEvent(liveEvents.control, ({ ctx, actor }, { id, ...changes }) => control(ctx, actor.userId, id, changes)),
    onEvent(liveEvents.restrict, ({ ctx, actor }, { id, userId, restriction }) =>
      restrict(ctx, actor.userId, id, userId, restriction),
    ),
  ],
  onDisconnect: ({ ctx, connection }) => isSeated(connection) && leave(ctx, connection),
};

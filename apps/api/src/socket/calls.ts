import { callRequests } from '@kosher/types/calls';
import { answer, findRinging, hangUp, invite, rejoin } from '../services/calls/calls.service';
import { onEvent, type SocketCall } from './handler';

const partyOf = ({ actor, connection }: SocketCall) => ({ userId: actor.userId, line: connection });

export const callEvents = [
  onEvent(callRequests.invite, (socket, input) => invite(socket.ctx, partyOf(socket), input)),
  onEvent(callRequests.answer, (socket, { id }) => answer(socket.ctx, partyOf(socket), id)),
  onEvent(callRequests.rejoin, (socket, { id }) => rejoin(socket.ctx, partyOf(socket), id)),
  onEvent(callRequests.end, ({ ctx, actor }, input) => hangUp(ctx, actor.userId, input)),
  onEvent(callRequests.ringing, ({ ctx, actor }) => findRinging(ctx, actor.userId)),
];

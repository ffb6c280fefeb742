import { randomUUID } from 'node:crypto';
import { LiveRoom } from '@kosher/sdk/live/room';
import { liveEvents } from '@kosher/types/live-room';
import { makeFriends, newMember, type Member } from '../support/members';
import { until } from '../support/until';

/** A member who has joined through the room that the app uses. */
export async function enter(member: Member, id: string, supervising = false) {
  await member.connect();
  const room = new LiveRoom(member.client.realtime, id, supervising);
  await until(() => room.state.get().phase !== 'joining');
  const seated = () => {
    const state = room.state.get();
    if (state.phase !== 'seated') throw new Error(`The room is ${state.phase}: ${JSON.stringify(state)}`);
    return state;
  };
  return {
    ...member,
    room,
    seated,
    bodies: () => seated().comments.map(({ body }) => body),
    say: (body: string, replyToId?: string) => room.comment(randomUUID(), body, replyToId),
    /** The error code if refused, and otherwise the phase. */
    outcome() {
      const state = room.state.get();
      return state.phase === 'refused' ? state.error.code : state.phase;
    },
  };
}

export async function goLive(host: Member, title = 'שיעור בפרשת השבוע') {
  const { id } = await (await host.connect()).request(liveEvents.start, { title });
  return { id, host: await enter(host, id) };
}

export async function newFriend(server: { url: string }, host: Member, profile = {}) {
  const friend = await newMember(server, profile);
  await makeFriends(host, friend);
  return friend;
}

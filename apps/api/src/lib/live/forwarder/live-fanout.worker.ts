// Encrypts and sends the hub's packets to one share of the viewers.
import { Outlet } from './outlet';
import { choosePort } from './peer';
import { listeningFromParent, serveParent, tellParent } from './protocol';

const asked = listeningFromParent();
const listening = { ...asked, port: await choosePort(asked) };
const outlets = new Map<string, Outlet>();
const feedOf = new Map<string, string>();

function drop(handle: string) {
  const feedId = feedOf.get(handle);
  if (feedId === undefined) return;
  feedOf.delete(handle);
  const outlet = outlets.get(feedId);
  outlet?.remove(handle);
  if (outlet?.handles.length === 0) outlets.delete(feedId);
  tellParent({ type: 'gone', handle });
}

serveParent(
  (request) => {
    if (request.type !== 'play') throw new Error('Only the hub takes feeds.');
    const { feedId, handle, offer } = request;
    const outlet = outlets.get(feedId) ?? new Outlet(() => tellParent({ type: 'keyframe', feedId }));
    const answer = outlet.add(handle, offer, listening, () => drop(handle));
    outlets.set(feedId, outlet);
    feedOf.set(handle, feedId);
    return answer;
  },
  (command) => {
    if (command.type === 'close') return drop(command.handle);
    const packets = command.packets.map((bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
    outlets.get(command.feedId)?.forward(packets);
  },
);

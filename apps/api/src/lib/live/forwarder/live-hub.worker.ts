// Receives every host's feed, and passes it to the fan-out processes that have viewers for it.
import { CodedError } from '@kosher/types/errors';
import { FanoutPool } from './fanout-pool';
import { Ingest } from './ingest';
import { choosePort } from './peer';
import { listeningFromParent, serveParent } from './protocol';

const asked = listeningFromParent();
const feeds = new Map<string, Ingest>();
const pool = new FanoutPool(asked, (feedId) => feeds.get(feedId)?.wantKeyframe());
const listening = { ...asked, port: await choosePort(asked) };

function close(handle: string) {
  feeds.get(handle)?.close();
  feeds.delete(handle);
  pool.close(handle);
}

serveParent(
  (request) => {
    const { feedId, offer } = request;
    if (request.type === 'play') {
      if (!feeds.has(feedId)) throw new CodedError('LIVE_NO_FEED');
      return pool.play(feedId, request.handle, offer);
    }
    const deliver = (packets: Buffer[]) => pool.deliver(feedId, packets);
    const feed = new Ingest(offer, listening, deliver, () => close(feedId));
    feeds.set(feedId, feed);
    return feed.answer;
  },
  (command) => {
    if (command.type === 'close') close(command.handle);
  },
);

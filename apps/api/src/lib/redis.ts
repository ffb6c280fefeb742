import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import type { SocketServer } from './broadcaster';

export interface SharedState {
  /** Fails at once while Redis is down, so that callers can fall back. */
  commands: Redis;
  close(): Promise<void>;
}

const MOST_QUEUED = 10_000;
const FLUSH_MS = 1_000;

/** What the adapter publishes through. The queue bridges a short break, and cannot fill the memory in a long one. */
function withBoundedQueue(publisher: Redis) {
  let queued = 0;
  publisher.on('ready', () => (queued = 0));
  return {
    on: publisher.on.bind(publisher),
    off: publisher.off.bind(publisher),
    listenerCount: publisher.listenerCount.bind(publisher),
    publish(channel: string, message: string | Buffer) {
      if (publisher.status !== 'ready' && ++queued > MOST_QUEUED) return;
      publisher.publish(channel, message).catch(() => undefined);
    },
  };
}

/** The adapter does not wait for its last commands, and cutting one off is an unhandled rejection. */
async function flushAndClose(client: Redis) {
  if (client.status === 'ready') await Promise.race([client.ping().catch(() => undefined), sleep(FLUSH_MS)]);
  client.disconnect();
}

/** Joins this process's sockets to those of the others. */
export async function joinCluster(url: string, io: SocketServer, logger: Logger): Promise<SharedState> {
  const retryStrategy = () => 250;
  const commands = new Redis(url, { retryStrategy, enableOfflineQueue: false, maxRetriesPerRequest: 0 });
  const publisher = new Redis(url, { retryStrategy, maxRetriesPerRequest: null, enableAutoPipelining: true });
  const subscriber = publisher.duplicate({ enableAutoPipelining: false });
  const clients = [commands, publisher, subscriber];
  // Each failed attempt to reconnect is an error event, so only the loss itself is logged.
  for (const client of clients) client.on('error', () => undefined);
  await Promise.all(clients.map((client) => once(client, 'ready')));
  io.adapter(createAdapter(withBoundedQueue(publisher), subscriber));
  // Once this is answered, the adapter's subscriptions are in place.
  await subscriber.ping();

  let lost = false;
  subscriber.on('reconnecting', () => {
    if (!lost) logger.warn('The connection to Redis was lost');
    lost = true;
  });
  // What other processes sent meanwhile never came. Clients catch up from the database when they reconnect.
  subscriber.on('ready', () => {
    lost = false;
    void subscriber.ping().then(
      () => io.local.disconnectSockets(true),
      () => undefined,
    );
  });
  return { commands, close: async () => void (await Promise.all(clients.map(flushAndClose))) };
}

import { once } from 'node:events';
import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import type { SocketServer } from './broadcaster';

export interface SharedState {
  /** Fails at once while Redis is down, so that callers can fall back. */
  commands: Redis;
  close(): void;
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
  io.adapter(createAdapter(publisher, subscriber));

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
  return { commands, close: () => clients.forEach((client) => client.disconnect()) };
}

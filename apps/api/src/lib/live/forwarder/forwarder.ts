import { randomUUID } from 'node:crypto';
import { lookup } from 'node:dns/promises';
import { CodedError } from '@kosher/types/errors';
import type { Logger } from 'pino';
import type { Config } from '../../../config';
import { paths } from '../../../paths';
import type { MediaServer } from '../media-server';
import { Worker, type Listening } from './protocol';

/** A server that is reached on loopback keeps its media there too. */
async function listeningFor(config: Config): Promise<Listening> {
  const name = config.LIVE_PUBLIC_ADDRESS ?? (config.PUBLIC_URL ? new URL(config.PUBLIC_URL).hostname : config.HOST);
  const { address } = await lookup(name.replace(/^\[|]$/g, ''), { verbatim: false });
  const local = address.startsWith('127.') || address === '::1';
  return { port: config.LIVE_UDP_PORT ?? 0, publicAddress: address, bindAddress: local ? address : undefined };
}

/** The embedded media server. Its native code runs in child processes, which start with the first feed. */
export function embeddedForwarder(config: Config, logger: Logger): MediaServer {
  let hub: Worker | undefined;

  function startHub(listening: Listening) {
    const started = new Worker(paths.worker('live-hub'), listening);
    logger.info({ forwarderPid: started.pid }, 'The live forwarder started');
    void started.exited.then(() => {
      if (hub !== started) return;
      hub = undefined;
      logger.warn('The live forwarder stopped. It starts again when a host reconnects.');
    });
    return started;
  }

  return {
    async publish(feedId, offer) {
      const listening = await listeningFor(config);
      hub ??= startHub(listening);
      return { handle: feedId, answer: await hub.ask({ type: 'publish', feedId, offer }) };
    },
    async play(feedId, offer) {
      if (!hub) throw new CodedError('LIVE_NO_FEED');
      const handle = randomUUID();
      return { handle, answer: await hub.ask({ type: 'play', feedId, handle, offer }) };
    },
    close: (handle) => Promise.resolve(hub?.tell({ type: 'close', handle })),
    async shutDown() {
      const running = hub;
      hub = undefined;
      await running?.stop();
    },
  };
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { API_PREFIX } from '@kosher/types/contract';
import { CodedError } from '@kosher/types/errors';
import express, { type RequestHandler } from 'express';
import { areas, endpoints, jobs, socketEvents, sweeps } from './areas';
import type { Context, OpenContext } from './context';
import { startJobs, startSweeps } from './jobs/scheduler';
import { replyWithError } from './middleware/errors';
import { safeHeaders } from './middleware/safe-headers';
import { website } from './middleware/website';
import { apiRouter } from './routes/mount';
import { describeApi } from './routes/openapi';
import { checkHealth } from './services/health.service';
import { Gateway } from './socket/gateway';

const DRAIN_MS = 5_000;

function createApp(ctx: Context, observers: RequestHandler[]) {
  let description: object | undefined;
  return express()
    .set('trust proxy', ctx.config.TRUSTED_PROXIES)
    .set('etag', false)
    .use([...observers, ...safeHeaders(ctx.config)])
    .get('/health', async (_request, response) => {
      const health = await checkHealth(ctx);
      response
        .status(health.status === 'ok' ? 200 : 503)
        .set('cache-control', 'no-store')
        .json(health);
    })
    .get(['/openapi.json', `${API_PREFIX}/openapi.json`], (_request, response) => {
      response.json((description ??= describeApi(endpoints.map(({ route }) => route))));
    })
    .use(API_PREFIX, apiRouter(ctx, endpoints))
    .use(website())
    .use(() => {
      throw new CodedError('NOT_FOUND');
    })
    .use(replyWithError(ctx));
}

export interface RunningServer {
  url: string;
  /** Runs every sweep and job once, now. */
  runDueWork(): Promise<void>;
  /** Takes no new work, and waits for what has begun. */
  stop(): Promise<void>;
}

export async function startServer({ ctx, io }: OpenContext, { cron = true } = {}): Promise<RunningServer> {
  const { METRICS_PORT } = ctx.config;
  const eventNames = socketEvents.map(({ event }) => event.name);
  const metrics = METRICS_PORT
    ? await (await import('./middleware/metrics')).serveMetrics(METRICS_PORT, io, eventNames)
    : undefined;
  // A large upload on a slow line takes as long as it takes.
  const http = createServer({ requestTimeout: 0 }, createApp(ctx, metrics ? [metrics.timeRequests] : []));
  const gateway = new Gateway(ctx, io, areas);
  io.attach(http);
  await once(http.listen({ port: ctx.config.PORT, host: ctx.config.HOST, backlog: 4096 }), 'listening');

  const allSweeps = [{ name: 'window-edges', everyMs: 250, run: () => gateway.turnAtWindowEdges() }, ...sweeps];
  const stopSweeps = startSweeps(ctx, allSweeps);
  const stopJobs = cron ? await startJobs(ctx, jobs) : undefined;
  const { address, family, port } = http.address() as AddressInfo;

  return {
    url: `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`,
    async runDueWork() {
      for (const work of [...allSweeps, ...jobs]) await work.run(ctx);
    },
    async stop() {
      const deadline = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
      await Promise.all([io.close(), stopSweeps(), stopJobs?.()]);
      clearTimeout(deadline);
      await gateway.drain();
      metrics?.close();
    },
  };
}
